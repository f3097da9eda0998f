import { lendersApi } from '@app/core/api/lenders.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { listPartners } from './service.ts';

export const lendersRoutes: Route[] = [
  implementEndpoint(lendersApi.listPartners, async (context) => ({
    grievanceOfficer: {
      name: context.settings.GRIEVANCE_OFFICER_NAME,
      phone: context.settings.GRIEVANCE_OFFICER_PHONE,
      email: context.settings.GRIEVANCE_OFFICER_EMAIL,
    },
    lenders: await listPartners(context),
  })),
];
