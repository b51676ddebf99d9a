import { useState, type ReactElement } from 'react';

import { Screen, Segmented } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Category } from '@/utils/units';

import { CurrencyTab } from './CurrencyTab';
import { FIRST_PAIRS, type Draft } from './draft';
import { UnitsTab } from './UnitsTab';

const TABS = ['units', 'currency'] as const;
const ONE = { text: '1', typedIn: 'en' } as const;

export function ConverterScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('units');
  const [category, setCategory] = useState<Category>('length');
  const [units, setUnits] = useState<Draft>({ ...ONE, ...FIRST_PAIRS.length });
  const [money, setMoney] = useState<Draft>({ ...ONE, from: 'EUR', to: 'USD' });

  function choose(next: Category): void {
    if (next === category) return;
    setCategory(next);
    setUnits({ ...units, ...FIRST_PAIRS[next] });
  }

  return (
    <Screen title={t('tools.converter.name')} back="/tools">
      <Segmented
        label={t('converter.kind')}
        options={TABS.map((value) => ({
          value,
          label: t(`converter.tabs.${value}`),
          testID: `converter-tab-${value}`,
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'units' ? (
        <UnitsTab category={category} onCategory={choose} draft={units} onChange={setUnits} />
      ) : (
        <CurrencyTab draft={money} onChange={setMoney} />
      )}
    </Screen>
  );
}
