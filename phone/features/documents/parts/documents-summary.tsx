import { MAX_UPLOAD_BYTES, REQUIRED_DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Heading, ProgressBar } from '../../../ui/index.ts';
import { formatFileSize } from './format-file-size.ts';

const REQUIRED_COUNT = REQUIRED_DOCUMENT_KINDS.length;

export function DocumentsSummary({ missingCount }: { missingCount: number }): ReactNode {
  const { t } = useTranslation('documents');
  const isComplete = missingCount === 0;
  return (
    <Card tone={isComplete ? 'good' : undefined}>
      <Heading>{isComplete ? t('complete') : t('missing', { count: missingCount })}</Heading>
      <ProgressBar
        label={t('progress')}
        fraction={1 - missingCount / REQUIRED_COUNT}
        segmentCount={REQUIRED_COUNT}
      />
      <Caption>
        {t('formats', { maxSize: formatFileSize(MAX_UPLOAD_BYTES) })} {t('privacy')}
      </Caption>
    </Card>
  );
}
