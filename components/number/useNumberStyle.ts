import { useMemo } from 'react';

import { useLocale, useSettings } from '@/services/settings';
import type { NumberStyle } from '@/utils/format';

/** The user's marks and grouping, for the functions of utils/format. */
export function useNumberStyle(): NumberStyle {
  const locale = useLocale();
  const groupDigits = useSettings((settings) => settings.groupDigits);
  return useMemo(() => ({ locale, groupDigits }), [locale, groupDigits]);
}
