import { CalcError } from '@/utils/errors';

import { newLimbs } from './large/pool';

type Kernel = (...args: number[]) => number;

/** The exports of kernels/index.ts. */
export type Kernels = Record<
  | 'addLimbs'
  | 'addWrapped'
  | 'carry'
  | 'convolve'
  | 'convolveSquare'
  | 'divideRows'
  | 'fillTwiddles'
  | 'forward2'
  | 'forward4'
  | 'heapBase'
  | 'inverse2'
  | 'inverse4'
  | 'lehmer'
  | 'montgomeryMultiply'
  | 'montgomerySetup'
  | 'multiplyLeaves'
  | 'pack'
  | 'printBits'
  | 'printDecimal'
  | 'rebase'
  | 'remainders'
  | 'rhoSteps'
  | 'squareRootRows'
  | 'unpack'
  | 'widen',
  Kernel
> & { residue(limbs: number, count: number, radix: number): bigint; memory: WebAssembly.Memory };

const PAGE = 65_536;
/** WebAssembly memory never shrinks, so an instance that has grown past this is replaced. */
const KEEP_BYTES = 96 * 2 ** 20;
const MAX_BYTES = 2 ** 31;
/** Kernels work in whole vectors, and may touch this much on either side of an allocation. */
const SLACK = 64;
export const POINT_BYTES = 32;
/** Up to this many limbs, a loop is done before a view of them is made. */
const COPY_BY_LOOP = 64;

/**
 * A kernel instance and its memory: the twiddle table, then scratch space that lives only until
 * its `withWorkspace` returns. Allocation may replace `ints` and `doubles`.
 */
export class Workspace {
  readonly kernels: Kernels;
  readonly twiddles: number;
  ints: Int32Array;
  doubles: Float64Array;
  private twiddleDepth = 0;
  private top = 0;

  constructor(module: WebAssembly.Module) {
    this.kernels = new WebAssembly.Instance(module).exports as Kernels;
    this.twiddles = Math.ceil(this.kernels.heapBase() / SLACK) * SLACK;
    this.ints = new Int32Array(this.kernels.memory.buffer);
    this.doubles = new Float64Array(this.kernels.memory.buffer);
  }

  reset(depth: number): void {
    this.top = this.twiddles;
    this.allocate(POINT_BYTES << Math.max(depth, this.twiddleDepth));
    while (this.twiddleDepth < depth) this.kernels.fillTwiddles(this.twiddles, this.twiddleDepth++);
  }

  /** Returns the address of `bytes` bytes, which hold anything. */
  allocate(bytes: number): number {
    const at = this.top;
    this.top += Math.ceil(bytes / SLACK + 1) * SLACK;
    if (this.top > this.ints.length * 4) this.grow();
    return at;
  }

  /** Returns the address of `count` zero doubles, with `margin` more on either side. */
  zeros(count: number, margin = 0): number {
    const index = this.allocate((count + 2 * margin) * 8) / 8;
    this.doubles.fill(0, index, index + count + 2 * margin);
    return (index + margin) * 8;
  }

  write(at: number, limbs: Int32Array): void {
    this.ints.set(limbs, at / 4);
  }

  /** Copies out `count` limbs, less any leading zeros. */
  read(at: number, count: number): Int32Array {
    const { ints } = this;
    const start = at / 4;
    let end = start + count;
    while (end > start && ints[end - 1] === 0) end--;
    const limbs = newLimbs(end - start);
    if (limbs.length > COPY_BY_LOOP) limbs.set(ints.subarray(start, end));
    else for (let i = 0; i < limbs.length; i++) limbs[i] = ints[start + i];
    return limbs;
  }

  private grow(): void {
    if (this.top > MAX_BYTES) throw new CalcError('tooLarge');
    const { memory } = this.kernels;
    // Growing is slow, so take a few pages more than are needed.
    memory.grow(Math.ceil((this.top - this.ints.length * 4) / PAGE) + 16);
    this.ints = new Int32Array(memory.buffer);
    this.doubles = new Float64Array(memory.buffer);
  }
}

let compiled: WebAssembly.Module | undefined;
let current: Workspace | undefined;

export function compileKernels(wasm: BufferSource): void {
  compiled = new WebAssembly.Module(wasm);
}

export function hasKernels(): boolean {
  return compiled !== undefined;
}

export function requireKernels(): WebAssembly.Module {
  if (!compiled) throw new CalcError('needsWebAssembly');
  return compiled;
}

/** Runs `work` on empty scratch space, with twiddles for transforms of up to `depth` levels. */
export function withWorkspace<T>(work: (space: Workspace) => T, depth = 0): T {
  const space = (current ??= new Workspace(requireKernels()));
  try {
    space.reset(depth);
    return work(space);
  } finally {
    if (space.ints.length * 4 > KEEP_BYTES) current = undefined;
  }
}
