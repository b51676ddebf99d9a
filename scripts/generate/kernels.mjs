import { isStale } from './stale.mjs';

const SOURCES = 'utils/integer/kernels';
const OUTPUT = 'build/kernels.wasm';

/** Compiles the AssemblyScript kernels to WebAssembly with 128-bit SIMD. */
export async function buildKernels() {
  if (!isStale(OUTPUT, [SOURCES])) return;
  const { main } = await import('assemblyscript/asc');
  const flags = '-O3 --noAssert --enable simd --runtime stub --use abort='.split(' ');
  const { error, stderr } = await main([`${SOURCES}/index.ts`, '--outFile', OUTPUT, ...flags]);
  if (error) throw new Error(stderr.toString());
}
