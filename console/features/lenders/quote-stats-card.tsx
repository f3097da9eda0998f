import { staffLendersApi } from '@app/core/api/staff-lenders.ts';
import { groupDigits } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { formatCode, formatDate } from '../../ui/format.ts';
import { Card } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';

const BROKEN_LIMIT_NAMES: Record<string, string> = {
  amount: 'Amount outside our limits',
  tenure: 'Tenure outside our limits',
  rate: 'Rate outside our limits',
  'quoted-apr': 'Quoted APR too high',
  'all-in-apr': 'All-in APR too high',
  'first-instalment': 'First instalment too early',
  validity: 'Valid for too few days',
  'different-loan': 'Not the requested amount or tenure',
};

export function QuoteStatsCard(params: { lenderId: string }): ReactNode {
  const statsQuery = useApiQuery(staffLendersApi.listQuoteStats, { params });
  return (
    <Card
      title="Response times and failures"
      description="A failed request got no valid reply in time. A discarded quote broke one of our limits."
    >
      <QueryContent query={statsQuery}>
        {({ days }) => (
          <DataTable
            rows={days.map((stats) => ({ ...stats, id: stats.day }))}
            emptyText="No quote has been requested lately."
            columns={{
              Day: ({ day }) => formatDate(day),
              'Quote requests': ({ requestCount }) => groupDigits(requestCount),
              Average: ({ totalDurationMs, requestCount }) =>
                `${Math.round(totalDurationMs / requestCount)} ms`,
              Slowest: ({ maxDurationMs }) => `${maxDurationMs} ms`,
              Failed: ({ failureCount }) => groupDigits(failureCount),
              Discarded: ({ discardCount }) => groupDigits(discardCount),
              'Last problem': ({ lastProblem }) =>
                lastProblem === null
                  ? 'None'
                  : (BROKEN_LIMIT_NAMES[lastProblem] ?? formatCode(lastProblem)),
            }}
          />
        )}
      </QueryContent>
    </Card>
  );
}
