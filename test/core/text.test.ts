import { ERROR_STATUSES } from '@app/core/api/errors.ts';
import { staffErrors } from '@app/core/api/staff.ts';
import type { TextTree } from '@app/core/text/define-text.ts';
import { TEXT_RESOURCES } from '@app/core/text/resources.ts';
import { expect, test } from 'vitest';

function flattenText(tree: TextTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenText(value, `${prefix}${key}.`),
  );
}

const hindiByKey = new Map(flattenText(TEXT_RESOURCES.hi));
const entries = flattenText(TEXT_RESOURCES.en).map(([key, english]) => ({
  key,
  english,
  hindi: hindiByKey.get(key) ?? '',
}));

const PLACEHOLDER = /\{\{.*?\}\}/g;

function listPlaceholders(text: string) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join(' ');
}

function listCodes(group: 'errors' | 'problems') {
  return entries
    .map(({ key }) => key.split('.'))
    .filter((path) => path[1] === group)
    .map((path) => path[2]);
}

test('both languages have the same keys', () => {
  expect([...hindiByKey.keys()].sort()).toEqual(entries.map(({ key }) => key).sort());
});

test('no text is empty', () => {
  expect(entries.filter(({ english, hindi }) => !english.trim() || !hindi.trim())).toEqual([]);
});

test('both languages have the same placeholders and formats', () => {
  const mismatches = entries.filter(
    ({ english, hindi }) => listPlaceholders(english) !== listPlaceholders(hindi),
  );

  expect(mismatches).toEqual([]);
});

test('every text with an English word has Devanagari in its Hindi', () => {
  const untranslated = entries.filter(
    ({ english, hindi }) =>
      /[a-z]{2}/.test(english.replace(PLACEHOLDER, '')) && !/\p{Script=Devanagari}/u.test(hindi),
  );

  expect(untranslated).toEqual([]);
});

test('no Hindi text holds an English phrase', () => {
  const partlyTranslated = entries.filter(({ hindi }) =>
    /\b[a-z]+ [a-z]+ [a-z]+\b/.test(hindi.replace(PLACEHOLDER, '')),
  );

  expect(partlyTranslated).toEqual([]);
});

test('every plural has both forms', () => {
  const listStems = (suffix: string) =>
    entries
      .filter(({ key }) => key.endsWith(suffix))
      .map(({ key }) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('every error code that can reach the app has a text', () => {
  const codesWithText = listCodes('errors');
  const consoleCodes = [...Object.keys(staffErrors), 'lender-exists'];
  const appCodes = Object.keys(ERROR_STATUSES).filter((code) => !consoleCodes.includes(code));

  expect(appCodes.filter((code) => !codesWithText.includes(code))).toEqual([]);
});

test.each(['errors', 'problems'] as const)('no code under %s is in two namespaces', (group) => {
  const codes = listCodes(group);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('a notification title, which is sent by e-mail, has no placeholder', () => {
  const titles = entries.filter(({ key }) => /^\w+\.notifications\.[^.]+\.title$/.test(key));

  expect(titles).not.toEqual([]);
  expect(titles.filter(({ english, hindi }) => listPlaceholders(english + hindi))).toEqual([]);
});

test('no text promises approval', () => {
  const bannedWords = /pre.?approved|guaranteed|प्री.?अप्रूव्ड|पूर्व.?स्वीकृत|गारंटीड|गारंटीशुदा/i;

  expect(entries.filter(({ english, hindi }) => bannedWords.test(english + hindi))).toEqual([]);
});
