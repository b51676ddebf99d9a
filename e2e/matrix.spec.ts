import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, readClipboard, test } from './support';

async function press(page: Page, ...ids: string[]) {
  for (const id of ids) await page.getByTestId(`matrix-${id}`).click();
}

async function resize(page: Page, name: string, sides: { rows?: number; columns?: number }) {
  for (const [side, count] of Object.entries(sides)) {
    await press(page, `${name}-${side}`);
    await page.getByRole('radio', { name: String(count), exact: true }).click();
  }
}

const cell = (page: Page, id: string) => page.getByTestId(`matrix-${id}`);
const entries = (page: Page) => page.getByTestId(/^matrix-result-\d\d$/);

test.use({ viewport: { width: 360, height: 640 } });

test('the 8 × 8 Hilbert matrix times its inverse is the identity', async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-matrix').click();
  await resize(page, 'A', { rows: 8, columns: 8 });
  await press(page, 'example', 'inverse');
  const [first, last] = [
    await cell(page, 'A11').boundingBox(),
    await cell(page, 'A18').boundingBox(),
  ];
  expect([first!.x >= 0, last!.x + last!.width <= 360, last!.width >= 44]).toEqual([
    true,
    true,
    true,
  ]);

  await press(page, 'compute');
  await expect(cell(page, 'result-12')).toHaveAccessibleName('Row 1, column 2: minus 2016');
  await press(page, 'use-B');
  await expect(cell(page, 'B66')).toHaveValue('4249941696');
  await press(page, 'compute', 'compute');
  await expect(entries(page)).toHaveText(
    Array.from({ length: 64 }, (_, at) => (at % 9 ? '0' : '1')),
  );
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-entry')).toHaveCount(2);
  await expect(page.getByTestId('history-result')).toContainText(['[[1, 0, 0', '[[64, ']);
});

test('by keyboard alone, in Italian; a result goes when its inputs change', async ({ page }) => {
  await openApp(page, '/tools/matrix', { language: 'it' });
  await resize(page, 'A', { rows: 2, columns: 2 });
  await page.getByLabel('A, riga 1, colonna 1').focus();
  await page.keyboard.type('0,5\n2^3\n-1/3\n4\n');
  await expect(cell(page, 'value')).toHaveAccessibleName(/^Determinante di A: 14 \S+ 3/);
  await cell(page, 'A22').focus();
  await page.keyboard.press('ArrowUp');
  await expect(cell(page, 'A12')).toBeFocused();
  await page.keyboard.type('7');
  await expect(cell(page, 'value')).toBeHidden();
});

test('a long entry is copied whole, alone and with its matrix', async ({ page }) => {
  await openApp(page, '/tools/matrix');
  await resize(page, 'A', { rows: 1, columns: 2 });
  await cell(page, 'A12').fill('2^3000/3');
  await press(page, 'transpose', 'compute', 'copy');
  await expect.poll(() => readClipboard(page)).toBe(`0\n${2n ** 3000n}/3`);
  await press(page, 'result-21', 'entry-copy');
  await expect.poll(() => readClipboard(page)).toBe(`${2n ** 3000n}/3`);
});

test('bad input is named, and nothing typed is lost', async ({ page }) => {
  await openApp(page, '/tools/matrix');
  await cell(page, 'A23').fill('1/0');
  await press(page, 'inverse', 'compute');
  await expect(cell(page, 'cell-error')).toHaveText('A, row 2, column 3: Division by zero');
  await expect(cell(page, 'A23')).toBeFocused();
  await expect(cell(page, 'A23')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await resize(page, 'A', { columns: 2 });
  await press(page, 'compute');
  await expect(page.getByRole('main').getByText("Dimensions don't match")).toBeInViewport();
  await resize(page, 'A', { rows: 2 });
  await press(page, 'compute');
  await expect(page.getByRole('main').getByText('Matrix is singular')).toBeInViewport();

  await resize(page, 'A', { columns: 3 });
  await expect(cell(page, 'A23')).toHaveValue('1/0');
  await press(page, 'A-clear');
  await expect(cell(page, 'A23')).toHaveValue('');
  await page.getByTestId('undo').click();
  await expect(cell(page, 'A23')).toHaveValue('1/0');
});

test('a result above the maximum digits asks first', async ({ page }) => {
  await openApp(page, '/tools/matrix', { maxDigits: 10_000 });
  await resize(page, 'A', { rows: 4, columns: 4 });
  for (let at = 0; at < 16; at++) {
    await cell(page, `A${(at >> 2) + 1}${(at % 4) + 1}`).fill(`1/(10^999+${at * at})`);
  }
  await press(page, 'determinant', 'compute');
  await expect(page.getByText(/about 15,9\d\d digits/)).toBeVisible();
  await page.getByTestId('confirm').click();
  await expect(cell(page, 'value')).toHaveAccessibleName(/15,?9\d\d digits/);
});
