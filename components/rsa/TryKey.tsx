import { useState, type ReactElement } from 'react';

import { useFieldTexts } from '@/components/number';
import { Column, Notice, Rule, Segmented, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { MessageForm } from '@/types/rsa';

import { BreakTrial } from './BreakTrial';
import { MessageTrial, type Drafts } from './MessageTrial';
import type { MadeKey } from './useRsaKey';

const TRIALS = ['encrypt', 'decrypt', 'sign', 'break'] as const;
const FORMS = ['number', 'text'] as const;

export type Trial = (typeof TRIALS)[number];

interface TryKeyProps {
  made: MadeKey;
  trial: Trial;
  onTrial: (trial: Trial) => void;
  onWeakKey: () => void;
}

export function TryKey({ made, trial, onTrial, onWeakKey }: TryKeyProps): ReactElement {
  const { t } = useTranslation();
  const { report, message } = made;
  const [form, setForm] = useState<MessageForm>('number');
  const number = message ?? (Number(report.numbers.n) > 42 ? '42' : '2');
  const [drafts, setDrafts] = {
    number: useFieldTexts<Drafts>({ message: number, cipher: '' }),
    text: useState<Drafts>({ message: t('rsa.try.sample'), cipher: '' }),
  }[form];

  return (
    <Column $gap="md" testID="rsa-try">
      <Rule />
      <Text variant="title" level={2}>
        {t('rsa.try.title')}
      </Text>
      <Segmented
        label={t('rsa.try.action')}
        options={TRIALS.map((value) => ({
          value,
          label: t(`rsa.try.${value}`),
          testID: `rsa-try-${value}`,
        }))}
        value={trial}
        onChange={onTrial}
      />
      {trial === 'break' ? (
        <BreakTrial report={report} onWeakKey={onWeakKey} />
      ) : (
        <>
          <Segmented
            label={t('rsa.try.form')}
            options={FORMS.map((value) => ({
              value,
              label: t(`rsa.try.${value}`),
              testID: `rsa-form-${value}`,
            }))}
            value={form}
            onChange={setForm}
          />
          <MessageTrial
            key={`${trial} ${form}`}
            action={trial}
            numbers={report.numbers}
            form={form}
            drafts={drafts}
            onDraft={(field, text) => setDrafts({ ...drafts, [field]: text })}
            atOnce={trial === 'encrypt' && form === 'number' && drafts.message === message}
          />
          <Notice title={t('rsa.try.padding.title')} message={t('rsa.try.padding.message')} />
        </>
      )}
    </Column>
  );
}
