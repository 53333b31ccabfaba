import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeRelayContract } from '../contract/describeRelayContract';
import { spawnHarness, type HarnessProcess } from '../support/harness';

let dataDirectory: string;
let harness: HarnessProcess;

afterEach(async () => {
  await harness.killProcess();
  rmSync(dataDirectory, { recursive: true });
});

describeRelayContract(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'relay-contract-'));
  harness = spawnHarness({ dataDirectory });
  return harness.channel;
});
