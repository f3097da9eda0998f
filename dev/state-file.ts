import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface StateFile<State> {
  state: State;
  save(): void;
}

/** A JSON file that lets dev keys and stand-ins survive a restart, as the database does. */
export function openStateFile<State>(
  stateDirectory: string,
  name: string,
  createInitialState: () => State,
): StateFile<State> {
  const path = join(stateDirectory, `${name}.json`);
  const state = existsSync(path)
    ? (JSON.parse(readFileSync(path, 'utf8')) as State)
    : createInitialState();
  const save = (): void => writeFileSync(path, JSON.stringify(state), { mode: 0o600 });
  mkdirSync(stateDirectory, { recursive: true });
  save();
  return { state, save };
}
