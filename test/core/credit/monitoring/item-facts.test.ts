import { randomUUID } from 'node:crypto';
import { listItemFacts } from '@app/core/credit/monitoring/item-facts.ts';
import { toAccountItem } from '@app/core/credit/monitoring/items.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

test.each([
  [[], undefined],
  [['2026-09', '2026-07'], 'Sep 2026, Jul 2026'],
  [['2026-09', '2026-02', '2026-01', '2025-12'], 'Sep 2026, Dec 2025 – Feb 2026'],
])('late months %j read as %s', (lateMonths, expectedText) => {
  const item = toAccountItem({ ...buildLoan('2027-01-12'), id: randomUUID() }, { lateMonths });

  const fact = listItemFacts(item, 'en').find(({ field }) => field === 'lateMonths');

  expect(fact?.value).toBe(expectedText);
});
