import { useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { JobResult, typed, useCompute } from '@/components/engine';
import { NumberField, useNumberStyle } from '@/components/number';
import { Button, Chip, Row } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { saveText } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { JobInput } from '@/types/jobs';

import { FORMS, type Field, type Tab, type Texts } from './forms';
import { summaryOf } from './reports';
import { ReportView } from './ReportView';

interface FinanceFormProps<T extends Tab> {
  tab: T;
  texts: Texts;
  onEdit: (change: Partial<Texts>) => void;
  scrollRef: RefObject<ScrollView | null>;
}

export function FinanceForm<T extends Tab>({
  tab,
  texts,
  onEdit,
  scrollRef,
}: FinanceFormProps<T>): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const form = FORMS[tab];
  const job = useCompute(tab);
  const { output, failure } = job;
  const inputs = useRef<Partial<Record<string, TextInput | null>>>({});
  const report = useMemo(() => output && form.report(output, t, style), [form, output, t, style]);

  useEffect(() => {
    if (failure?.field) inputs.current[failure.field]?.focus();
  }, [failure]);

  async function compute(from: Texts): Promise<void> {
    const fields = form.fields.map((field) => [field, typed(from[field])]);
    const outcome = await job.start(Object.fromEntries(fields) as JobInput<T>);
    if (outcome.state !== 'done') return;
    const made = form.report(outcome.output, t, style);
    const [expression, result] = [made.terms, summaryOf(made)];
    announce(result);
    await saveText({ kind: 'finance', durationMs: outcome.ms, expression, result });
  }

  function showExample(): void {
    onEdit(form.example);
    void compute({ ...texts, ...form.example });
  }

  function field(name: Field, at: number): ReactElement {
    const next = form.fields.at(at + 1);
    return (
      <NumberField
        key={name}
        ref={(input) => void (inputs.current[name] = input)}
        label={t(`finance.field.${name}`)}
        hint={name === 'compounds' ? t('finance.compoundsHint') : undefined}
        digitsOnly={name === 'compounds' || name === 'months'}
        value={texts[name]}
        error={failure?.field === name ? failure : undefined}
        returnKeyType={next ? 'next' : 'done'}
        submitBehavior="submit"
        // The same, for react-native-web.
        blurOnSubmit={false}
        testID={`finance-field-${name}`}
        onChangeText={(text) => {
          job.reset();
          onEdit({ [name]: text });
        }}
        onSubmitEditing={() => (next ? inputs.current[next]?.focus() : compute(texts))}
      />
    );
  }

  return (
    <>
      {form.fields.map(field)}
      <Button
        variant="primary"
        label={t('common.compute')}
        testID="finance-compute"
        onPress={() => compute(texts)}
      />
      {form.fields.every((name) => name === 'compounds' || texts[name] === '') && (
        <Row>
          <Chip
            label={t(`finance.${tab as Tab}.example`)}
            testID="finance-example"
            onPress={showExample}
          />
        </Row>
      )}
      <JobResult job={job} scrollRef={scrollRef}>
        {report && <ReportView report={report} />}
      </JobResult>
    </>
  );
}
