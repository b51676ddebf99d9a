import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { isStale } from './stale.mjs';
import { writeOutput } from './write.mjs';

const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js/dist/worker.min.js.LICENSE.txt',
  'tesseract.js-core/LICENSE',
  'tesseract.js-core/tesseract-core-simd-lstm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies the web's text recogniser to public/, so that the app serves it itself. */
export function copyRecogniser() {
  for (const file of FILES) {
    const source = `node_modules/${file}`;
    const output = `public/ocr/${basename(file)}`;
    if (isStale(output, [source])) writeOutput(output, readFileSync(source));
  }
}
