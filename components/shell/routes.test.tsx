import { readdirSync } from 'node:fs';

import { act, renderRouter, screen } from 'expo-router/testing-library';

jest.mock('@/components/engine/EngineHost', () => ({ EngineHost: () => null }));
jest.mock('@/components/widget/useWidget', () => ({ useWidget() {} }));

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => /\/?[a-z][\w-]*\.tsx$/.test(file) && !/[_+]/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`);

async function open(initialUrl) {
  renderRouter('./app', { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

const strayText = (node) =>
  typeof node === 'string'
    ? [node]
    : /Text/.test(node.type)
      ? []
      : (node.children ?? []).flatMap(strayText);

// A browser forgives text outside <Text> and any use of its own globals. A phone crashes.
test.each(ROUTES)(
  '%s renders on a phone',
  async (route) => {
    const errors = jest.spyOn(console, 'error');
    await open(route);
    expect(screen.UNSAFE_getAllByProps({ role: 'main' })).not.toHaveLength(0);
    expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
    expect(errors).not.toHaveBeenCalled();
  },
  60_000,
);

test('the widget’s link leads from any screen to the Calculator', async () => {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await open('/tools/rsa');
  expect(screen.queryByTestId('expression')).toBeNull();
  await act(async () =>
    listen.mock.calls.forEach(([, listener]) => listener({ url: 'apcalc:///' })),
  );
  expect(screen.getByTestId('expression')).toBeVisible();
});
