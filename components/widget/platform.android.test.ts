import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppRegistry, Dimensions, NativeModules } from 'react-native';

import { palettes } from '@/components/theme/tokens';
import { clearHistory, deleteEntry, listEntries, saveText } from '@/services/history';
import { DEFAULT_SETTINGS, updateSettings, useSettings } from '@/services/settings';

import { registerWidget } from './platform';
import { useWidget } from './useWidget';

// The library's own JavaScript runs, down to the calls that cross to Java.
jest.mock('./platform', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('./platform.android');
});
jest.mock('expo-linking', () => ({ createURL: (path) => `apcalc://${path}` }));

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const INFO = {
  widgetName: 'LatestCalculation',
  widgetId: 7,
  width: 360,
  height: 170,
  screenInfo: { screenWidthDp: 400, screenHeightDp: 800 },
};

const textsOf = ({ props, children }) => [props.text ?? [], children.map(textsOf)].flat(2);
const shows = (...texts) =>
  waitFor(() => expect(textsOf(drawWidgetById.mock.lastCall[0].light)).toEqual(texts));
const save = (expression, result) => saveText({ kind: 'calc', durationMs: 0, expression, result });

beforeEach(async () => {
  await clearHistory();
  await updateSettings(DEFAULT_SETTINGS);
  getWidgetInfo.mockImplementation(async (name) => (name === INFO.widgetName ? [INFO] : []));
  drawWidgetById.mockClear();
});

test('it follows a save, a delete, an undo, a clear and the language', async () => {
  renderHook(useWidget);
  await shows('No calculation yet');
  await save('1+1', '2');
  await save('2+2', '4');
  await shows('2+2', '4');
  const undo = await deleteEntry((await listEntries({}, 1))[0].id);
  await shows('1+1', '2');
  await undo();
  await shows('2+2', '4');
  await clearHistory();
  await shows('No calculation yet');
  await act(() => updateSettings({ language: 'it' }));
  await shows(expect.stringMatching(/^Ancora nessun\scalcolo$/));
});

test('drawn while the phone is sideways, it still fits an upright home screen', async () => {
  await save('x', '1'.repeat(40));
  const screenInfo = { screenWidthDp: 800, screenHeightDp: 400 };
  getWidgetInfo.mockResolvedValueOnce([{ ...INFO, width: 640, height: 110, screenInfo }]);
  const drawn = () => drawWidgetById.mock.lastCall[0].light;
  renderHook(useWidget);
  await waitFor(() => expect(drawn().props.width).toBe(320));
  const { text, fontSize } = drawn().children[1].props;
  expect(text.split('\n')[0].length * fontSize * 0.6).toBeLessThan(320);

  act(() => Dimensions.set({ window: Dimensions.get('window') }));
  await waitFor(() => expect(drawn().props.width).toBe(360));
});

test('with no screen open, the task draws both themes in the stored language', async () => {
  await save('A × B', 'x'.repeat(100));
  await updateSettings({ language: 'it' });
  useSettings.setState({ ...DEFAULT_SETTINGS, loaded: false });
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerWidget();
  await register.mock.lastCall[1]()({ ...INFO, widgetAction: 'WIDGET_ADDED' });

  const [{ light, dark }, name, id] = drawWidgetById.mock.lastCall;
  expect([name, id]).toEqual(['LatestCalculation', 7]);
  expect(textsOf(dark).join('|').replace(/\n/g, '')).toBe(
    `A × B|${'x'.repeat(39)}…|MOSTRATO IN PARTE`,
  );
  expect(light.props).toMatchObject({
    backgroundColor: palettes.light.background,
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'apcalc:///' },
    accessibilityLabel: expect.stringMatching(/^Ultimo calcolo: A × B\./),
  });
  expect(dark.props.backgroundColor).toBe(palettes.dark.background);
});
