import { hasErrorCode, type ErrorCode } from '@app/core/api/errors.ts';
import { CIBIL_URL } from '@app/core/complaints.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, ExternalLinkRow } from '../../../ui/index.ts';

const PROFILE_ERROR_CODES: ErrorCode[] = [
  'bureau-name-mismatch',
  'bureau-multiple-records',
  'bureau-report-mismatch',
  'challenge-failed',
];
const RECORD_ERROR_CODES: ErrorCode[] = [
  'bureau-record-locked',
  'bureau-multiple-records',
  'bureau-pan-in-use',
  'bureau-report-mismatch',
];

/** The links for what the text of a bureau failure asks the borrower to do. */
export function FailureActions({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('report');
  return (
    <>
      {hasErrorCode(error, ...PROFILE_ERROR_CODES) && (
        <ActionRow label={t('check.correctDetails')} onPress={() => router.navigate('/profile')} />
      )}
      {hasErrorCode(error, ...RECORD_ERROR_CODES) && (
        <ExternalLinkRow label={t('check.openCibil')} url={CIBIL_URL} />
      )}
    </>
  );
}
