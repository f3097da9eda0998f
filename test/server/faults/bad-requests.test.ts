import { fileDownloadSchema } from '@app/core/api/endpoint.ts';
import { createRandom } from '@app/dev/drill/random.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { setUpAdmin } from '../../support/staff.ts';
import { listBadRequests } from './bad-requests/mutations.ts';
import { startRollbackServer } from './bad-requests/rollback-server.ts';
import { createValidRequests } from './bad-requests/valid-requests.ts';

const SEED = 1;
const ROUTE_TIMEOUT_MS = 240_000;
const environment = setUpEnvironment();
const admin = setUpAdmin(environment);
let validRequests;
let server;

beforeAll(async () => {
  validRequests = await createValidRequests(environment, admin);
  server = await startRollbackServer(environment);
});
afterAll(() => server?.stop());

const getName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

function getCollection({ access, path }) {
  return access === 'lender' ? '/v1/applications' : /^\/v1\/(staff\/)?[^/]+/.exec(path)[0];
}

/** A bad value that a write has stored can fail only later, when it is read. */
function listFollowingReads(writeEndpoint) {
  if (writeEndpoint.method === 'get') return [];
  return validRequests.filter(
    ({ endpoint }) =>
      endpoint.method === 'get' &&
      endpoint.response !== fileDownloadSchema &&
      getCollection(endpoint) === getCollection(writeEndpoint),
  );
}

async function collectStatuses(request, random) {
  const { status } = await server.sendRequest(request);
  const statuses = [status];
  const [read] = random.shuffleItems(listFollowingReads(request.endpoint));
  if (status === 200 && read) {
    statuses.push((await server.sendRequest({ ...read, headers: request.headers })).status);
  }
  await server.restoreState();
  return statuses;
}

test('the requests from which the bad ones are made all succeed', async () => {
  for (const request of validRequests) {
    const { status, text } = await server.sendRequest(request);
    await server.restoreState();
    expect.soft(status, `${getName(request.endpoint)}: ${text.slice(0, 200)}`).toBe(200);
  }
});

test.each(ROUTES.map(({ endpoint }) => [getName(endpoint), endpoint]))(
  '%s answers no bad request with 500',
  async (name, routeEndpoint) => {
    const random = createRandom(SEED, name);
    const badRequests = validRequests
      .filter(({ endpoint }) => endpoint === routeEndpoint)
      .flatMap((request) => listBadRequests(request, random));
    expect(badRequests).not.toEqual([]);
    for (const request of badRequests) {
      expect.soft(await collectStatuses(request, random), request.description).not.toContain(500);
    }
    expect({}.isPolluted).toBeUndefined();
  },
  ROUTE_TIMEOUT_MS,
);
