const WRONG_TYPES = [undefined, null, true, false, [], [[]], [null], {}, { length: 2 ** 32 }];

const NUMBERS = [
  ...[0, 1, -1, 0.5, 1e-7, 5e-324, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1],
  ...[Number.MAX_SAFE_INTEGER, 2 ** 63, 1e21, Number.MAX_VALUE, -Number.MAX_VALUE],
  JSON.rawJSON('1e999'),
  JSON.rawJSON('-0'),
];

const NUMERIC_TEXTS = [
  ...['0', '-1', '0.0000001', '1e309', 'NaN', 'Infinity', '0x10', '९९९', '2147483648'],
  ...['999 crore', '9'.repeat(12), '9'.repeat(15), '9'.repeat(60)],
];

const DATES = [
  ...['2027-02-30', '2027-13-01', '0000-00-00', '0000-01-01', '0001-01-01', '0099-12-31'],
  ...['1900-01-01', '1969-12-31', '2024-02-29', '9999-12-31', '+275760-09-14', '31/12/9999'],
  ...['0000-01', '9999-12', '9999-12-31T23:59:60Z'],
];

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\\u0000', '\u202eabc', '\u200d', 'a\r\nb'],
  ...['😀', 'ﷺ', `a${'\u0301'.repeat(50)}`, "' or ''='", '%', '\\', '{"', '{a,b}', '$1', '(['],
  ...['{{name}}', '$t(name)', '<b>', '../..', 'https://', 'https://[', 'x'.repeat(10_000)],
];

const INHERITED_NAMES = ['__proto__', 'constructor', 'toString'];

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const IDS = ['00000000-0000-0000-0000-000000000000', MAX_UUID, `${'9'.repeat(16)}_${MAX_UUID}`];

/** JSON.parse makes `__proto__` an own property, which an object literal would not. */
export const EXTRA_FIELDS = [
  { unexpectedField: 1, id: 1, userId: 1, version: 'x' },
  JSON.parse('{"__proto__": {"isPolluted": true}}'),
  { constructor: { prototype: { isPolluted: true } }, toString: null, toJSON: 1 },
];

export const BAD_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...NUMERIC_TEXTS,
  ...DATES,
  ...TEXTS,
  ...INHERITED_NAMES,
  ...IDS,
];

export const MALFORMED_BODIES = [
  ...['', '{', 'null', '\ufeff{}', '%PDF-1.7', '['.repeat(20_000) + ']'.repeat(20_000)],
  [0xff, 0xd8, 0xff],
  [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  [0x50, 0x4b, 0x03, 0x04],
].map((content) => Buffer.from(content));
