import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { runExpo } from './expo-cli.ts';
import { BROWSER_PROJECT_DIRECTORY, PHONE_PROJECT_DIRECTORY } from './paths.ts';
import { createBrowserGateway, type BrowserGateway } from './stand-ins/browser-gateway.ts';
import { isServing, LOOPBACK_HOST, serveOnLoopback } from './stand-ins/loopback.ts';

const POLL_INTERVAL_MS = 250;

export interface PhoneServerOptions {
  /** Where the browser opens the app. */
  port: number;
  apiUrl: string;
  /** Also serves phone/ to a development build. The API must then listen on `lanAddress` too. */
  developmentBuild?: { port: number; lanAddress: string };
}

export interface PhoneServer {
  browserUrl: string;
  /** What to enter in the development build's launcher. */
  developmentBuildUrl: string | undefined;
  gateway: BrowserGateway;
  stop(): Promise<void>;
}

interface MetroOptions {
  projectDirectory: string;
  port: number;
  extraArguments: string[];
  env: Record<string, string>;
}

/** Returns this computer's IPv4 address on the local network, if it has one. */
export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
}

async function startMetro(options: MetroOptions): Promise<AsyncDisposable> {
  const { projectDirectory, port, extraArguments, env } = options;
  const metro = runExpo(projectDirectory, ['start', '--port', String(port), ...extraArguments], {
    // Expo turns live reload off when CI is set.
    env: { ...env, CI: '0' },
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  });
  const exited = metro.then(() => 'exited');
  while (!(await isServing(`http://localhost:${port}/status`))) {
    if ((await Promise.race([exited, sleep(POLL_INTERVAL_MS)])) === 'exited') {
      throw new Error(`Expo exited before serving ${projectDirectory} on port ${port}`);
    }
  }
  return {
    async [Symbol.asyncDispose]() {
      metro.kill();
      await exited;
    },
  };
}

/** Serves the app with live reload, and resolves once it accepts requests. */
export async function startPhoneServer(options: PhoneServerOptions): Promise<PhoneServer> {
  const { port, apiUrl, developmentBuild } = options;
  await using resources = new AsyncDisposableStack();

  const browserUrl = `http://localhost:${port}`;
  const gateway = createBrowserGateway(apiUrl, [browserUrl, `http://${LOOPBACK_HOST}:${port}`]);
  const gatewayListener = await serveOnLoopback(gateway.app.fetch);
  resources.defer(() => gatewayListener.stop());
  resources.use(
    await startMetro({
      projectDirectory: BROWSER_PROJECT_DIRECTORY,
      port,
      extraArguments: ['--localhost'],
      env: { EXPO_PUBLIC_API_URL: gatewayListener.url },
    }),
  );

  let developmentBuildUrl: string | undefined;
  if (developmentBuild) {
    const { lanAddress } = developmentBuild;
    developmentBuildUrl = `http://${lanAddress}:${developmentBuild.port}`;
    resources.use(
      await startMetro({
        projectDirectory: PHONE_PROJECT_DIRECTORY,
        port: developmentBuild.port,
        extraArguments: ['--dev-client', '--lan'],
        env: {
          EXPO_PUBLIC_API_URL: `http://${lanAddress}:${new URL(apiUrl).port}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      }),
    );
  }

  const runningResources = resources.move();
  return { browserUrl, developmentBuildUrl, gateway, stop: () => runningResources.disposeAsync() };
}
