import { EventEmitter, once } from 'node:events';
import { FakeRelay } from '../../test/stand-ins/FakeRelay';
import { RelayProxy } from './RelayProxy';

let proxy;

beforeEach(() => {
  proxy = new RelayProxy(new FakeRelay());
});

/** Connects a new socket, sends `request` on it if given, and resolves to its first message. */
async function receiveFirstMessage(request) {
  const socket = new EventEmitter();
  socket.send = (text) => socket.emit('sent', JSON.parse(text));
  proxy.addSocket(socket);
  const sent = once(socket, 'sent');
  if (request) socket.emit('message', JSON.stringify({ jsonrpc: '2.0', ...request }));
  return (await sent)[0];
}

test('answers each of two sockets that use the same request id', async () => {
  const responses = await Promise.all([
    receiveFirstMessage({ id: 1, method: 'getConfiguration' }),
    receiveFirstMessage({ id: 1, method: 'listEvents', params: { limit: 1 } }),
  ]);

  expect(responses).toMatchObject([
    { id: 1, result: null },
    { id: 1, result: { events: [] } },
  ]);
});

test('forwards the error code of the relay', async () => {
  const response = await receiveFirstMessage({ id: 1, method: 'unknownMethod' });

  expect(response.error.code).toBe(-32601);
});

test('forwards a notification to a socket that sent no request', async () => {
  const notification = receiveFirstMessage();

  await proxy.startPairing();

  expect(await notification).toMatchObject({ method: 'pairingChanged' });
});
