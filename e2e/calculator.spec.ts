import { calculate, expectSaved, expectShown, field, press } from './calculator-support';
import { expect, expectAccessible, openApp, test } from './support';

/** Far longer than any test, on any machine. */
const ENDLESS = 'nextprime(10^20000)';

test('acceptance 1: a huge power', async ({ page }) => {
  await openApp(page);
  await calculate(page, '2^100000');
  await expect(page.getByTestId('caption')).toHaveText('Result');
  await expect(page.getByTestId('digit-count')).toHaveText('30,103');
  await expect(page.getByTestId('result')).toHaveText(/^9,990,020,930/);
  await expect(page.locator('#announcements')).toHaveText(
    /^Result with 30,103 digits, starts with 9/,
  );
  await expectSaved(page, ['2^100000']);
  await expectAccessible(page);
});

test('acceptance 2: a syntax error', async ({ page }) => {
  await openApp(page);
  await field(page).fill('3+*4');
  await expect(page.getByTestId('error')).toHaveCount(0);
  await press(page, 'equals');
  await expect(page.getByTestId('error')).toHaveText('Unexpected token at position 2');
  await expect(page.getByTestId('error-position')).toHaveText('*');
  await expect(field(page)).toHaveValue('3+*4');
  await expectAccessible(page);
  await calculate(page, '7');
  await expect(page.getByTestId('error')).toHaveCount(0);
  await expectSaved(page, ['7']);
});

test('acceptance 3: the base panel', async ({ page }) => {
  await openApp(page);
  await calculate(page, '255');
  await expect(page.getByTestId('base-hex')).toHaveText('FF');
  await expect(page.getByTestId('base-bin')).toHaveText('11111111');
  await expect(page.getByTestId('base-oct')).toHaveText('377');
});

test('acceptance 11: the Italian locale', async ({ page }) => {
  const labels = async (): Promise<string[]> =>
    (await page.getByRole('main').ariaSnapshot()).match(/"[^"\n]*[a-z]{4}[^"\n]*"/gi) ?? [];
  await openApp(page, '/', { language: 'en' });
  await calculate(page, '1/4');
  const english = await labels();

  await openApp(page, '/', { language: 'it' });
  await calculate(page, '1/4');
  await expect(page.getByTestId('result-decimal')).toHaveText('= 0,25');
  await expect(page.getByTestId('caption')).toHaveText('Risultato');
  const italian = await labels();
  expect(italian.length).toBeGreaterThan(20);
  expect(italian.filter((label) => english.includes(label))).toEqual(['"Modulo"']);

  await press(page, '1 point 5 times 2');
  await expect(field(page)).toHaveValue('1,5×2');
  await expectShown(page, 'Anteprima', '3');
});

test('acceptance 12: cancelling a long job', async ({ page }) => {
  await openApp(page);
  await calculate(page, '7');
  await field(page).fill('1000000!');
  await expect(page.getByTestId('note-large')).toContainText('Press = to confirm');
  await press(page, 'equals');
  // The factorial can finish before a pointer reaches Cancel, so it is pressed in the same task.
  await page.getByTestId('confirm').evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    document.querySelector<HTMLElement>('[data-testid="cancel"]')?.click();
  });
  await expect(page.getByTestId('cancelled')).toBeVisible({ timeout: 1000 });
  await expect(field(page)).toHaveValue('1000000!');

  await calculate(page, ENDLESS);
  await page.getByTestId('cancel').click();
  await expect(page.getByTestId('cancelled')).toBeVisible({ timeout: 1000 });
  await expect(field(page)).toHaveValue(ENDLESS);
  await expectShown(page, 'Previous result', '7');

  await calculate(page, 'ans^50000');
  await expect(page.getByTestId('digit-count')).toHaveText('42,255');
  await expectSaved(page, ['7', 'ans^50000']);
});

test('a result above the maximum digits is computed once confirmed', async ({ page }) => {
  await openApp(page);
  await calculate(page, '1000000!');
  await page.getByTestId('confirm-cancel').click();
  await expect(field(page)).toHaveValue('1000000!');
  await press(page, 'equals');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('digit-count')).toHaveText('5,565,709');
  await expect(page.getByTestId('result')).toHaveText(/^8,263,931,688/);
  await expectSaved(page, ['1000000!']);
});

test('a result is saved from the worker that computed it', async ({ page }) => {
  await openApp(page, '/', { maxDigits: 10_000 });
  await calculate(page, '2^100000');
  await page.getByTestId('confirm').click();
  await expectSaved(page, ['2^100000']);
  expect(page.workers().filter((worker) => worker.url().startsWith('blob:'))).toHaveLength(1);
});

test('a dead worker loses nothing, and the next calculation works', async ({ page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (this: Worker, message) {
      if (!JSON.stringify(message).includes('3^99999')) return postMessage.call(this, message);
      setTimeout(() => this.dispatchEvent(new ErrorEvent('error', { cancelable: true })), 50);
    };
  });
  await openApp(page);
  await calculate(page, '2');
  await calculate(page, '3^99999');
  await expect(page.getByTestId('error')).toHaveText('Result too large for this device');
  await expect(field(page)).toHaveValue('3^99999');
  await expectShown(page, 'Previous result', '2');
  await calculate(page, 'ans^100000');
  await expect(page.getByTestId('digit-count')).toHaveText('30,103');
  await expectSaved(page, ['2', 'ans^100000']);
});

test('a second tab calculates, and says that it cannot save', async ({ page, context }) => {
  await openApp(page);
  await calculate(page, '1');
  await expectSaved(page, ['1']);
  const second = await context.newPage();
  await openApp(second);
  await calculate(second, '2');
  await expect(second.getByTestId('notification')).toContainText('another tab');
  await expectShown(second, 'Result', '2');
  await calculate(page, '3');
  await expectSaved(page, ['1', '3']);
});

test('entries outlive a reload', async ({ page }) => {
  await openApp(page);
  await calculate(page, '1');
  await expectSaved(page, ['1']);
  await page.reload();
  await calculate(page, '2');
  await expectSaved(page, ['1', '2']);
});

test('the angle unit is in view, and a surprising reading is shown', async ({ page }) => {
  await openApp(page, '/', { decimalPlaces: 5 });
  await field(page).fill('sin(90)');
  await expect(page.getByTestId('angle-unit')).toHaveText('deg');
  await expectShown(page, 'Live', '1');
  await page.getByTestId('angle-unit').click();
  await expect(page.getByTestId('angle-unit')).toHaveText('rad');
  await expect(page.getByTestId('result')).toContainText('0.89400');

  await field(page).fill('6/2(1+2)');
  await expect(page.getByTestId('reading')).toContainText('Read as');
  await expect(page.locator('#announcements')).toBeEmpty();
});

test('the empty state offers examples', async ({ page }) => {
  await openApp(page);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try 0xFF×256' }).click();
  await expect(page.getByTestId('base-hex')).toHaveText('FF00');
});
