import { CONSOLE_PATH, staffApi } from '@app/core/api/staff.ts';
import request from 'supertest';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

function getPath(path = CONSOLE_PATH) {
  return request(environment.apiUrl).get(path);
}

function readNonce({ headers }) {
  return /'nonce-(.+?)'/.exec(headers['content-security-policy'])[1];
}

test.each(['', '/', '/lenders/kite/edit'])('the page is served at /console%s', async (path) => {
  expect(await getPath(CONSOLE_PATH + path)).toMatchObject({ status: 200, type: 'text/html' });
});

test('the page allows no inline or foreign script, and no framing', async () => {
  const { headers } = await getPath();
  expect(headers['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
});

test('each response has its own style nonce', async () => {
  expect(readNonce(await getPath())).not.toBe(readNonce(await getPath()));
});

test('an asset can be cached for good', async () => {
  const [stylesheetPath] = /\/console\/assets\/[^"]+\.css/.exec((await getPath()).text);
  expect((await getPath(stylesheetPath)).headers['cache-control']).toContain('immutable');
});

test('a missing asset is not answered with the page', async () => {
  expect((await getPath(`${CONSOLE_PATH}/assets/missing.js`)).status).toBe(404);
});

test('no other origin is allowed to send the CSRF header', async () => {
  const { headers } = await request(environment.apiUrl)
    .options(staffApi.addMember.path)
    .set({ origin: 'https://other.example', 'access-control-request-method': 'POST' });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
