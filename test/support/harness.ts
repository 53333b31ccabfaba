import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { RelayChannel } from '../../modules/relay';

const repositoryRoot = path.resolve(__dirname, '../..');
export const buildDirectory = path.join(repositoryRoot, '.build');
export const harnessPath = path.join(buildDirectory, 'release/relay-harness');

/** Builds `relay-harness` in release mode, and throws a one-line error if that is impossible. */
export function buildHarness(): void {
  const packagePath = path.join(repositoryRoot, 'modules/relay/ios');
  const { error, status } = spawnSync(
    'swift',
    ['build', '-c', 'release', '--package-path', packagePath, '--scratch-path', buildDirectory],
    { stdio: 'inherit' },
  );
  if (error) throw new Error('This script needs Swift 6 on PATH: https://www.swift.org/install');
  if (status !== 0) throw new Error(`swift build exited with status ${status}`);
}

export interface HarnessOptions {
  dataDirectory: string;
  manualClock?: boolean;
  /** Defaults to true. */
  plainHttpLoopback?: boolean;
  /** A command that ends by executing its remaining arguments, such as `unshare --mount`. */
  wrapperCommand?: string[];
}

export interface HarnessProcess {
  processId: number | undefined;
  /** Attach one client only: request ids are not unique across clients. */
  channel: RelayChannel;
  getStandardError: () => string;
  /** Sends SIGKILL, which is how iOS evicts an app, and resolves when the process has exited. */
  killProcess: () => Promise<void>;
}

export function spawnHarness(options: HarnessOptions): HarnessProcess {
  const { dataDirectory, manualClock, plainHttpLoopback = true, wrapperCommand = [] } = options;
  const [command = harnessPath, ...commandArguments] = [
    ...wrapperCommand,
    harnessPath,
    ...['--data-directory', dataDirectory],
    ...(manualClock ? ['--manual-clock'] : []),
    ...(plainHttpLoopback ? ['--plain-http-loopback'] : []),
  ];
  const child = spawn(command, commandArguments);
  const closed = once(child, 'close');
  const outputLines = createInterface({ input: child.stdout });
  let standardError = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (standardError += text));
  // A message sent around the time of `killProcess` fails with EPIPE.
  child.stdin.on('error', () => {});

  return {
    processId: child.pid,
    channel: {
      sendMessage: (message) => child.stdin.write(`${message}\n`),
      subscribeToMessages: (listener) => {
        outputLines.on('line', listener);
        return () => outputLines.off('line', listener);
      },
    },
    getStandardError: () => standardError,
    killProcess: async () => {
      child.kill('SIGKILL');
      await closed;
    },
  };
}
