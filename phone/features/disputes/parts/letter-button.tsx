import { disputesApi, type LetterRecipient } from '@app/core/api/disputes.ts';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../api/use-language.ts';
import { DownloadButton } from '../../../ui/index.ts';

interface LetterButtonProps {
  disputeId: string;
  recipient: LetterRecipient;
  label: string;
}

export function LetterButton({ label, ...params }: LetterButtonProps): ReactNode {
  const { language } = useLanguage();
  return (
    <DownloadButton
      label={label}
      endpoint={disputesApi.downloadDisputeLetter}
      input={{ params, query: { language } }}
    />
  );
}
