import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { waitUntil } from '../support/waitUntil';

/** Returns the standard output of `program`, and throws if its exit status is not 0. */
export function runProgram(program: string, programArguments: string[], directory: string): string {
  return execFileSync(program, programArguments, {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export interface ServerProcess {
  origin: string;
  stopServer: () => Promise<void>;
}

interface ServerOptions {
  directory: string;
  port: number;
  /** The output to wait for, if the server listens before it can handle requests. */
  readyOutput?: string;
}

/** Resolves once `program` is ready on `port`, and rejects if it exits first. */
export async function startServer(
  program: string,
  programArguments: string[],
  { directory, port, readyOutput = '' }: ServerOptions,
): Promise<ServerProcess> {
  const child = spawn(program, programArguments, { cwd: directory });
  await once(child, 'spawn');
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));

  async function stopServer(): Promise<void> {
    child.kill();
    await closed;
  }
  try {
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`${program} exited: ${output}`);
      return output.includes(readyOutput) && isListening(port);
    });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { origin: `https://127.0.0.1:${port}`, stopServer };
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
