import type { TFunction } from 'i18next';
import { useCallback, useMemo } from 'react';

import { useTranslation } from '@/services/i18n';
import type { Base, ValueSummary } from '@/types/value';
import { sayValue, spokenStart, type SpokenWords } from '@/utils/format';

export function spokenWords(t: TFunction): SpokenWords {
  return {
    minus: t('number.spoken.minus'),
    point: t('number.spoken.point'),
    over: t('number.spoken.over'),
    about: t('number.spoken.about'),
    andSoOn: t('number.spoken.andSoOn'),
    long: (count, start) => t('number.spoken.long', { count, start }),
  };
}

export function useSpokenWords(): SpokenWords {
  const { t } = useTranslation();
  return useMemo(() => spokenWords(t), [t]);
}

export type Describe = (summary: ValueSummary, name?: string, base?: Base) => string;

/** Puts a value as a screen reader should: "Result with 30,103 digits, starts with 9 9 9 …". */
export function useSpokenValue(): Describe {
  const { t } = useTranslation();
  const words = useSpokenWords();
  return useCallback(
    (summary, name = t('number.spoken.result'), base = 10) => {
      const digits = summary.kind === 'integer' ? summary.digits[base] : undefined;
      const first = digits && spokenStart(digits);
      if (!first) return t('number.spoken.named', { name, value: sayValue(summary, base, words) });
      const start = summary.negative ? `${words.minus} ${first}` : first;
      return t('number.spoken.namedLong', { name, count: digits.count, start });
    },
    [t, words],
  );
}
