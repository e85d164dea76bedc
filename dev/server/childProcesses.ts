import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import type { Environment } from '../../server/src/config.ts';

interface RunOptions {
  environment: Environment;
  workingDirectory?: string;
}

export interface ChildProcesses {
  /** Runs Node with `nodeArguments`, prints its lines after `name`, and resolves to its exit code. */
  run(name: string, nodeArguments: string[], options: RunOptions): Promise<number | null>;
  stopAll(): Promise<void>;
}

const KILL_TIMEOUT_MS = 3000;

export function createChildProcesses(): ChildProcesses {
  const exitsByChild = new Map<ChildProcess, Promise<number | null>>();

  function signalAll(signal: NodeJS.Signals): void {
    for (const child of exitsByChild.keys()) child.kill(signal);
  }

  return {
    run(name, nodeArguments, { environment, workingDirectory }) {
      const child = spawn(process.execPath, nodeArguments, {
        cwd: workingDirectory,
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'pipe', 'pipe'],
      });
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on(
          'line',
          (line) => line.trim() && console.log(`[${name}] ${line}`),
        );
      }
      const exit = new Promise<number | null>((resolve) => child.once('exit', resolve));
      exitsByChild.set(child, exit);
      return exit;
    },
    async stopAll() {
      signalAll('SIGTERM');
      const killTimeout = setTimeout(() => signalAll('SIGKILL'), KILL_TIMEOUT_MS);
      await Promise.all(exitsByChild.values());
      clearTimeout(killTimeout);
    },
  };
}
