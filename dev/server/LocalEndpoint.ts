import { EventEmitter, once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

export interface ReceivedRequest {
  method: string | undefined;
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A webhook receiver on loopback. It answers with `statusCode` after `delayMs`. */
export class LocalEndpoint extends EventEmitter<{ request: [ReceivedRequest] }> {
  statusCode = 200;
  delayMs = 0;
  readonly requests: ReceivedRequest[] = [];

  private readonly server = createServer((request, response) => {
    // Reading the body rejects if the client disconnects first.
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  /** Rejects if `port` is busy. Port 0 selects a free port. */
  async startServer(port = 0): Promise<void> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
  }

  async stopServer(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  /** The URL for a setup code. It is `https`, which the stand-ins send as `http` on loopback. */
  getUrl(): string {
    return `https://127.0.0.1:${(this.server.address() as AddressInfo).port}/hook`;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url, headers } = request;
    const receivedRequest = { method, url, headers, body: await text(request) };
    const { statusCode, delayMs } = this;
    this.requests.push(receivedRequest);
    this.emit('request', receivedRequest);
    if (delayMs > 0) await setTimeout(delayMs, undefined, { ref: false });
    response.writeHead(statusCode, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ status: statusCode }));
  }
}
