// The global setup of every test project, since each server that a test starts serves the console.
export { buildConsole as setup } from '@app/dev/console-build.ts';
