// Builds everything under build/ and public/ that is older than its sources.
import { buildKernels } from './generate/kernels.mjs';

await buildKernels();
