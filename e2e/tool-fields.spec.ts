import { expect, openApp, test } from './support';

const FIELDS = {
  'number-theory': 'number-theory-n',
  sequences: 'sequence-index',
  rsa: 'rsa-own-p',
  'diffie-hellman': 'dh-field-p',
  collatz: 'collatz-start',
  converter: 'converter-value',
};

for (const [tool, field] of Object.entries(FIELDS)) {
  test(`${tool}: a number keeps its value in another language`, async ({ page }) => {
    await openApp(page, `/tools/${tool}`);
    if (tool === 'rsa') await page.getByTestId('rsa-way-own').click();
    await page.getByTestId(field).fill('1,000×1.5');
    await page.getByTestId('tab-settings').click();
    await page.getByRole('radio', { name: 'Italiano' }).click();
    await page.getByTestId('tab-tools').click();
    await expect(page.getByTestId(field)).toHaveValue('1000×1,5');
  });
}
