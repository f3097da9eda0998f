import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { CONSOLE_PATH } from '@app/core/api/staff.ts';
import { seedSampleBorrowers } from './borrowers/seed.ts';
import { buildConsole } from './console-build.ts';
import { createControlApp } from './control/app.ts';
import { startEnvironment } from './environment.ts';
import { findLanAddress, startPhoneServer, type PhoneServerOptions } from './phone-server.ts';
import { PreflightError, prepareDatabase, requireFreePort } from './preflight.ts';
import { FIRST_ADMIN_EMAIL } from './settings.ts';
import { PERSONAS } from './stand-ins/bureau/personas.ts';
import { LOOPBACK_HOST, serveOnLoopback } from './stand-ins/loopback.ts';

/** Three steps (review, approve, disburse) then take a minute and a half. */
const LENDER_STEP_DELAY_MS = 30_000;

async function prepareDevelopmentBuild(): Promise<PhoneServerOptions['developmentBuild']> {
  const lanAddress = findLanAddress();
  if (lanAddress === undefined) {
    throw new PreflightError('--phone needs a local network: join the same Wi-Fi as the phone.');
  }
  return { lanAddress, port: await requireFreePort('PHONE_PORT', 8082) };
}

async function runUntilAborted(stopSignal: AbortSignal): Promise<void> {
  const { values: flags } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const apiPort = await requireFreePort('PORT', 3000);
  const appPort = await requireFreePort('APP_PORT', 8081);
  const controlPort = await requireFreePort('CONTROL_PORT', 8090);
  const developmentBuild = flags.phone ? await prepareDevelopmentBuild() : undefined;
  const database = await prepareDatabase();

  console.log('Starting the server, the stand-ins and the app…');
  buildConsole();
  await using resources = new AsyncDisposableStack();
  let isSeeded = false;
  const environment = await startEnvironment({
    ...database,
    apiPort,
    logDestination: process.stdout,
    settings: {
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      HOST: developmentBuild ? '0.0.0.0' : LOOPBACK_HOST,
    },
    lenderStepDelayMs: LENDER_STEP_DELAY_MS,
    onInboxMessage({ channel, recipient, text }) {
      if (isSeeded && channel === 'sms') console.log(`SMS to ${recipient}: ${text}`);
    },
  });
  resources.defer(() => environment.stop());
  await seedSampleBorrowers(environment);
  isSeeded = true;

  const phone = await startPhoneServer({
    port: appPort,
    apiUrl: environment.apiUrl,
    developmentBuild,
  });
  resources.defer(() => phone.stop());
  const control = await serveOnLoopback(
    createControlApp({ environment, phone }).fetch,
    controlPort,
  );
  resources.defer(() => control.stop());

  console.log(`
  App           ${phone.browserUrl}
  Control page  ${control.url}
  Console       ${environment.apiUrl}${CONSOLE_PATH} (for staff: choose ${FIRST_ADMIN_EMAIL})
  API           ${environment.apiUrl}/openapi.json`);
  if (phone.developmentBuildUrl) console.log(`  Phone build   ${phone.developmentBuildUrl}`);
  console.log(`
Sign in as ${PERSONAS.stretched.mobile.slice(-10)}, a sample borrower, or with any other Indian mobile number.
The code appears here and in the control page's inbox. Ctrl-C stops everything.`);
  if (!stopSignal.aborted) await once(stopSignal, 'abort');
}

const stopRequest = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopRequest.abort());

try {
  await runUntilAborted(stopRequest.signal);
} catch (error) {
  if (!(error instanceof PreflightError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
