import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';

import AsyncStorage from '@react-native-async-storage/async-storage';

import config from '@/app.config';

import { httpsRateSource } from './https-source';
import { STORAGE_KEY } from './schema';
import { createRates } from './store';

const HOUR = 3_600_000;
const START = Date.parse('2025-01-15T18:00:00Z');
const GOOD = { amount: 1.0, base: 'EUR', date: '2025-01-15', rates: { USD: 1.0312, JPY: 161.75 } };
const NEXT = { ...GOOD, date: '2025-01-16', rates: { USD: 1.04 } };

const json = (body) => (response) => response.end(JSON.stringify(body));

let answer;
let requests;
let address;
const server = createServer((_, response) => {
  requests++;
  answer(response);
});

const setClock = (hours) => jest.setSystemTime(START + hours * HOUR);

/** The app, started afresh. */
const launch = (timeoutMs = 5000) => createRates(httpsRateSource(address, timeoutMs));

async function open(rates = launch()) {
  await rates.getState().refresh();
  return rates.getState();
}

beforeAll(async () => {
  // Jest's own fetch is Expo's, with no native side.
  Object.assign(globalThis, runInThisContext('({ fetch, AbortController })'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${server.address().port}/latest`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(async () => {
  jest.useFakeTimers({ now: START, advanceTimers: true });
  await AsyncStorage.clear();
  answer = json(GOOD);
  requests = 0;
});

afterEach(() => jest.useRealTimers());

test('the configured address is HTTPS', () => {
  expect(config.extra.ratesUrl).toMatch(/^https:\/\//);
});

test('rates arrive as numbers or strings, gain the euro, and are stored with a version', async () => {
  answer = json({ base: 'EUR', date: '2025-01-15', rates: { USD: '1.0312', JPY: 161.75 } });
  const { table } = await open();
  expect(table).toEqual({
    base: 'EUR',
    date: '2025-01-15',
    rates: { EUR: '1', USD: '1.0312', JPY: '161.75' },
    fetchedAt: expect.stringMatching(/^2025-01-15T18:00/),
  });
  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual({ version: 1, table });
});

test.each([
  [11.9, 1],
  [12.1, 2],
  [-1, 1],
  [-24 * 365, 2],
])('after a restart %d hours on, %d downloads have been made', async (hours, count) => {
  await open();
  setClock(hours);
  await open();
  expect((await open()).status).toBe('done');
  expect(requests).toBe(count);
});

test('two screens at once share one download', async () => {
  const rates = launch();
  await Promise.all([open(rates), open(rates)]);
  expect([requests, rates.getState().table.date]).toEqual([1, GOOD.date]);
});

test.each([
  ['no reply', () => {}],
  ['a body that stalls', (response) => response.write('{"base":')],
  ['a dropped connection', (response) => response.destroy()],
  ['a refusal', (response) => json(NEXT)(response.writeHead(429))],
  ['a sign-in page', (response) => response.end('<html>Wi-Fi</html>')],
  ['null', json(null)],
  ['no rates', json({ ...NEXT, rates: {} })],
  ['only the euro', json({ ...NEXT, rates: { EUR: 1 } })],
  ['a zero rate', json({ ...NEXT, rates: { USD: 1.04, JPY: 0 } })],
  ['a zero rate as text', json({ ...NEXT, rates: { USD: '0.00' } })],
  ['a negative rate', json({ ...NEXT, rates: { USD: -1.04 } })],
  ['a rate that is no number', json({ ...NEXT, rates: { USD: '1,04' } })],
  ['a euro that is not 1', json({ ...NEXT, rates: { EUR: 2, USD: 1.04 } })],
  ['a bad code', json({ ...NEXT, rates: { dollar: 1.04 } })],
  ['another base', json({ ...NEXT, base: 'USD' })],
  ['another amount', json({ ...NEXT, amount: 100 })],
  ['a day that does not exist', json({ ...NEXT, date: '2025-02-30' })],
])('%s leaves the last good table, and the next opening tries again', async (_, bad) => {
  const { table } = await open();
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  setClock(24);
  answer = bad;
  expect(await open(launch(200))).toMatchObject({ status: 'failed', table });
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(stored);
  answer = json(NEXT);
  expect((await open()).table.date).toBe(NEXT.date);
});

test('a slow service is given 8 seconds', async () => {
  answer = () => {};
  jest.useFakeTimers();
  const failed = jest.fn();
  httpsRateSource(address).fetch().catch(failed);
  await jest.advanceTimersByTimeAsync(7999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalled();
});

test('with no table, a failure can be retried at once', async () => {
  const rates = launch();
  answer = (response) => response.writeHead(503).end();
  expect(await open(rates)).toMatchObject({ status: 'failed', table: undefined });
  answer = json(GOOD);
  expect(await open(rates)).toMatchObject({ status: 'done', table: { date: GOOD.date } });
});

test.each([
  ['2025-01-15', '2025-01-14', '2025-01-15'],
  ['2099-01-01', '2025-01-16', '2025-01-16'],
])('rates of %s, then a reply of %s, leave those of %s', async (held, replied, kept) => {
  answer = json({ ...GOOD, date: held });
  await open();
  setClock(24);
  answer = json({ ...GOOD, date: replied });
  await open();
  expect([(await open()).table.date, requests]).toEqual([kept, 2]);
});

test('a table that cannot be stored is used, and stored at the next opening', async () => {
  const rates = launch();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  expect(await open(rates)).toMatchObject({ unsaved: true, table: { date: GOOD.date } });
  expect((await open(rates)).unsaved).toBe(false);
  expect([(await open()).table.date, requests]).toEqual([GOOD.date, 1]);
});

test('a damaged stored table is downloaded again', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"version":1,"table":');
  expect((await open()).table.date).toBe(GOOD.date);
});
