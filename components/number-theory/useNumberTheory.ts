import { useState } from 'react';

import { typed, useCompute } from '@/components/engine';
import { useFieldTexts, useSpokenValue } from '@/components/number';
import { announce } from '@/services/device/announce';
import { saveText, saveValue } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';
import type { NumberTheoryAction, NumberTheoryResult } from '@/types/number-theory';
import { localizeExpression } from '@/utils/expression';
import { productExpression } from '@/utils/format';
import { DEFAULT_ROUNDS } from '@/utils/number-theory';

import { spokenProduct, verdictWords } from './words';

interface Inputs {
  action: NumberTheoryAction;
  n: string;
  rounds: string;
}

interface NumberTheory {
  inputs: Inputs;
  job: ReturnType<typeof useCompute<'numberTheory'>>;
  edit(change: Partial<Inputs>): void;
  /** Makes the change, if any, and computes. A new result is announced and saved. */
  run(change?: Partial<Inputs>, confirmed?: boolean): Promise<void>;
}

export function useNumberTheory(): NumberTheory {
  const { t } = useTranslation();
  const locale = useLocale();
  const describe = useSpokenValue();
  const job = useCompute('numberTheory');
  const [chosen, setChosen] = useState<NumberTheoryAction>('factorize');
  const [texts, setTexts] = useFieldTexts({ n: '', rounds: String(DEFAULT_ROUNDS) });
  const inputs = { action: chosen, ...texts };

  function setInputs({ action, ...fields }: Inputs): void {
    setChosen(action);
    setTexts(fields);
  }

  function edit(change: Partial<Inputs>): void {
    setInputs({ ...inputs, ...change });
    job.reset();
  }

  function spokenResult(result: NumberTheoryResult): string {
    if (result.action === 'totient')
      return describe(result.totient.summary, t('numberTheory.totient'));
    if (result.action === 'factorize') {
      return result.factors.length > 0 ? spokenProduct(result, t) : t('numberTheory.noFactors');
    }
    const { answer, reason, bound } = verdictWords(result.verdict, t);
    return `${answer}. ${reason} ${bound?.spoken ?? ''}`;
  }

  function save(result: NumberTheoryResult, durationMs: number): Promise<void> {
    const entry = { kind: 'numberTheory', durationMs } as const;
    if (result.action === 'totient') return saveValue(result.totient, { ...entry, places: 0 });
    const n = localizeExpression(result.expression, locale);
    const expression = t(`numberTheory.saved.${result.action}`, { n });
    if (result.action === 'factorize') {
      return saveText({ ...entry, expression, result: productExpression(result, '·') });
    }
    const { answer, bound } = verdictWords(result.verdict, t);
    const text = bound ? t('numberTheory.saved.withBound', { answer, bound: bound.text }) : answer;
    return saveText({ ...entry, expression, result: text });
  }

  async function run(change?: Partial<Inputs>, confirmed = false): Promise<void> {
    const { action, n, rounds } = { ...inputs, ...change };
    const isRepeat = !change && job.state === 'done';
    setInputs({ action, n, rounds });
    const maxDigits = confirmed ? undefined : useSettings.getState().maxDigits;
    const outcome = await job.start({ action, n: typed(n), rounds: typed(rounds), maxDigits });
    if (outcome.state !== 'done') return;
    announce(spokenResult(outcome.output));
    if (!isRepeat) await save(outcome.output, outcome.ms);
  }

  return { inputs, job, edit, run };
}
