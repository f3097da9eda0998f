import { hasAnyPrefix } from '@app/core/offers/pincodes.ts';
import { expect, test } from 'vitest';

test.each([
  [['5'], true],
  [['11', '560'], true],
  [['560001'], true],
  [['560002', '561'], false],
  [['60001'], false],
])('560001 with the prefixes %j gives %s', (prefixes, expected) => {
  expect(hasAnyPrefix('560001', prefixes)).toBe(expected);
});
