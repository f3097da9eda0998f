import { disputesApi, MAX_PROOF_COUNT, type Dispute } from '@app/core/api/disputes.ts';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useApi } from '../../../api/use-api.ts';
import {
  Caption,
  Card,
  ConfirmDialog,
  Heading,
  IconButton,
  ListRow,
  Row,
  useFileShare,
  useOpenState,
} from '../../../ui/index.ts';
import { UploadButton } from '../../documents/parts/upload-button.tsx';

interface RemoveProofButtonProps {
  disputeId: string;
  proofId: string;
  number: number;
}

function RemoveProofButton({ number, ...params }: RemoveProofButtonProps): ReactNode {
  const { t } = useTranslation(['disputes', 'common']);
  const dialog = useOpenState();
  const mutation = useApiMutation(disputesApi.removeProof, { onSuccess: dialog.close });
  return (
    <>
      <IconButton
        icon={Trash}
        color="muted"
        label={t('proofs.remove', { number })}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('proofs.removal.title', { number })}
        message={t('proofs.removal.message')}
        confirmLabel={t('common:remove')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({ params })}
      />
    </>
  );
}

interface ProofRowProps {
  disputeId: string;
  proof: Dispute['proofs'][number];
  number: number;
}

function ProofRow({ disputeId, proof, number }: ProofRowProps): ReactNode {
  const { t } = useTranslation('disputes');
  const params = { disputeId, proofId: proof.id };
  const api = useApi();
  const { shareFile, isSharing } = useFileShare(() =>
    api.download(disputesApi.downloadProof, { params }),
  );
  return (
    <ListRow
      title={t('proofs.name', { number })}
      subtitle={t('proofs.addedOn', { day: proof.uploadedAt })}
      trailing={
        <Row gap="none">
          <IconButton
            icon={Download}
            color="action"
            label={t('proofs.open', { number })}
            isDisabled={isSharing}
            onPress={shareFile}
          />
          <RemoveProofButton {...params} number={number} />
        </Row>
      }
    />
  );
}

export function ProofCard({ dispute: { id: disputeId, proofs } }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  const api = useApi();
  return (
    <Card>
      <Heading>{t('proofs.title')}</Heading>
      <Caption>{t('proofs.description')}</Caption>
      {proofs.map((proof, index) => (
        <ProofRow key={proof.id} disputeId={disputeId} proof={proof} number={index + 1} />
      ))}
      {proofs.length < MAX_PROOF_COUNT && (
        <UploadButton
          label={t('proofs.add')}
          upload={(input) =>
            api.upload(disputesApi.uploadProof, { params: { disputeId }, ...input })
          }
        />
      )}
    </Card>
  );
}
