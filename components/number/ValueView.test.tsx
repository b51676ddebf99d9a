import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Speech from 'expo-speech';

import { renderThemed } from '@/scripts/jest/render';
import { shareFile } from '@/services/device/share';
import { startJob } from '@/services/engine';

import { BasePanel, ValueView } from '.';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('@/services/device/share', () => ({ shareFile: jest.fn(async () => {}) }));

async function show(text, settings, props) {
  const input = { text, locale: 'en', angle: 'deg', places: 50 };
  const { output: value } = await startJob('evaluate', input).outcome;
  const parts = (
    <>
      <ValueView variant="hero" value={value} {...props} />
      <BasePanel value={value} />
    </>
  );
  renderThemed(parts, settings);
  await act(async () => {});
}

beforeEach(() => jest.clearAllMocks());

test('a negative integer is a sign and a magnitude in every base', async () => {
  await show('-255');
  const texts = { result: '−255', 'base-hex': '−FF', 'base-bin': '−11111111', 'base-oct': '−377' };
  for (const [id, text] of Object.entries(texts)) {
    expect(screen.getByTestId(id)).toHaveTextContent(text);
  }
  expect(screen.getByTestId('digit-count')).toHaveTextContent('3');
});

test('a fraction has its decimal, in the locale, and no other base', async () => {
  await show('1/4', { language: 'it' });
  expect(screen.getByTestId('result')).toHaveTextContent('1/4= 0,25');
  expect(screen.getByLabelText('Esadecimale: solo per numeri interi')).toBeDisabled();
});

test.each([
  ['3^5000/2^4000', '2,386 / 1,205 digits'],
  ['10^300*pi', '301 digits · Rounded'],
  ['1/3', 'Rounded, 50 places'],
])('%s is measured as “%s”', async (text, measure) => {
  await show(text);
  expect(screen.getByText(measure)).toBeOnTheScreen();
});

test.each([
  ['255', 'Result: 255'],
  ['-2^100000', 'Result with 30,103 digits, starts with minus 9 9 9 0 0 2 0 9 3 0'],
  ['-1/8', 'Result: minus 1 over 8, minus 0 point 1 2 5'],
  ['sqrt(2)', 'Result: about 1 point 4 1 4 2 1 3 5 6 2 3 and so on'],
])('a screen reader hears %s as “%s”', async (text, spoken) => {
  await show(text);
  expect(screen.getByTestId('result')).toHaveAccessibleName(spoken);
});

test.each([
  ['-3^5000', 'en', String(-(3n ** 5000n))],
  ['-7^300/2^400', 'en', `-${7n ** 300n}/${2n ** 400n}`],
  ['sqrt(2)', 'it', '1,41421356237309504880168872420969807856967187537695'],
])('copying %s in %s gives raw digits', async (text, language, raw) => {
  await show(text, { language });
  fireEvent.press(screen.getByTestId('result-copy'));
  await waitFor(() => expect(Clipboard.setStringAsync).toHaveBeenCalledWith(raw));
});

test('a result too long for the clipboard is shared whole, as a file', async () => {
  await show('10^300000-1');
  await act(async () => fireEvent.press(screen.getByTestId('result-copy')));
  let text = '';
  for await (const chunk of shareFile.mock.calls[0][0].chunks) text += chunk;
  expect(text === '9'.repeat(300_000)).toBe(true);
  expect(Clipboard.setStringAsync).not.toHaveBeenCalled();
});

test('a secret cannot be shared', async () => {
  await show('2^2000', {}, { secret: true });
  await act(async () => fireEvent.press(screen.getByTestId('result-expand')));
  expect(screen.getByTestId('viewer-copy')).toBeOnTheScreen();
  expect(screen.queryByTestId('viewer-share')).toBeNull();
});

test('all the digits are read a phrase at a time, until Stop', async () => {
  await show('-2^100000');
  const said = () => Speech.speak.mock.calls.map(([phrase]) => phrase.replace(/[ ,]/g, ''));
  const endPhrase = () => act(async () => Speech.speak.mock.lastCall[1].onDone());
  fireEvent.press(screen.getByLabelText('Read all digits'));
  await waitFor(() => expect(said()).toHaveLength(1));
  await endPhrase();
  await waitFor(() => expect(said()).toHaveLength(2));
  expect(said().join('')).toBe(`minus${String(2n ** 100000n).slice(0, 49)}`);

  fireEvent.press(screen.getByLabelText('Stop reading'));
  await endPhrase();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(said()).toHaveLength(2);
});
