import { alertsRoutes } from './features/alerts/routes.ts';
import { applicationsRoutes } from './features/applications/routes.ts';
import { applicationsStaffRoutes } from './features/applications/staff-routes.ts';
import { closedLoansRoutes } from './features/closed-loans/routes.ts';
import { complaintsRoutes } from './features/complaints/routes.ts';
import { complaintsStaffRoutes } from './features/complaints/staff-routes.ts';
import { disputesRoutes } from './features/disputes/routes.ts';
import { disputesStaffRoutes } from './features/disputes/staff-routes.ts';
import { documentsRoutes } from './features/documents/routes.ts';
import { documentsStaffRoutes } from './features/documents/staff-routes.ts';
import { homeRoutes } from './features/home/routes.ts';
import { lendersRoutes } from './features/lenders/routes.ts';
import { lendersStaffRoutes } from './features/lenders/staff-routes.ts';
import { notificationsRoutes } from './features/notifications/routes.ts';
import { offersRoutes } from './features/offers/routes.ts';
import { planRoutes } from './features/plan/routes.ts';
import { privacyRoutes } from './features/privacy/routes.ts';
import { profileRoutes } from './features/profile/routes.ts';
import { profileStaffRoutes } from './features/profile/staff-routes.ts';
import { reportRoutes } from './features/report/routes.ts';
import { signInRoutes } from './features/sign-in/routes.ts';
import { staffRoutes } from './features/staff/routes.ts';
import type { Route } from './http/route.ts';

export const ROUTES: Route[] = [
  ...notificationsRoutes,
  ...signInRoutes,
  ...profileRoutes,
  ...lendersRoutes,
  ...documentsRoutes,
  ...reportRoutes,
  ...offersRoutes,
  ...applicationsRoutes,
  ...complaintsRoutes,
  ...disputesRoutes,
  ...closedLoansRoutes,
  ...alertsRoutes,
  ...planRoutes,
  ...homeRoutes,
  ...privacyRoutes,
  ...staffRoutes,
  ...profileStaffRoutes,
  ...lendersStaffRoutes,
  ...documentsStaffRoutes,
  ...applicationsStaffRoutes,
  ...complaintsStaffRoutes,
  ...disputesStaffRoutes,
];
