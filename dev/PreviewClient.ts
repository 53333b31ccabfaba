import type { JSONRPCRequest } from 'json-rpc-2.0';
import type { RelayChannel, Unsubscribe } from '../modules/relay';
import { SimulatorClient, type ShownNotification } from '../test/support/SimulatorClient';

export interface PreviewControls {
  isNetworkOn: boolean;
  isBluetoothOn: boolean;
  /** The camera and notification permissions. */
  arePermissionsGranted: boolean;
  statusCode: number;
  delayMs: number;
}

export interface PreviewState {
  /** True on `relay-harness`, false on `FakeRelay`. */
  isNative: boolean;
  appUrl: string;
  endpointUrl: string;
  controls: PreviewControls;
  buttons: { id: string; name: string; isBound: boolean }[];
  /** The latest requests as HTTP text, newest first. */
  requests: { sequence: number; text: string }[];
  notifications: ShownNotification[];
}

export type SetupCodeKind = 'valid' | 'tampered' | 'hostile';
export type ShownCode = { kind: SetupCodeKind } | { text: string };

export interface PreviewNotifications {
  stateChanged: PreviewState;
  codeShown: { text: string };
  permissionsChanged: undefined;
  notificationTapped: ShownNotification;
}

function createSocketChannel(socket: WebSocket): RelayChannel {
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  return {
    sendMessage: (message) => void opened.then(() => socket.send(message)),
    subscribeToMessages: (listener) => {
      const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
      socket.addEventListener('message', handleMessage);
      return () => socket.removeEventListener('message', handleMessage);
    },
  };
}

/** The preview server's interface, for the app, the control panel and the browser tests. */
export class PreviewClient extends SimulatorClient {
  private readonly channel: RelayChannel;

  /** `socket` must still be connecting. */
  constructor(socket: WebSocket) {
    const channel = createSocketChannel(socket);
    super(channel);
    this.channel = channel;
  }

  async getState(): Promise<PreviewState> {
    return (await this.callMethod('getState')) as PreviewState;
  }

  async updateControls(changes: Partial<PreviewControls>): Promise<void> {
    await this.callMethod('updateControls', changes);
  }

  /** The current or next scan pairs a button with a new id and serial. */
  async holdNewButton(): Promise<void> {
    await this.callMethod('holdNewButton');
  }

  /** The app's scanner reads the code once, now or when it is next active. */
  async showCode(code: ShownCode): Promise<void> {
    await this.callMethod('showCode', code);
  }

  async tapNotification(notification: ShownNotification): Promise<void> {
    await this.callMethod('tapNotification', notification);
  }

  /** Reports the current state, then each change. */
  subscribeToState(listener: (state: PreviewState) => void): Unsubscribe {
    void this.getState().then(listener);
    return this.subscribeToPreview('stateChanged', listener);
  }

  subscribeToPreview<Method extends keyof PreviewNotifications>(
    method: Method,
    listener: (params: PreviewNotifications[Method]) => void,
  ): Unsubscribe {
    return this.channel.subscribeToMessages((text) => {
      const message = JSON.parse(text) as JSONRPCRequest;
      if (message.method === method) listener(message.params as PreviewNotifications[Method]);
    });
  }
}
