import { once } from 'node:events';
import { WebSocket } from 'ws';
import { PanelServer } from './PanelServer';

const appOrigin = 'http://127.0.0.1:8081';
let server;

beforeAll(async () => {
  server = new PanelServer();
  await server.startServer(0);
  server.acceptSockets(appOrigin, (socket) => socket.close());
});
afterAll(() => server.stopServer());

function openSocket(origin) {
  return once(new WebSocket(server.getUrl(), { origin }), 'open');
}

test('accepts a WebSocket from the origin of the app', async () => {
  await expect(openSocket(appOrigin)).resolves.toEqual([]);
});

test('accepts a WebSocket from its own origin', async () => {
  await expect(openSocket(server.getUrl())).resolves.toEqual([]);
});

test.each(['https://website.invalid', 'http://127.0.0.1:3000', 'null', undefined])(
  'refuses a WebSocket whose origin is %s',
  async (origin) => {
    await expect(openSocket(origin)).rejects.toThrow('401');
  },
);

test('answers 404 for a file outside the bundle', async () => {
  const response = await fetch(`${server.getUrl()}/package.json`);

  expect(response.status).toBe(404);
});
