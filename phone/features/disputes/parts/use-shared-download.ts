import type { Endpoint } from '@app/core/api/endpoint.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiInput } from '../../../api/client.ts';
import { useApi } from '../../../api/use-api.ts';
import { usePorts } from '../../../ports.ts';
import { useErrorToast } from '../../../ui/index.ts';

/** Downloads a file and opens the share sheet with it. */
export function useSharedDownload<Definition extends Endpoint>(
  endpoint: Definition,
): UseMutationResult<void, unknown, ApiInput<Definition>> {
  const api = useApi();
  const { shareFile } = usePorts();
  return useMutation({
    mutationFn: async (input: ApiInput<Definition>) =>
      shareFile(await api.download(endpoint, input)),
    onError: useErrorToast(),
  });
}
