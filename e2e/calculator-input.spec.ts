import { calculate, expectSaved, expectShown, field, paste, press } from './calculator-support';
import { expect, openApp, readClipboard, test } from './support';

test('the keypad types at the cursor and over a selection', async ({ page }) => {
  await openApp(page);
  await expect(field(page)).toHaveAttribute('inputmode', 'none');
  await press(page, '1 3');
  await page.getByTestId('cursor-left').click();
  await press(page, '2');
  await expectShown(page, 'Live', '123');
  await page.keyboard.press('Shift+ArrowLeft');
  await press(page, 'plus');
  await expect(field(page)).toHaveValue('1+3');
  await field(page).click({ position: { x: 4, y: 20 } });
  await press(page, '4');
  await expectShown(page, 'Live', '44');

  await page.getByTestId('system-keyboard').click();
  await expect(field(page)).toHaveAttribute('inputmode', 'text');
});

test('functions and hex digits are one tap away', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('keys-integers').click();
  await press(page, 'gcd 1 2 separator');
  await page.getByTestId('keys-hex').click();
  await press(page, 'hexPrefix 1 E equals');
  await expect(field(page)).toHaveValue('gcd(12, 0x1E');
  await expectShown(page, 'Result', '6');
});

test('backspace takes a whole name, and repeats while held', async ({ page }) => {
  await openApp(page);
  await field(page).fill('123456789+nextprime(');
  await press(page, 'backspace');
  await expect(field(page)).toHaveValue('123456789+');
  await expectShown(page, 'So far', '123,456,789');
  await page.getByTestId('key-backspace').hover();
  await page.mouse.down();
  await expect(field(page)).toHaveValue('');
  await page.mouse.up();
  await press(page, '5 6');
  await page.waitForTimeout(300);
  await expect(field(page)).toHaveValue('56');
});

test('an operator after "=" continues from ans, and a digit starts afresh', async ({ page }) => {
  await openApp(page);
  await press(page, '1 divide 3 equals times 6');
  await expect(field(page)).toHaveValue('ans×6');
  await press(page, 'equals');
  await expectShown(page, 'Result', '2');
  await press(page, '9');
  await expect(field(page)).toHaveValue('9');
});

test('a hardware keyboard works without a click, at any speed', async ({ page }) => {
  await openApp(page);
  await field(page).blur();
  await page.keyboard.type('2^100000\n/2^99990=-24\n');
  await expectShown(page, 'Result', '1,000');
  await expectSaved(page, ['2^100000', 'ans/2^99990', 'ans-24']);
  await page.keyboard.press('Escape');
  await expect(field(page)).toHaveValue('');
  await expectShown(page, 'Previous result', '1,000');
});

test('a typed "mod" continues from the result, and a tap at the end resumes editing', async ({
  page,
}) => {
  await openApp(page);
  await page.keyboard.type('117= mod 5');
  await expect(field(page)).toHaveValue('ans mod 5');
  await calculate(page, '12+3');
  await field(page).click({ position: { x: 300, y: 20 } });
  await press(page, '4');
  await expectShown(page, 'Live', '46');
});

test('a long text scrolls to its fault', async ({ page }) => {
  await openApp(page);
  await field(page).fill(`3+*4${'+1234567890'.repeat(40)}`);
  await press(page, '1 equals');
  await expect(page.getByTestId('error-position')).toBeInViewport({ ratio: 0.99 });
  await press(page, 'backspace');
  await expectShown(page, 'Live', '60,493,826,618');
  await calculate(page, '1234567890+'.repeat(40));
  await expect(page.getByTestId('error-position')).toHaveText('+');
  await expect(page.getByTestId('error-position')).toBeInViewport({ ratio: 0.99 });
});

test('a slow processor drops no keystroke', async ({ page, context }) => {
  await openApp(page);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  // Every key is sent before the first has been handled.
  await Promise.all(
    [...'7^123456+98765=/1=-7^123456'].map((key) =>
      session.send('Input.dispatchKeyEvent', { type: 'keyDown', key, text: key }),
    ),
  );
  await expect(field(page)).toHaveValue('ans-7^123456');
  await expectShown(page, 'Live', '98,765');
});

test('pasted text is read as people write it', async ({ page }) => {
  await openApp(page);
  await paste(page, '1234567\r\n890 × 2 =\n');
  await expectShown(page, 'Live', '2,469,135,780');
  await press(page, 'clear');
  await page.getByTestId('paste').click();
  await expectShown(page, 'Live', '2,469,135,780');
});

test('a paste of millions of digits is folded, and stays usable', async ({ page }) => {
  await openApp(page, '/', { maxDigits: 10_000_000 });
  await paste(page, '1234567890', 900_000);
  await expect(field(page)).toHaveValue('⟦123456…567890⟧');
  await expect(page.getByTestId('note-folded')).toContainText('9,000,000 characters');
  await expect(page.getByTestId('digit-count')).toHaveText('9,000,000');
  await page.keyboard.type(' mod 1000');
  await expectShown(page, 'Live', '890');
  await page.keyboard.press('Home');
  await page.keyboard.press('Delete');
  await expect(field(page)).toHaveValue(' mod 1000');
});

test('cutting a folded paste puts its digits on the clipboard', async ({ page }) => {
  await openApp(page);
  await paste(page, '1234567890', 500);
  await page.keyboard.type('+1');
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+X');
  await expect(field(page)).toHaveValue('');
  expect(await readClipboard(page)).toBe(`${'1234567890'.repeat(500)}+1`);
});

test('a paste past the limit is refused on "="', async ({ page }) => {
  await openApp(page);
  await paste(page, '1234567890', 1_200_001);
  await press(page, 'equals');
  await expect(page.getByTestId('error')).toContainText('12,000,000 characters');
});

for (const [width, height, textScale] of [
  [360, 640, 1],
  [390, 844, 1],
  [844, 390, 1],
  [640, 360, 1],
  [360, 640, 2],
]) {
  test(`it fits ${width}×${height} with text at ${textScale * 100}%`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openApp(page, '/', { textScale });
    await calculate(page, '2^100000');
    await expect(page.getByTestId('caption')).toHaveText('Result');
    for (const key of await page.getByTestId('keypad').locator('[aria-label]').all()) {
      await expect(key).toBeInViewport({ ratio: 0.99 });
      const box = await key.boundingBox();
      expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(47.9);
    }
    const lastRow = page.getByTestId('base-oct');
    if (textScale > 1) await lastRow.scrollIntoViewIfNeeded();
    await expect(lastRow).toBeInViewport({ ratio: 0.99 });
  });
}

for (const [width, height, top, bottom] of [
  [360, 640, 0, 0],
  [375, 812, 50, 34],
  [390, 844, 47, 34],
]) {
  test(`an error moves nothing at ${width}×${height}, between the system's bars`, async ({
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    await openApp(page);
    await calculate(page, '255');
    expect((await field(page).boundingBox())?.y).toBe(top);
    const before = await page.getByTestId('base-panel').boundingBox();
    await calculate(page, '3+*4');
    await expect(page.getByTestId('error')).toBeVisible();
    expect(await page.getByTestId('base-panel').boundingBox()).toEqual(before);
  });
}

test('landscape shows the functions beside the digits, and turning keeps the text', async ({
  page,
}) => {
  await openApp(page);
  await press(page, '2 times');
  await expect(page.getByTestId('key-sin')).toHaveCount(0);
  await page.setViewportSize({ width: 844, height: 390 });
  await press(page, 'sin 3 0 equals');
  await expectShown(page, 'Result', '1');
});

test('two thumbs lose no key when one lands before the other lifts', async ({ page, context }) => {
  await openApp(page);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 2 });
  /** A start names every finger that is down, and an end those that lift. */
  async function touch(type: 'touchStart' | 'touchEnd', ...digits: number[]): Promise<void> {
    const touchPoints = await Promise.all(
      digits.map(async (id) => {
        const { x = 0, y = 0 } = (await page.getByTestId(`key-${id}`).boundingBox()) ?? {};
        return { id, x: x + 24, y: y + 24 };
      }),
    );
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch('touchStart', 7);
  await touch('touchStart', 7, 3);
  await touch('touchEnd', 7);
  await touch('touchStart', 3, 7);
  await touch('touchEnd', 3);
  await touch('touchEnd', 7);
  await touch('touchStart', 5);
  await touch('touchEnd', 5);
  await expect(field(page)).toHaveValue('7375');
});
