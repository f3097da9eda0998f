import {
  documentsApi,
  REQUIRED_DOCUMENT_KINDS,
  type BorrowerDocument,
  type DocumentKind,
  type UploadContentType,
} from '@app/core/api/documents.ts';
import type { EmploymentType } from '@app/core/api/profile.ts';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api/use-api.ts';
import {
  Badge,
  Banner,
  Caption,
  Card,
  Heading,
  IconCircle,
  Row,
  type IconComponent,
  type Tone,
} from '../../../ui/index.ts';
import { formatFileSize } from './format-file-size.ts';
import { UploadButton } from './upload-button.tsx';

const KIND_ICONS: Record<DocumentKind, IconComponent> = {
  pan: IdCard,
  address: House,
  professional: BriefcaseBusiness,
};

const STATUS_TONES: Record<BorrowerDocument['status'], Tone> = {
  uploaded: 'action',
  verified: 'good',
  rejected: 'bad',
};

const FORMAT_NAMES: Record<UploadContentType, string> = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPG',
  'image/png': 'PNG',
};

interface DocumentSlotProps {
  kind: DocumentKind;
  document: BorrowerDocument | undefined;
  employmentType: EmploymentType;
  /** The first missing document has the screen's main action. */
  isNext: boolean;
}

export function DocumentSlot({
  kind,
  document,
  employmentType,
  isNext,
}: DocumentSlotProps): ReactNode {
  const { t } = useTranslation('documents');
  const api = useApi();
  const slotName = kind === 'professional' ? employmentType : kind;
  const title = t(`slots.${slotName}.title`);
  const emptyStatus = REQUIRED_DOCUMENT_KINDS.includes(kind) ? 'required' : 'optional';
  const action = document ? 'replace' : 'upload';

  return (
    <Card testID={`document-${kind}`}>
      <Row>
        <IconCircle icon={KIND_ICONS[kind]} />
        <Row flex={1} gap="xs" justify="space-between" canWrap>
          <Heading>{title}</Heading>
          <Badge
            tone={document && STATUS_TONES[document.status]}
            label={t(`statuses.${document?.status ?? emptyStatus}`)}
          />
        </Row>
      </Row>
      <Caption>{t(`slots.${slotName}.hint`)}</Caption>
      {document && (
        <Caption isBold color="text">
          {t('fileSummary', {
            format: FORMAT_NAMES[document.contentType],
            size: formatFileSize(document.sizeBytes),
            uploadedAt: document.uploadedAt,
          })}
        </Caption>
      )}
      {document?.status === 'rejected' && (
        <Banner
          tone="warning"
          title={t('rejectedTitle')}
          message={document.rejectReason ?? undefined}
        />
      )}
      <UploadButton
        variant={isNext ? 'primary' : 'secondary'}
        label={t(action)}
        accessibilityLabel={t(`${action}Slot`, { title })}
        upload={(input) => api.upload(documentsApi.uploadDocument, { params: { kind }, ...input })}
      />
    </Card>
  );
}
