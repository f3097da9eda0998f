import type { Endpoint } from '@app/core/api/endpoint.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import type { ApiInput } from '../api/client.ts';
import { useApi } from '../api/use-api.ts';
import { Button } from './button.tsx';
import { useFileShare } from './use-file-share.ts';

interface DownloadButtonProps<Definition extends Endpoint> {
  label: string;
  endpoint: Definition;
  input: ApiInput<Definition>;
}

/** Downloads the file of `endpoint` and opens the share sheet with it. */
export function DownloadButton<Definition extends Endpoint>({
  label,
  endpoint,
  input,
}: DownloadButtonProps<Definition>): ReactNode {
  const api = useApi();
  const { shareFile, isSharing } = useFileShare(() => api.download(endpoint, input));
  return (
    <Button
      requiresNetwork
      variant="secondary"
      icon={Download}
      label={label}
      isBusy={isSharing}
      onPress={shareFile}
    />
  );
}
