// AssemblyScript. The callers own the memory: every `usize` here is a byte address or a stride.
export { carry, widen } from './carry';
export { convolve } from './convolve';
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
