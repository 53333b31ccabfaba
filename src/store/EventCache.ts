import { createIndexes, type Indexes } from 'tinybase/indexes';
import type { Store } from 'tinybase/store';
import type { EventChanges, EventQuery, RelayClient, RelayEvent } from '../../modules/relay';
import { SerialQueue } from './SerialQueue';
import { replaceTable } from './replaceTable';

export type EventFilter = Pick<EventQuery, 'buttonId' | 'failuresOnly'>;

/** The cache holds every event that matches `filter`, from the newest down to `minSequence`. */
type EventRange = { filter: EventFilter; minSequence: number };

/** The `minSequence` of a range that reaches the start of the log. */
export const logStartSequence = 0;

/** Identifies a filter's slice of the `eventsByFilter` index, and its row in `eventRanges`. */
export function getFilterId({ buttonId, failuresOnly }: EventFilter): string {
  return `${failuresOnly ? 'failed' : 'all'}/${buttonId ?? ''}`;
}

/** Holds the pages of the engine's log that screens have asked for, and keeps them current. */
export class EventCache {
  readonly indexes: Indexes;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly store: Store,
    private readonly relay: RelayClient,
  ) {
    this.indexes = createIndexes(store).setIndexDefinition(
      'eventsByFilter',
      'events',
      (getCell) =>
        listMatchingFilters(getCell('buttonId') as string, getCell('status')).map(getFilterId),
      (getCell) => -(getCell('sequence') as number),
    );
  }

  /** Loads whichever of the newest `count` events that match `filter` are missing. */
  loadEvents(filter: EventFilter, count: number): Promise<void> {
    return this.queue.runTask(async () => {
      const minSequence = this.getMinSequence(filter);
      const limit = count - this.listLoadedIds(filter).length;
      if (limit <= 0 || minSequence === logStartSequence) return;
      await this.loadPages([{ ...filter, limit, beforeSequence: minSequence }], 'append');
    });
  }

  /** Fills the `lastEvents` table, which holds each button's newest event by button id. */
  async loadLastEvents(): Promise<void> {
    const buttonIds = this.store.getRowIds('buttons');
    await Promise.all(buttonIds.map((buttonId) => this.loadEvents({ buttonId }, 1)));
  }

  /** Reads every loaded range again, for when `eventsChanged` notifications may have been missed. */
  reloadEvents(): Promise<void> {
    return this.queue.runTask(() => {
      const ranges = Object.values(this.store.getTable('eventRanges')) as EventRange[];
      const queries = ranges.map(({ filter }) => ({
        ...filter,
        // The extra event shows whether the range reaches the start of the log.
        limit: this.listLoadedIds(filter).length + 1,
      }));
      return this.loadPages(queries, 'replace');
    });
  }

  applyChanges(changes: EventChanges): void {
    this.store.transaction(() => this.writeChanges(changes));
    this.updateLastEvents();
  }

  /** Drops ids older than `minSequence`: other filters loaded them, so they can follow a gap. */
  selectIdsInRange(eventIds: string[], minSequence = Infinity): string[] {
    return eventIds.filter(
      (eventId) => (this.store.getCell('events', eventId, 'sequence') as number) >= minSequence,
    );
  }

  private getMinSequence(filter: EventFilter): number | undefined {
    const minSequence = this.store.getCell('eventRanges', getFilterId(filter), 'minSequence');
    return minSequence as number | undefined;
  }

  private isInLoadedRange({ buttonId, status, sequence }: RelayEvent): boolean {
    return listMatchingFilters(buttonId, status).some(
      (filter) => sequence >= (this.getMinSequence(filter) ?? Infinity),
    );
  }

  private listLoadedIds(filter: EventFilter): string[] {
    const eventIds = this.indexes.getSliceRowIds('eventsByFilter', getFilterId(filter));
    return this.selectIdsInRange(eventIds, this.getMinSequence(filter));
  }

  private async loadPages(queries: EventQuery[], mode: 'append' | 'replace'): Promise<void> {
    // A change that arrives while the pages are awaited can be newer than they are.
    const concurrentChanges: EventChanges[] = [];
    const unsubscribe = this.relay.subscribeToEvents((changes) => concurrentChanges.push(changes));
    try {
      const pages = await Promise.all(
        queries.map(async (query) => ({ query, events: await this.relay.listEvents(query) })),
      );
      this.store.transaction(() => {
        if (mode === 'replace') this.store.delTable('events');
        pages.forEach(({ query, events }) => this.writePage(query, events));
        concurrentChanges.forEach((changes) => this.writeChanges(changes));
      });
    } finally {
      unsubscribe();
    }
    this.updateLastEvents();
  }

  private writePage({ buttonId, failuresOnly, limit }: EventQuery, events: RelayEvent[]): void {
    const range: EventRange = {
      filter: { buttonId, failuresOnly },
      minSequence: events[limit - 1]?.sequence ?? logStartSequence,
    };
    this.store.setRow('eventRanges', getFilterId(range.filter), range);
    this.writeChanges({ changedEvents: events, deletedEventIds: [], hasUnlistedChanges: false });
  }

  private writeChanges({ changedEvents, deletedEventIds }: EventChanges): void {
    // "Resend all failed" can change thousands of events that no screen has asked for.
    changedEvents
      .filter((event) => this.store.hasRow('events', event.id) || this.isInLoadedRange(event))
      .forEach((event) => this.store.setRow('events', event.id, event));
    deletedEventIds.forEach((eventId) => this.store.delRow('events', eventId));
  }

  private updateLastEvents(): void {
    const lastEvents = this.store
      .getRowIds('buttons')
      .flatMap((buttonId) =>
        this.indexes.getSliceRowIds('eventsByFilter', getFilterId({ buttonId })).slice(0, 1),
      )
      .map((eventId) => this.store.getRow('events', eventId) as RelayEvent);
    replaceTable(
      this.store,
      'lastEvents',
      lastEvents.map((event) => [event.buttonId, event]),
    );
  }
}

function listMatchingFilters(buttonId: string, status: unknown): EventFilter[] {
  const filters: EventFilter[] = [{}, { buttonId }];
  if (status === 'failed') filters.push({ failuresOnly: true }, { buttonId, failuresOnly: true });
  return filters;
}
