import { randomUUID } from 'node:crypto';
import type * as relay from '../../modules/relay';
import type { SimulatedPress } from '../support/SimulatorClient';

export interface EventRecord extends relay.EventDetail {
  body: string;
  /** Why the event, or its latest attempt, failed. */
  problem: relay.DeliveryProblem | null;
  /** One for each retry that is left. */
  retryDelaysMs: number[];
  retryAt?: string | null;
}

type PressedButton = relay.ButtonConfiguration & { batteryPercent?: number | null };
type Result = Omit<relay.Attempt, 'startedAt' | 'isCounted'>;

/** The text of an error other than `httpError` is its code in words, such as "no endpoint". */
export function createResult(fields: Partial<Result> = {}): Result {
  const { httpStatus = null, redirectHost = null } = fields;
  let { errorCode = null } = fields;
  if (httpStatus && httpStatus >= 300) errorCode = httpStatus < 400 ? 'redirected' : 'httpError';
  const codeText = errorCode && errorCode.replace(/[A-Z]/g, ' $&').toLowerCase();
  const error = errorCode === 'httpError' ? `HTTP ${httpStatus}` : codeText;
  return { httpStatus, latencyMs: null, errorCode, error, redirectHost, systemErrorCode: null };
}

export function isFinished(event: relay.RelayEvent): boolean {
  return event.status === 'delivered' || event.status === 'failed';
}

/** The events, in memory. Each change is reported at once. */
export class FakeEventLog {
  /** By event id, oldest first. */
  readonly records = new Map<string, EventRecord>();
  private nextSequence = 1;

  constructor(private readonly onEventsChanged: (changes: Partial<relay.EventChanges>) => void) {}

  /** The event is reported with its first `updateEvent`. */
  addEvent(button: PressedButton, press: SimulatedPress, isTest = false): EventRecord {
    const event: relay.RelayEvent = {
      id: randomUUID(),
      sequence: this.nextSequence++,
      buttonId: button.id,
      buttonName: button.name,
      bindingId: button.binding?.id ?? null,
      type: isTest ? 'test' : press.type,
      occurredAt: new Date(Date.now() - (press.ageSeconds ?? 0) * 1000).toISOString(),
      status: 'queued',
      attempts: 0,
      ...createResult(),
      waitHttpStatus: null,
      nextAttemptAt: null,
      expiresAt: null,
      deliveredAt: null,
    };
    const body = JSON.stringify({
      event: event.type,
      button_serial: button.serial,
      button_name: button.name,
      occurred_at: event.occurredAt,
      event_id: event.id,
      battery: button.batteryPercent,
      test_event: isTest ? press.type : undefined,
    });
    const record = { event, body, request: null, attempts: [], problem: null, retryDelaysMs: [] };
    this.records.set(event.id, record);
    return record;
  }

  updateEvent(event: relay.RelayEvent, changes: Partial<relay.RelayEvent>): void {
    Object.assign(event, { waitHttpStatus: null }, changes);
    // `deleteAllData` can remove an event while its request is in flight.
    if (this.records.has(event.id)) this.onEventsChanged({ changedEvents: [event] });
  }

  listEvents(query: relay.EventQuery): relay.RelayEvent[] {
    const { limit, beforeSequence = Infinity, buttonId, failuresOnly } = query;
    return Array.from(this.records.values(), (record) => record.event)
      .filter((event) => event.sequence < beforeSequence)
      .filter((event) => buttonId === undefined || event.buttonId === buttonId)
      .filter((event) => !failuresOnly || event.status === 'failed')
      .reverse()
      .slice(0, limit);
  }

  deleteFinishedEvents(): void {
    const finishedEvents = this.listEvents({ limit: Infinity }).filter(isFinished);
    const deletedEventIds = finishedEvents.map((event) => event.id);
    deletedEventIds.forEach((eventId) => this.records.delete(eventId));
    this.onEventsChanged({ deletedEventIds });
  }
}
