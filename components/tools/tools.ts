import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui';
import type { tools as strings } from '@/services/i18n/locales/en/tools';

export interface Tool {
  /** Its name and summary are the strings `tools.<id>`. */
  id: Exclude<keyof typeof strings, 'title'>;
  href: Href;
  icon: IconName;
  /** A line of the tool's own mathematics, the same in every language. */
  sample: string;
}

/** The hub's tiles, in order. */
export const TOOLS: readonly Tool[] = [
  { id: 'numberTheory', href: '/tools/number-theory', icon: 'family-tree', sample: '7 · 11 · 13' },
  {
    id: 'sequences',
    href: '/tools/sequences',
    icon: 'format-list-numbered',
    sample: '1, 1, 2, 3, 5',
  },
  { id: 'rsa', href: '/tools/rsa', icon: 'key-outline', sample: 'n = p × q' },
  {
    id: 'diffieHellman',
    href: '/tools/diffie-hellman',
    icon: 'account-key-outline',
    sample: 'K = g^ab mod p',
  },
  { id: 'collatz', href: '/tools/collatz', icon: 'chart-line-variant', sample: 'n → 3n + 1' },
  { id: 'matrix', href: '/tools/matrix', icon: 'matrix', sample: 'A × A⁻¹ = I' },
  { id: 'converter', href: '/tools/converter', icon: 'swap-horizontal', sample: '1 ft = 12 in' },
  { id: 'grapher', href: '/tools/grapher', icon: 'chart-bell-curve', sample: 'y = f(x)' },
  { id: 'finance', href: '/tools/finance', icon: 'bank-outline', sample: 'P(1 + r/m)^mt' },
];
