import { readdirSync } from 'node:fs';

import { i18n } from '.';
import { en } from './locales/en';
import { it as italian } from './locales/it';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholders(strings) {
  const names = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
  return Object.fromEntries(flatten(strings).map(([key, text]) => [key, names(text)]));
}

test('Italian has every English string, with the same placeholders', () => {
  expect(placeholders(italian)).toEqual(placeholders(en));
});

test('no string is blank', () => {
  expect([...flatten(en), ...flatten(italian)].filter(([, text]) => !text.trim())).toEqual([]);
});

test('every plural has both its forms', () => {
  const keys = flatten(en).map(([key]) => key);
  const stems = (form) => keys.filter((key) => key.endsWith(form)).map((key) => key.split(form)[0]);
  expect(stems('_one')).toEqual(stems('_other'));
});

test.each(['en', 'it'])('every file of %s strings is registered', (locale) => {
  const files = readdirSync(`${__dirname}/locales/${locale}`).filter((name) => name !== 'index.ts');
  expect(Object.keys(en)).toHaveLength(files.length);
});

const PLURALS = [
  ['en', 1, '1 digit'],
  ['en', 30_103, '30,103 digits'],
  ['it', 1, '1 cifra'],
  ['it', 1_234, '1.234 cifre'],
  ['it', 1_000_000, '1.000.000 cifre'],
];

test.each(PLURALS)('%s counts %d as %s', (lng, count, text) => {
  expect(i18n.t('number.digits', { lng, count })).toBe(text);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const rules = jest.replaceProperty(globalThis, 'Intl', {});
  jest.isolateModules(() => {
    const fresh = jest.requireActual('.').i18n;
    for (const [lng, count, text] of PLURALS) {
      expect(fresh.t('number.digits', { lng, count })).toBe(text);
    }
  });
  rules.restore();
});
