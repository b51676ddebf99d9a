import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { installKernels } from '@/utils/integer';

fc.configureGlobal({ seed: 20270106 });
installKernels(readFileSync('build/kernels.wasm'));
