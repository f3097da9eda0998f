import { complaintsApi } from '@app/core/api/complaints.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { fileComplaint, getComplaint, listComplaints } from './service.ts';

export const complaintsRoutes: Route[] = [
  implementEndpoint(complaintsApi.listComplaints, async (context, { userId }) => ({
    complaints: await listComplaints(context, userId),
  })),
  implementEndpoint(complaintsApi.fileComplaint, async (context, { userId, body }) =>
    getComplaint(context, userId, await fileComplaint(context, userId, body)),
  ),
  implementEndpoint(complaintsApi.getComplaint, (context, { userId, params }) =>
    getComplaint(context, userId, params.complaintId),
  ),
];
