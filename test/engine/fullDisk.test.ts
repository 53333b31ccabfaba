import { mkdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getStorageErrorCode } from '../../modules/relay';
import { waitUntil } from '../support/waitUntil';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();
const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

/** Relaunches with the engine's directory on a 1 MB tmpfs, and returns that directory's path. */
async function relaunchOnSmallDisk() {
  const engineDirectory = path.dirname(engine.databasePath);
  mkdirSync(engineDirectory, { recursive: true });
  await engine.relaunchEngine({
    manualClock: true,
    wrapperCommand: [
      ...['unshare', '--map-root-user', '--mount', 'sh', '-ec'],
      'mount -t tmpfs -o size=1m tmpfs "$0"; exec "$@"',
      engineDirectory,
    ],
  });
  // The mount exists only in the namespace of the harness.
  return `/proc/${engine.harness.processId}/root${engineDirectory}`;
}

describeOnLinux('on a full disk', () => {
  let fillerPath: string;

  beforeEach(async () => {
    await engine.setUp();
    const engineDirectory = await relaunchOnSmallDisk();
    await engine.setUpButton();
    await engine.createFinishedEvent();
    const { bavail, bsize } = statfsSync(engineDirectory);
    fillerPath = path.join(engineDirectory, 'filler');
    writeFileSync(fillerPath, Buffer.alloc(bavail * bsize));
  });

  afterEach(() => engine.tearDown());

  test('a press raises a notification that names the cause', async () => {
    await Promise.allSettled([engine.pressButton()]);

    expect(await engine.relay.listNotifications()).toMatchObject([
      { body: expect.stringContaining('storage is full') },
    ]);
  });

  test('setConfiguration fails with diskFull', async () => {
    // A smaller write could fit in the rest of the log file's last block.
    const configuration = engine.createConfiguration({ providerId: 'p'.repeat(4096) });

    const saved = engine.relay.setConfiguration(configuration);

    expect(await saved.catch(getStorageErrorCode)).toBe('diskFull');
  });

  test('the log stays readable and whole', async () => {
    const events = await engine.listEvents();

    await Promise.allSettled([engine.pressButton()]);

    expect(await engine.listEvents()).toEqual(events);
  });

  test('presses are delivered in order once there is space', async () => {
    await Promise.allSettled([engine.pressButton('hold'), engine.pressButton('double')]);

    rmSync(fillerPath);
    await engine.relay.advanceClock(10);

    await waitUntil(() => engine.endpoint.requests.length === 3);
    const receivedTypes = engine.endpoint.requests.map(({ body }) => JSON.parse(body).event);
    expect(receivedTypes).toEqual(['single', 'hold', 'double']);
  });
});
