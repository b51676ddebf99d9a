import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '@/scripts/jest/render';
import { announce } from '@/services/device/announce';

import { Disclosure, NotificationHost, notify, Select, Table, Text, TextField } from '.';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

jest.mock('@/services/device/announce');
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

test('a disclosure mounts its content only while it is open', async () => {
  renderThemed(
    <Disclosure title="Working">
      <Text>Inside</Text>
    </Disclosure>,
  );
  await settle();
  const inside = () => screen.queryByText('Inside', { includeHiddenElements: true });
  expect(inside()).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Working', expanded: false }));
  expect(inside()).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Working', expanded: true }));
  expect(inside()).toBeNull();
});

test('a long table asks only for the rows near the view, and reads each with its columns', () => {
  const row = jest.fn((index) => [String(index), String(index * index)]);
  const columns = ['n', 'square'].map((title) => ({ title, characters: 12 }));
  renderThemed(<Table label="Squares" columns={columns} rowCount={100_000} row={row} />);
  expect(screen.getByLabelText('n: 3, square: 9')).toBeOnTheScreen();
  expect(Math.max(...row.mock.calls.flat())).toBeLessThan(100);
});

test("a field's error is shown and announced", () => {
  renderThemed(<TextField label="Prime" hint="Any size" error="Not prime" testID="p" />);
  expect(screen.getByTestId('p-error')).toHaveTextContent('Not prime');
  expect(announce).toHaveBeenLastCalledWith('Prime: Not prime');
});

test('a select opens its options and closes on a choice', async () => {
  const onChange = jest.fn();
  const options = ['Metre', 'Inch'].map((label) => ({ value: label[0], label }));
  renderThemed(<Select label="Unit" options={options} value="M" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Unit: Metre' }));
  await settle();
  fireEvent.press(screen.getByRole('radio', { name: 'Inch' }));
  expect(onChange).toHaveBeenCalledWith('I');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a notice is announced, and goes once its action is taken', async () => {
  const onPress = jest.fn();
  renderThemed(<NotificationHost />);
  act(() => notify('Deleted', { action: { label: 'Undo', onPress } }));
  await settle();
  expect(announce).toHaveBeenLastCalledWith('Deleted. Undo');
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await settle();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('notification')).toBeNull();
});
