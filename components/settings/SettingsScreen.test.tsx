import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '@/scripts/jest/render';
import { useSettings } from '@/services/settings';

import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

async function typeMaxDigits(text, language) {
  renderThemed(<SettingsScreen />, { language });
  fireEvent.changeText(await screen.findByTestId('maxDigits'), '70000');
  fireEvent.changeText(screen.getByTestId('maxDigits'), text);
  fireEvent(screen.getByTestId('maxDigits'), 'blur');
  return [useSettings.getState().maxDigits, screen.queryByTestId('maxDigits-error') !== null];
}

test.each([
  ['50,000', 'en'],
  ['50.000', 'it'],
  [' 50\u00A0000\n', 'it'],
  ["50'000", 'en'],
  ['5e4', 'en'],
])(
  '%j in %s sets 50,000 digits',
  async (text, language) => {
    expect(await typeMaxDigits(text, language)).toEqual([50_000, false]);
  },
  30_000,
);

test.each(['', '9999', '10000001', '-50000', '50000.5', '10^99', 'many'])(
  '%j is refused, and the value from before the typing stays',
  async (text) => expect(await typeMaxDigits(text, 'en')).toEqual([2_000_000, true]),
);
