import { RelayClient } from '../../../modules/relay';
import { relayChannel, relayModule } from './relayModule';

jest.mock('expo', () => {
  const { EventEmitter } = jest.requireActual('expo');
  const nativeModule = new EventEmitter();
  nativeModule.sendMessage = (request) => {
    const message = JSON.stringify({ jsonrpc: '2.0', id: JSON.parse(request).id, result: null });
    nativeModule.emit('onRelayMessage', { message });
  };
  return { requireNativeModule: () => nativeModule };
});

test('a client receives an immediate response to its first request', async () => {
  await expect(new RelayClient(relayChannel).getConfiguration()).resolves.toBeNull();
});

test('an unsubscribed listener receives no message', () => {
  const listener = jest.fn();
  relayChannel.subscribeToMessages(listener)();

  relayModule.sendMessage('{"id":1}');

  expect(listener).not.toHaveBeenCalled();
});
