import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '../expo-cli.ts';
import { BROWSER_PROJECT_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths.ts';

export const EXPORT_DIRECTORY = join(BROWSER_PROJECT_DIRECTORY, 'dist');

function hashSources(): string {
  const paths = globSync(
    ['{core,phone,dev/phone}/**/*.{ts,tsx,mjs,json,png}', 'package-lock.json'],
    {
      cwd: REPOSITORY_DIRECTORY,
      exclude: ['**/node_modules', '**/dist'],
    },
  );
  const hash = createHash('sha256');
  for (const path of paths.toSorted()) {
    hash.update(path).update(readFileSync(join(REPOSITORY_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

/** Exports the app for the browser, unless the last export was made from the same sources. */
export async function exportBrowserApp(): Promise<void> {
  const markerFile = join(EXPORT_DIRECTORY, `sources-${hashSources()}`);
  if (existsSync(markerFile)) return;
  await runExpo(BROWSER_PROJECT_DIRECTORY, ['export', '--platform', 'web', '--no-minify'], {
    // vitest sets NODE_ENV to `test`, which Babel would follow.
    env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: undefined },
  });
  writeFileSync(markerFile, '');
}
