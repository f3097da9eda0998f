import { resolve } from 'node:path';
import { readOutcomes, type Outcome } from './outcomes.ts';

/** Reads the file named on the command line, or prints why it cannot and exits. */
export function readOutcomesArgument(scriptName: string): Outcome[] {
  const filePath = process.argv[2];
  try {
    if (filePath === undefined) throw new Error(`Usage: npm run ${scriptName} -- FILE.csv`);
    // npm runs a script in the package root, and keeps the caller's directory in INIT_CWD.
    return readOutcomes(resolve(process.env.INIT_CWD ?? '', filePath));
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
