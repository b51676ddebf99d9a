import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { renderThemed } from '@/scripts/jest/render';
import { saveText } from '@/services/history';
import { useSettings } from '@/services/settings';

import { HistoryScreen } from './HistoryScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

test('an entry is tagged in edit mode, and deleted by its accessibility action', async () => {
  await saveText({ kind: 'finance', durationMs: 0, expression: 'Loan', result: '860.66' });
  renderThemed(<HistoryScreen />);
  fireEvent.press(await screen.findByTestId('history-edit'));
  fireEvent.press(screen.getByTestId('add-tag'));
  fireEvent.changeText(screen.getByTestId('tag-name'), 'exam');
  fireEvent.press(screen.getByTestId('save-tag'));
  await screen.findByLabelText('Remove tag exam');
  fireEvent(screen.getByTestId('history-entry'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
}, 30_000);

test('settings apply at once, and a number out of range is refused', async () => {
  renderThemed(<SettingsScreen />);
  fireEvent.press(screen.getByRole('radio', { name: 'Radians' }));
  fireEvent.changeText(screen.getByTestId('accent-hex'), '12ab9f');
  fireEvent.changeText(screen.getByTestId('maxDigits'), '50,000');
  fireEvent.changeText(screen.getByTestId('decimalPlaces'), '501');
  await waitFor(() => expect(screen.getByTestId('decimalPlaces-error')).toBeOnTheScreen());
  expect(useSettings.getState()).toMatchObject({
    angleUnit: 'rad',
    accentColor: '#12AB9F',
    maxDigits: 50_000,
    decimalPlaces: 50,
  });
});
