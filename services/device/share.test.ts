import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearHistory } from '@/services/history';

import { shareFile } from './share';

// expo-file-system runs on the in-memory files that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const share = (name, chunks) => shareFile({ name, mimeType: 'text/csv', chunks });
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => shareAsync.mockClear());

test('the chunks are shared as one UTF-8 file, which replaces the one before', async () => {
  await share('a.csv', ['2×3,', 'è\r\n']);
  const first = lastShared();
  expect(await first.text()).toBe('2×3,è\r\n');
  await share('b.csv', ['1']);
  expect(first.exists).toBe(false);
});

test('clearing History deletes its export', async () => {
  await share('history.csv', ['2+2,4']);
  await clearHistory();
  expect(lastShared().exists).toBe(false);
});

test('a file that could not be finished is not shared', async () => {
  function* chunks() {
    yield '123';
    throw new Error('The engine died');
  }
  await expect(share('a.csv', chunks())).rejects.toThrow('The engine died');
  expect(shareAsync).not.toHaveBeenCalled();
});
