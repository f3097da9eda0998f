import { closedLoansApi, type Claim, type ClaimList } from '@app/core/api/closed-loans.ts';
import type { Day } from '@app/core/calendar.ts';
import { getGraceEndDay, type ClaimVerdict } from '@app/core/credit/monitoring/claims.ts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import {
  ActionRow,
  Banner,
  Caption,
  Card,
  ConfirmDialog,
  Heading,
  IconButton,
  Row,
  Stack,
  useOpenState,
  type Tone,
} from '../../../ui/index.ts';
import { openDispute, openNewDispute } from '../../disputes/parts/navigation.ts';
import { useAccountName } from '../../report/parts/use-account-name.ts';

const TONE_BY_VERDICT: Record<ClaimVerdict, Tone> = {
  pending: 'neutral',
  ok: 'good',
  mismatch: 'warning',
};

interface ClaimCardProps {
  claim: ClaimList['claims'][number];
  nextCheckOn: Day | null;
}

function useExplanation({ verdict, pendingReason, reportedStatus, closedOn }: Claim): string {
  const { t } = useTranslation(['closedLoans', 'report']);
  if (pendingReason !== null)
    return t(`explanations.${pendingReason}`, { graceEndsOn: getGraceEndDay(closedOn) });
  if (verdict === 'mismatch' && reportedStatus !== null) {
    return t('explanations.mismatch', { status: t(`report:accountStatuses.${reportedStatus}`) });
  }
  return t('explanations.ok');
}

function RemoveClaimButton({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation(['closedLoans', 'common']);
  const dialog = useOpenState();
  const mutation = useApiMutation(closedLoansApi.removeClaim, { onSuccess: dialog.close });
  return (
    <>
      <IconButton
        icon={Trash}
        color="muted"
        label={t('removeLabel', { lender: claim.lender })}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('removal.title')}
        message={t('removal.message')}
        confirmLabel={t('common:remove')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({ params: { claimId: claim.id } })}
      />
    </>
  );
}

export function ClaimCard({ claim, nextCheckOn }: ClaimCardProps): ReactNode {
  const { t } = useTranslation(['closedLoans', 'alerts', 'disputes']);
  const getAccountName = useAccountName();
  const explanation = useExplanation(claim);
  const { accountId, verdict, openDisputeId } = claim;
  const isUnmatched = claim.pendingReason === 'no-matching-account';
  const canDispute =
    accountId !== null && !isUnmatched && verdict !== 'ok' && openDisputeId === null;

  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="none" flex={1}>
          <Heading>{claim.lender}</Heading>
          <Caption>{getAccountName(claim)}</Caption>
          <Caption>{t('closedOn', { day: claim.closedOn })}</Caption>
        </Stack>
        <RemoveClaimButton claim={claim} />
      </Row>
      <Banner
        tone={TONE_BY_VERDICT[verdict]}
        title={isUnmatched ? t('unmatched') : t(`verdicts.${verdict}`)}
        message={explanation}
      >
        {verdict !== 'ok' && nextCheckOn !== null && (
          <Caption isBold color="text">
            {t('nextCheck', { day: nextCheckOn })}
          </Caption>
        )}
      </Banner>
      {canDispute && (
        <ActionRow
          label={t('alerts:item.dispute')}
          onPress={() => openNewDispute({ kind: 'account', id: accountId }, 'already-closed')}
        />
      )}
      {openDisputeId !== null && (
        <ActionRow label={t('disputes:view')} onPress={() => openDispute(openDisputeId)} />
      )}
    </Card>
  );
}
