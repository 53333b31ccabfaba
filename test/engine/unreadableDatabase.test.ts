import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getStorageErrorCode } from '../../modules/relay';
import { token } from '../contract/RelayFixture';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();

/** SQLite's file header holds `user_version` at this offset. */
const schemaVersionOffset = 60;

function raiseSchemaVersion(bytes: Buffer) {
  bytes.writeUInt32BE(999, schemaVersionOffset);
  // The write-ahead log's copy of the header would supersede this one.
  rmSync(`${engine.databasePath}-wal`);
  return bytes;
}

function readDatabaseFiles() {
  return [engine.databasePath, `${engine.databasePath}-wal`]
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'base64'));
}

beforeEach(async () => {
  await engine.setUp();
  await engine.setUpButton();
  await engine.createQueuedEvent();
  await engine.harness.killProcess();
});

afterEach(() => engine.tearDown());

test('the configuration survives a damaged write-ahead log', async () => {
  writeFileSync(`${engine.databasePath}-wal`, 'garbage');

  engine.launchEngine();

  expect(await engine.relay.getConfiguration()).toEqual(engine.createConfiguration());
});

describe.each([
  ['overwritten', 'corrupt', (bytes: Buffer) => bytes.fill('garbage')],
  ['truncated', 'corrupt', () => Buffer.alloc(0)],
  ['from a newer version', 'newerVersion', raiseSchemaVersion],
])('a database that is %s', (_, storageError, modifyBytes) => {
  let fileContents: string[];

  beforeEach(() => {
    writeFileSync(engine.databasePath, modifyBytes(readFileSync(engine.databasePath)));
    fileContents = readDatabaseFiles();
    engine.launchEngine();
  });

  test('is reported in the device state', async () => {
    expect(await engine.relay.getDeviceState()).toMatchObject({ storageError });
  });

  test('fails getConfiguration instead of reading as empty', async () => {
    expect(await engine.relay.getConfiguration().catch(getStorageErrorCode)).toBe(storageError);
  });

  test('raises one notification for repeated failures', async () => {
    await Promise.allSettled([engine.listEvents(), engine.pressButton(), engine.listEvents()]);

    expect(await engine.relay.listNotifications()).toMatchObject([
      { title: 'Presses are not being sent' },
    ]);
  });

  test('is not overwritten by a save or a press', async () => {
    await Promise.allSettled([
      engine.relay.setConfiguration(engine.createConfiguration()),
      engine.pressButton(),
    ]);
    await engine.harness.killProcess();

    expect(readDatabaseFiles()).toEqual(fileContents);
  });

  test('does not make the secrets count as unused', async () => {
    await Promise.allSettled([engine.relay.deleteUnusedSecrets()]);

    expect(await engine.relay.listSecrets()).toMatchObject({ 'b1.token': token });
  });

  test('is replaced by a working one after deleteAllData', async () => {
    await engine.relay.deleteAllData();
    await engine.setUpButton();

    expect(await engine.pressAndWaitForResult()).toMatchObject({ status: 'delivered' });
  });
});
