import type { Context } from './context.ts';
import { createBorrowerAuthenticators } from './features/sign-in/authenticate.ts';
import { createStaffAuthenticators } from './features/staff/sessions.ts';
import { createApp, type App } from './http/app.ts';
import { serveConsole } from './http/console.ts';
import { ROUTES } from './route-table.ts';

export function createApi(context: Context): App {
  const admitAnonymousCaller = (): Promise<object> => Promise.resolve({});
  const authenticators = {
    public: admitAnonymousCaller,
    lender: admitAnonymousCaller,
    ...createBorrowerAuthenticators(context),
    ...createStaffAuthenticators(context),
  };
  const app = createApp(context, authenticators, ROUTES);
  serveConsole(app);
  return app;
}
