import type { ReactElement } from 'react';

import { TimeTaken } from '@/components/engine';
import { copyWhole, ValueView } from '@/components/number';
import { Button, Column, Row, Rule, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Factors, FactorsSoFar, NumberTheoryResult, Primality } from '@/types/number-theory';
import type { ShownValue } from '@/types/value';
import { productExpression } from '@/utils/format';

import { FactorProduct } from './FactorProduct';
import { verdictWords } from './words';

/** The longest word of a verdict still fits a small phone's line. */
const VERDICT_SCALE = 1.6;

/** The foot of a sheet of factors. `ms` is left out while the job runs. */
function Foot({ found, ms }: { found: Factors; ms?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $wrap $justify="space-between">
      {ms === undefined ? <Column /> : <TimeTaken ms={ms} />}
      {found.factors.length > 0 && (
        <Button
          icon="content-copy"
          variant="quiet"
          label={t('numberTheory.copyFactors')}
          testID="factors-copy"
          onPress={() => copyWhole(productExpression(found), 'factors.txt')}
        />
      )}
    </Row>
  );
}

/** What a factorization has found, while it runs and after Cancel. */
export function PartialView({ found, ms }: { found: FactorsSoFar; ms?: number }): ReactElement {
  const { t } = useTranslation();
  const name = t(found.composite ? 'numberTheory.composite' : 'numberTheory.untested');
  return (
    <Sheet title={t('numberTheory.soFar')} testID="partial">
      {found.factors.length > 0 || found.negative ? (
        <FactorProduct {...found} />
      ) : (
        <Text tone="muted">{t('numberTheory.noneYet')}</Text>
      )}
      <Rule />
      <Column $gap="xs">
        <Text variant="label" tone="muted" testID="remainder-label">
          {name}
        </Text>
        <ValueView value={found.remainder} name={name} testID="remainder" />
      </Column>
      <Foot found={found} ms={ms} />
    </Sheet>
  );
}

function Verdict({ verdict }: { verdict: Primality<ShownValue> }): ReactElement {
  const { t } = useTranslation();
  const { answer, reason, bound } = verdictWords(verdict, t);
  return (
    <>
      <Text variant="title" maxFontSizeMultiplier={VERDICT_SCALE} testID="verdict">
        {answer}
      </Text>
      <Text testID="verdict-reason">{reason}</Text>
      {bound && (
        <Text variant="numberLarge" role="math" aria-label={bound.spoken} testID="error-bound">
          {bound.text}
        </Text>
      )}
      {verdict.kind === 'hasWitness' && (
        <Column $gap="xs">
          <Text variant="label" tone="muted">
            {t('numberTheory.witness')}
          </Text>
          <ValueView value={verdict.witness} name={t('numberTheory.witness')} testID="witness" />
        </Column>
      )}
    </>
  );
}

export function ResultView({
  result,
  ms,
}: {
  result: NumberTheoryResult;
  ms: number;
}): ReactElement {
  const { t } = useTranslation();
  switch (result.action) {
    case 'factorize':
      return (
        <Sheet title={t('numberTheory.factors')}>
          {result.factors.length > 0 ? (
            <FactorProduct {...result} />
          ) : (
            <Text testID="factors">{t('numberTheory.noFactors')}</Text>
          )}
          <Foot found={result} ms={ms} />
        </Sheet>
      );
    case 'totient':
      return (
        <Sheet title={t('numberTheory.totient')}>
          <ValueView
            variant="hero"
            value={result.totient}
            name={t('numberTheory.totient')}
            testID="totient"
          />
          <Text variant="small">{t('numberTheory.totientMeaning')}</Text>
          <TimeTaken ms={ms} />
        </Sheet>
      );
    case 'millerRabin':
      return (
        <Sheet title={t('numberTheory.primality')}>
          <Verdict verdict={result.verdict} />
          <TimeTaken ms={ms} />
        </Sheet>
      );
  }
}
