import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { JobState } from '@/components/engine';
import { NumberField } from '@/components/number';
import { useTheme } from '@/components/theme';
import { Column, IconButton, Row, Select } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { RateTable } from '@/types/converter';
import { translateQuantity } from '@/utils/expression';

import { ConversionResult } from './ConversionResult';
import type { Choice, Draft } from './draft';
import { useConversion } from './useConversion';

interface ConversionFormProps {
  /** The value's. */
  label: string;
  choices: Choice[];
  rates?: RateTable['rates'];
  /** Stands under the result, and is saved with it. */
  note?: string;
  draft: Draft;
  onChange: (draft: Draft) => void;
  /** Fields that come before the two pickers. */
  children?: ReactNode;
}

/** The result stands beside the fields where both can have this width, as in landscape. */
const PANE_WIDTH = 260;

export function ConversionForm({
  label,
  choices,
  rates,
  note,
  draft,
  onChange,
  children,
}: ConversionFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const pane = [styles.pane, { flexBasis: PANE_WIDTH * useTheme().fontScale }];
  const { from, to, typedIn } = draft;
  const text = translateQuantity(draft.text, typedIn, locale);
  const { job, reason } = useConversion(text, from, to, rates);
  const chosen = (id: string): Choice => choices.find((choice) => choice.id === id) as Choice;
  const options = choices.map(({ id, symbol, name }) => ({
    value: id,
    label: name === symbol ? name : `${name} (${symbol})`,
    shortLabel: symbol,
    spokenLabel: name,
    testID: `option-${id}`,
  }));

  const picker = (end: 'from' | 'to'): ReactElement => (
    <Column $grow>
      <Select
        label={t(`converter.${end}`)}
        options={options}
        value={draft[end]}
        testID={`converter-${end}`}
        onChange={(id) => onChange({ ...draft, [end]: id })}
      />
    </Column>
  );

  return (
    <Row $wrap $gap="lg" style={styles.panes}>
      <Column $gap="lg" style={pane}>
        {children}
        <Row $gap="xs" style={styles.pair}>
          {picker('from')}
          <IconButton
            icon="swap-horizontal"
            label={t('converter.swap')}
            testID="converter-swap"
            onPress={() => onChange({ ...draft, from: to, to: from })}
          />
          {picker('to')}
        </Row>
        <NumberField
          label={label}
          value={text}
          error={reason}
          selectTextOnFocus
          returnKeyType="done"
          testID="converter-value"
          onChangeText={(next) => onChange({ ...draft, text: next, typedIn: locale })}
        />
      </Column>
      <Column $gap="lg" style={pane}>
        <ConversionResult
          conversion={job.output}
          from={chosen(from)}
          to={chosen(to)}
          note={note}
          ms={job.ms ?? 0}
        />
        <JobState job={job} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start' },
  pane: { flexGrow: 1, flexShrink: 1 },
  pair: { alignItems: 'flex-end' },
});
