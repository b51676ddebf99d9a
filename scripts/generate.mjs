// Builds everything under build/ and public/ that is older than its sources.
import { buildEngine } from './generate/engine.mjs';
import { buildKernels } from './generate/kernels.mjs';
import { copyRecogniser } from './generate/ocr.mjs';

await buildKernels();
await buildEngine();
copyRecogniser();
