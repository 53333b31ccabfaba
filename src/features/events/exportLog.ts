import type { RelayClient, RelayEvent } from '../../../modules/relay';

const pageSize = 500;

/** Returns the whole log as JSON, newest first. An event holds no URL, token or key. */
export async function exportLog(relay: RelayClient): Promise<string> {
  const events: RelayEvent[] = [];
  let page: RelayEvent[];
  do {
    page = await relay.listEvents({ limit: pageSize, beforeSequence: events.at(-1)?.sequence });
    events.push(...page);
  } while (page.length === pageSize);
  return JSON.stringify({ exportedAt: new Date().toISOString(), events }, null, 2);
}
