import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMovableClock } from '@app/dev/stand-ins/clock.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { startLendersStandIn } from '@app/dev/stand-ins/lenders/stand-in.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { expect, onTestFinished, test } from 'vitest';

test('a restarted lender keeps its address and secret, and retries its unacknowledged webhook', async () => {
  const acknowledgedIds = [];
  let isApiUp = false;
  const api = await serveOnLoopback((request) => {
    if (!isApiUp) return Response.json({}, { status: 503 });
    acknowledgedIds.push(request.headers.get('webhook-id'));
    return Response.json({ outcome: 'applied' });
  });
  onTestFinished(() => api.stop());
  const stateDirectory = await mkdtemp(join(tmpdir(), 'loan-test-'));
  onTestFinished(() => rm(stateDirectory, { recursive: true }));
  const clock = createMovableClock(stateDirectory);
  const options = { apiUrl: api.url, stateDirectory, clock, lenders: SAMPLE_LENDERS.slice(0, 1) };

  const firstRun = await startLendersStandIn(options);
  const [original] = firstRun.all;
  await original.sendEvent({ applicationId: randomUUID(), status: 'approved' }, 'event-1');
  await firstRun.stop();
  isApiUp = true;
  const secondRun = await startLendersStandIn(options);
  onTestFinished(() => secondRun.stop());

  const [restarted] = secondRun.all;
  expect([restarted.endpointUrl, restarted.getSecret()]).toEqual([
    original.endpointUrl,
    original.getSecret(),
  ]);
  await expect.poll(() => acknowledgedIds, { timeout: 20_000 }).toEqual(['event-1']);
});
