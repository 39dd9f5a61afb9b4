import { spawn } from 'node:child_process';
import { once } from 'node:events';
import packageJson from '../../package.json';
import { waitUntil } from './waitUntil';

const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** The words of `npm run relay` between `exec node` and the entry file. */
export const RELAY_NODE_OPTIONS = packageJson.scripts.relay.split(' ').slice(2, -1);

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

/** Runs a TypeScript entry as `npm run relay` does, with only the given environment. */
export function spawnServerProcess(scriptArguments: string[], environment: object = {}) {
  const child = spawn(process.execPath, [...RELAY_NODE_OPTIONS, ...scriptArguments], {
    env: { NODE_ENV: 'production', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]): number | null => code);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    pid: child.pid!,
    exitCode,
    getOutput: () => output,

    waitForUrl: () =>
      waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`${scriptArguments[0]} exited: ${output}`);
        return LISTENING_PATTERN.exec(output)?.[1];
      }),

    /** Resolves to the exit code. */
    sendSignal(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return exitCode;
    },
  };
}
