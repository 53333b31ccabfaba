import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import type { RelayChannel } from '../../modules/relay';
import { FakeRelay } from '../../test/stand-ins/FakeRelay';
import { buildHarness, spawnHarness } from '../../test/support/harness';
import { LocalEndpoint } from './LocalEndpoint';
import { PanelServer } from './PanelServer';
import { PreviewController } from './PreviewController';
import { RelayProxy } from './RelayProxy';
import { startMetro } from './startMetro';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Expected an integer from 0 to 65535.');
  }
  return Number(text);
}

function startHarness(): RelayChannel {
  buildHarness();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'button-relay-preview-'));
  const harness = spawnHarness({ dataDirectory });
  process.on('exit', () => {
    void harness.killProcess();
    rmSync(dataDirectory, { recursive: true, maxRetries: 3 });
  });
  return harness.channel;
}

async function startPreview(options: { port: number; native: boolean }): Promise<void> {
  const panelServer = new PanelServer();
  await panelServer.startServer(options.port);
  const channel = options.native ? startHarness() : new FakeRelay();
  const endpoint = new LocalEndpoint();
  await endpoint.startServer();
  console.log('Bundling the app...');
  const appUrl = await startMetro(panelServer.getUrl());

  const relay = new RelayProxy(channel);
  new PreviewController({ relay, endpoint, appUrl, isNative: options.native }).startController();
  panelServer.acceptSockets(appUrl, (socket) => relay.addSocket(socket));
  console.log(`Open ${panelServer.getUrl()} (Ctrl-C stops the preview)`);
}

// The servers run in this process, and each child process ends with it.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

// npm forwards SIGTERM to the script's shell, and some shells exit without forwarding it.
const parentProcessId = process.ppid;
setInterval(() => {
  if (process.ppid !== parentProcessId) process.exit();
}, 250).unref();

program
  .name('npm run dev --')
  .description('Run the app in a browser, beside a control panel and a local endpoint.')
  .option('--port <port>', 'port of the page; 0 selects a free one', parsePort, 8790)
  .option('--native', 'run on the Swift engine instead of the stand-in relay', false)
  .action(startPreview)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
