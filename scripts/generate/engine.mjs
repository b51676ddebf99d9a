import { isStale } from './stale.mjs';
import { writeOutput } from './write.mjs';

const SOURCES = [
  'build/kernels.wasm',
  'package-lock.json',
  'scripts/calc.ts',
  'scripts/generate',
  'services/engine',
  'utils',
];

/** The page may run its own script, workers and WebAssembly, and read nothing but its own blobs. */
const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  'connect-src blob:',
].join('; ');

const IN_BROWSER = { minify: true, target: ['chrome97', 'safari16'] };

async function bundle(entry, options) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    loader: { '.wasm': 'binary' },
    ...options,
  });
  return outputFiles[0].text;
}

const asModule = (text) => `export default ${JSON.stringify(text)};\n`;

function asPage(script) {
  const inert = script.replace(/<(?=!--|\/script)/gi, '\\x3C');
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">`;
  return `<!doctype html><meta charset="utf-8">${policy}<script>${inert}</script>`;
}

/** In order: the page embeds the worker. */
const OUTPUTS = {
  'build/engine-worker.js': async () =>
    asModule(await bundle('services/engine/worker/main.ts', IN_BROWSER)),
  'build/engine-page.js': async () =>
    asModule(asPage(await bundle('services/engine/page/main.ts', IN_BROWSER))),
  'build/calc.js': () => bundle('scripts/calc.ts', { platform: 'node', target: 'node20' }),
};

/** Bundles the engine, kernels included, for each place where it runs outside Metro's bundle. */
export async function buildEngine() {
  for (const [output, make] of Object.entries(OUTPUTS)) {
    if (isStale(output, SOURCES)) writeOutput(output, await make());
  }
}
