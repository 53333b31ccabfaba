import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LocalEndpoint } from '../../dev/server/LocalEndpoint';
import type { RelayEvent } from '../../modules/relay';
import { RelayFixture } from '../contract/RelayFixture';
import { SimulatorClient } from '../support/SimulatorClient';
import { spawnHarness, type HarnessOptions, type HarnessProcess } from '../support/harness';
import { waitUntil } from '../support/waitUntil';

type LaunchOptions = Omit<HarnessOptions, 'dataDirectory'>;

/** The real engine in a temporary directory, beside a local endpoint. */
export class EngineFixture extends RelayFixture {
  harness!: HarnessProcess;
  dataDirectory!: string;

  get databasePath(): string {
    return path.join(this.dataDirectory, 'engine/relay.sqlite');
  }

  async setUp(options?: LaunchOptions): Promise<void> {
    this.dataDirectory = mkdtempSync(path.join(tmpdir(), 'button-relay-'));
    this.endpoint = new LocalEndpoint();
    await this.endpoint.startServer();
    this.launchEngine(options);
  }

  async tearDown(): Promise<void> {
    await this.harness.killProcess();
    await this.endpoint.stopServer();
    rmSync(this.dataDirectory, { recursive: true });
  }

  launchEngine(options?: LaunchOptions): void {
    this.harness = spawnHarness({ dataDirectory: this.dataDirectory, ...options });
    this.relay = new SimulatorClient(this.harness.channel);
  }

  async relaunchEngine(options?: LaunchOptions): Promise<void> {
    await this.harness.killProcess();
    this.launchEngine(options);
  }

  /** Presses, and resolves to the event once its first try has a result. */
  async pressAndWaitForResult(): Promise<RelayEvent> {
    await this.pressButton();
    return waitUntil(async () => {
      const [event] = await this.listEvents();
      return event?.status === 'sending' ? null : event;
    });
  }
}
