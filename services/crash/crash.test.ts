import AsyncStorage from '@react-native-async-storage/async-storage';

import { updateSettings, useSettings } from '@/services/settings';

import { recordCrash, setCrashReporting, startCrashReporting, useLastCrash } from '.';
import { describeError } from './report';
import { loadLastCrash } from './store';

const stored = async () => JSON.parse(await AsyncStorage.getItem('crashReport'));

beforeEach(() => setCrashReporting(false));

test.each([
  ['TypeError: 2^127\n    at draw (http://host/js/entry-a1.js?q=2^127:3:14)', 'entry-a1.js'],
  ['TypeError: 2^127\n    at draw (address at index.android.bundle:3:14)', 'index.android.bundle'],
  ['TypeError: 2^127\n    at async draw (/private/App.app/main.jsbundle:3:14)', 'main.jsbundle'],
  ['draw@http://host/entry-a1.js:3:14\nmap@[native code]', 'entry-a1.js'],
  ['draw@http://host/tools?n=2^127:3:14', '?'],
])('%j keeps only its frame', (stack, file) => {
  const error = Object.assign(new TypeError('2^127'), { stack });
  expect(describeError(error)).toEqual({ error: 'TypeError', frames: [`draw (${file}:3:14)`] });
});

test.each([
  new Error('d = 987654321'),
  new Error('line\n    at 987654321 (987654321.js:1:1)\n987654321@x:1:1'),
  Object.assign(new Error(), { name: '987654321' }),
  '987654321',
  { key: 987654321 },
])('a report quotes nothing of %s', (thrown) => {
  expect(JSON.stringify(describeError(thrown))).not.toContain('987654321');
});

test('a report is kept only after opting in, and opting out deletes it', async () => {
  await recordCrash(new Error(), 'render');
  expect(await stored()).toBeNull();
  await setCrashReporting(true);
  await recordCrash(new Error(), 'render');
  const report = await stored();
  useLastCrash.setState({ report: undefined });
  await loadLastCrash();
  expect(useLastCrash.getState().report).toEqual({ ...report, version: 1, source: 'render' });
  await setCrashReporting(false);
  expect([await stored(), useLastCrash.getState().report]).toEqual([null, undefined]);
});

test('a fatal error at start is written before React Native ends the app', async () => {
  await updateSettings({ crashReportingOptIn: true });
  useSettings.setState(useSettings.getInitialState());
  const error = new RangeError();
  const ended = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler((...given) => resolve(Promise.all([stored(), ...given]))),
  );
  startCrashReporting();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(await ended).toMatchObject([{ source: 'uncaught', error: 'RangeError' }, error, true]);
});
