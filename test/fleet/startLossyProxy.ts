import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { Receiver } from './Receiver';

interface NetworkFault {
  /** Lets a later request reach the receiver first. */
  requestDelayMs: number;
  isResponseLost: boolean;
}

/** Forwards each request to `receiver`, with TLS on both sides. It cycles through `faults`. */
export async function startLossyProxy(receiver: Receiver, faults: NetworkFault[]) {
  const counts = { requests: 0, lostResponses: 0, refusedTokens: 0 };

  async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const { requestDelayMs, isResponseLost } = faults[counts.requests++ % faults.length]!;
    const requestBody = await text(request);
    await setTimeout(requestDelayMs);
    const { statusCode, body } = await receiver.postRequest(
      request.headers.authorization!,
      requestBody,
    );
    if (statusCode === 401) counts.refusedTokens += 1;
    if (isResponseLost) {
      counts.lostResponses += 1;
      response.destroy();
    } else {
      response.writeHead(statusCode).end(body);
    }
  }

  const { command } = receiver;
  const credentials = {
    cert: command.readFile('trusted.crt'),
    key: command.readFile('trusted.key'),
  };
  const server = createServer(credentials, (request, response) => {
    forwardRequest(request, response).catch(() => response.writeHead(502).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}/button`,
    counts,
    stopServer: () => once(server.close(), 'close'),
  };
}
