import { alertsApi, type AlertList, type ItemStates } from '@app/core/api/alerts.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';

/** Without it, each row that scrolls into view would refetch. A change still invalidates. */
const ITEM_STATE_STALE_TIME_MS = 60_000;

export interface ItemState {
  isMine: boolean;
  openDispute: ItemStates['openDisputes'][number] | undefined;
  claim: ItemStates['claims'][number] | undefined;
}

export function useAlertsQuery(): UseQueryResult<AlertList> {
  return useApiQuery(alertsApi.listAlerts, undefined, { persist: true });
}

/** Every item of the report shares one request. */
export function useItemStateQuery(itemId: string): UseQueryResult<ItemState> {
  return useApiQuery(alertsApi.getItemStates, undefined, {
    persist: true,
    staleTime: ITEM_STATE_STALE_TIME_MS,
    select: ({ ownItemIds, openDisputes, claims }) => ({
      isMine: ownItemIds.includes(itemId),
      openDispute: openDisputes.find((dispute) => dispute.itemId === itemId),
      claim: claims.find(({ accountId }) => accountId === itemId),
    }),
  });
}
