import { execFileSync } from 'node:child_process';
import { createContext, runInContext } from 'node:vm';

import { palettes } from '@/components/theme/tokens';
import { clearHistory, saveText } from '@/services/history';

import { refreshWidget, registerWidget } from './platform.ios';

/** What the native module puts in the app group for the extension. */
const mockStored = {};
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: class {
    constructor(name, layout) {
      Object.assign(mockStored, { name, layout });
    }
    updateTimeline(entries) {
      mockStored.props = entries[0].props;
    }
  },
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `apcalc://${path}` }));

/** The extension's runtime, with the stubs that the library's own Metro config swaps in. */
function extensionRuntime() {
  const stubs = {
    expo: 'expo',
    'expo-modules-core': 'expo-modules-core',
    react: 'react',
    'react/jsx-runtime': 'jsx-runtime',
    'react-native': 'react-native',
  };
  const script = execFileSync('node_modules/.bin/esbuild', [
    'node_modules/expo-widgets/bundle/index.ts',
    ...['--bundle', '--format=cjs', '--jsx=automatic', '--log-level=error'],
    ...['expo', 'expo-modules-core', 'react*'].map((name) => `--external:${name}`),
  ]);
  const context = createContext({
    __DEV__: false,
    require: (name) =>
      stubs[name] ? jest.requireActual(`expo-widgets/bundle/${stubs[name]}-stub`) : {},
  });
  runInContext(script.toString(), context);
  return context;
}

const runtime = extensionRuntime();
const EN = { locale: 'en', groupDigits: true };

function render(environment, props = mockStored.props) {
  runtime.__expoWidgetLayout = runInContext(`(${mockStored.layout})`, runtime);
  return runtime.__expoWidgetRender(props, { widgetFamily: 'systemMedium', ...environment });
}

const nodesOf = (node) =>
  node ? [node, ...[node.props.children ?? []].flat().flatMap(nodesOf)] : [];
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);
const modifier = (tree, type) => tree.props.modifiers.find(({ $type }) => $type === type);

beforeAll(registerWidget);
beforeEach(clearHistory);

test('the stored source draws the latest calculation, with a label and a link', async () => {
  await saveText({ kind: 'calc', durationMs: 0, expression: '6×7', result: '42' });
  await refreshWidget(EN);
  const tree = render({ colorScheme: 'light' });
  expect(mockStored.name).toBe('LatestCalculation');
  expect(textsOf(tree)).toEqual(['6×7', '42']);
  expect(modifier(tree, 'widgetURL').url).toBe('apcalc:///');
  expect(modifier(tree, 'accessibilityLabel').label).toBe(
    'Latest calculation: 6×7. Result: 42. Opens the Calculator',
  );
});

test.each([
  ['systemSmall', 'light'],
  ['systemMedium', 'dark'],
])('a cut result is marked in %s, %s', async (widgetFamily, colorScheme) => {
  await saveText({ kind: 'calc', durationMs: 0, expression: 'A', result: '7'.repeat(41) });
  await refreshWidget(EN);
  const tree = render({ widgetFamily, colorScheme });
  expect(textsOf(tree).join('|').replace(/\n/g, '')).toBe(`A|${'7'.repeat(39)}…| SHOWN IN PART `);
  expect(JSON.stringify(modifier(tree, 'containerBackground'))).toContain(
    palettes[colorScheme].background,
  );
  // The extension draws nothing for a view that DynamicView.swift does not list.
  expect(new Set(nodesOf(tree).map(({ type }) => type))).toEqual(
    new Set(['VStackView', 'HStackView', 'TextView', 'RectangleView']),
  );
});

test('the empty state is stored with no null or undefined, which UserDefaults refuses', async () => {
  await refreshWidget({ locale: 'it', groupDigits: true });
  expect(textsOf(render({}))).toEqual([expect.stringMatching(/^Ancora nessun\scalcolo$/)]);
  expect(JSON.stringify(mockStored.props, (_, value) => value ?? null)).not.toContain('null');
});

test('the placeholder, drawn with no props, is blank', () => {
  expect(nodesOf(render({}, {})).map(({ type }) => type)).toEqual(['VStackView']);
});
