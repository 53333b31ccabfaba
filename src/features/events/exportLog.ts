import type { RelayClient } from '../../../modules/relay';

/** Returns the whole log as JSON, newest first. An event holds no URL, token or key. */
export async function exportLog(relay: RelayClient): Promise<string> {
  const events = (await relay.exportEvents()).map(({ event, attempts }) => ({
    ...event,
    attemptHistory: attempts,
  }));
  return JSON.stringify({ exportedAt: new Date().toISOString(), events }, null, 2);
}
