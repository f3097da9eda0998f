import { ApiError } from '@app/core/api/errors.ts';
import type { Context } from './context.ts';
import { createBorrowerAuthenticators } from './features/sign-in/authenticate.ts';
import { createApp, type App } from './http/app.ts';
import { ROUTES } from './route-table.ts';

export function createApi(context: Context): App {
  const admitAnonymousCaller = (): Promise<object> => Promise.resolve({});
  const rejectCaller = (): Promise<never> => Promise.reject(new ApiError('unauthenticated'));
  const authenticators = {
    public: admitAnonymousCaller,
    lender: admitAnonymousCaller,
    ...createBorrowerAuthenticators(context),
    reviewer: rejectCaller,
    admin: rejectCaller,
  };
  return createApp(context, authenticators, ROUTES);
}
