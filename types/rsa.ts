export type KeyField = 'p' | 'q' | 'e';

/** Why a typed p, q or e cannot be used. `suggestion` is a value nearby that can. */
export type KeyProblem<N> = { suggestion?: N } & (
  | { kind: 'tooLong' | 'belowTwo' | 'samePrime' | 'noExponent' | 'exponentTooSmall' }
  | { kind: 'hasFactor'; factor: N }
  | { kind: 'hasWitness'; witness: N }
  | { kind: 'exponentTooLarge'; phi: N }
  | { kind: 'sharedFactor'; phi: N; gcd: N }
);

export type CrtWorking<N> = Record<'dP' | 'dQ' | 'qInv' | 'm1' | 'm2' | 'h' | 'm', N>;

export type RsaJobs = Record<never, never>;
