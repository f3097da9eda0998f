import { complaintsApi, type Complaint } from '@app/core/api/complaints.ts';
import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import { lendersApi } from '@app/core/api/lenders.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { useApiQuery } from '../../api/use-api-query.ts';

/** Persisted, so that the officers' telephone numbers are there offline. */
export function usePartnersQuery(): UseQueryResult<
  EndpointResponse<typeof lendersApi.listPartners>
> {
  return useApiQuery(lendersApi.listPartners, undefined, { persist: true });
}

export function useComplaintsQuery(): UseQueryResult<{ complaints: Complaint[] }> {
  return useApiQuery(complaintsApi.listComplaints, undefined, { persist: true });
}

export function useComplaintQuery(complaintId: string): UseQueryResult<Complaint> {
  return useApiQuery(complaintsApi.getComplaint, { params: { complaintId } }, { persist: true });
}

export function useFileComplaintMutation(): ApiMutation<typeof complaintsApi.fileComplaint> {
  return useApiMutation(complaintsApi.fileComplaint, {
    invalidates: [complaintsApi.listComplaints],
  });
}
