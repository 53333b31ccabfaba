import { requireNativeModule, type EventSubscription } from 'expo';
import type { RelayChannel } from '../../../modules/relay';

/** Mirrors modules/relay/ios/Adapters/RelayModule.swift. */
interface RelayModule {
  sendMessage: (message: string) => void;
  addListener: (
    eventName: 'onRelayMessage',
    listener: (event: { message: string }) => void,
  ) => EventSubscription;
  decodeQrCodes: (imageUri: string) => Promise<string[]>;
}

export const relayModule = requireNativeModule<RelayModule>('Relay');

export const relayChannel: RelayChannel = {
  sendMessage: (message) => relayModule.sendMessage(message),

  subscribeToMessages(listener) {
    const subscription = relayModule.addListener('onRelayMessage', ({ message }) =>
      listener(message),
    );
    return () => subscription.remove();
  },
};
