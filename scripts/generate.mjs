// Builds everything under build/ that is older than its sources.
import { buildEngine } from './generate/engine.mjs';
import { buildKernels } from './generate/kernels.mjs';

await buildKernels();
await buildEngine();
