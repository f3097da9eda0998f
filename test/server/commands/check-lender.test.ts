import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMovableClock } from '@app/dev/stand-ins/clock.ts';
import { startLender } from '@app/dev/stand-ins/lenders/lender.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { createSignedHeaders } from '@app/server/adapters/lender-gateway/signatures.ts';
import { generateLenderSecret } from '@app/server/features/lenders/service.ts';
import { expect, onTestFinished, test } from 'vitest';

async function startServer(handleRequest) {
  const listener = await serveOnLoopback(handleRequest);
  onTestFinished(() => listener.stop());
  return listener.url;
}

async function startSampleLender() {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'loan-test-'));
  onTestFinished(() => rm(stateDirectory, { recursive: true }));
  const apiUrl = await startServer(() => Response.json({ outcome: 'applied' }));
  const lender = await startLender(SAMPLE_LENDERS[0], {
    apiUrl,
    stateDirectory,
    clock: createMovableClock(stateDirectory),
  });
  onTestFinished(() => lender.stop());
  return lender;
}

function runCheck(...commandArguments) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['server/commands/check-lender.ts', ...commandArguments],
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('passes an endpoint that follows the protocol', async () => {
  const lender = await startSampleLender();
  const { exitCode, stdout } = await runCheck(lender.endpointUrl, lender.getSecret());
  expect(stdout).toContain('21 of 21 checks passed');
  expect(exitCode).toBe(0);
});

test('fails an endpoint that does not verify signatures', async () => {
  const lender = await startSampleLender();
  const url = await startServer(async (request) => {
    const body = await request.text();
    const headers = createSignedHeaders(
      [lender.getSecret()],
      request.headers.get('webhook-id') ?? 'none',
      body,
    );
    const response = await fetch(lender.endpointUrl, { method: 'POST', headers, body });
    return Response.json(await response.json());
  });
  const { exitCode, stdout } = await runCheck(url, generateLenderSecret());
  expect(stdout).toContain('FAIL refuses an unsigned request: expected HTTP 401, got 200');
  expect(stdout).toContain('12 of 21 checks passed');
  expect(exitCode).toBe(1);
});

test('fails an endpoint that quotes above the APR limit', async () => {
  const lender = await startSampleLender();
  lender.setBehaviour({ isQuotingExcessiveApr: true });
  const { exitCode, stdout } = await runCheck(lender.endpointUrl, lender.getSecret());
  expect(stdout).toContain(
    'FAIL quotes valid terms in time: the terms break the "quoted-apr" limit',
  );
  expect(exitCode).toBe(1);
});

test('passes no check on an endpoint that only answers 500', async () => {
  const url = await startServer(() => new Response(null, { status: 500 }));
  const { exitCode, stdout } = await runCheck(url, generateLenderSecret());
  expect(stdout).toMatch(/^0 of 21 checks passed$/m);
  expect(exitCode).toBe(1);
});

test('prints the usage without arguments', async () => {
  const { exitCode, stderr } = await runCheck();
  expect(stderr).toContain('Usage: npm run lender:check -- URL SECRET');
  expect(exitCode).toBe(2);
});
