import { closedLoansApi, type ClaimList } from '@app/core/api/closed-loans.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';

export function useClaimsQuery(): UseQueryResult<ClaimList> {
  return useApiQuery(closedLoansApi.listClaims, undefined, { persist: true });
}
