import { staffLendersApi } from '@app/core/api/staff-lenders.ts';
import { formatPercent } from '@app/core/money.ts';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/queries.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { LENDER_TYPE_NAMES } from '../../ui/labels.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

export function LendersPage(): ReactNode {
  const lendersQuery = useApiQuery(staffLendersApi.listLenders);
  return (
    <Page
      title="Lenders"
      description="Open one for its rules, response times and failures."
      actions={
        <Button component={Link} to="/new-lender">
          Add lender
        </Button>
      }
    >
      <Card>
        <QueryContent query={lendersQuery}>
          {({ lenders }) => (
            <DataTable
              rows={lenders}
              emptyText="There is no lender yet, so borrowers get no offers. Add the first one."
              columns={{
                Lender: ({ id, name }) => <TextLink to={`/lenders/${id}`}>{name}</TextLink>,
                Type: ({ type }) => LENDER_TYPE_NAMES[type],
                Tiers: ({ tiers }) => tiers.length,
                'Rates from': ({ tiers }) =>
                  formatPercent(Math.min(...tiers.map(({ ratePa }) => ratePa))),
                Status: ({ isActive }) => <StatusBadge status={isActive ? 'active' : 'paused'} />,
              }}
            />
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
