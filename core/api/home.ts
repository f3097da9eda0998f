import { z } from 'zod';
import { alertSummarySchema } from './alerts.ts';
import { homeApplicationsSchema } from './applications.ts';
import { defineEndpoint } from './endpoint.ts';
import { planSummarySchema } from './plan.ts';
import { profileSchema } from './profile.ts';
import { scoreSummarySchema } from './report.ts';
import { accountSchema } from './sign-in.ts';

const homeSchema = z.object({
  account: accountSchema,
  score: scoreSummarySchema,
  alerts: alertSummarySchema,
  plan: planSummarySchema.nullable(),
  applications: homeApplicationsSchema,
  unreadCount: z.number(),
  eligibilityGaps: profileSchema.shape.eligibilityGaps,
});
export type Home = z.infer<typeof homeSchema>;

export const homeApi = {
  getHome: defineEndpoint({
    method: 'get',
    path: '/v1/home',
    summary: 'Get all that the Home screen shows',
    access: 'borrower',
    response: homeSchema,
  }),
};
