import * as Q from '@/utils/rational';

import { formatNumber, type NumberStyle } from './digits';

/** An amount rounded half-even to cents: 10,000.50 or 10.000,50. */
export const formatMoney = (amount: Q.Rational, style: NumberStyle): string =>
  formatNumber(Q.toFixed(amount, 2), style);
