import type { DeliveryErrorCode, RelayEvent } from '../../modules/relay';
import type { FakeConfigurationStore } from './FakeConfigurationStore';
import { emptyResult, isFinished, type EventRecord, type FakeEventLog } from './FakeEventLog';
import type { PostRequest, PostResult } from './postToLoopback';

type ResultFields = Partial<Pick<RelayEvent, keyof typeof emptyResult>>;

/** The error text is the code in words: "no endpoint" for `noEndpoint`. */
function describeError(errorCode: DeliveryErrorCode): ResultFields {
  return { errorCode, error: errorCode.replace(/[A-Z]/g, ' $&').toLowerCase() };
}

function describeResult(result: PostResult): ResultFields {
  if ('errorCode' in result) return describeError(result.errorCode);
  const { httpStatus, redirectHost = null } = result;
  if (httpStatus < 300) return { httpStatus };
  if (httpStatus < 400) return { httpStatus, redirectHost, ...describeError('redirected') };
  return { httpStatus, errorCode: 'httpError', error: `HTTP ${httpStatus}` };
}

export function createHeaders(eventId: string, token: string | undefined): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    'Content-Type': 'application/json',
    'Idempotency-Key': eventId,
  };
}

/** Posts each event once: in order for each button, and only while the network is available. */
export class FakeDeliveryQueue {
  isNetworkAvailable = true;
  private records: EventRecord[] = [];

  constructor(
    private readonly store: FakeConfigurationStore,
    private readonly eventLog: FakeEventLog,
    private readonly postRequest: PostRequest,
  ) {}

  listPendingEvents(buttonId: string): RelayEvent[] {
    const events = this.records.map((record) => record.event);
    return events.filter((event) => event.buttonId === buttonId && !isFinished(event));
  }

  enqueueEvent(record: EventRecord): void {
    this.records.push(record);
    this.eventLog.updateEvent(record.event, {
      ...emptyResult,
      status: 'queued',
      deliveredAt: null,
    });
    this.drainQueue();
  }

  /** Call it whenever the network or the configuration changes. */
  drainQueue(): void {
    const visitedButtonIds = new Set<string>();
    for (const record of this.records.filter(({ event }) => !isFinished(event))) {
      const { event } = record;
      const errorCode = this.getBlockingError(event);
      if (errorCode === 'noEndpoint') {
        this.failEvent(event, errorCode);
        continue;
      }
      const isNext = !visitedButtonIds.has(event.buttonId);
      visitedButtonIds.add(event.buttonId);
      if (event.status === 'sending') continue;
      if (errorCode && errorCode !== event.errorCode) {
        this.eventLog.updateEvent(event, describeError(errorCode));
      } else if (!errorCode && isNext) {
        void this.sendEvent(record).then(() => this.drainQueue());
      }
    }
    this.records = this.records.filter(({ event }) => !isFinished(event));
  }

  /** Sends at once, or fails at once. Resolves to the response body, if there is one. */
  async sendEvent({ event, body, attempts }: EventRecord): Promise<string | null> {
    const errorCode = this.getBlockingError(event);
    const { url, token } = this.store.readSecrets(event);
    if (errorCode || url === undefined) {
      this.failEvent(event, errorCode ?? 'secretsMissing');
      return null;
    }

    this.eventLog.updateEvent(event, { ...emptyResult, status: 'sending' });
    const startedAt = new Date();
    const result = await this.postRequest({ url, headers: createHeaders(event.id, token), body });
    // The button was unbound while the request was in flight.
    if (isFinished(event)) return null;

    const latencyMs = Date.now() - startedAt.getTime();
    const resultFields = { ...emptyResult, ...describeResult(result), latencyMs };
    attempts.push({ ...resultFields, startedAt: startedAt.toISOString(), isCounted: true });
    this.eventLog.updateEvent(event, {
      ...resultFields,
      attempts: attempts.length,
      status: resultFields.errorCode ? 'failed' : 'delivered',
      deliveredAt: resultFields.errorCode ? null : new Date().toISOString(),
    });
    return 'httpStatus' in result ? (result.body ?? null) : null;
  }

  /** Returns why `event` cannot be sent now, or null if it can. */
  private getBlockingError(event: RelayEvent): DeliveryErrorCode | null {
    if (!this.store.findBinding(event)) return 'noEndpoint';
    return this.isNetworkAvailable ? null : 'offline';
  }

  private failEvent(event: RelayEvent, errorCode: DeliveryErrorCode): void {
    this.eventLog.updateEvent(event, { ...describeError(errorCode), status: 'failed' });
  }
}
