import { execa, type Options, type ResultPromise } from 'execa';

/** Runs the Expo CLI without its calls to Expo's servers, so that it works with no network. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  { env, ...options }: Options = {},
): ResultPromise {
  return execa('expo', commandArguments, {
    ...options,
    cwd: projectDirectory,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
  });
}
