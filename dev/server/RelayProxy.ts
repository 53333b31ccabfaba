import { createJSONRPCSuccessResponse, JSONRPCServer } from 'json-rpc-2.0';
import type { WebSocket } from 'ws';
import type { RelayChannel } from '../../modules/relay';
import { SimulatorClient } from '../../test/support/SimulatorClient';

/**
 * The relay's only client, which it shares among WebSockets. Request ids are not unique across
 * sockets, so each request is forwarded under a new id.
 */
export class RelayProxy extends SimulatorClient {
  /** A method that is added here is answered by the preview server instead of the relay. */
  readonly rpcServer = new JSONRPCServer({ errorListener: () => {} });
  private readonly sockets = new Set<WebSocket>();

  constructor(channel: RelayChannel) {
    super(channel);
    channel.subscribeToMessages((message) => {
      const isNotification = 'method' in JSON.parse(message);
      if (isNotification) this.broadcastMessage(message);
    });
    this.rpcServer.handleMethodNotFound = async ({ id = null, method, params }) =>
      createJSONRPCSuccessResponse(id, await this.callMethod(method, params as object));
  }

  addSocket(socket: WebSocket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.terminate());
    socket.on('message', (message: Buffer) => {
      void this.rpcServer.receiveJSON(message.toString()).then((response) => {
        if (response) socket.send(JSON.stringify(response));
      });
    });
  }

  broadcastMessage(message: string): void {
    this.sockets.forEach((socket) => socket.send(message));
  }
}
