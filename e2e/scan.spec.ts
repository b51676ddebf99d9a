import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, test } from './support';
import { chromiumOptions } from './support/chromium';

/** Chromium's fake camera plays this file, which it reads each time the camera starts. */
const SCENE = resolve(__dirname, '../test-results/scan/scene.mjpeg');

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...chromiumOptions,
    args: [
      ...chromiumOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${SCENE}`,
    ],
  },
});

/** Puts a page, slightly askew and unevenly lit, in front of the camera. */
async function holdUp(page: Page, ...lines: string[]) {
  mkdirSync(dirname(SCENE), { recursive: true });
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 640, height: 480 });
  await paper.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-content: center;
        background: linear-gradient(#eee, #999)">
      <div style="font: 44px/1.6 sans-serif; rotate: 1deg">${lines.join('<br>')}</div>`);
  await paper.screenshot({ path: SCENE, type: 'jpeg' });
  await paper.close();
}

const capture = (page: Page) => page.getByTestId('capture').click();

test('acceptance 10: with the camera denied, Scan explains and says how to allow it', async ({
  page,
  context,
}) => {
  await holdUp(page);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await page.getByTestId('open-scan').click();
  const denied = page.getByTestId('camera-denied');
  await expect(denied).toContainText('Scan reads an expression from a photo');
  await expect(denied).toContainText('Open the site settings');
  await expectAccessible(page);

  await context.grantPermissions(['camera']);
  await page.getByTestId('scan-retry').click();
  await expect(page.getByTestId('capture')).toBeEnabled();
});

test('a printed expression is read, edited and used, with no request to another server', async ({
  page,
  context,
  baseURL,
}) => {
  await holdUp(page, '123 × 456 + 7 =');
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await openApp(page);
  await expect(page.getByTestId('open-scan')).toBeVisible();
  expect(requests.join()).not.toContain('/ocr/');

  await page.getByTestId('open-scan').click();
  await expect(page.getByTestId('capture')).toBeEnabled();
  await expectAccessible(page);
  const stream = await page.evaluateHandle(
    () => document.querySelector('video')?.srcObject as MediaStream,
  );
  expect(await stream.evaluate((s) => s.getTracks().map(({ kind }) => kind))).toEqual(['video']);
  await capture(page);
  await expect(page.getByTestId('scanned')).toHaveValue(/^123 ?× ?456 ?\+ ?7$/);
  await expect(page.getByTestId('scanned-raw')).toHaveText(/x.*=$/);
  expect(await stream.evaluate((s) => s.active)).toBe(false);
  await expectAccessible(page);

  await page.getByTestId('scanned').clear();
  await page.keyboard.type('123 × 456 + 8');
  await page.getByTestId('use').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('expression')).toHaveValue('123 × 456 + 8');
  await expect(page.getByTestId('result')).toContainText('56,096');

  expect(requests).toContain(`GET ${baseURL}/ocr/eng.traineddata.gz`);
  const local = [`GET ${baseURL}/`, `GET blob:${baseURL}/`];
  expect(requests.filter((request) => !local.some((own) => request.startsWith(own)))).toEqual([]);
  await expect
    .poll(() => page.workers().filter((worker) => worker.url().includes('/ocr/')))
    .toEqual([]);
});

test('leaving while the camera starts turns it off', async ({ page }) => {
  await holdUp(page);
  await openApp(page);
  const camera = await page.evaluateHandle(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const slow = { stream, start: () => {} };
    navigator.mediaDevices.getUserMedia = () =>
      new Promise((resolve) => (slow.start = () => resolve(stream)));
    return slow;
  });
  await page.getByTestId('open-scan').click();
  await expect(page.getByTestId('capture')).toBeDisabled();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('capture')).toHaveCount(0);
  await camera.evaluate(({ start }) => start());
  await expect.poll(() => camera.evaluate(({ stream }) => stream.active)).toBe(false);
});

test('a camera that is allowed but busy is reported', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await openApp(page, '/scan');
  await expect(page.getByRole('heading', { name: 'No camera available' })).toBeVisible();
});

test('a blank page offers a retry, and a page of exercises offers each line', async ({ page }) => {
  await holdUp(page);
  await openApp(page, '/scan', { language: 'it' });
  await capture(page);
  await expect(page.getByRole('heading', { name: 'Nessuna espressione trovata' })).toBeVisible();

  await holdUp(page, 'Esercizio 3', '56 + 78 =', '0xFF + 0x10');
  await page.getByTestId('scan-retry').click();
  await capture(page);
  await expect(page.getByRole('radio')).toHaveText([/^56 ?\+ ?78$/, /^0xFF ?\+ ?0x10$/i]);
  await expectAccessible(page);
  await page.getByRole('radio').last().click();
  await page.getByTestId('use').click();
  await expect(page.getByTestId('result')).toContainText('271');
});

test('a recogniser that fails to load is reported, and loads on the next try', async ({
  page,
  context,
}) => {
  await holdUp(page, '56 + 78');
  await context.route('**/eng.traineddata.gz', (route) => route.fulfill({ status: 503 }));
  await openApp(page, '/scan');
  await capture(page);
  await expect(page.getByRole('heading', { name: 'The photo could not be read' })).toBeVisible();

  await context.unrouteAll();
  await page.getByTestId('scan-retry').click();
  await capture(page);
  await expect(page.getByTestId('scanned')).toHaveValue(/^56 ?\+ ?78$/);
});

for (const [width, height] of [
  [360, 640],
  [640, 360],
  [720, 360],
  [844, 390],
]) {
  test(`the Calculator's toolbar fits at ${width}×${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openApp(page);
    const tools = page.getByTestId('calculator-tools');
    await expect(tools.getByTestId('open-scan')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => tools.evaluate((row) => row.scrollWidth - row.clientWidth)).toBe(0);
  });
}
