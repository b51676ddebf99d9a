import type { Worker } from 'tesseract.js';

import type { TextReader } from './text-reader';

/** Filled by scripts/generate/ocr.mjs. Any path left unnamed would default to a CDN. */
const FOLDER = '/ocr';
const FILES = {
  workerPath: `${FOLDER}/worker.min.js`,
  corePath: `${FOLDER}/tesseract-core-simd-lstm.js`,
  langPath: FOLDER,
  // The core looks for its WebAssembly beside the worker, which a blob would hide.
  workerBlobURL: false,
  cacheMethod: 'none',
};

/** Sauvola's local threshold. The default, one for the whole photo, fails in uneven light. */
const PARAMETERS = { thresholding_method: '2', user_defined_dpi: '300' };

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    // When the model fails to load, only the handler hears of it.
    createWorker('eng', OEM.LSTM_ONLY, { ...FILES, errorHandler: reject }).then(resolve, reject);
  });
  await worker.setParameters(PARAMETERS);
  return worker;
}

const ignore = (): void => {};

export function openTextReader(): TextReader {
  let worker = startWorker();
  worker.catch(ignore);
  return {
    async readLines(uri) {
      // A start that failed, perhaps offline, gets another try with each photo.
      worker = worker.catch(startWorker);
      const { data } = await (await worker).recognize(uri);
      return data.text.split('\n');
    },
    close: () => void worker.then((started) => started.terminate(), ignore),
  };
}
