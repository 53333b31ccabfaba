import { randomUUID } from 'node:crypto';
import type {
  Attempt,
  ButtonConfiguration,
  EventChanges,
  EventQuery,
  PressType,
  RelayEvent,
} from '../../modules/relay';

export interface EventRecord {
  event: RelayEvent;
  body: string;
  attempts: Attempt[];
}

interface NewEvent {
  button: ButtonConfiguration;
  batteryPercent: number | null;
  type: RelayEvent['type'];
  testType?: PressType;
  ageSeconds?: number;
}

export const emptyResult = {
  httpStatus: null,
  latencyMs: null,
  errorCode: null,
  error: null,
  redirectHost: null,
  systemErrorCode: null,
};

export function isFinished(event: RelayEvent): boolean {
  return event.status === 'delivered' || event.status === 'failed';
}

/** The events, in memory. Each change is reported at once. */
export class FakeEventLog {
  /** By event id, oldest first. */
  readonly records = new Map<string, EventRecord>();
  private nextSequence = 1;

  constructor(private readonly onEventsChanged: (changes: EventChanges) => void) {}

  /** The event is reported with its first `updateEvent`. */
  addEvent({ button, batteryPercent, type, testType, ageSeconds = 0 }: NewEvent): EventRecord {
    const event: RelayEvent = {
      id: randomUUID(),
      sequence: this.nextSequence++,
      buttonId: button.id,
      buttonName: button.name,
      bindingId: button.binding?.id ?? null,
      type,
      occurredAt: new Date(Date.now() - ageSeconds * 1000).toISOString(),
      status: 'queued',
      attempts: 0,
      ...emptyResult,
      waitHttpStatus: null,
      nextAttemptAt: null,
      expiresAt: null,
      deliveredAt: null,
    };
    const body = JSON.stringify({
      event: type,
      button_serial: button.serial,
      button_name: button.name,
      occurred_at: event.occurredAt,
      event_id: event.id,
      battery: batteryPercent,
      test_event: testType,
    });
    const record = { event, body, attempts: [] };
    this.records.set(event.id, record);
    return record;
  }

  updateEvent(event: RelayEvent, changes: Partial<RelayEvent>): void {
    Object.assign(event, changes);
    // `deleteAllData` can remove an event while its request is in flight.
    if (!this.records.has(event.id)) return;
    this.onEventsChanged({
      changedEvents: [event],
      deletedEventIds: [],
      hasUnlistedChanges: false,
    });
  }

  listEvents({
    limit,
    beforeSequence = Infinity,
    buttonId,
    failuresOnly,
  }: EventQuery): RelayEvent[] {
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
    this.onEventsChanged({ changedEvents: [], deletedEventIds, hasUnlistedChanges: false });
  }
}
