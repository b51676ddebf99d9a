import type { TypedExpression } from './calculator-jobs';
import type { Failure } from './errors';

/** A whole number in decimal, with "-" when negative. None here has more than 3,700 digits. */
export type Digits = string;

export type PrimeName = 'p' | 'q';
export type KeyField = PrimeName | 'e';
export type KeyName = KeyField | 'n' | 'phi' | 'd';
export type KeyNumbers = Record<KeyName, Digits>;

/** Why a typed p, q or e cannot be used. `suggestion` is a value nearby that can. */
export type KeyProblem<N> = { suggestion?: N } & (
  | { kind: 'tooLong' | 'belowTwo' | 'samePrime' | 'noExponent' | 'exponentTooSmall' }
  | { kind: 'hasFactor'; factor: N }
  | { kind: 'hasWitness'; witness: N }
  | { kind: 'exponentTooLarge'; phi: N }
  | { kind: 'sharedFactor'; phi: N; gcd: N }
);

export type FieldProblem = KeyProblem<Digits> | { kind: 'unreadable'; failure: Failure };

export interface SearchOutline {
  sieveLimit: number;
  /** One entry a candidate: its least small factor, or 0 when it went on to Miller-Rabin. */
  factors: number[];
  /** Whether the last candidate is the prime. */
  found: boolean;
}

/** A finished search, which tried start, start + 2, and so on. */
export interface SearchRecord extends SearchOutline {
  kind: 'searched';
  start: Digits;
  /** The base that exposed each candidate that failed Miller-Rabin, in order. */
  witnesses: Digits[];
}

/** A typed prime was proved by trial division or passed Miller-Rabin. */
export type PrimeOrigin = SearchRecord | { kind: 'proved' } | { kind: 'tested' };

/** A key with the working of its steps. It is held in memory and nowhere else. */
export interface KeyReport {
  numbers: KeyNumbers;
  bits: Record<PrimeName | 'n', number>;
  origins: Record<PrimeName, PrimeOrigin>;
  /** Pairs of primes thrown away because e divided their φ(n). */
  discardedPairs: number;
  /** The last row of the extended Euclid table: gcd = x·φ(n) + y·e. */
  bezout: Record<'gcd' | 'x' | 'y', Digits>;
  /** e·d = product = multiple·φ(n) + remainder. */
  check: Record<'product' | 'multiple' | 'remainder', Digits>;
  carmichael: Record<'lambda' | 'dLambda', Digits>;
  /** Rho needs about 10^rhoStepsLog10 steps to find the smaller prime. */
  attack: { feasible: boolean; rhoStepsLog10: number };
}

export type CrtWorking<N> = Record<'dP' | 'dQ' | 'qInv' | 'm1' | 'm2' | 'h' | 'm', N>;

export type MessageForm = 'number' | 'text';

/** Why a message, ciphertext or signature cannot be used. */
export interface MessageProblem {
  field: 'message' | 'cipher' | 'signature';
  kind: 'empty' | 'negative' | 'notBelowN' | 'textTooLong' | 'tooManyBlocks';
}

/** Each block of a message with its ciphertext or signature. */
export interface Exchange {
  form: MessageForm;
  /** `digits` are the block's bytes in hexadecimal, or the bits of a piece of a byte. */
  blocks: { m: Digits; image: Digits; back: Digits; digits: string }[];
  blockBits: number;
  /** What the `back` values spell, for a message in text form that does spell something. */
  text?: string;
}

/** m, s and v = s^e are those of `block`: the first that differs, or else the first of all. */
export interface Verification extends Record<'m' | 's' | 'v', Digits> {
  verdict: 'valid' | 'differs' | 'wrongLength';
  block: number;
  blockCount: number;
}

export type TableSource =
  | { kind: 'euclid'; modulus: Digits; value: Digits }
  | { kind: 'power'; base: Digits; exponent: Digits; modulus: Digits };

interface MessageJob<Field extends MessageProblem['field'], Result> {
  input: { key: KeyNumbers; form: MessageForm } & Record<Field, TypedExpression>;
  partial: never;
  output: { result: Result; problem?: never } | { result?: never; problem: MessageProblem };
}

export interface RsaJobs {
  rsaGenerate: {
    input: { bits: number };
    partial: Partial<Record<PrimeName, SearchOutline>>;
    output: KeyReport;
  };
  rsaBuild: {
    input: Record<KeyField, TypedExpression>;
    partial: never;
    output: { key?: KeyReport; problems: Partial<Record<KeyField, FieldProblem>> };
  };
  /** `image` is m^e, and `back` is that decrypted again. */
  rsaEncrypt: MessageJob<'message', Exchange>;
  /** `image` is the ciphertext typed; `m` and `back` are its decryption. */
  rsaDecrypt: MessageJob<'cipher', Exchange>;
  /** `image` is m^d, and `back` is that raised to e. */
  rsaSign: MessageJob<'message', Exchange>;
  rsaVerify: MessageJob<'message' | 'signature', Verification>;
  rsaCrt: { input: { key: KeyNumbers; c: Digits }; partial: never; output: CrtWorking<Digits> };
  rsaBreak: {
    input: { n: Digits; e: Digits };
    partial: never;
    output: { numbers: KeyNumbers; method: 'trialDivision' | 'rho' };
  };
  /** Every row, with long numbers cut to their ends. */
  rsaTable: { input: TableSource; partial: never; output: string[][] };
  /** The row at `index` and the two above it, where they exist, with every digit. */
  rsaRows: { input: TableSource & { index: number }; partial: never; output: Digits[][] };
}
