// Every route, found from the files in app/, in both languages and themes and at awkward sizes.
import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { en } from '@/services/i18n/locales/en';

import { expect, expectAccessible, openApp, test } from './support';

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /(^|\/)[a-z][^/]*\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(.*?\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

const SMALL = { width: 360, height: 640 };
const LANDSCAPE = { width: 844, height: 390 };
const LOOKS = [
  [SMALL, { language: 'it', theme: 'light' }],
  [SMALL, { language: 'en', theme: 'dark' }],
  [LANDSCAPE, { language: 'en', theme: 'light' }],
  [SMALL, { language: 'it', theme: 'dark', textScale: 2 }],
] as const;

/** A key in place of its string, or a placeholder left unfilled. */
const UNTRANSLATED = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]|{{`);

const CONTROLS =
  'a[href], button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=slider]';

/** Text that reaches past the window's sides, and that no sideways scroll brings into view. */
function cutOffText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], input')]
      .filter((element) => element.checkVisibility() && !scrolls(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.outerHTML);
  });
}

test('the routes are those of the screen map', () => {
  expect(ROUTES).toHaveLength(14);
});

for (const route of ROUTES) {
  for (const [viewport, options] of LOOKS) {
    test(`${route} at ${viewport.width}, ${Object.values(options).join(', ')}`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      await openApp(page, route, options);
      await expectAccessible(page);
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(UNTRANSLATED);
      expect(await cutOffText(page)).toEqual([]);
    });
  }

  test(`${route}: Tab reaches every control, in reading order`, async ({ page }) => {
    await openApp(page, route);
    const controls = page.locator(CONTROLS).and(page.locator(':not([aria-disabled=true])'));
    await controls.filter({ visible: true }).first().focus();
    for (const control of await controls.filter({ visible: true }).elementHandles()) {
      // A scrolling region or a selectable value may take a stop of its own in between.
      let reached = false;
      for (let stops = 0; stops < 4 && !reached; stops++) {
        reached = await control.evaluate((element) => element === document.activeElement);
        await page.keyboard.press('Tab');
      }
      expect(reached, await control.evaluate((element: Element) => element.outerHTML)).toBe(true);
    }
  });
}
