import { profileApi } from '@app/core/api/profile.ts';
import { getToday } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { findProfile, saveProfile } from './service.ts';

export const profileRoutes: Route[] = [
  implementEndpoint(profileApi.getProfile, async (context, { userId }) => ({
    profile: await findProfile(context, userId),
    today: getToday(context),
  })),
  implementEndpoint(profileApi.saveProfile, async (context, { userId, body }) => {
    await saveProfile(context, userId, body);
    return { profile: await findProfile(context, userId), today: getToday(context) };
  }),
];
