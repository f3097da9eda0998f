import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { listControls, type ControlTargets } from './controls.ts';
import { renderControlPage, renderInbox } from './page.ts';
import { SAMPLE_UPLOADS } from './sample-uploads.ts';

const INBOX_REFRESH_SECONDS = '2';

export function createControlApp(targets: ControlTargets): Hono {
  const app = new Hono();
  app.use(csrf());
  app.get('/', (http) => http.html(renderControlPage(targets, http.req.query('notice'))));
  app.get('/inbox', (http) =>
    http.html(renderInbox(targets.environment.inbox.messages), 200, {
      Refresh: INBOX_REFRESH_SECONDS,
    }),
  );

  app.get('/files/:name', async (http) => {
    const createFile = SAMPLE_UPLOADS.get(http.req.param('name'));
    if (!createFile) return http.notFound();
    return http.body(new Uint8Array(await createFile()), 200, {
      'Content-Type': 'application/octet-stream',
    });
  });

  app.post('/', async (http) => {
    const form = await http.req.parseBody();
    const row = Object.values(listControls(targets))
      .flat()
      .find(({ name }) => name === form.row);
    const control = row?.controls.find(({ label }) => label === form.label);
    if (!row || !control) return http.notFound();
    let notice = `Done: ${control.label} (${row.name})`;
    try {
      await control.run();
    } catch (error) {
      notice = `Failed: ${String(error)}`;
    }
    return http.redirect(`/?notice=${encodeURIComponent(notice)}`, 303);
  });
  return app;
}
