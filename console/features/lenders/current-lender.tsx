import { ApiError } from '@app/core/api/errors.ts';
import { staffLendersApi, type StoredLender } from '@app/core/api/staff-lenders.ts';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useApiQuery } from '../../api/queries.ts';
import { ErrorAlert, QueryContent } from '../../ui/query-content.tsx';

export const LENDERS_LINK = { label: 'Lenders', path: '/lenders' };

/** Loads the lender whose id is in the page's address. */
export function CurrentLender({
  children,
}: {
  children: (lender: StoredLender) => ReactNode;
}): ReactNode {
  const { lenderId } = useParams();
  const lendersQuery = useApiQuery(staffLendersApi.listLenders);
  return (
    <QueryContent query={lendersQuery}>
      {({ lenders }) => {
        const lender = lenders.find(({ id }) => id === lenderId);
        return lender ? children(lender) : <ErrorAlert error={new ApiError('not-found')} />;
      }}
    </QueryContent>
  );
}
