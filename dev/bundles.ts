import { globSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo-cli.ts';
import { PHONE_PROJECT_DIRECTORY } from './paths.ts';

/** The Android bytecode of an app that holds the phone's libraries and nothing else. */
export const LIBRARY_BYTECODE_BYTES = 5_800_000;

export async function exportBundles(outputDirectory: string, platforms: string[]): Promise<void> {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(PHONE_PROJECT_DIRECTORY, [
    'export',
    ...platformArguments,
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);
}

export function findBundleFile(outputDirectory: string, platform: string): string {
  const [bundleFile] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  if (bundleFile === undefined) throw new Error(`The ${platform} export holds no bytecode`);
  return bundleFile;
}
