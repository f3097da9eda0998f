import { disputesApi, type LetterRecipient } from '@app/core/api/disputes.ts';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../api/use-language.ts';
import { Button } from '../../../ui/index.ts';
import { useSharedDownload } from './use-shared-download.ts';

interface LetterButtonProps {
  disputeId: string;
  recipient: LetterRecipient;
  label: string;
}

export function LetterButton({ label, ...params }: LetterButtonProps): ReactNode {
  const { language } = useLanguage();
  const download = useSharedDownload(disputesApi.downloadDisputeLetter);
  return (
    <Button
      requiresNetwork
      variant="secondary"
      icon={FileDown}
      label={label}
      isBusy={download.isPending}
      onPress={() => download.mutate({ params, query: { language } })}
    />
  );
}
