import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

/** Runs a script in an engine's command-line shell and parses each line that it prints. */
export function runInShell<T>(shell: string, flags: string[], script: string): T[] {
  const file = test.info().outputPath('script.js');
  writeFileSync(file, script);
  const printed = execFileSync(shell, [...flags, file], { encoding: 'utf8', maxBuffer: 1e9 });
  return printed
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
