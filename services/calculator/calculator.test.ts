import { pauseEngine } from '@/services/engine/transport/in-process';
import { loadEntry, saveText } from '@/services/history';
import { readHistory } from '@/services/history/database';
import { DEFAULT_SETTINGS, updateSettings } from '@/services/settings';

import { fullText } from './draft';
import * as calculator from './index';

const { useCalculator, displayOf, pressKey, putText, submit } = calculator;
const state = () => useCalculator.getState();
const moment = () => new Promise((resolve) => setTimeout(resolve, 5));

async function idle() {
  do await moment();
  while (state().run.state === 'running' || state().preview.state === 'pending');
}

/** The caption and the value on show. A long integer appears as its digit count. */
function shown() {
  const { caption, result } = displayOf(state());
  const summary = result?.summary;
  if (!summary) return [caption];
  const sign = summary.negative ? '-' : '';
  if (summary.kind !== 'integer') {
    return [caption, `${sign}${summary.decimal.whole.head}.${summary.decimal.fraction}`];
  }
  const { head, tail, count } = summary.digits[10];
  return [caption, tail ? count : sign + head];
}

async function history() {
  await saveText({ kind: 'matrix', durationMs: 0, expression: 'after all saves', result: '' });
  const rows = await readHistory((database) =>
    database.getAllAsync("SELECT id FROM entries WHERE kind = 'calc' ORDER BY seq"),
  );
  return Promise.all(rows.map(({ id }) => loadEntry(id)));
}

const savedResults = async () => (await history()).map((entry) => entry.resultDecimal);

function type(keys) {
  for (const key of keys) {
    if (key === '=') submit();
    else pressKey(key);
  }
}

function change(settings) {
  void updateSettings(settings);
  calculator.applySettings();
}

beforeEach(async () => {
  await updateSettings({ ...DEFAULT_SETTINGS, language: 'en', decimalPlaces: 4 });
  calculator.clear();
  useCalculator.setState({ answer: undefined });
  await history();
  await readHistory((database) => database.execAsync('DELETE FROM entries'));
});

describe('the preview', () => {
  test('follows each key at once, shows no error and saves nothing', async () => {
    const seen = [...'12+3+*'].map((key) => (pressKey(key), shown()));
    expect(seen.slice(0, 4)).toEqual([
      ['live', '1'],
      ['live', '12'],
      ['soFar', '12'],
      ['live', '15'],
    ]);
    pressKey('4');
    expect([shown(), state().run]).toEqual([['previous'], { state: 'idle' }]);
    expect(await history()).toEqual([]);
  });

  test('of a large value is marked pending, and a newer key supersedes it', async () => {
    putText('7');
    putText('2^100000');
    expect(displayOf(state())).toMatchObject({ caption: 'pending', current: false });
    pressKey('0');
    await idle();
    expect(shown()).toEqual(['live', 301_030]);
  });

  test('above the maximum digits gives the estimate', async () => {
    putText('1000000!');
    await idle();
    expect(state().preview.state).toBe('large');
    expect(state().preview.estimatedDigits / 5_565_709).toBeCloseTo(1, 2);
  });
});

describe('"="', () => {
  test('saves one entry, however often it is pressed', async () => {
    type('2^100000==');
    await idle();
    submit();
    expect(shown()).toEqual(['result', 30_103]);
    expect(await savedResults()).toEqual([(2n ** 100000n).toString()]);
  });

  test('lets an operator continue from the result and a digit start afresh', async () => {
    type('1÷3=×6');
    expect(state().draft.text).toBe('ans×6');
    type('==5');
    expect(state().draft.text).toBe('5');
    expect(await savedResults()).toEqual(['1/3', '2', '12']);
  });

  test('keeps what is typed and entered while it runs', async () => {
    type('2^100000=');
    type([' mod ', ...'1000=+1']);
    await idle();
    expect([state().draft.text, shown()]).toEqual(['ans+1', ['live', '377']]);
    expect((await savedResults()).map((result) => result.length)).toEqual([30_103, 3]);
  });

  test('points at an error and loses nothing', async () => {
    type('7=3+*4=');
    expect(state().run).toEqual({
      state: 'failed',
      failure: { code: 'unexpectedToken', position: 2 },
      range: { start: 2, end: 3 },
    });
    expect([state().draft.text, shown()]).toEqual(['3+*4', ['previous', '7']]);
    expect(await savedResults()).toEqual(['7']);
  });

  test('asks first above the maximum digits', async () => {
    change({ maxDigits: 10_000 });
    type('7=2^100000=');
    await idle();
    expect(state().run.state).toBe('confirming');
    calculator.cancel();
    expect([state().draft.text, shown()]).toEqual(['2^100000', ['previous', '7']]);
    submit();
    await idle();
    calculator.confirm();
    await idle();
    expect(shown()).toEqual(['result', 30_103]);
    expect(await history()).toHaveLength(2);
  });

  test('can be cancelled, with what was to follow it', async () => {
    type('7=');
    const resume = pauseEngine();
    type('3^100000=+1=');
    calculator.escape();
    resume();
    await idle();
    expect(state().run.state).toBe('cancelled');
    expect([state().draft.text, shown()]).toEqual(['3^100000', ['previous', '7']]);
    expect(await savedResults()).toEqual(['7']);
  });

  test('carries a long run of results', async () => {
    type(`0=+1${'='.repeat(1500)}`);
    await idle();
    expect(shown()).toEqual(['result', '1500']);
    expect(JSON.stringify((await history()).at(-1).recipe).length).toBeLessThan(200);
  }, 60_000);
});

describe('a reopened calculation', () => {
  test('keeps its angle unit and ans, in any language, and is not saved again', async () => {
    type('30=');
    putText('sin(ans)+0.25');
    submit();
    const { recipe } = (await history()).at(-1);
    type('9=');
    change({ language: 'it', angleUnit: 'rad' });

    calculator.openRecipe(recipe);
    expect(state().draft.text).toMatch(/^sin\(ans\) ?\+ ?0,25$/);
    expect(shown()).toEqual(['result', '0.75']);
    calculator.backspace();
    expect(shown()).toEqual(['live', '0.7']);
    expect(await history()).toHaveLength(3);

    putText('ans');
    expect([shown(), state().pinned]).toEqual([['live', '0.75'], {}]);
  });

  test.each([
    ['a keyboard', (text) => calculator.textChanged(text, text.length)],
    ['a paste', calculator.insertText],
  ])('gives up its angle unit when %s writes over all of it', (_, write) => {
    calculator.openRecipe({ expression: 'cos(0)', angle: 'rad' });
    calculator.select({ start: 0, end: 6 });
    write('sin(30)');
    expect(shown()).toEqual(['live', '0.5']);
  });

  test('of a long expression is folded', async () => {
    const expression = `${'9'.repeat(200_000)}+1`;
    calculator.openRecipe({ expression, angle: 'deg' });
    await idle();
    expect(state().draft.text.length).toBeLessThan(40);
    expect(fullText(state().draft).replaceAll(' ', '') === expression).toBe(true);
    expect(shown()).toEqual(['result', 200_001]);
  });
});

describe('a change of settings', () => {
  test.each([
    ['1.500+1,000', '', '1001.5'],
    ['gcd(12,180)', '', '12'],
    ['1.500+(1,000+', '1', '1002.5'],
  ])('to Italian leaves %s its meaning', (text, rest, value) => {
    putText(text);
    change({ language: 'it' });
    type(rest);
    expect(shown()).toEqual(['live', value]);
  });

  test('gives the result its new decimal places', () => {
    type('1÷3=');
    change({ decimalPlaces: 2 });
    expect(shown()).toEqual(['result', '0.33']);
  });

  test.each([
    ['2^100000÷2^100000÷3', { decimalPlaces: 2 }, ['result', '0.33']],
    ['2^100000÷2^100000×sin(90)', { angleUnit: 'rad' }, ['live', '0.8940']],
  ])('reaches %s while it is being calculated', async (text, settings, expected) => {
    change({});
    putText(text);
    submit();
    change(settings);
    await idle();
    await moment();
    expect(shown()).toEqual(expected);
  });

  test('previews an entered angle in the new unit, with the same ans', () => {
    type('90=');
    putText('sin(ans)');
    submit();
    change({ angleUnit: 'rad' });
    expect(shown()).toEqual(['live', '0.8940']);
  });
});

describe.each([
  ['the Paste key', (label) => calculator.insertText(label)],
  [
    'the system',
    (label) => {
      const text = state().draft.text + label;
      calculator.textChanged(text, text.length);
    },
  ],
])('a fold’s label, pasted back by %s', (_, paste) => {
  const long = '1234567890'.repeat(150);
  test.each([
    ['Cut', () => calculator.textChanged('', 0)],
    ['AC', calculator.clear],
    ['"="', submit],
  ])('is still the whole number after %s', async (__, leave) => {
    calculator.insertText(long);
    const label = state().draft.text;
    leave();
    await idle();
    paste(label);
    expect(fullText(state().draft)).toBe(long);
  });
});
