// AssemblyScript. The callers own the memory: every `usize` here is a byte address or a stride.
// Hot loops test at the end: in any other loop, V8 builds constant vectors anew on every turn.
export { addLimbs } from './add';
export { carry, widen } from './carry';
export { convolve, convolveSquare } from './convolve';
export { printBits, printDecimal } from './digits';
export { divideRows, squareRootRows } from './divide';
export { fillTwiddles, forward2, forward4, inverse2, inverse4 } from './fft';
export { multiplyLeaves } from './fft-leaves';
export { addWrapped, pack, unpack } from './fft-pack';
export { lehmer } from './lehmer';
export { montgomeryMultiply, montgomerySetup, rhoSteps } from './montgomery';
export { rebase } from './rebase';
export { remainders, residue } from './residue';

export function heapBase(): usize {
  return __heap_base;
}
