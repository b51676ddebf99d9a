import type { TypedExpression } from './calculator-jobs';

export type CompoundField = 'principal' | 'rate' | 'compounds' | 'years';
export type LoanField = 'principal' | 'rate' | 'months';

/** Outputs are raw text, money with two decimals. `terms` is how each field was read. */
export interface FinanceJobs {
  compoundInterest: {
    input: Record<CompoundField, TypedExpression>;
    partial: never;
    output: {
      terms: Record<CompoundField, string>;
      amount: string;
      interest: string;
      endsMidYear: boolean;
      rows: [interest: string, balance: string][];
    };
  };
  loan: {
    input: Record<LoanField, TypedExpression>;
    partial: never;
    output: {
      terms: Record<LoanField, string>;
      payment: string;
      lastPayment: string;
      interest: string;
      total: string;
      rows: [payment: string, interest: string, principal: string, balance: string][];
    };
  };
}
