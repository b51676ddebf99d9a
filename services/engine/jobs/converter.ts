import type { ConverterJobs } from '@/types/converter';
import { CalcError } from '@/utils/errors';
import { splitCurrency } from '@/utils/expression';
import {
  canMean,
  convertCurrency,
  convertUnit,
  measureFigure,
  measureText,
  moneyFigure,
} from '@/utils/units';

import type { Handlers } from './context';
import { readSmall } from './small-fields';

export const converterHandlers: Handlers<keyof ConverterJobs> = {
  convertUnit: ({ value, from, to }, context) =>
    readSmall(context, 'value', 'valueTooLong', (limited) => {
      const given = limited.rational({ ...value, text: measureText(value.text, from) });
      return { value: measureFigure(given), result: measureFigure(convertUnit(given, from, to)) };
    }),

  convertCurrency: ({ value, from, to, rates }, context) =>
    readSmall(context, 'value', 'valueTooLong', (limited) => {
      const amount = limited.amount(value);
      const { signs } = splitCurrency(value.text);
      if (!signs.every((sign) => canMean(sign, from))) throw new CalcError('otherCurrency');
      const result = moneyFigure(convertCurrency(amount, rates[from], rates[to]));
      const inCents = moneyFigure(amount);
      return { value: inCents.rounded ? measureFigure(amount) : inCents, result };
    }),
};
