import { act, renderHook } from '@testing-library/react-native';

import { pauseEngine } from '@/services/engine/transport/in-process';

import { useJob } from './useJob';

const input = (text, more) => ({ text, locale: 'en', angle: 'deg', places: 50, ...more });
const head = (job) => job.output.summary.digits[10].head;

test('a small job is done in the same frame when inline is asked for', () => {
  const { result } = renderHook(() => useJob('evaluate', { inline: true }));
  act(() => void result.current.start(input('6*7')));
  expect(head(result.current)).toBe('42');
});

test('a newer start supersedes an older one', async () => {
  const { result } = renderHook(() => useJob('evaluate', { inline: true }));
  let first;
  act(() => void (first = result.current.start(input('2^100000'))));
  expect(result.current.state).toBe('running');
  await act(() => result.current.start(input('2^100001')));
  expect(await first).toEqual({ state: 'cancelled' });
  expect(head(result.current)).toMatch(/^1998004186/);
});

test('failure, confirmation and reset', async () => {
  const { result } = renderHook(() => useJob('evaluate'));
  await act(() => result.current.start(input('3+*4')));
  expect(result.current.failure).toEqual({ code: 'unexpectedToken', position: 2 });
  await act(() => result.current.start(input('10^20000', { maxDigits: 10_000 })));
  expect(result.current.state).toBe('needsConfirmation');
  expect(result.current.failure).toBeUndefined();
  act(() => result.current.reset());
  expect(result.current.state).toBe('idle');
});

test('Cancel and unmounting stop the job', async () => {
  const resume = pauseEngine();
  const { result, unmount } = renderHook(() => useJob('evaluate'));
  act(() => void result.current.start(input('1')));
  await act(async () => result.current.cancel());
  expect(result.current.state).toBe('cancelled');

  let outcome;
  act(() => void (outcome = result.current.start(input('2'))));
  unmount();
  resume();
  expect(await outcome).toEqual({ state: 'cancelled' });
});
