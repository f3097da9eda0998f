import { signInApi } from '@app/core/api/sign-in.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { generateMobile, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { start } from '@app/server/start.ts';
import request from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

/** Another server on the same database. */
async function startServer(overrides = {}) {
  const { settings, ports } = environment.context;
  const server = await start({ ...settings, PORT: 0, ...overrides }, ports);
  onTestFinished(() => server.stop());
  return server;
}

const postCodeRequest = (url = environment.apiUrl) => request(url).post('/v1/sign-in/codes');

test('the OpenAPI document declares security for exactly the routes that need it', async () => {
  const { paths } = (await request(environment.apiUrl).get('/openapi.json')).body;
  for (const { endpoint } of ROUTES) {
    expect('security' in paths[endpoint.path][endpoint.method], endpoint.path).toBe(
      endpoint.access !== 'public',
    );
  }
});

test('an error reply carries the security headers', async () => {
  const { headers } = await request(environment.apiUrl).get('/v1/account').expect(401);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

test('a request is logged under the id in its reply', async () => {
  const { headers } = await request(environment.apiUrl).get('/v1/account');
  expect(JSON.parse(environment.logLines.at(-1))).toMatchObject({
    requestId: headers['x-request-id'],
    route: '/v1/account',
    status: 401,
  });
});

test('metrics are on the private port only', async () => {
  const server = await startServer();
  await request(server.url).get('/metrics').expect(404);
  expect((await request(server.metricsUrl).get('/metrics')).text).toMatch(
    /http_request_duration_seconds_count\{.*404.*\} 1/,
  );
});

describe('request bodies', () => {
  test.each([
    ['malformed JSON', '{"mobile":', 400],
    ['no body', '', 400],
    ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), 400],
    ['more than 64 KiB', JSON.stringify({ mobile: '9'.repeat(70_000) }), 413],
  ])('%s is refused', async (_description, body, expectedStatus) => {
    expect((await postCodeRequest().type('json').send(body)).status).toBe(expectedStatus);
  });

  test('a body with no declared length is refused after 64 KiB', async () => {
    const response = await fetch(`${environment.apiUrl}/v1/sign-in/codes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: ReadableStream.from([Buffer.alloc(5_000_000, ' ')]),
      duplex: 'half',
    });
    expect(response.status).toBe(413);
  });
});

describe('rate limits', () => {
  test('the write limit is shared by all processes', async () => {
    const { headers } = await signIn(environment);
    const sendWrite = async () => {
      const { url } = await startServer({ WRITES_PER_MINUTE: 1 });
      return createApiClient(url, headers).call(signInApi.removeEmail);
    };
    await sendWrite();
    await expect(sendWrite()).rejects.toThrow('rate-limited');
  });

  test('reads past the limit are refused', async () => {
    const { url } = await startServer({ READS_PER_MINUTE: 1 });
    const client = createApiClient(url, (await signIn(environment)).headers);
    await client.call(signInApi.getAccount);
    await expect(client.call(signInApi.getAccount)).rejects.toThrow('rate-limited');
  });
});

describe('proxies', () => {
  async function requestCodeVia(url, forwardedFor, protocol = 'https') {
    const response = await postCodeRequest(url)
      .set({ 'x-forwarded-for': forwardedFor, 'x-forwarded-proto': protocol })
      .send({ mobile: generateMobile(), language: 'en' });
    return response.status;
  }

  test.each([
    ['believed from a trusted proxy', ['127.0.0.1'], 200],
    ['ignored from anyone else', [], 429],
  ])('X-Forwarded-For is %s', async (_description, trustedProxies, expectedStatus) => {
    await environment.resetRateLimits();
    const { url } = await startServer({
      TRUSTED_PROXIES: trustedProxies,
      CODES_PER_ADDRESS_PER_HOUR: 1,
    });
    await requestCodeVia(url, '203.0.113.1');
    expect(await requestCodeVia(url, '203.0.113.2')).toBe(expectedStatus);
  });

  test.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['203.0.113.1', '::ffff:203.0.113.1', 429],
    ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
  ])(
    'once %s has used its limit, %s gets %i',
    async (firstAddress, secondAddress, expectedStatus) => {
      await environment.resetRateLimits();
      const { url } = await startServer({
        TRUSTED_PROXIES: ['127.0.0.1'],
        CODES_PER_ADDRESS_PER_HOUR: 1,
      });
      await requestCodeVia(url, firstAddress);
      expect(await requestCodeVia(url, secondAddress)).toBe(expectedStatus);
    },
  );

  test('a request that reached the proxy in clear text is refused', async () => {
    const { url } = await startServer({ TRUSTED_PROXIES: ['127.0.0.1'] });
    expect(await requestCodeVia(url, '203.0.113.1', 'http')).toBe(403);
  });

  test('a request that bypassed the proxy is refused', async () => {
    const { url } = await startServer({ TRUSTED_PROXIES: ['127.0.0.9'] });
    expect(await requestCodeVia(url, '203.0.113.1')).toBe(403);
  });
});
