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
  Heading,
  IconButton,
  ListRow,
  Row,
  useErrorToast,
  useFileShare,
} from '../../../ui/index.ts';
import { UploadButton } from '../../documents/parts/upload-button.tsx';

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
  const removal = useApiMutation(disputesApi.removeProof, { onError: useErrorToast() });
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
          <IconButton
            icon={Trash}
            color="muted"
            label={t('proofs.remove', { number })}
            isDisabled={removal.isPending}
            onPress={() => removal.mutate({ params })}
          />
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
