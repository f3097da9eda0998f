import { lendersApi } from '@app/core/api/lenders.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { getPlatformOfficer, listPartners } from './service.ts';

export const lendersRoutes: Route[] = [
  implementEndpoint(lendersApi.listPartners, async (context) => ({
    grievanceOfficer: getPlatformOfficer(context),
    lenders: await listPartners(context),
  })),
];
