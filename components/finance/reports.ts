/** A finance job's output in the user's words and marks. */
import type { TFunction } from 'i18next';

import type { Heading } from '@/components/ui';
import type { JobOutput } from '@/types/jobs';
import { formatNumber, type NumberStyle } from '@/utils/format';

export interface Figure {
  id: 'amount' | 'interest' | 'payment' | 'lastPayment' | 'total';
  label: string;
  text: string;
}

export interface Report {
  /** The inputs as they were read. */
  terms: string;
  /** The main one first. */
  figures: Figure[];
  note?: string;
  table: { label: string; headings: Heading[]; rows: string[][] };
}

type Output<Id extends Figure['id']> = Record<Id, string> & { rows: string[][] };

function figuresOf<Id extends Figure['id']>(
  ids: Id[],
  output: Output<Id>,
  t: TFunction,
  style: NumberStyle,
): Figure[] {
  return ids.map((id) => ({
    id,
    label: t(`finance.figure.${id as Figure['id']}`),
    text: formatNumber(output[id], style),
  }));
}

const written = (rows: string[][], style: NumberStyle): string[][] =>
  rows.map((row) => row.map((raw) => formatNumber(raw, style)));

const sum = (terms: { principal: string; rate: string }, style: NumberStyle): typeof terms => ({
  principal: formatNumber(terms.principal, style),
  rate: formatNumber(terms.rate, style),
});

export function compoundReport(
  output: JobOutput<'compoundInterest'>,
  t: TFunction,
  style: NumberStyle,
): Report {
  const { years, compounds } = output.terms;
  return {
    terms: t('finance.compoundInterest.terms', {
      ...sum(output.terms, style),
      years: t('finance.years', {
        count: years === '1' ? 1 : 2,
        years: formatNumber(years, style),
      }),
      often: t('finance.often', { count: Number(compounds) }),
    }),
    figures: figuresOf(['amount', 'interest'], output, t, style),
    note: output.endsMidYear ? t('finance.compoundInterest.partYear') : undefined,
    table: {
      label: t('finance.compoundInterest.table'),
      headings: (['year', 'interest', 'balance'] as const).map((id) => ({
        title: t(`finance.column.${id}`),
      })),
      rows: written(output.rows, style),
    },
  };
}

export function loanReport(output: JobOutput<'loan'>, t: TFunction, style: NumberStyle): Report {
  const months = Number(output.terms.months);
  const paid = output.rows.length;
  return {
    terms: t('finance.loan.terms', { ...sum(output.terms, style), count: months }),
    figures: figuresOf(['payment', 'lastPayment', 'interest', 'total'], output, t, style),
    note: paid < months ? t('finance.loan.early', { count: paid }) : undefined,
    table: {
      label: t('finance.loan.table'),
      headings: [
        { title: '#', spokenTitle: t('finance.column.month') },
        // Where a phone is too narrow, the column out of view is the one that hardly changes.
        ...(['interest', 'principal', 'balance', 'payment'] as const).map((id) => ({
          title: t(`finance.column.${id}`),
        })),
      ],
      rows: written(
        output.rows.map(([payment, ...parts]) => [...parts, payment]),
        style,
      ),
    },
  };
}

/** The figures in one line, for history and for a screen reader. */
export const summaryOf = ({ figures }: Report): string =>
  figures.map(({ label, text }) => `${label}: ${text}`).join('; ');
