import type { TextVariant } from '@/components/theme';
import type { Base, ValueSummary } from '@/types/value';
import {
  decimalWriter,
  exactWriter,
  fitBoxes,
  fitInteger,
  type Box,
  type Fitted,
  type NumberStyle,
} from '@/utils/format';

export type ValueVariant = 'hero' | 'compact';

interface Setting {
  variant: TextVariant;
  lines: number;
  lineHeight: number;
}

export type Block = Fitted<Box & Setting>;

/** Every setting of the hero fits this height, so nothing moves as its value changes. */
export const HERO_HEIGHT = 64;
/** Ten digits, their marks and an ellipsis. */
const TELLING_START = 15;

const HERO: Setting = { variant: 'hero', lines: 1, lineHeight: 44 };
const LARGE: Setting = { variant: 'numberLarge', lines: 2, lineHeight: 32 };
const MEDIUM: Setting = { variant: 'number', lines: 3, lineHeight: 21 };
const SMALL: Setting = { variant: 'numberSmall', lines: 2, lineHeight: 18 };
const PLAIN: Setting = { variant: 'number', lines: 4, lineHeight: 24 };

/** What to try for each kind of text, largest type first. */
const SETTINGS = {
  hero: {
    alone: [HERO, LARGE, MEDIUM],
    ends: LARGE,
    fraction: [LARGE, MEDIUM].map(({ variant }) => ({ variant, lines: 1, lineHeight: 28 })),
  },
  compact: { alone: [PLAIN], ends: PLAIN, fraction: [PLAIN] },
};

/** Chooses a value's type size and lines. A fraction has its decimal as a second block. */
export function setValue(
  summary: ValueSummary,
  base: Base,
  style: NumberStyle,
  variant: ValueVariant,
  columns: (variant: TextVariant) => number,
): [main: Block, decimal?: Block] {
  const box = (setting: Setting): Box & Setting => ({
    ...setting,
    width: columns(setting.variant),
  });
  const { alone, ends, fraction } = SETTINGS[variant];
  if (summary.kind === 'integer') {
    const endsBox = box(columns(ends.variant) >= TELLING_START ? ends : MEDIUM);
    return [fitInteger(summary, base, style, alone.map(box), endsBox)];
  }
  const exact = exactWriter(summary, 10, style);
  const decimal = decimalWriter(summary, style, '=\u00A0');
  return exact
    ? [fitBoxes(exact, fraction.map(box)), fitBoxes(decimal, [box(SMALL)])]
    : [fitBoxes(decimal, alone.map(box))];
}
