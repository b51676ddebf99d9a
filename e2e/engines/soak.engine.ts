import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import type { JobOutcome, JobType } from '@/types/jobs';
import type { Recipe } from '@/types/value';

import { launchChromium } from './browsers';
import { digitsOf, ENDLESS, evaluation } from './jobs';
import { startPhone } from './phone';
import { residentMegabytes } from './processes';

const MODULUS = 10n ** 30n;

const step = fc.record({
  base: fc.integer({ min: 2, max: 99 }),
  exponent: fc.noBias(fc.integer({ min: 100, max: 400_000 })),
  lane: fc.constantFrom('calculator', 'calculator', 'tools'),
  /** Out of 100: what is done to the job, and when. */
  fate: fc.noBias(fc.nat(99)),
  delayMs: fc.noBias(fc.nat(30)),
});

function powMod(base: bigint, exponent: number): bigint {
  if (exponent === 0) return 1n;
  return (powMod(base, exponent >> 1) ** 2n * (exponent % 2 ? base : 1n)) % MODULUS;
}

test('1,000 jobs with Cancels and crashes give no wrong result and no memory growth', async () => {
  const browser = await launchChromium();
  const phone = startPhone(browser);
  const steps = fc.sample(step, { seed: 20270106, numRuns: 1000 });
  const ended = { done: 0, cancelled: 0, failed: 0, needsConfirmation: 0 };
  let crashes = 0;
  let last: { recipe: Recipe; residue: bigint } | undefined;

  /** A job may fail only when something crashed around it. */
  function check(outcome: JobOutcome<JobType>, mayFail: boolean) {
    if (outcome.state !== 'failed') return;
    expect({ mayFail, code: outcome.failure.code }).toEqual({ mayFail: true, code: 'tooLarge' });
  }

  async function play({ base, exponent, lane, fate, delayMs }: (typeof steps)[0], crash: boolean) {
    const ans = fate % 3 === 0 ? last : undefined;
    const residue = (powMod(BigInt(base), exponent) + (ans?.residue ?? 0n)) % MODULUS;
    const tail = String(residue).padStart(30, '0');
    const text = fate < 5 ? ENDLESS : `${base}^${exponent}${ans ? '+ans' : ''}`;
    const job = phone.startJob('evaluate', evaluation(text, ans?.recipe), { lane });
    await sleep(delayMs);
    if (fate < 30) job.cancel();
    else if (crash && fate >= 94) {
      crashes++;
      if (fate === 99 && delayMs < 15 && (await job.outcome).state === 'done') phone.killPage();
      else phone.killWorker(delayMs);
    }

    const outcome = await job.outcome;
    ended[outcome.state]++;
    check(outcome, crash);
    if (outcome.state !== 'done') return;
    const { recipe, summary } = outcome.output;
    if (summary.kind !== 'integer') throw new Error(`${text} gave a ${summary.kind}`);
    const { count, head, tail: end } = summary.digits[10];
    const shown = (end || head).slice(-30);
    expect(shown, text).toBe(tail.slice(-shown.length));
    last = { recipe, residue };

    const window = await phone.startJob('digits', digitsOf(recipe, 10, count - 30, 30)).outcome;
    check(window, crash);
    if (window.state === 'done') expect(window.output, text).toBe(tail);
  }

  /** Plays steps three at a time, and returns the browser's memory afterwards. */
  async function playAll(from: number, to: number, crash: boolean) {
    const queue = steps.slice(from, to).values();
    await Promise.all(
      [0, 1, 2].map(async () => {
        for (const next of queue) await play(next, crash);
      }),
    );
    await sleep(3000);
    await browser.collectGarbage();
    await sleep(1000);
    return residentMegabytes();
  }

  try {
    // A crash frees whatever its worker leaked, so the last phase has none.
    const warm = await playAll(0, 250, false);
    await playAll(250, 650, true);
    const late = await playAll(650, 1000, false);
    console.log({ ...ended, crashes, megabytes: [warm, late].map(Math.round) });

    expect(ended.done).toBeGreaterThan(600);
    expect(ended.cancelled).toBeGreaterThan(50);
    expect(ended.failed).toBeGreaterThan(0);
    expect(late - warm).toBeLessThan(40);
    expect(await browser.run('return workers.size')).toBeLessThanOrEqual(3);
    expect(browser.errors).toEqual([]);
  } finally {
    await phone.stop();
    await browser.close();
  }
});
