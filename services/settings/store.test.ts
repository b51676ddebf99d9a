import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentLocale, DEFAULT_SETTINGS, loadSettings, updateSettings, useSettings } from '.';

let mockLanguages = ['en'];
jest.mock('expo-localization', () => ({
  getLocales: () => mockLanguages.map((languageCode) => ({ languageCode })),
}));

async function restartWith(text) {
  await AsyncStorage.setItem('settings', text);
  await loadSettings();
  return useSettings.getState();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useSettings.setState(useSettings.getInitialState());
});

test('a change applies at once and survives a restart', async () => {
  const saved = updateSettings({ theme: 'dark', decimalPlaces: 500 });
  expect(useSettings.getState().theme).toBe('dark');
  await saved;
  useSettings.setState(useSettings.getInitialState());
  await loadSettings();
  expect(useSettings.getState()).toMatchObject({ theme: 'dark', decimalPlaces: 500, loaded: true });
});

test('version 1 opens whole', async () => {
  const settings = {
    theme: 'light',
    accentColor: '#12ab9F',
    language: 'it',
    groupDigits: false,
    maxDigits: 10_000,
    crashReportingOptIn: true,
    angleUnit: 'rad',
    decimalPlaces: 7,
  };
  expect(await restartWith(JSON.stringify({ version: 1, settings }))).toMatchObject(settings);
});

test('a bad field falls back to its default and costs no other', async () => {
  const settings = { theme: 'sepia', maxDigits: 9_999, accentColor: 'red', language: 'it' };
  expect(await restartWith(JSON.stringify({ version: 1, settings }))).toMatchObject({
    ...DEFAULT_SETTINGS,
    language: 'it',
  });
});

test.each(['{', 'null', '[]', '{"settings":3}'])(
  '%s in storage gives the defaults',
  async (text) => {
    expect(await restartWith(text)).toMatchObject({ ...DEFAULT_SETTINGS, loaded: true });
  },
);

test('an invalid change is ignored', async () => {
  await updateSettings({ decimalPlaces: 501, groupDigits: false });
  expect(useSettings.getState()).toMatchObject({ decimalPlaces: 50, groupDigits: false });
});

test('a failed save is counted, and the change holds and goes with the next save', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await updateSettings({ angleUnit: 'rad' });
  expect(useSettings.getState()).toMatchObject({ angleUnit: 'rad', failedSaves: 1 });
  await updateSettings({ theme: 'dark' });
  await loadSettings();
  expect(useSettings.getState()).toMatchObject({ angleUnit: 'rad', theme: 'dark' });
});

test('changes keep each other, and what another tab saved in the meantime', async () => {
  await loadSettings();
  await AsyncStorage.setItem('settings', '{"version":1,"settings":{"angleUnit":"rad"}}');
  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ language: 'it' })]);
  await loadSettings();
  expect(useSettings.getState()).toMatchObject({ angleUnit: 'rad', theme: 'dark', language: 'it' });
});

test('a change replaces a damaged record', async () => {
  await restartWith('{');
  await updateSettings({ theme: 'dark' });
  await loadSettings();
  expect(useSettings.getState()).toMatchObject({ theme: 'dark', failedSaves: 0 });
});

test.each([
  ['system', ['it', 'en'], 'it'],
  ['system', ['de', 'it'], 'it'],
  ['system', ['de'], 'en'],
  ['en', ['it'], 'en'],
])('language %s on a device set to %j is %s', (language, device, locale) => {
  mockLanguages = device;
  useSettings.setState({ language });
  expect(currentLocale()).toBe(locale);
});
