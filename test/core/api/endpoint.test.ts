import { buildRelativeUrl, parseFileName } from '@app/core/api/endpoint.ts';
import { expect, test } from 'vitest';

const endpoint = { path: '/v1/items/{itemId}' };

test('a path parameter cannot add a segment or a query', () => {
  expect(buildRelativeUrl(endpoint, { params: { itemId: 'a/b?c' } })).toBe('/v1/items/a%2Fb%3Fc');
});

test('query values are encoded, and undefined ones are left out', () => {
  const query = { after: '10:00+05:30&x', cursor: undefined, limit: 0 };
  expect(buildRelativeUrl(endpoint, { params: { itemId: 1 }, query })).toBe(
    '/v1/items/1?after=10%3A00%2B05%3A30%26x&limit=0',
  );
});

test.each([
  ['attachment; filename="key-facts.pdf"', 'key-facts.pdf'],
  [null, 'download'],
])('the header %s names the file %s', (header, expectedName) => {
  expect(parseFileName(header)).toBe(expectedName);
});
