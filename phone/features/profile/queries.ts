import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { getQueryKey, useApiQuery } from '../../api/use-api-query.ts';

export type ProfileResponse = EndpointResponse<typeof profileApi.getProfile>;

export function useProfileQuery(): UseQueryResult<ProfileResponse> {
  return useApiQuery(profileApi.getProfile, undefined, { persist: true });
}

export function useSaveProfileMutation(): ApiMutation<typeof profileApi.saveProfile> {
  const queryClient = useQueryClient();
  return useApiMutation(profileApi.saveProfile, {
    onSuccess: (response) => queryClient.setQueryData(getQueryKey(profileApi.getProfile), response),
  });
}
