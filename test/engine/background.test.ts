import { buttonId, token } from '../contract/RelayFixture';
import { waitUntil } from '../support/waitUntil';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();

async function enterBackground(...bindingChanges: Parameters<EngineFixture['setUpButton']>) {
  await engine.setUpButton(...bindingChanges);
  await engine.relay.setForeground(false);
}

/** Leaves the app suspended, with one press in the background session and the network back. */
async function suspendWithUpload() {
  await enterBackground();
  await engine.createQueuedEvent();
  await engine.relay.advanceClock(60);
  await engine.relay.setNetworkAvailable(true);
}

beforeEach(() => engine.setUp({ manualClock: true }));

afterEach(() => engine.tearDown());

test('a press holds background time only until its response', async () => {
  await enterBackground();

  await engine.createFinishedEvent();
  await engine.relay.advanceClock(60);

  expect(await engine.relay.getSystemState()).toEqual({
    isSuspended: true,
    backgroundSeconds: 0,
    uploadCount: 0,
    isRefreshRequested: true,
  });
});

test('a returning network does not wake the app', async () => {
  await suspendWithUpload();

  expect(await engine.relay.getSystemState()).toMatchObject({ isSuspended: true, uploadCount: 1 });
});

test('an upload delivers the press with its token', async () => {
  await suspendWithUpload();

  await engine.relay.performUploads();

  expect(engine.endpoint.requests).toMatchObject([
    { headers: { authorization: `Bearer ${token}` } },
  ]);
  expect(await engine.listEvents()).toMatchObject([{ status: 'delivered', httpStatus: 200 }]);
});

test('an upload that the endpoint refuses fails the press', async () => {
  await suspendWithUpload();
  engine.endpoint.statusCode = 401;

  await engine.relay.performUploads();

  expect(await engine.listEvents()).toMatchObject([{ status: 'failed', httpStatus: 401 }]);
});

test('a delivered upload replaces "Press not sent yet"', async () => {
  await suspendWithUpload();

  await engine.relay.performUploads();

  expect(await engine.relay.listNotifications()).toMatchObject([
    { title: 'Press not sent yet', isVisible: false },
    { title: 'Press delivered', isVisible: true },
  ]);
});

test('with preconnectPath, a HEAD without the token precedes the press', async () => {
  await enterBackground({ preconnectPath: '/health' });

  await engine.relay.simulateButtonDown(buttonId);
  await waitUntil(() => engine.endpoint.requests[0]);
  await engine.createFinishedEvent();

  expect(
    engine.endpoint.requests.map(({ method, url, headers }) => [
      method,
      url,
      headers.authorization,
    ]),
  ).toEqual([
    ['HEAD', '/health', undefined],
    ['POST', '/hook', `Bearer ${token}`],
  ]);
});
