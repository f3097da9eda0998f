import { profileApi } from '@app/core/api/profile.ts';
import { getToday, runInTransaction } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { requireConsent } from '../consents/service.ts';
import { rebuildPlan } from '../plan/service.ts';
import { findProfile, saveProfile } from './service.ts';

export const profileRoutes: Route[] = [
  implementEndpoint(profileApi.getProfile, async (context, { userId }) => ({
    profile: await findProfile(context, userId),
    today: getToday(context),
  })),
  implementEndpoint(profileApi.saveProfile, async (context, { userId, body }) => {
    await requireConsent(context, userId, 'data-use');
    await runInTransaction(context, async (context) => {
      const hasChanged = await saveProfile(context, userId, body);
      if (hasChanged) await rebuildPlan(context, userId);
    });
    return { profile: await findProfile(context, userId), today: getToday(context) };
  }),
];
