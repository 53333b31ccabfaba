import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { EngineFixture } from './EngineFixture';

const engine = new EngineFixture();
let server: Server;

/** Binds the button to a server that calls `respond` once it has read a whole request. */
async function startServer(respond: RequestListener) {
  server = createServer((request, response) => {
    request.resume().on('end', () => respond(request, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await engine.relay.setSecret('b1.url', `https://127.0.0.1:${port}/hook`);
}

beforeEach(async () => {
  await engine.setUp({ manualClock: true });
  await engine.setUpButton();
});

afterEach(async () => {
  server.close().closeAllConnections();
  await engine.tearDown();
});

describe('a redirect', () => {
  const getTargetUrl = () => engine.endpoint.getUrl().replace('https', 'http');

  test.each([301, 302, 303, 307, 308])('with status %i is not followed', async (status) => {
    await startServer((_, response) => {
      response.writeHead(status, { Location: getTargetUrl() }).end('Moved');
    });

    const event = await engine.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: status, attempts: 1 });
    expect(engine.endpoint.requests).toEqual([]);
  });

  test.each([
    [{ Location: 'https://localhost/login?next=hook' }, 'redirected to localhost'],
    [{ Location: '/login' }, 'redirected to 127.0.0.1'],
    [{}, 'redirected'],
  ])('with the headers %j fails with "%s"', async (headers, error) => {
    await startServer((_, response) => response.writeHead(302, headers).end());

    expect(await engine.pressAndWaitForResult()).toMatchObject({ status: 'failed', error });
  });
});

test.each(['Basic realm="hooks"', 'Digest realm="hooks", nonce="1"', 'Bearer realm="hooks"'])(
  'a 401 with the challenge %s fails after one attempt',
  async (challenge) => {
    await startServer((_, response) => {
      response.writeHead(401, { 'WWW-Authenticate': challenge }).end('Unauthorized');
    });

    const event = await engine.pressAndWaitForResult();

    expect(event).toMatchObject({ status: 'failed', httpStatus: 401, attempts: 1 });
  },
);

test.each<[string, RequestListener]>([
  ['is empty', (_, response) => response.writeHead(204).end()],
  ['is 20 MB', (_, response) => response.end(Buffer.alloc(20_000_000))],
  ['never ends', (_, response) => response.write('partial')],
  [
    'is cut off',
    (_, response) => {
      response.writeHead(200, { 'Content-Length': 100 }).write('partial', () => response.destroy());
    },
  ],
  ['never starts', (_, response) => response.flushHeaders()],
  [
    'is cut off before its first byte',
    (request) => request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 100\r\n\r\n'),
  ],
  [
    'is not the gzip that it claims to be',
    (_, response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end('plain text'),
  ],
])('a 2xx whose body %s is a delivery', async (_, respond) => {
  await startServer(respond);

  expect(await engine.pressAndWaitForResult()).toMatchObject({ status: 'delivered', attempts: 1 });
});

test('the final status decides, also long after 103 Early Hints', async () => {
  await startServer((_, response) => {
    response.writeEarlyHints({ link: '</style.css>; rel=preload; as=style' });
    setTimeout(() => response.writeHead(202).end(), 1500);
  });

  const event = await engine.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'delivered', httpStatus: 202 });
});

test('a request without a response times out after 15 s and uses an attempt', async () => {
  await startServer(() => {});

  const event = await engine.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'queued', errorCode: 'responseTimeout', attempts: 1 });
  expect(event.latencyMs).toBeGreaterThanOrEqual(15_000);
});

test('a dropped connection uses an attempt', async () => {
  await startServer((request) => request.socket.destroy());

  const event = await engine.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'queued', errorCode: 'connectionLost', attempts: 1 });
});

test('a refused connection uses an attempt', async () => {
  await startServer(() => {});
  await once(server.close(), 'close');

  const event = await engine.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'queued', errorCode: 'connectionRefused', attempts: 1 });
});

test('a failed TLS handshake uses no attempt', async () => {
  await engine.relaunchEngine({ manualClock: true, plainHttpLoopback: false });
  await startServer((_, response) => response.end());

  const event = await engine.pressAndWaitForResult();

  expect(event).toMatchObject({ status: 'queued', errorCode: 'tlsFailed', attempts: 0 });
});

test('a cookie is not sent back', async () => {
  const cookieHeaders: unknown[] = [];
  await startServer((request, response) => {
    cookieHeaders.push(request.headers.cookie);
    response.writeHead(200, { 'Set-Cookie': 'session=1; Path=/' }).end();
  });

  await engine.pressAndWaitForResult();
  await engine.pressAndWaitForResult();

  expect(cookieHeaders).toEqual([undefined, undefined]);
});
