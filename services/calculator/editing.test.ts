import fc from 'fast-check';

import { caretAt, draftOf, fullText, LONGEST_SHOWN, rangeOfPosition, replaceRange } from './draft';
import { backspace, changeTo, insertKey, moveCursor, withoutLooseEnd } from './editing';

/** "|" marks the cursor, and two of them a selection. */
function parse(marked) {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  return { text: marked.replaceAll('|', ''), selection: { start, end }, folds: {} };
}

const append = (draft, text) => replaceRange(draft, caretAt(draft.text.length), text);
const LONG = `314159${'0'.repeat(5000)}535897`;

test.each([
  ['12|3', '1|3'],
  ['|12', '|12'],
  ['1|23|4', '1|4'],
  ['2+asin(|', '2+|'],
  ['2nextprime(|5', '2|5'],
  ['7 mod |', '7|'],
  ['gcd(4, |', 'gcd(4|'],
  ['1+√(|', '1+|'],
  ['2×ans|', '2×|'],
  ['2×(|', '2×|'],
  ['0xFACE|', '0xFAC|'],
  ['2𝜋|', '2|'],
])('backspace turns %s into %s', (before, after) => {
  expect(backspace(parse(before))).toEqual(parse(after));
});

test.each([
  ['1|3', '2', '12|3'],
  ['1|23|4', '+', '1+|4'],
  ['2|', 'e', '2×e|'],
  ['0xF|', 'ceil(', '0xF×ceil(|'],
  ['ans|', 'sin(', 'ans×sin(|'],
  ['2+|', 'sin(', '2+sin(|'],
  ['0x|', 'E', '0xE|'],
])('in %s the key %s gives %s', (before, key, after) => {
  expect(insertKey(parse(before), key)).toEqual(parse(after));
});

test.each([
  ['1|11', '11|11', '1|11', '1'],
  ['11|1', '1|1', '1|1|1', ''],
  ['1|11', '1|1', '1|1|1', ''],
  ['|25|', '255|', '|25|', '255'],
])('%s becoming %s replaced %s with "%s"', (before, after, range, inserted) => {
  const { text, selection } = parse(after);
  expect(changeTo(parse(before), text, selection.end)).toEqual({
    range: parse(range).selection,
    inserted,
  });
});

test('a change gives the reported text, whatever the cursors', () => {
  const text = fc.string({ unit: fc.constantFrom('1', '2'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, fc.nat(6), fc.nat(6), (old, next, from, to) => {
      const draft = { ...draftOf(old), selection: caretAt(Math.min(from, old.length)) };
      const { range, inserted } = changeTo(draft, next, Math.min(to, next.length));
      expect(replaceRange(draft, range, inserted).text).toBe(next);
    }),
  );
});

test.each([
  ['12+', '12'],
  ['2×(3+', '2×(3'],
  ['7 mod ', '7'],
  ['1+sin(', '1'],
  ['0xFF(', '0xFF'],
  ['5!', '5!'],
])('%s is previewed as %s', (text, previewed) => {
  expect(withoutLooseEnd(text)).toBe(previewed);
});

describe('a folded run', () => {
  const draft = append(append(draftOf('1+'), LONG), '+*2');

  test('is a short label that stands for all of it', () => {
    expect(draft.text).toBe('1+⟦314159…535897⟧+*2');
    expect(fullText(draft)).toBe(`1+${LONG}+*2`);
  });

  test('is deleted and stepped over whole, and never typed into', () => {
    const after = { ...draft, selection: caretAt(17) };
    expect(backspace(after).text).toBe('1++*2');
    expect(moveCursor(after, 'left').selection).toEqual(caretAt(2));
    expect(moveCursor({ ...draft, selection: caretAt(2) }, 'right')).toEqual(after);
    expect(fullText(replaceRange(draft, caretAt(5), '7'))).toBe(`1+${LONG}7+*2`);
  });

  test('maps positions in the full text to the field', () => {
    expect(rangeOfPosition(draft, 0)).toEqual({ start: 0, end: 1 });
    expect(rangeOfPosition(draft, 3000)).toEqual({ start: 2, end: 17 });
    expect(rangeOfPosition(draft, LONG.length + 3)).toEqual({ start: 18, end: 19 });
  });

  test('is told apart from another with the same ends', () => {
    const other = LONG.replace('000', '010');
    expect(fullText(append(draft, other))).toBe(`1+${LONG}+*2${other}`);
  });

  test('takes in short pastes once they add up', () => {
    const pieces = Array.from({ length: 20 }, (_, digit) => `${digit % 10}`.repeat(900));
    const pasted = pieces.reduce(append, draftOf(''));
    expect(pasted.text.length).toBeLessThanOrEqual(LONGEST_SHOWN);
    expect(fullText(pasted)).toBe(pieces.join(''));
  });
});
