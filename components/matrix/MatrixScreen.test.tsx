import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { renderThemed } from '@/scripts/jest/render';
import { i18n } from '@/services/i18n';
import { useSettings } from '@/services/settings';

import { MatrixScreen } from './MatrixScreen';
import { updateGrid, useMatrices } from './store';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/services/history', () => ({ saveText: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.setTimeout(60_000);

const cells = () => screen.getAllByTestId(/^matrix-[AB]\d\d$/);

beforeEach(() => useMatrices.setState(useMatrices.getInitialState(), true));

test('typing renders one cell of the 128, even as its column widens and a result goes', async () => {
  useMatrices.setState({ operation: 'add' });
  for (const name of ['A', 'B']) updateGrid(name, { rows: 8, columns: 8 });
  renderThemed(<MatrixScreen />);
  await act(async () => fireEvent.press(screen.getByTestId('matrix-compute')));
  expect(screen.queryByTestId('matrix-result')).not.toBeNull();
  // A cell makes this function anew whenever it renders.
  const before = cells().map(({ props }) => props.onChangeText);
  expect(before).toHaveLength(128);

  fireEvent.changeText(screen.getByTestId('matrix-A34'), '123456789');

  const rendered = cells().filter(({ props }, at) => props.onChangeText !== before[at]);
  expect(rendered.map(({ props }) => props.testID)).toEqual(['matrix-A34']);
  expect(screen.queryByTestId('matrix-result')).toBeNull();
});

test('columns widen with the system’s text size', () => {
  const widthAt = (fontScale) => {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    let box = screen.getByTestId('matrix-A11');
    while (typeof StyleSheet.flatten(box.props.style)?.width !== 'number') box = box.parent;
    return StyleSheet.flatten(box.props.style).width;
  };
  renderThemed(<MatrixScreen />);
  fireEvent.changeText(screen.getByTestId('matrix-A11'), '123456789');
  expect(widthAt(2) / widthAt(1)).toBeCloseTo(2, 1);
});

test('a cell keeps its value when the language changes', async () => {
  renderThemed(<MatrixScreen />, { language: 'en' });
  fireEvent.changeText(screen.getByTestId('matrix-A11'), '1.125');
  await act(async () => {
    useSettings.setState({ language: 'it' });
    await i18n.changeLanguage('it');
  });
  expect(screen.getByLabelText('A, riga 1, colonna 1').props.value).toBe('1,125');
});
