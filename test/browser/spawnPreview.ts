import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { WebSocket } from 'ws';
import { PreviewClient } from '../../dev/PreviewClient';
import { waitUntil } from '../support/waitUntil';

/** Metro's first bundle, with an empty cache, takes most of this. */
export const previewTimeoutMs = 240_000;

/** Runs what `npm run dev` runs. */
export function spawnPreview(commandArguments: string[], env = process.env) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', ...commandArguments],
    { cwd: path.resolve(__dirname, '../..'), env },
  );
  const output = { standardOutput: '', standardError: '' };
  child.stdout.on('data', (chunk) => (output.standardOutput += chunk));
  child.stderr.on('data', (chunk) => (output.standardError += chunk));
  const closed = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, closed };
}

/** Starts a preview on free ports. `client` does everything that the control panel does. */
export async function startPreview(commandArguments: string[] = []) {
  const { child, output, closed } = spawnPreview(['--port', '0', ...commandArguments]);
  const stopPreview = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return closed;
  };

  const panelUrl = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The preview exited: ${output.standardError}`);
    return /http:\S+/.exec(output.standardOutput)?.[0];
  }, previewTimeoutMs).catch(async (error) => {
    await stopPreview();
    throw error;
  });
  const client = new PreviewClient(new WebSocket(panelUrl, { origin: panelUrl }));
  const { appUrl, endpointUrl } = await client.getState();
  return { panelUrl, appUrl, endpointUrl, client, output, stopPreview };
}
