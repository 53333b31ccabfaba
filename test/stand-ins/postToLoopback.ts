import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import type { DeliveryErrorCode } from '../../modules/relay';

type OutgoingRequest = { url: string; headers: Record<string, string>; body: string };
type PostResult = { httpStatus: number; body?: string } | { errorCode: DeliveryErrorCode };
export type PostRequest = typeof postToLoopback;

const loopbackHostnames = ['127.0.0.1', 'localhost', '[::1]'];
const timeoutMs = 15_000;

/** Sends an `https` URL as `http`. A host other than loopback fails before a socket is opened. */
export async function postToLoopback({ url, headers, body }: OutgoingRequest): Promise<PostResult> {
  const plainUrl = new URL(url);
  if (!loopbackHostnames.includes(plainUrl.hostname)) return { errorCode: 'connectionRefused' };
  plainUrl.protocol = 'http:';

  const signal = AbortSignal.timeout(timeoutMs);
  const request = createRequest(plainUrl, { method: 'POST', headers, agent: false, signal });
  try {
    const [response] = (await once(request.end(body), 'response')) as [IncomingMessage];
    return { httpStatus: Number(response.statusCode), body: await text(response) };
  } catch (error) {
    if (signal.aborted) return { errorCode: 'responseTimeout' };
    const isRefused = (error as NodeJS.ErrnoException).code === 'ECONNREFUSED';
    return { errorCode: isRefused ? 'connectionRefused' : 'connectionLost' };
  }
}
