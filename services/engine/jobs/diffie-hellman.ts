import type { DiffieHellmanJobs, ExchangeField } from '@/types/diffie-hellman';
import type { ErrorCode } from '@/types/errors';
import { exchangeKeys, generateGroup, givesKeyAway } from '@/utils/crypto';
import * as Z from '@/utils/integer';
import { withProgress } from '@/utils/meter';
import { PROVED_BELOW } from '@/utils/number-theory';

import type { Handlers } from './context';
import { toDigits } from './rsa-digits';
import { readSmall } from './small-fields';

const WHEN_HUGE: Record<ExchangeField, ErrorCode> = {
  p: 'modulusTooLong',
  g: 'generatorOutOfRange',
  a: 'secretOutOfRange',
  b: 'secretOutOfRange',
};

export const diffieHellmanHandlers: Handlers<keyof DiffieHellmanJobs> = {
  diffieHellman(typed, context) {
    const read = (field: ExchangeField): Z.Integer =>
      readSmall(context, field, WHEN_HUGE[field], (limited) =>
        withProgress(() => limited.integer(typed[field])),
      );
    const drawn = { a: typed.a.text.trim() === '', b: typed.b.text.trim() === '' };
    const [p, g] = [read('p'), read('g')];
    const [a, b] = [drawn.a ? undefined : read('a'), drawn.b ? undefined : read('b')];
    const exchange = exchangeKeys({ p, g, a, b }, context.random);
    return {
      numbers: toDigits(exchange),
      origin: Z.toNumber(p) < PROVED_BELOW ? 'proved' : 'tested',
      drawn,
      weak: { A: givesKeyAway(exchange.A, exchange), B: givesKeyAway(exchange.B, exchange) },
    };
  },

  safePrimeGroup: ({ bits }, { random, partial }) =>
    toDigits(generateGroup(bits, random, (tested) => partial({ tested }))),
};
