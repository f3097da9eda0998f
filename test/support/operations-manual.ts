import { exec } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { delimiter } from 'node:path';
import { promisify } from 'node:util';
import { queryDatabase } from '@app/dev/database.ts';

export const OPERATIONS_MANUAL = readFileSync(
  new URL('../../docs/operations.md', import.meta.url),
  'utf8',
);

/** Runs the manual's own command line for `program`, which is one of PostgreSQL's. */
export async function runDocumentedCommand(program, databaseUrl, workingDirectory) {
  const lines = OPERATIONS_MANUAL.split('\n').map((line) => line.trim());
  const command = lines.find((line) => line.startsWith(`${program} `));
  const [{ server_version: version }] = await queryDatabase(databaseUrl, 'show server_version');
  // Several packagers keep a major version's programs off PATH.
  const programDirectories = globSync(
    `{/usr/lib/postgresql/,/usr/pgsql-,{/opt/homebrew,/usr/local}/opt/postgresql@}${parseInt(version)}/bin`,
  );
  await promisify(exec)(command, {
    cwd: workingDirectory,
    env: {
      DATABASE_URL: databaseUrl,
      PATH: [...programDirectories, process.env.PATH].join(delimiter),
    },
  });
}
