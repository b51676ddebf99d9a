import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { ThemeProvider } from '@/components/theme';
import { clear, putText, useCalculator } from '@/services/calculator';
import { fullText } from '@/services/calculator/draft';

import { CalculatorScreen } from './CalculatorScreen';
import * as keys from './keys';

jest.mock('expo-clipboard');
jest.mock('expo-router', () => ({ useFocusEffect: jest.fn(), useIsFocused: () => true }));

const field = () => screen.getByTestId('expression');
const draft = () => useCalculator.getState().draft;
const caret = (offset) => ({ selection: { start: offset, end: offset } });
const press = (ids) =>
  ids.split(' ').forEach((id) => fireEvent.press(screen.getByTestId(`key-${id}`)));

/** The two events that a phone's field sends for an edit. */
function edit(text, cursor = text.length) {
  fireEvent(field(), 'change', { nativeEvent: { text, ...caret(cursor) } });
  fireEvent(field(), 'selectionChange', { nativeEvent: caret(cursor) });
}

beforeEach(() => {
  act(clear);
  render(<CalculatorScreen />, { wrapper: ThemeProvider });
});

test('a key updates the base panel at once, and renders no key again', () => {
  const faceOf = jest.spyOn(keys, 'faceOf');
  press('2 5 5');
  expect(screen.getByTestId('base-hex')).toHaveTextContent('FF');
  expect(faceOf).not.toHaveBeenCalled();
});

test('the system keyboard stays down until it is asked for', () => {
  expect(field()).toHaveProp('showSoftInputOnFocus', false);
  fireEvent.press(screen.getByLabelText('Show the system keyboard'));
  expect(field()).toHaveProp('showSoftInputOnFocus', true);
});

test('the system keyboard replaces the keypad until it has come up and gone down', () => {
  const emit = (event) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: {} }));
  fireEvent.press(screen.getByLabelText('Show the system keyboard'));
  emit('keyboardDidHide');
  expect(screen.queryByTestId('key-equals')).toBeNull();
  emit('keyboardDidShow');
  emit('keyboardDidHide');
  expect(screen.getByTestId('key-equals')).toBeOnTheScreen();
});

test('an edit that is not taken is wiped from the native field', () => {
  edit('=');
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
  edit('7');
  edit('7=');
  const before = field().props.children.props.style;
  edit('7=');
  expect(field().props.children.props.style).not.toEqual(before);
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
});

test("a keyboard's = evaluates, and the field's late echoes do not move the cursor", () => {
  edit('7');
  edit('7=');
  edit('7+');
  edit('ans+1');
  expect(draft()).toMatchObject({ text: 'ans+1', ...caret(5) });
  expect(screen.getByTestId('base-dec')).toHaveTextContent('8');
});

test('a tap inside a folded paste, reported as a change, keeps the paste', () => {
  const digits = '1234567890'.repeat(150);
  act(() => putText(`1+${digits}`));
  act(() => useCalculator.setState({ draft: { ...draft(), ...caret(0) } }));
  edit(draft().text, 6);
  expect(fullText(draft())).toBe(`1+${digits}`);
});

test('a paste that the system cut short is completed from the clipboard', async () => {
  const digits = '1234567890'.repeat(2000);
  getStringAsync.mockResolvedValue(digits);
  edit('1+');
  edit(`1+${digits}`.slice(0, field().props.maxLength));
  await waitFor(() => expect(screen.getByTestId('digit-count')).toHaveTextContent('20,000'));
  expect(fullText(draft())).toBe(`1+${digits}`);
});

test('a cut paste is refused when the clipboard holds something else', async () => {
  getStringAsync.mockResolvedValue('5');
  edit('1'.repeat(field().props.maxLength));
  await act(async () => {});
  expect(draft().text).toBe('');
});
