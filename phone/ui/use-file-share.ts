import type { FileDownload } from '@app/core/api/endpoint.ts';
import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../ports.ts';
import { useErrorToast } from './toast.tsx';

interface FileShare {
  shareFile: () => void;
  /** Disable the control while true, because the system refuses a second share sheet. */
  isSharing: boolean;
}

/** Opens the share sheet with the result of `getFile`. A failure shows a toast. */
export function useFileShare(getFile: () => FileDownload | Promise<FileDownload>): FileShare {
  const ports = usePorts();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => ports.shareFile(await getFile()),
    onError: useErrorToast(),
  });
  return { shareFile: mutate, isSharing: isPending };
}
