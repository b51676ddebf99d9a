import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '@/scripts/jest/render';
import { clearHistory, saveText } from '@/services/history';

import { HistoryScreen } from './HistoryScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

beforeEach(clearHistory);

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

test("tapping a tool's entry shows its whole result, line by line", async () => {
  const result = Array.from({ length: 300 }, (_, line) => `Line ${line}: 1,234.50`).join('\n');
  await saveText({ kind: 'matrix', durationMs: 0, expression: 'A × B', result });
  renderThemed(<HistoryScreen />);
  fireEvent.press(await screen.findByTestId('history-entry'));
  const parts = await screen.findAllByTestId('stored-result');
  expect(parts.map((part) => part.props.children).join('\n')).toBe(result);
}, 30_000);
