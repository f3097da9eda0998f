import { globSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { CONSOLE_PAGE_FILE } from '@app/server/http/console.ts';
import { execaSync } from 'execa';
import { REPOSITORY_DIRECTORY } from './paths.ts';

function isBuildCurrent(): boolean {
  const builtAtMs = statSync(CONSOLE_PAGE_FILE, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sourcePaths = globSync(['{core,console}/**/*.{ts,tsx,css,html,svg}', 'package-lock.json'], {
    cwd: REPOSITORY_DIRECTORY,
    exclude: ['**/node_modules', '**/dist'],
  });
  return sourcePaths.every(
    (path) => statSync(join(REPOSITORY_DIRECTORY, path)).mtimeMs < builtAtMs,
  );
}

/** Runs `npm run build`, unless the last build is newer than every source. */
export function buildConsole(): void {
  if (isBuildCurrent()) return;
  // vitest sets NODE_ENV to `test`, which Vite would follow.
  execaSync('npm', ['run', 'build'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { NODE_ENV: 'production' },
  });
}
