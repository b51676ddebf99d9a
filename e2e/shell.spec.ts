import { expect, expectAccessible, openApp, test } from './support';

test('the language of the page follows the setting', async ({ page }) => {
  await openApp(page, '/', { language: 'it' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await expect(page).toHaveTitle(/Calcolatrice/);
  await expect(page.getByRole('tab', { name: 'Strumenti' })).toBeVisible();
});

test('the theme follows the system as it changes', async ({ page }) => {
  await openApp(page);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(237, 243, 250)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(10, 33, 64)');
});

test('tabs work by keyboard, and stand in a rail in landscape', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tab-tools').press('Space');
  await expect(page).toHaveURL(/\/tools$/);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await page.getByRole('tablist').boundingBox())?.height).toBe(390);
});

test('text follows the size set in the browser', async ({ page }) => {
  await openApp(page, '/tools', { textScale: 2 });
  // A title grows by 1.3 at most, so that it leaves room for the screen.
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('font-size', '33.8px');
});

test('an unknown address leads back to the Calculator', async ({ page }) => {
  await openApp(page, '/nowhere');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open the Calculator' }).click();
  await expect(page.getByTestId('key-equals')).toBeVisible();
});
