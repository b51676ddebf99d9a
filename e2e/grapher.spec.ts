import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, test } from './support';

async function plot(page: Page, ...texts: string[]) {
  for (const [i, text] of texts.entries()) {
    if (i > 0) await page.getByTestId('add-function').click();
    await page.getByTestId(`function-${'fghk'[i]}`).fill(text);
  }
  await page.getByTestId('graph').scrollIntoViewIfNeeded();
  return (await page.getByTestId('graph').boundingBox())!;
}

/** Left, right, bottom and top, as a screen reader hears them. */
async function edges(page: Page) {
  const label = await page.getByTestId('graph-view').getAttribute('aria-label');
  return label!
    .replace(/−/g, '-')
    .replace(/,/g, '')
    .match(/-?[\d.]+(e-?\d+)?/g)!
    .map(Number);
}

/** The x at which each unbroken line of a curve starts and ends, read from what is drawn. */
async function lines(page: Page, id: string) {
  const [left, right] = await edges(page);
  const shares = await page.getByTestId(`curve-${id}`).evaluate((path: SVGPathElement) => {
    const { a, e } = path.getCTM()!;
    const width = path.ownerSVGElement!.clientWidth;
    return path
      .getAttribute('d')!
      .split('M')
      .slice(1)
      .map((line) => line.split('L').map((point) => (a * parseFloat(point) + e) / width))
      .map((xs) => [xs[0], xs.at(-1)!]);
  });
  return shares.map((ends) => ends.map((share) => left + share * (right - left)));
}

const crosses = (all: number[][], x: number) =>
  all.some(([from, to]) => from < x - 0.02 && to > x + 0.02);

test('four functions are drawn with their breaks, traced, hidden and removed', async ({ page }) => {
  await openApp(page, '/tools');
  await page.getByTestId('tool-grapher').click();
  const box = await plot(page, 'y = tan(x)', 'f(x) = (X+3)/(x-2)', 'x*floor(x)', '2sqrt(x)');
  await expect(page.getByTestId('add-function')).toBeHidden();
  await expect(page.getByTestId('grapher-radians')).toContainText('radians');
  for (const [id, joinedAt, brokenAt] of [
    ['f', 1, Math.PI / 2],
    ['g', -3, 2],
    ['h', 1.5, 2],
    ['k', 4, -1],
  ] as const) {
    const drawn = await lines(page, id);
    expect([id, crosses(drawn, joinedAt), crosses(drawn, brokenAt)]).toEqual([id, true, false]);
  }

  await page.mouse.click(box.x + box.width * 0.6, box.y + 50);
  await expect(page.getByTestId('trace-x')).toHaveText('x = 2');
  await expect(page.getByTestId('trace-f')).toHaveText('f(x) ≈ −2.185039863');
  await expect(page.getByTestId('trace-g')).toHaveText('g(x) is undefined');
  await page.getByRole('button', { name: 'Trace one step to the right' }).press('Enter');
  await expect(page.getByTestId('trace-g')).toHaveText('g(x) = 11');
  await expect(page.locator('[aria-live]', { hasText: /x = 2.5; .*g\(x\) = 11/ })).toBeAttached();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Show f(x)' }).click();
  await page.getByRole('button', { name: 'Remove g(x)' }).click();
  await expect(page.getByTestId(/^curve-/)).toHaveCount(2);
});

test('drag, wheel and buttons move the view within its limits, and reset brings it home', async ({
  page,
}) => {
  await openApp(page, '/tools/grapher');
  const box = await plot(page, '1/x');
  const home = await edges(page);
  await page.mouse.move(box.x + box.width / 4, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.75, box.y + 100, { steps: 40 });
  await page.mouse.up();
  await expect.poll(async () => (await edges(page))[0]).toBeLessThan(-19);
  expect(crosses(await lines(page, 'f'), -15)).toBe(true);

  const span = async () => edges(page).then(([left, right]) => right - left);
  await page.mouse.wheel(0, -20_000);
  await expect.poll(span).toBeLessThan(1.1e-6);
  expect(await span()).toBeGreaterThan(0.99e-6);
  await page.mouse.wheel(0, 40_000);
  await expect.poll(span).toBe(1e6);

  await page.getByTestId('reset-view').click();
  expect(await edges(page)).toEqual(home);
  await page.getByTestId('zoom-x').click();
  await page.getByTestId('zoom-in').click();
  expect(await edges(page)).toEqual([-5, 5, home[2], home[3]]);
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

  test('a pinch zooms about its centre, and only a drag outside the plot scrolls', async ({
    page,
  }) => {
    await openApp(page, '/tools/grapher');
    const box = await plot(page, 'x', 'x^2', 'x^3');
    const session = await page.context().newCDPSession(page);
    async function touch(fingersAt: (step: number) => { x: number; y: number }[]) {
      for (let step = 0; step <= 12; step++) {
        const type = step === 0 ? 'touchStart' : 'touchMove';
        const touchPoints = fingersAt(step).map((point, id) => ({ ...point, id }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    const top = async () => (await page.getByTestId('graph').boundingBox())!.y;

    const [x, y] = [box.x + box.width * 0.75, box.y + box.height / 2];
    await touch((step) => [-1, 1].map((side) => ({ x, y: y + side * (20 + 8 * step) })));
    const [left, right, bottom] = await edges(page);
    expect(right - left).toBeLessThan(8);
    expect(left + 0.75 * (right - left)).toBeCloseTo(5, 1);

    await touch((step) => [{ x, y: y - 8 * step }]);
    expect((await edges(page))[2]).toBeLessThan(bottom - 0.5);
    expect(await top()).toBe(box.y);
    await touch((step) => [{ x: 8, y: 500 - 8 * step }]);
    await expect.poll(top).toBeLessThan(box.y - 40);
  });
});

test('a bad function gets its reason, stays as typed and leaves the others drawn', async ({
  page,
}) => {
  await openApp(page, '/tools/grapher', { language: 'it' });
  await plot(page, '0,5x', 'y = 3+*x', 'x!', 'sin(t)');
  await page.getByTestId('trace-right').click();
  await page.getByTestId('trace-right').click();
  await expect(page.getByTestId('trace-f')).toHaveText('f(x) = 0,25');
  await expect(page.getByTestId('function-g-error')).toContainText('posizione 6');
  await expect(page.getByTestId('function-h-error')).toContainText('solo numeri interi');
  await expect(page.getByTestId('function-k-error')).toContainText('posizione 4');
  await expect(page.getByTestId('function-g')).toHaveValue('y = 3+*x');
  await expect(page.getByTestId(/^curve-/)).toHaveCount(1);
});

test('a function keeps its meaning when the language changes', async ({ page }) => {
  await openApp(page, '/tools/grapher');
  await plot(page, 'x+1.125');
  await page.getByTestId('tab-settings').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.getByTestId('tab-tools').click();
  await expect(page.getByTestId('function-f')).toHaveValue('x+1,125');
  await page.getByTestId('trace-right').click();
  await expect(page.getByTestId('trace-f')).toHaveText('f(x) = 1,125');
});
