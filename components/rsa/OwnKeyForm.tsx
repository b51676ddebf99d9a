import type { ReactElement } from 'react';

import type { Job } from '@/components/engine';
import { NumberField } from '@/components/number';
import { Button, Chip, Column, Row, Text } from '@/components/ui';
import { useFailureText, useTranslation } from '@/services/i18n';
import type { FieldProblem, KeyField } from '@/types/rsa';
import { MAX_OWN_BITS } from '@/utils/crypto';
import { shorten } from '@/utils/format/shorten';

export type OwnFields = Record<KeyField, string>;

interface OwnKeyFormProps {
  fields: OwnFields;
  /** The texts that the job last read. A reason goes when its field is edited. */
  checked: OwnFields;
  job: Job<'rsaBuild'>;
  onEdit: (fields: OwnFields) => void;
  onBuild: (fields: OwnFields) => void;
}

export function OwnKeyForm({
  fields,
  checked,
  job,
  onEdit,
  onBuild,
}: OwnKeyFormProps): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();

  function reason(problem: FieldProblem): string {
    if (problem.kind === 'unreadable') return failureText(problem.failure);
    const { kind, ...numbers } = problem;
    const short = Object.entries(numbers).map(([name, digits]) => [name, shorten(digits)]);
    return t(`rsa.problem.${kind}`, {
      replace: { ...Object.fromEntries(short), bits: MAX_OWN_BITS },
    });
  }

  function field(name: KeyField): ReactElement {
    const problem = fields[name] === checked[name] ? job.output?.problems[name] : undefined;
    const suggestion = problem?.kind === 'unreadable' ? undefined : problem?.suggestion;
    return (
      <Column $gap="sm">
        <NumberField
          keepCase
          label={t(`rsa.source.${name}`)}
          value={fields[name]}
          error={problem && reason(problem)}
          onChangeText={(text) => onEdit({ ...fields, [name]: text })}
          onSubmitEditing={() => onBuild(fields)}
          testID={`rsa-own-${name}`}
        />
        {suggestion && (
          <Row>
            <Chip
              icon="auto-fix"
              label={t('rsa.source.use', { name, value: shorten(suggestion) })}
              testID={`rsa-own-${name}-fix`}
              onPress={() => onBuild({ ...fields, [name]: suggestion })}
            />
          </Row>
        )}
      </Column>
    );
  }

  return (
    <>
      <Text variant="small" tone="muted">
        {t('rsa.source.ownHint', { bits: MAX_OWN_BITS })}
      </Text>
      {field('p')}
      {field('q')}
      {field('e')}
      {job.state !== 'running' && (
        <Button
          variant="primary"
          label={t('rsa.source.build')}
          testID="rsa-build"
          onPress={() => onBuild(fields)}
        />
      )}
    </>
  );
}
