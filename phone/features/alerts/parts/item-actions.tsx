import { alertsApi } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { ActionRow, Button, ButtonRow, ErrorBanner, Stack } from '../../../ui/index.ts';
import { openDispute, openNewDispute } from '../../disputes/parts/navigation.ts';
import { useItemStateQuery } from '../queries.ts';
import { ItemBadge } from './item-badge.tsx';

interface ItemActionsProps {
  item: { kind: 'account' | 'enquiry'; id: string };
  /** Offers "I closed this". */
  canClaimClosed?: boolean;
}

export function ItemActions({ item, canClaimClosed = false }: ItemActionsProps): ReactNode {
  const { t } = useTranslation(['alerts', 'disputes', 'closedLoans']);
  const { isMine = false, openDispute: dispute, claim } = useItemStateQuery(item.id).data ?? {};
  const markMutation = useApiMutation(alertsApi.markItem);

  return (
    <Stack gap="sm">
      <ItemBadge itemId={item.id} />
      <ErrorBanner error={markMutation.error} />
      <ButtonRow>
        {dispute?.reason !== 'not-mine' && (
          <Button
            requiresNetwork
            variant="secondary"
            label={t(isMine ? 'item.unmark' : 'item.markMine')}
            isBusy={markMutation.isPending}
            onPress={() =>
              markMutation.mutate({ params: { itemId: item.id }, body: { isMine: !isMine } })
            }
          />
        )}
        {dispute ? (
          <Button
            variant="secondary"
            label={t('disputes:view')}
            onPress={() => openDispute(dispute.id)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('item.dispute')}
            onPress={() => openNewDispute(item)}
          />
        )}
      </ButtonRow>
      {claim && (
        <ActionRow
          label={t('item.claimed', { verdict: t(`closedLoans:verdicts.${claim.verdict}`) })}
          onPress={() => router.navigate('/closed-loans')}
        />
      )}
      {!claim && canClaimClosed && (
        <ActionRow
          label={t('item.claimClosed')}
          onPress={() =>
            router.navigate({ pathname: '/closed-loans/new', params: { accountId: item.id } })
          }
        />
      )}
    </Stack>
  );
}
