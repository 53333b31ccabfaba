import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getStorageErrorCode } from '../../modules/relay';
import { token } from '../contract/RelayFixture';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();

/** SQLite's file header holds `user_version` at this offset. */
const schemaVersionOffset = 60;

describe.each([
  { storageError: 'corrupt', modifyFile: (bytes: Buffer) => bytes.fill('garbage') },
  {
    storageError: 'newerVersion',
    modifyFile: (bytes: Buffer) => bytes.writeUInt32BE(999, schemaVersionOffset),
  },
])('a database that is $storageError', ({ storageError, modifyFile }) => {
  let databaseBytes: Buffer;

  beforeEach(async () => {
    await engine.setUp();
    await engine.setUpButton();
    await engine.harness.killProcess();
    // The write-ahead log's pages would supersede the modified ones.
    rmSync(`${engine.databasePath}-wal`);
    databaseBytes = readFileSync(engine.databasePath);
    modifyFile(databaseBytes);
    writeFileSync(engine.databasePath, databaseBytes);
    engine.launchEngine();
  });

  afterEach(() => engine.tearDown());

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

    expect(readFileSync(engine.databasePath)).toEqual(databaseBytes);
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
