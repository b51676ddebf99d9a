import type { TypedExpression } from './calculator-jobs';
import type { Digits } from './rsa';

export type DiffieHellmanErrorCode =
  | 'modulusTooSmall'
  | 'modulusTooLong'
  | 'modulusComposite'
  | 'generatorOutOfRange'
  | 'secretOutOfRange'
  /** A warning: the public value is 1, g or p − 1, which gives the key away. */
  | 'weakPublicValue';

export type ExchangeField = 'p' | 'g' | 'a' | 'b';

/** Kept in memory only. Each side computes its own key. */
export type Exchange<Value> = Record<ExchangeField | 'A' | 'B' | 'aliceKey' | 'bobKey', Value>;

export interface DiffieHellmanJobs {
  diffieHellman: {
    /** A blank secret is drawn at random. */
    input: Record<ExchangeField, TypedExpression>;
    partial: never;
    output: {
      numbers: Exchange<Digits>;
      /** Whether trial division proved p prime, or Miller-Rabin tested it. */
      origin: 'proved' | 'tested';
      drawn: Record<'a' | 'b', boolean>;
      /** Only a typed secret can earn `weakPublicValue`. */
      weak: Record<'A' | 'B', boolean>;
    };
  };
  safePrimeGroup: {
    input: { bits: number };
    partial: { tested: number };
    output: Record<'p' | 'g', Digits>;
  };
}
