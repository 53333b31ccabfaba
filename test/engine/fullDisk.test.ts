import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getStorageErrorCode } from '../../modules/relay';
import { waitUntil } from '../support/waitUntil';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();
const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

/** Keeps the mount namespace, in which the engine's directory is a 3 MB tmpfs, across launches. */
let mountProcess: ChildProcess;

function getMountedPath(fileName: string) {
  return `/proc/${mountProcess.pid}/root${path.dirname(engine.databasePath)}/${fileName}`;
}

function relaunchOnSmallDisk() {
  return engine.relaunchEngine({
    manualClock: true,
    wrapperCommand: [
      ...['nsenter', '--target', String(mountProcess.pid)],
      ...['--user', '--mount', '--preserve-credentials'],
    ],
  });
}

function fillDisk() {
  const { bavail, bsize } = statfsSync(getMountedPath(''));
  writeFileSync(getMountedPath('filler'), Buffer.alloc(bavail * bsize), { flag: 'a' });
}

describeOnLinux('on a full disk', () => {
  beforeEach(async () => {
    await engine.setUp();
    const engineDirectory = path.dirname(engine.databasePath);
    mkdirSync(engineDirectory, { recursive: true });
    mountProcess = spawn('unshare', [
      ...['--map-root-user', '--mount', 'sh', '-ec'],
      'mount -t tmpfs -o size=3m tmpfs "$0"; echo mounted; exec cat',
      engineDirectory,
    ]);
    await once(mountProcess.stdout!, 'data');
    await relaunchOnSmallDisk();
    await engine.setUpButton();
    await engine.createFinishedEvent();
    // Saving empties the write-ahead log, whose space the engine could otherwise reuse.
    await engine.relay.setConfiguration(engine.createConfiguration());
    fillDisk();
  });

  afterEach(async () => {
    mountProcess.kill();
    await engine.tearDown();
  });

  test('200 presses are stored in the reserve, and sent after an eviction', async () => {
    await engine.relay.setNetworkAvailable(false);
    for (let index = 0; index < 200; index++) await engine.pressButton();

    await relaunchOnSmallDisk();

    await waitUntil(async () => (await engine.getButtonState())?.pendingCount === 0);
    expect(engine.endpoint.requests).toHaveLength(201);
  });

  test('a press that launches the app is stored and sent', async () => {
    await relaunchOnSmallDisk();

    expect(await engine.pressAndWaitForResult()).toMatchObject({
      sequence: 2,
      status: 'delivered',
    });
  });

  describe('whose reserve is used up too', () => {
    beforeEach(() => {
      rmSync(getMountedPath('reserve'));
      fillDisk();
    });

    test('a press raises a notification that names the cause', async () => {
      await Promise.allSettled([engine.pressButton()]);

      expect(await engine.relay.listNotifications()).toMatchObject([
        { body: expect.stringContaining('storage is full') },
      ]);
    });

    test('setConfiguration fails with diskFull', async () => {
      const saved = engine.relay.setConfiguration(engine.createConfiguration(null));

      expect(await saved.catch(getStorageErrorCode)).toBe('diskFull');
    });

    test('listEvents returns every stored event', async () => {
      const events = await engine.listEvents();

      await Promise.allSettled([engine.pressButton()]);

      expect(await engine.listEvents()).toEqual(events);
    });

    test('presses are delivered in order once there is space', async () => {
      await Promise.allSettled([engine.pressButton('hold'), engine.pressButton('double')]);

      rmSync(getMountedPath('filler'));
      await engine.relay.advanceClock(10);

      await waitUntil(() => engine.endpoint.requests.length === 3);
      const receivedTypes = engine.endpoint.requests.map(({ body }) => JSON.parse(body).event);
      expect(receivedTypes).toEqual(['single', 'hold', 'double']);
    });
  });
});
