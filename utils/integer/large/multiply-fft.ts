/**
 * Products by the transform in fft.ts, each one checked.
 *
 * A limb is a whole coefficient, which is wider than a worst-case error bound allows. So a result
 * is accepted only if every coefficient is below 2^49 and within ⅛ of a whole number, and its
 * remainder by a 31-bit prime is the one that the operands' remainders predict.
 */
import { POINT_BYTES, withWorkspace, type Workspace } from '../runtime';
import { forward, inverse, multiplyPoints, planFor, type Plan } from './fft';
import { large, type Large } from './large';

export type Term = readonly [Large, Large];

/** The prime in kernels/residue.ts. */
const PRIME = 2_147_483_629n;
const MAX_DISTANCE = 0.125;

interface Operand {
  /** Terms that still need it. */
  uses: number;
  /** The address of its transform, or 0 before it has one. */
  at: number;
  residue: bigint;
}

/** Transforms of one length in one workspace. An operand is kept until its last use. */
class Batch {
  private readonly operands = new Map<Large, Operand>();
  private readonly free: number[] = [];
  private readonly staged: number;

  constructor(
    private readonly space: Workspace,
    private readonly plan: Plan,
    sums: readonly (readonly Term[])[],
  ) {
    this.staged = space.allocate(plan.points * 16);
    for (const terms of sums) {
      for (const [a, b] of terms) {
        this.operand(a).uses++;
        this.operand(b).uses++;
      }
    }
  }

  /** With an `addend` ≥ 0, the sum is found modulo radix^4V + 1: it must be well below that. */
  sum(terms: readonly Term[], addend?: Large): Large | undefined {
    const { space, plan, staged } = this;
    const { radix } = terms[0][0];
    let out = 0;
    let expected = 0n;
    for (const term of terms) {
      const a = this.transformed(term[0]);
      const b = this.transformed(term[1]);
      if (--a.uses === 0) this.free.push(a.at);
      if (--b.uses === 0) this.free.push(b.at);
      const accumulate = out !== 0;
      out ||= this.slot();
      multiplyPoints(space, plan, [out, a.at, b.at], accumulate);
      expected += a.residue * b.residue;
    }
    inverse(space, plan, out);
    const distance = space.kernels.unpack(out, plan.points, 1 / (1 << plan.depth));
    if (addend) expected += this.addWrapped(out, addend);
    this.free.push(out);
    if (!(distance <= MAX_DISTANCE)) return undefined;
    const negative = space.kernels.carry(staged, out, plan.points, POINT_BYTES, 8, radix) !== 0;
    const result = large(radix, space.read(staged, plan.points * 4), negative);
    return (this.stagedResidue(result) - expected) % PRIME === 0n ? result : undefined;
  }

  /** Returns the residue of x. A slot has room for twice the transform's length in limbs. */
  private addWrapped(out: number, { limbs, radix }: Large): bigint {
    const { space, plan } = this;
    const at = this.slot();
    space.write(at, limbs);
    space.kernels.addWrapped(out, plan.points, at, limbs.length, radix);
    return space.kernels.residue(at, limbs.length, radix);
  }

  private operand(x: Large): Operand {
    let operand = this.operands.get(x);
    if (!operand) this.operands.set(x, (operand = { uses: 0, at: 0, residue: 0n }));
    return operand;
  }

  private slot(): number {
    return this.free.pop() ?? this.space.allocate(this.plan.points * POINT_BYTES);
  }

  private stagedResidue({ limbs, radix, negative }: Large): bigint {
    const residue = this.space.kernels.residue(this.staged, limbs.length, radix);
    return negative ? -residue : residue;
  }

  private transformed(x: Large): Operand {
    const { space, plan, staged } = this;
    const operand = this.operand(x);
    if (operand.at !== 0) return operand;
    operand.at = this.slot();
    space.write(staged, x.limbs);
    operand.residue = this.stagedResidue(x);
    const sign = x.negative ? -1 : 1;
    space.kernels.pack(operand.at, plan.points, staged, x.limbs.length, x.radix, sign);
    forward(space, plan, operand.at);
    return operand;
  }
}

/**
 * Each sum of products, or undefined where the check fails. An operand that recurs, as the same
 * object, is transformed once: that is all there is to squaring.
 */
export function trySumsByFft(sums: readonly (readonly Term[])[]): (Large | undefined)[] {
  let longest = 0;
  for (const terms of sums) {
    for (const [a, b] of terms) longest = Math.max(longest, a.limbs.length + b.limbs.length);
  }
  // Balancing can lengthen each operand by a limb, and so the product by one coefficient.
  const plan = planFor(longest + 1);
  return withWorkspace((space) => {
    const batch = new Batch(space, plan, sums);
    return sums.map((terms) => batch.sum(terms));
  }, plan.depth);
}

/**
 * x + a·b for x ≥ 0, where nearly all of it cancels to leave at most `limbs` limbs. The product
 * wraps around in a transform that holds only that many. Undefined where the check fails.
 */
export function tryCancellingByFft(x: Large, term: Term, limbs: number): Large | undefined {
  const [a, b] = term;
  const plan = planFor(Math.max(limbs, a.limbs.length, b.limbs.length, x.limbs.length / 2) + 2);
  return withWorkspace((space) => new Batch(space, plan, [[term]]).sum([term], x), plan.depth);
}
