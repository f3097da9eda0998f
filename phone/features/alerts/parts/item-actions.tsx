import { alertsApi } from '@app/core/api/alerts.ts';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { ActionRow, Button, ButtonRow, ErrorBanner, Stack } from '../../../ui/index.ts';
import { useItemStateQuery } from '../queries.ts';
import { ItemBadge } from './item-badge.tsx';

interface ItemActionsProps {
  item: { kind: 'account' | 'enquiry'; id: string };
  /** Offers "I closed this". */
  canClaimClosed?: boolean;
  /** Lets an enclosing sheet close before another screen opens. */
  onNavigate?: () => void;
}

export function ItemActions({
  item,
  canClaimClosed = false,
  onNavigate,
}: ItemActionsProps): ReactNode {
  const { t } = useTranslation(['alerts', 'disputes', 'closedLoans']);
  const { isMine = false, openDispute, claim } = useItemStateQuery(item.id).data ?? {};
  const markMutation = useApiMutation(alertsApi.markItem);
  const itemParams = item.kind === 'account' ? { accountId: item.id } : { enquiryId: item.id };

  function openScreen(href: Href): void {
    onNavigate?.();
    router.push(href);
  }

  return (
    <Stack gap="sm">
      <ItemBadge itemId={item.id} />
      <ErrorBanner error={markMutation.error} />
      <ButtonRow>
        {openDispute?.reason !== 'not-mine' && (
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
        {openDispute ? (
          <Button
            variant="secondary"
            label={t('disputes:view')}
            onPress={() => openScreen(`/disputes/${openDispute.id}`)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('item.dispute')}
            onPress={() => openScreen({ pathname: '/disputes/new', params: itemParams })}
          />
        )}
      </ButtonRow>
      {claim && (
        <ActionRow
          label={t('item.claimed', { verdict: t(`closedLoans:verdicts.${claim.verdict}`) })}
          onPress={() => openScreen('/closed-loans')}
        />
      )}
      {!claim && canClaimClosed && (
        <ActionRow
          label={t('item.claimClosed')}
          onPress={() => openScreen({ pathname: '/closed-loans/new', params: itemParams })}
        />
      )}
    </Stack>
  );
}
