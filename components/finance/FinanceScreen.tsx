import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useFieldTexts } from '@/components/number';
import { Screen, Segmented } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { FinanceForm } from './FinanceForm';
import type { Tab, Texts } from './forms';

const TABS: readonly Tab[] = ['compoundInterest', 'loan'];
const BLANK: Texts = { principal: '', rate: '', compounds: '12', years: '', months: '' };

export function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const [tab, setTab] = useState<Tab>('compoundInterest');
  const drafts = { compoundInterest: useFieldTexts(BLANK), loan: useFieldTexts(BLANK) };
  const [texts, edit] = drafts[tab];
  return (
    <Screen title={t('tools.finance.name')} back="/tools" scrollRef={scroll}>
      <Segmented
        label={t('finance.calculation')}
        options={TABS.map((value) => ({
          value,
          label: t(`finance.${value}.name`),
          testID: `finance-tab-${value}`,
        }))}
        value={tab}
        onChange={setTab}
      />
      <FinanceForm key={tab} tab={tab} scrollRef={scroll} texts={texts} onEdit={edit} />
    </Screen>
  );
}
