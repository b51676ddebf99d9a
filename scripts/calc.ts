// Reads one expression a line and prints one JSON object a line: see docs/expressions.md.
import { randomFillSync as random } from 'node:crypto';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import kernels from '@/build/kernels.wasm';
import { failureOf } from '@/services/engine/jobs/run-job';
import { warmUp } from '@/services/engine/jobs/warm-up';
import type { Base } from '@/types/value';
import { evaluate, isExact, parse, rawText, type Value } from '@/utils/expression';
import { installKernels, workingInBase } from '@/utils/integer';

const PLACES = 50;
const text = { type: 'string' } as const;

function refuse(message: string): never {
  console.error(message);
  process.exit(2);
}

function readOptions(): Partial<Record<'locale' | 'angle' | 'base', string>> {
  try {
    return parseArgs({ options: { locale: text, angle: text, base: text } }).values;
  } catch (error) {
    return refuse(`${(error as Error).message}\nThe options are --locale, --angle and --base.`);
  }
}

const values = readOptions();

/** The first choice is the default. */
function option<T extends string>(name: keyof typeof values, ...choices: T[]): T {
  const chosen = choices.find((choice) => choice === (values[name] ?? choices[0]));
  return chosen ?? refuse(`--${name} takes ${choices.join(', ')}`);
}

const locale = option('locale', 'en', 'it');
const angle = option('angle', 'deg', 'rad');
const base = Number(option('base', '10', '2', '8', '16')) as Base;
let ans: Value | undefined;

function answer(line: string): object {
  const start = performance.now();
  try {
    const value = evaluate(parse(line, locale).tree, { angle, ans, random });
    const digits = rawText(value, base, PLACES);
    ans = value;
    const ms = Number((performance.now() - start).toFixed(3));
    return { text: digits, exact: isExact(value), ms };
  } catch (error) {
    const { code, position } = failureOf(error);
    return { error: code, position };
  }
}

installKernels(kernels);
warmUp(random);
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim() !== '') console.log(JSON.stringify(workingInBase(base, () => answer(line))));
});
