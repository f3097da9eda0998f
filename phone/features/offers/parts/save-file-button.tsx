import type { offersApi } from '@app/core/api/offers.ts';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useApi } from '../../../api/use-api.ts';
import { useLanguage } from '../../../api/use-language.ts';
import { usePorts } from '../../../ports.ts';
import { Button, useErrorToast } from '../../../ui/index.ts';

interface SaveFileButtonProps {
  label: string;
  endpoint: typeof offersApi.downloadKfs | typeof offersApi.downloadAgreement;
  offerId: string;
}

export function SaveFileButton({ label, endpoint, offerId }: SaveFileButtonProps): ReactNode {
  const api = useApi();
  const { shareFile } = usePorts();
  const { language } = useLanguage();
  const save = useMutation({
    mutationFn: async () =>
      shareFile(await api.download(endpoint, { params: { offerId }, query: { language } })),
    onError: useErrorToast(),
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={label}
      requiresNetwork
      isBusy={save.isPending}
      onPress={save.mutate}
    />
  );
}
