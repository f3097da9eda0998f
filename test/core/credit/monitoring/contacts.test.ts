import { isSameAddress, isSamePhone } from '@app/core/credit/monitoring/contacts.ts';
import { expect, test } from 'vitest';

const ADDRESS = 'FLAT 12B, GULMOHAR APARTMENTS, 3RD CROSS, M G ROAD, BENGALURU, 560001';

test.each([
  ['12-B Gulmohar Apts, 3rd cross, MG Rd, Bangalore 560 001', true],
  ['NO 12B GUL MOHAR APT M.G. ROAD NEAR TRINITY CIRCLE 3 CROSS BENGALURU, 560001', true],
  ['FLAT 12B GULMOHAR APARTMENTS', true],
  ['FLAT 14B, GULMOHAR APARTMENTS, 3RD CROSS, M G ROAD, BENGALURU, 560001', false],
  ['FLAT 12B, GULMOHAR APARTMENTS, 3RD CROSS, M G ROAD, BENGALURU, 560038', false],
  ['12 BRIGADE ROAD, BENGALURU, 560001', false],
  ['BENGALURU, 560001', false],
])('%s is the same address: %s', (address, expected) => {
  expect([isSameAddress(ADDRESS, address), isSameAddress(address, ADDRESS)]).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ['+91 98450-12345', '09845012345', true],
  ['08022334455', '22334455', true],
  ['9845012345', '9845012346', false],
  ['9845012345', '2345', false],
])('%s and %s are the same phone: %s', (first, second, expected) => {
  expect(isSamePhone(first, second)).toBe(expected);
});
