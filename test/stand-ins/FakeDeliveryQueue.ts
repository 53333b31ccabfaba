import type { DeliveryErrorCode, DeliveryProblem } from '../../modules/relay';
import type { FakeConfigurationStore } from './FakeConfigurationStore';
import { createResult, isFinished, type EventRecord, type FakeEventLog } from './FakeEventLog';
import type { FakeStatus } from './FakeStatus';
import type { PostRequest } from './postToLoopback';

const retryDelaysMs = [2, 10, 60, 300, 900].map((seconds) => seconds * 1000);
const ttlMs = 86_400_000;

function isRetryable({ httpStatus }: DeliveryProblem): boolean {
  return httpStatus === null || httpStatus >= 500 || [408, 429].includes(httpStatus);
}

function isBlocking({ retryAt, problem }: EventRecord): boolean {
  if (!retryAt || problem?.errorCode === 'responseTimeout') return false;
  return !problem?.httpStatus || [429, 502, 503, 504].includes(problem.httpStatus);
}

function createHeaders(eventId: string, token: string | undefined): Record<string, string> {
  const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': eventId };
  return token ? { ...headers, Authorization: `Bearer ${token}` } : headers;
}

/** Posts one event at a time for each button, in order, while the network is available. */
export class FakeDeliveryQueue {
  private records: EventRecord[] = [];

  constructor(
    private readonly store: FakeConfigurationStore,
    private readonly eventLog: FakeEventLog,
    private readonly status: FakeStatus,
    private readonly postRequest: PostRequest,
  ) {}

  listPendingRecords(buttonId: string): EventRecord[] {
    return this.records.filter(({ event }) => event.buttonId === buttonId && !isFinished(event));
  }

  enqueueEvent(record: EventRecord, ageSeconds = 0): void {
    const { event } = record;
    const expiresAt = new Date(Date.now() - ageSeconds * 1000 + ttlMs).toISOString();
    record.retryDelaysMs = event.deliveredAt || event.type === 'test' ? [] : [...retryDelaysMs];
    this.records.push(record);
    this.eventLog.updateEvent(event, { ...createResult(), status: 'queued', expiresAt });
    this.drainQueue();
  }

  /** Call it whenever the network or the configuration changes. */
  drainQueue(): void {
    for (const record of this.records.filter(({ event }) => !isFinished(event))) {
      const { bindingId, status, expiresAt } = record.event;
      if (!bindingId || !this.store.hasSameBinding(record.event)) {
        this.failEvent(record, bindingId ? 'cancelled' : 'noEndpoint');
      } else if (status === 'queued') {
        if (Date.parse(expiresAt ?? '') <= Date.now()) this.failEvent(record, 'expired');
        else this.dispatchEvent(record);
      }
    }
    this.records = this.records.filter(({ event }) => !isFinished(event));
  }

  /** Makes one attempt, or fails at once. Resolves to the response body, if there is one. */
  async sendEvent(record: EventRecord): Promise<string | undefined> {
    const { event, body, attempts } = record;
    const { url, token } = this.store.readSecrets(event.buttonId);
    const errorCode = this.status.getBlockingError(event.buttonId);
    if (errorCode || !url) return void this.failEvent(record, errorCode ?? 'secretsMissing');

    const headers = createHeaders(event.id, token && '[redacted]');
    record.request = { host: new URL(url).host, headers, body };
    this.eventLog.updateEvent(event, { ...createResult(), status: 'sending' });
    const startedAt = new Date();
    const response = await this.postRequest({ url, headers: createHeaders(event.id, token), body });
    // The button was unbound while the request was in flight.
    if (isFinished(event)) return;

    const result = { ...createResult(response), latencyMs: Date.now() - startedAt.getTime() };
    attempts.push({ ...result, startedAt: startedAt.toISOString(), isCounted: true });
    record.problem = result.errorCode && { ...result, errorCode: result.errorCode };
    this.status.getResults(event.buttonId).push(record.problem);
    Object.assign(event, result, { attempts: attempts.length });
    const delayMs = record.problem && isRetryable(record.problem) && record.retryDelaysMs.shift();
    if (delayMs) this.scheduleRetry(record, delayMs);
    else this.finishEvent(record);
    return 'body' in response ? response.body : undefined;
  }

  /** Sends a queued event if it is due, and otherwise reports the cause of its wait. */
  private dispatchEvent(record: EventRecord): void {
    const records = this.listPendingRecords(record.event.buttonId);
    const blockingRecord = records.slice(0, records.indexOf(record)).find(isBlocking);
    const awaitedRecord = blockingRecord ?? (record.retryAt ? record : null);
    const blockingError = this.status.getBlockingError(record.event.buttonId);
    const cause = blockingError ? { errorCode: blockingError } : awaitedRecord?.problem;
    if (cause || records.some(({ event }) => event.status === 'sending')) {
      const { errorCode, error, httpStatus } = createResult(cause ?? {});
      this.eventLog.updateEvent(record.event, { errorCode, error, waitHttpStatus: httpStatus });
    } else {
      void this.sendEvent(record).then(() => this.drainQueue());
    }
  }

  private scheduleRetry(record: EventRecord, delayMs: number): void {
    record.retryAt = new Date(Date.now() + delayMs).toISOString();
    this.eventLog.updateEvent(record.event, { status: 'queued' });
    setTimeout(() => {
      record.retryAt = null;
      this.drainQueue();
    }, delayMs).unref();
  }

  private failEvent(record: EventRecord, errorCode: DeliveryErrorCode): void {
    record.problem = { ...createResult({ errorCode }), errorCode };
    this.finishEvent(record);
  }

  private finishEvent(record: EventRecord): void {
    const { event, problem, attempts } = record;
    const deliveredAt = event.deliveredAt ?? (problem ? null : new Date().toISOString());
    const result = deliveredAt ? attempts.findLast(({ errorCode }) => !errorCode) : problem;
    const status = deliveredAt ? 'delivered' : 'failed';
    record.retryAt = null;
    if (!deliveredAt) this.status.recordFailure(record);
    this.eventLog.updateEvent(event, { ...result, status, deliveredAt, expiresAt: null });
  }
}
