import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import type { Recipe } from '@/types/value';

import { launchChromium, launchWebKit, type Browser } from './browsers';
import { digest, digitsOf, ENDLESS, evaluation, outputOf } from './jobs';
import { startPhone, type Phone } from './phone';
import { coresInUse } from './processes';

for (const [name, launch] of Object.entries({ Chromium: launchChromium, WebKit: launchWebKit })) {
  test.describe(`the phones' page in ${name}`, () => {
    let browser: Browser;
    let phone: Phone;

    test.beforeAll(async () => void (browser = await launch()));
    test.afterEach(() => phone.stop());
    test.afterAll(() => browser.close());

    const evaluate = (text: string, ans?: Recipe) =>
      phone.startJob('evaluate', evaluation(text, ans));
    const recipeOf = async (text: string, ans?: Recipe) =>
      outputOf(await evaluate(text, ans).outcome).recipe;
    const read = async (...window: Parameters<typeof digitsOf>) =>
      outputOf(await phone.startJob('digits', digitsOf(...window)).outcome);
    const calculate = async (text: string, ans?: Recipe) => read(await recipeOf(text, ans));

    async function cancelLongJob() {
      expect(await calculate('6*7')).toBe('42');
      const cores = () => phone.withoutPolling(coresInUse);
      const job = evaluate(ENDLESS);
      await expect.poll(cores, { timeout: 20_000 }).toBeGreaterThan(0.25);
      job.cancel();
      expect(await job.outcome).toEqual({ state: 'cancelled' });
      await expect.poll(cores, { timeout: 8_000 }).toBeLessThan(0.15);
      expect(await calculate('6*9')).toBe('54');
    }

    test('gives a million digits, in frames, from the worker that computed them', async () => {
      phone = startPhone(browser);
      expect(digest(await calculate('7^1200000'))).toBe(digest(String(7n ** 1200000n)));
      expect(phone.traffic.longestFrame).toBeLessThanOrEqual(512 * 1024 + 1);
      expect(await phone.workersStarted()).toBe(1);
    });

    test('carries a pasted number once each way', async () => {
      phone = startPhone(browser);
      const pasted = '9081726354'.repeat(120_000);
      const recipe = await recipeOf(pasted);
      expect(await read(recipe, 10, 700_003, 5)).toBe('17263');
      expect(await calculate('ans mod 1000', recipe)).toBe('354');
      expect(phone.traffic.sent).toBeLessThan(1.1 * pasted.length);
      expect(phone.traffic.received).toBeLessThan(1.1 * pasted.length);
    });

    test('keeps text as text', async () => {
      phone = startPhone(browser);
      expect(await calculate('2²\u2028×\u00a03')).toBe('12');
      for (const text of ['1+</script>', '1+"});window.outbox=0//', '1+\ud83d', '1+\\u0031']) {
        expect(await evaluate(text).outcome).toMatchObject({ failure: { position: 2 } });
      }
    });

    test('stops the processor on Cancel, and keeps the worker', async () => {
      phone = startPhone(browser);
      await cancelLongJob();
      expect(await phone.workersStarted()).toBe(1);
    });

    for (const [fault, body] of [
      ['always fails', 'throw new Error()'],
      ['never fails', ''],
    ]) {
      test(`replaces the worker on Cancel where polling ${fault}`, async () => {
        phone = startPhone(
          browser,
          `self.XMLHttpRequest = class { status = 200; open() {} send() { ${body} } };`,
        );
        await cancelLongJob();
        expect(await phone.workersStarted()).toBe(2);
      });
    }

    test('finishes a job whose poll fails by accident', async () => {
      const failsOnce = `let polls = 0;
        self.XMLHttpRequest = class { open() {} send() { this.status = polls++ ? 200 : 0; } };`;
      phone = startPhone(browser, failsOnce);
      expect(await calculate('isprime(2^4423-1)+(3^9000000+1) mod 3')).toBe('2');
    });

    test('reads digits and calculates while other lanes are busy', async () => {
      phone = startPhone(browser);
      const recipe = await recipeOf('2^100000');
      phone.startJob('evaluate', evaluation(ENDLESS), { lane: 'tools' });
      expect(await calculate('6*7')).toBe('42');
      evaluate(ENDLESS);
      await sleep(100);
      expect(await read(recipe, 10, 0, 10)).toBe('9990020930');
    });

    test('fails the job of a dead worker or page, and loses nothing else', async () => {
      phone = startPhone(browser);
      const ans = await recipeOf('2^100000');
      for (const kill of [() => phone.killWorker(0), phone.killPage]) {
        const job = evaluate(ENDLESS);
        await sleep(200);
        kill();
        expect(await job.outcome).toEqual({ state: 'failed', failure: { code: 'tooLarge' } });
        expect(await calculate('ans/2^99990', ans)).toBe('1024');
      }
    });

    test('does BigInt-sized work without WebAssembly, and names the cause beyond it', async () => {
      phone = startPhone(browser, 'delete self.WebAssembly;');
      expect(await calculate('3^15000')).toBe(String(3n ** 15000n));
      expect(await evaluate('2^100000').outcome).toMatchObject({
        failure: { code: 'needsWebAssembly' },
      });
    });

    test('has no network', async () => {
      phone = startPhone(browser);
      await calculate('1');
      await browser.run(
        `fetch(location.href).then(() => 'open', () => 'shut').then((state) => (window.network = state));`,
      );
      await expect.poll(() => browser.run('return window.network')).toBe('shut');
    });
  });
}
