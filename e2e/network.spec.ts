import { expect, test } from './support';

test.use({ expectedErrors: /ERR_NAME_NOT_RESOLVED/ });

test('a request to any other host is blocked', async ({ page, baseURL }) => {
  await page.goto('/favicon.ico');
  const reaches = (address: string) =>
    page.evaluate(
      (url) => fetch(url, { mode: 'no-cors' }).then(Boolean, () => false),
      `${address}/metadata.json`,
    );
  expect(await reaches(baseURL!)).toBe(true);
  // The test server under another name, so that a broken guard reaches nothing else.
  const failed = page.waitForEvent('requestfailed');
  expect(await reaches(baseURL!.replace('127.0.0.1', 'localhost'))).toBe(false);
  expect((await failed).failure()?.errorText).toContain('ERR_NAME_NOT_RESOLVED');
});
