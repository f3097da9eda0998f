// Exports the Android and iOS bundles, and fails if one holds tooling or is too large.
import { mkdtempDisposableSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportBundles, findBundleFile, LIBRARY_BYTECODE_BYTES } from './bundles.ts';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = LIBRARY_BYTECODE_BYTES * 1.25;

/** Source maps name files from the repository's root. */
const ENTRY_SOURCE = '/phone/main.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server|console)\//;

function findBundleProblems(outputDirectory: string, platform: string): string[] {
  const bundleFile = findBundleFile(outputDirectory, platform);
  const { size } = statSync(bundleFile);
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `the bundle includes ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`the source map lacks ${ENTRY_SOURCE}`);
  if (size > MAX_BYTECODE_BYTES) problems.push(`the bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  return problems;
}

using outputDirectory = mkdtempDisposableSync(join(tmpdir(), 'loan-bundles-'));
await exportBundles(outputDirectory.path, PLATFORMS);

for (const platform of PLATFORMS) {
  for (const problem of findBundleProblems(outputDirectory.path, platform)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
