import { join } from 'node:path';
import { execa, type Options, type ResultPromise } from 'execa';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '..');
export const PHONE_PROJECT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'phone');
export const BROWSER_PROJECT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/phone');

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
