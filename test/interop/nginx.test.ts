import { buttonId } from '../contract/RelayFixture';
import { waitUntil } from '../support/waitUntil';
import { InteropFixture } from './InteropFixture';
import { startNginx } from './startNginx';

const fixture = new InteropFixture();
let nginx;

async function setUpNginx(certificateName) {
  await fixture.setUpWithTls();
  const upstreamHost = new URL(fixture.endpoint.getUrl()).host;
  nginx = await startNginx({ directory: fixture.command.directory, certificateName, upstreamHost });
}

afterEach(() => fixture.tearDown());
afterEach(() => nginx.stopServer());

function bindToPath(urlPath, extraArguments) {
  return fixture.bindButton(fixture.createCode(nginx.origin + urlPath, extraArguments));
}

/** Stops nginx first, since it logs a request only after it has responded. */
async function readAccessLog() {
  await nginx.stopServer();
  return fixture.command.readFile('access.log').split('\n').filter(Boolean);
}

describe.each(['self-signed', 'wrong-host'])('with a %s certificate', (certificateName) => {
  beforeEach(() => setUpNginx(certificateName));

  test('nginx receives no request, and the press stays queued', async () => {
    await bindToPath('/hook', ['--token', 'example-token']);

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'queued', errorCode: 'tlsFailed', attempts: 0 });
    expect(await readAccessLog()).toEqual([]);
  });
});

describe('with a trusted certificate', () => {
  beforeEach(() => setUpNginx('trusted'));

  test('a press reaches the upstream server with its headers', async () => {
    await bindToPath('/hook', ['--token', 'example-token', '--header', 'X-Depot: 4']);

    const event = await fixture.pressAndWaitForResult();

    expect(event.status).toBe('delivered');
    expect(fixture.endpoint.requests[0].headers).toMatchObject({
      authorization: 'Bearer example-token',
      'content-type': 'application/json',
      'idempotency-key': event.id,
      'x-depot': '4',
    });
  });

  test('a backlog passes a rate limit in press order', async () => {
    await bindToPath('/limited');
    await fixture.relay.setNetworkAvailable(false);
    for (const type of ['single', 'double', 'hold']) await fixture.pressButton(type);

    await fixture.relay.setNetworkAvailable(true);
    await fixture.waitForNewestEvent('delivered');

    const receivedTypes = fixture.endpoint.requests.map(({ body }) => JSON.parse(body).event);
    expect(receivedTypes).toEqual(['single', 'double', 'hold']);
    expect(await readAccessLog()).toContain('POST /limited 429');
  });

  test('a redirect fails the event and is not followed', async () => {
    await bindToPath('/redirect');

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: 302, redirectHost: '127.0.0.1' });
    expect(await readAccessLog()).toEqual(['POST /redirect 302']);
  });

  test('a redirect to the accepted host delivers the event and is not followed', async () => {
    await bindToPath('/redirect', ['--accept-redirect-host', '127.0.0.1']);

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'delivered', httpStatus: 302 });
    expect(await readAccessLog()).toEqual(['POST /redirect 302']);
  });

  test('a redirect to another host fails the event with the Apps Script preset', async () => {
    await bindToPath('/redirect', ['--preset', 'apps-script']);

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: 302, redirectHost: '127.0.0.1' });
  });

  test('the Cloudflare Access command sends the service token', async () => {
    await fixture.bindButton(
      fixture.createRecipeCode('Cloudflare Access', { origin: nginx.origin }),
    );

    await fixture.pressAndWaitForResult();

    expect(fixture.endpoint.requests[0].headers).toMatchObject({
      'cf-access-client-id': 'CLIENT_ID',
      'cf-access-client-secret': 'CLIENT_SECRET',
    });
  });

  test('Basic authentication works through token_header_name', async () => {
    const token = `Basic ${btoa('van:example-password')}`;
    await bindToPath('/basic', ['--token-header-name', 'Authorization', '--token', token]);

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'delivered', httpStatus: 200 });
  });

  test('a Basic challenge fails the event after one request', async () => {
    await bindToPath('/basic');

    const event = await fixture.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: 401 });
    expect(await readAccessLog()).toEqual(['POST /basic 401']);
  });
});

describe('with the Home Assistant command', () => {
  beforeEach(async () => {
    await setUpNginx('trusted');
    await fixture.bindButton(fixture.createRecipeCode('Home Assistant', { origin: nginx.origin }));
  });

  test('the HEAD request before a press is not for the webhook id', async () => {
    await fixture.relay.simulateButtonDown(buttonId);
    await waitUntil(() => fixture.command.readFile('access.log'));
    await fixture.pressAndWaitForResult();

    expect(await readAccessLog()).toEqual([
      'HEAD /api/webhook/preconnect 200',
      'POST /api/webhook/WEBHOOK_ID 200',
    ]);
  });
});
