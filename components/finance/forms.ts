import type { TFunction } from 'i18next';

import type { CompoundField, FinanceJobs, LoanField } from '@/types/finance';
import type { JobOutput } from '@/types/jobs';
import type { NumberStyle } from '@/utils/format';

import { compoundReport, loanReport, type Report } from './reports';

export type Tab = keyof FinanceJobs;
export type Field = CompoundField | LoanField;
export type Texts = Record<Field, string>;

interface Form<T extends Tab> {
  fields: readonly Field[];
  /** With no marks, so that it reads alike in both languages. */
  example: Partial<Texts>;
  report(output: JobOutput<T>, t: TFunction, style: NumberStyle): Report;
}

export const FORMS: { [T in Tab]: Form<T> } = {
  compoundInterest: {
    fields: ['principal', 'rate', 'compounds', 'years'],
    example: { principal: '1000', rate: '5', compounds: '12', years: '10' },
    report: compoundReport,
  },
  loan: {
    fields: ['principal', 'rate', 'months'],
    example: { principal: '10000', rate: '6', months: '12' },
    report: loanReport,
  },
};
