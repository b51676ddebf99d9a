import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { EmptyState, Notice } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { i18n, useTranslation } from '@/services/i18n';
import { useRates } from '@/services/rates';
import { useLocale } from '@/services/settings';

import { ConversionForm } from './ConversionForm';
import type { Draft } from './draft';

interface CurrencyTabProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

/** A day has no time zone, and parses as midnight in UTC. */
const DAY = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;

async function refresh(): Promise<void> {
  await useRates.getState().refresh();
  const { table, status } = useRates.getState();
  if (!table && status === 'failed') announce(i18n.t('converter.rates.connect'));
}

export function CurrencyTab({ draft, onChange }: CurrencyTabProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { table, status, unsaved } = useRates();
  useFocusEffect(useCallback(() => void refresh(), []));

  if (!table) {
    return status === 'failed' ? (
      <EmptyState
        icon="cloud-off-outline"
        title={t('converter.rates.connect')}
        message={t('converter.rates.afterwards')}
        action={{ label: t('common.retry'), testID: 'rates-retry', onPress: () => void refresh() }}
        testID="rates-missing"
      />
    ) : (
      <EmptyState
        icon="cloud-download-outline"
        title={t('converter.rates.loading')}
        testID="rates-loading"
      />
    );
  }

  const names: Record<string, string | undefined> = t('currencies', { returnObjects: true });
  const codes = Object.keys(table.rates).sort();
  // A later table may have dropped a currency that was chosen.
  const listed = (code: string): string => (code in table.rates ? code : table.base);
  const date = new Date(table.date).toLocaleDateString(locale, DAY);
  return (
    <>
      <ConversionForm
        label={t('converter.amount')}
        choices={codes.map((code) => ({ id: code, symbol: code, name: names[code] ?? code }))}
        rates={table.rates}
        note={t('converter.rates.from', { date })}
        draft={{ ...draft, from: listed(draft.from), to: listed(draft.to) }}
        onChange={onChange}
      />
      {status === 'failed' && <Notice message={t('converter.rates.stale')} testID="rates-stale" />}
      {unsaved && (
        <Notice kind="error" message={t('converter.rates.unsaved')} testID="rates-unsaved" />
      )}
    </>
  );
}
