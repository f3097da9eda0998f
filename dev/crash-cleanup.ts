import { spawn, type ChildProcess } from 'node:child_process';

/** `read` returns when standard input closes, which it does however the parent process ends. */
const WATCHER_SCRIPT = 'read -r line; "$@"';

/** Runs `command` if this process ends, even by SIGKILL, before the result is disposed of. */
export function registerCrashCleanup(command: string[]): Disposable {
  // Detached, so that Ctrl-C does not end the watcher along with this process.
  const watcher = spawn('sh', ['-c', WATCHER_SCRIPT, 'crash-cleanup', ...command], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  watcher.unref();
  return watcher;
}

/** Keeps `child` from outliving this process. */
export function killChildOnCrash(child: ChildProcess): void {
  child.once('spawn', () => {
    const cleanup = registerCrashCleanup(['kill', '-KILL', String(child.pid)]);
    child.once('exit', () => cleanup[Symbol.dispose]());
  });
}
