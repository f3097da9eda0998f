import { homeApi } from '@app/core/api/home.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { getHome } from './service.ts';

export const homeRoutes: Route[] = [
  implementEndpoint(homeApi.getHome, (context, { userId }) => getHome(context, userId)),
];
