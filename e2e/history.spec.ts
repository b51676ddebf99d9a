import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';

import { calculate, expectListed, expectSaved, expectShown, field } from './calculator-support';
import { addTag, exported, openHistory, row } from './history-support';
import { expect, expectAccessible, openApp, test } from './support';
import { storedText } from './support/storage';

const readCsv = (text: string) =>
  Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });

/** Drags leftwards from near the right edge of `start`. */
async function swipe(page: Page, start: Locator, distance: number): Promise<void> {
  const { x, y, width } = (await start.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + 20, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 9: tags and CSV export', async ({ page }) => {
  await openHistory(page, ['2+3', '6×7', '-2-10']);
  await page.getByTestId('history-edit').click();
  await addTag(page, 1, 'exam');
  await row(page, 1).getByTestId('star').click();
  await expect(row(page, 1).getByTestId('star')).toBeChecked();
  await expectAccessible(page);

  const { meta, data } = readCsv(await exported(page, 'csv'));
  expect(meta.fields).toEqual(['id', 'createdAt', 'expression', 'result', 'tags', 'starred']);
  expect(data).toMatchObject([
    { expression: "'-2-10", result: '-12', tags: '', starred: 'false' },
    { expression: '6×7', result: '42', tags: 'exam', starred: 'true' },
    { expression: '2+3', result: '5', tags: '', starred: 'false' },
  ]);
  expect(JSON.parse(await exported(page, 'json'))[1]).toMatchObject({
    id: data[1].id,
    resultDecimal: '42',
    kind: 'calc',
    tags: ['exam'],
    starred: true,
  });
});

test('the empty state leads to the Calculator', async ({ page }) => {
  await openApp(page, '/history');
  await expect(page.getByText('No calculations yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open the Calculator' }).click();
  await expect(page.getByTestId('key-equals')).toBeVisible();
});

test('filters combine, and a search reaches every digit', async ({ page }) => {
  await openHistory(page, ['2^100000', '1234+1', '7*6']);
  await page.getByTestId('history-edit').click();
  await addTag(page, 0, 'È 100%');
  await addTag(page, 1, 'è 100%');
  await row(page, 1).getByTestId('star').click();
  await page.getByTestId('history-edit').click();

  await page.getByRole('checkbox', { name: 'Tag: È 100%' }).click();
  await expectListed(page, ['7*6', '1234+1']);
  await page.getByTestId('filter-starred').click();
  await expectListed(page, ['1234+1']);
  await page.getByTestId('history-search').fill('7 × 6');
  await page.getByRole('button', { name: 'Clear filters' }).click();

  const search = page.getByTestId('history-search');
  await search.fill('%');
  await expectListed(page, ['7*6', '1234+1']);
  await search.fill((2n ** 100000n).toString().slice(15_000, 15_020));
  await expectListed(page, ['2^100000']);
  await search.fill('1,235');
  await expectListed(page, ['1234+1', '2^100000']);
  await expect(page.getByText('Found inside long entries')).toBeVisible();
  await expectAccessible(page);
});

test('scrolling reaches the oldest of many entries', async ({ page }) => {
  await openApp(page);
  await page.keyboard.type(Array.from({ length: 60 }, (_, n) => `${n}\n`).join(''));
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-expression').first()).toHaveText('59');
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop += 2000));
    expect(await page.getByTestId('history-expression').last().textContent()).toBe('0');
  }).toPass({ intervals: [100] });
});

test('an entry reopens exactly in another language and angle unit', async ({ page }) => {
  await openHistory(page, ['1,000.5', 'gcd(12,18)+sin(30)+ans']);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('angleUnit-rad').click();
  await page.getByTestId('language-it').click();
  await page.getByTestId('tab-calculator').click();
  await calculate(page, '0,5');
  await page.getByTestId('tab-history').click();
  await expectListed(page, ['0,5', 'gcd(12;18)+sin(30)+ans', '1000,5']);

  await row(page, 1).click();
  await expect(field(page)).toHaveValue(/^gcd\(12; ?18\)\+sin\(30\)\+ans$/);
  await expectShown(page, 'Risultato', '1.007');
  await calculate(page, '7');
  await expectSaved(page, ['1000,5', 'gcd(12;18)+sin(30)+ans', '0,5', '7']);
});

test('a swipe deletes, a short one does nothing, and Undo restores', async ({ page }) => {
  await openHistory(page, ['1', '2', '3']);
  await swipe(page, row(page, 0), 40);
  await swipe(page, row(page, 1), 200);
  await expectListed(page, ['3', '1']);
  await page.getByTestId('undo').click();
  await expectListed(page, ['3', '2', '1']);

  await page.getByTestId('history-edit').click();
  // A short drag that begins on a button does not press it.
  await swipe(page, row(page, 1).getByTestId('delete'), 40);
  await page.getByRole('button', { name: 'Delete 3' }).click();
  await expectListed(page, ['2', '1']);
  await page.reload();
  await expectListed(page, ['2', '1']);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 480 } });

  test('a finger deletes sideways and scrolls upwards', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    async function drag(right: number, down: number): Promise<void> {
      for (let step = 0; step <= 10; step++) {
        await session.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: 300 + (right * step) / 10, y: 200 + (down * step) / 10 }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await openHistory(page, ['1', '2', '3', '4', '5']);
    await drag(-200, 10);
    await expectListed(page, ['4', '3', '2', '1']);
    await drag(-20, -120);
    const scrolled = () => page.getByTestId('history-list').evaluate((list) => list.scrollTop);
    await expect.poll(scrolled).toBeGreaterThan(50);
    await expectListed(page, ['4', '3', '2', '1']);
  });
});

test("a tool's result opens whole, as text", async ({ page }) => {
  await openApp(page, '/tools/finance');
  await page.getByTestId('finance-example').click();
  await page.getByTestId('tab-history').click();
  await row(page, 0).click();
  const shown = await page.getByTestId('stored-result').textContent();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  const [entry] = JSON.parse(await exported(page, 'json'));
  expect(entry).toMatchObject({ kind: 'finance', resultDecimal: shown?.replaceAll('\n', '; ') });
  expect(shown?.split('\n')).toHaveLength(2);
});

test('a dialog does not stay over the Calculator after going back', async ({ page }) => {
  await openHistory(page, ['1']);
  await page.getByTestId('history-export').click();
  await expect(page.getByTestId('export-csv')).toBeVisible();
  await page.goBack();
  await calculate(page, '2');
  await expectShown(page, 'Result', '2');
});

test("what is deleted or cleared is gone from the browser's files", async ({ page }) => {
  const texts = ['31415926535', (3n ** 200000n).toString().slice(50_000, 50_030)];
  const stored = async () => {
    const files = await storedText(page);
    return texts.map((text) => files.includes(text));
  };
  await openHistory(page, ['31415926535', '3^200000']);
  expect(await stored()).toEqual([true, true]);
  await swipe(page, row(page, 0), 200);
  await expectListed(page, ['31415926535']);
  expect(await stored()).toEqual([true, false]);
  for (const id of ['tab-settings', 'clear-history', 'confirm']) await page.getByTestId(id).click();
  await expect(page.getByTestId('notification')).toHaveText('History cleared');
  expect(await stored()).toEqual([false, false]);
});

test('a result stored in part is marked everywhere, and reopens whole', async ({ page }) => {
  await openHistory(page, ['10^1000005+7']);
  await expect(row(page, 0)).toContainText('1,000,006 digits');
  await expect(page.getByTestId('history-entry')).toHaveAccessibleName(
    /1,000,006 digits, starts with 1 0 0.*Stored in part/,
  );
  const [entry] = JSON.parse(await exported(page, 'json'));
  expect([entry.truncated, entry.digitCount]).toEqual([true, 1_000_006]);
  expect(readCsv(await exported(page, 'csv')).data[0].result.slice(-3)).toBe('00…');

  await page.reload();
  await row(page, 0).click();
  await expect(page.getByTestId('digit-count')).toHaveText('1,000,006');
  await calculate(page, 'ans mod 1000');
  await expectShown(page, 'Result', '7');
});

test('a second tab says why it has no history, until the first closes', async ({
  page,
  context,
}) => {
  await openHistory(page, ['1']);
  const second = await context.newPage();
  await openApp(second, '/history');
  await expect(second.getByTestId('history-unavailable')).toContainText('another tab');
  await page.close();
  await second.getByRole('button', { name: 'Reload' }).click();
  await expectListed(second, ['1']);
});

test('a full disk is reported, and loses nothing', async ({ page, context, baseURL }) => {
  await openHistory(page, ['1']);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  await page.getByTestId('tab-calculator').click();
  await calculate(page, '10^999999');
  await expect(page.getByTestId('notification')).toContainText('Storage may be full');
  await expect(page.getByTestId('digit-count')).toHaveText('1,000,000');
  await expectSaved(page, ['1']);

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await calculate(page, '2');
  await expectSaved(page, ['1', '2']);
  await page.reload();
  await expectSaved(page, ['1', '2']);
});
