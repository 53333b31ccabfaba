import type { RelayChannel, StorageErrorCode } from '../../modules/relay';

/** Passes messages to and from `channel`, and simulates the engine states that it cannot reach. */
export class InterceptingChannel implements RelayChannel {
  readonly requests: { id: number; method: string; params: any }[] = [];
  /** Simulates a suspended JavaScript runtime. */
  dropsNotifications = false;
  private readonly listeners = new Set<(message: string) => void>();
  private readonly storageErrors = new Map<string, StorageErrorCode>();
  private readonly resultTransforms = new Map<string, (result: any) => unknown>();

  constructor(private readonly channel: RelayChannel) {
    channel.subscribeToMessages((text) => {
      const message = JSON.parse(text);
      if (message.method && this.dropsNotifications) return;
      const request = this.requests.findLast(({ id }) => id === message.id);
      const transform = request && this.resultTransforms.get(request.method);
      this.emitMessage(transform ? { ...message, result: transform(message.result) } : message);
    });
  }

  sendMessage(text: string) {
    const request = JSON.parse(text);
    this.requests.push(request);
    const storageError = this.storageErrors.get(request.method);
    if (!storageError) return this.channel.sendMessage(text);
    const error = { code: -32001, message: storageError, data: { storageError } };
    this.emitMessage({ id: request.id, error });
  }

  subscribeToMessages(listener: (message: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Returns the parameters of each call to `method`. */
  listCalls(method: string) {
    return this.requests.filter((request) => request.method === method).map(({ params }) => params);
  }

  failMethod(method: string, storageError: StorageErrorCode = 'diskFull') {
    this.storageErrors.set(method, storageError);
  }

  clearMethodFailure(method: string) {
    this.storageErrors.delete(method);
  }

  transformResults(method: string, transform: (result: any) => unknown) {
    this.resultTransforms.set(method, transform);
  }

  emitNotification(method: string, params: object) {
    this.emitMessage({ method, params });
  }

  private emitMessage(message: object) {
    const text = JSON.stringify({ jsonrpc: '2.0', ...message });
    this.listeners.forEach((listener) => listener(text));
  }
}
