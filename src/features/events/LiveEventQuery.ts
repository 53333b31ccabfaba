import type {
  EventChanges,
  EventQuery,
  RelayClient,
  RelayEvent,
  Unsubscribe,
} from '../../../modules/relay';
import { SerialQueue } from '../../store/SerialQueue';

export type EventFilter = Pick<EventQuery, 'buttonId' | 'failuresOnly'>;

export interface EventQueryResult {
  /** Newest first. */
  events: RelayEvent[];
  status: 'loading' | 'loaded' | 'failed';
}

/** The newest events that match `filter`, for one open list. */
export class LiveEventQuery {
  private result: EventQueryResult = { events: [], status: 'loading' };
  private limit: number;
  private onResultChanged?: () => void;
  /** A change that arrives during a read can be newer than its result, so it is applied after. */
  private readonly queue = new SerialQueue();
  private isReloadQueued = false;

  constructor(
    private readonly relay: RelayClient,
    private readonly filter: EventFilter,
    private readonly pageSize: number,
  ) {
    this.limit = pageSize;
  }

  getResult = (): EventQueryResult => this.result;

  /** Reads the first page, and follows the log until the returned function is called. */
  subscribeToResult = (onResultChanged: () => void): Unsubscribe => {
    this.onResultChanged = onResultChanged;
    this.reloadEvents();
    return this.relay.subscribeToEvents((changes) => {
      void this.queue.runTask(() => this.applyChanges(changes));
      if (changes.hasUnlistedChanges) this.reloadEvents();
    });
  };

  reloadEvents = (): void => {
    if (this.isReloadQueued) return;
    this.isReloadQueued = true;
    void this.queue.runTask(() => {
      this.isReloadQueued = false;
      return this.readOlderEvents([]);
    });
  };

  loadNextPage = (): void => {
    if (this.result.events.length < this.limit) return;
    void this.queue.runTask(() => {
      this.limit += this.pageSize;
      return this.readOlderEvents(this.result.events);
    });
  };

  /** Merges the listed events, so that one change does not read all `limit` events again. */
  private async applyChanges({ changedEvents, deletedEventIds }: EventChanges): Promise<void> {
    const { events, status } = this.result;
    if (status === 'failed') return this.reloadEvents();

    // A full list can have older events that it has not read.
    const minSequence = events[this.limit - 1]?.sequence;
    const outdatedIds = new Set([...deletedEventIds, ...changedEvents.map(({ id }) => id)]);
    const nextEvents = changedEvents
      .filter((event) => this.matchesFilter(event) && event.sequence >= (minSequence ?? 0))
      .concat(events.filter(({ id }) => !outdatedIds.has(id)))
      .sort((a, b) => b.sequence - a.sequence)
      .slice(0, this.limit);

    if (minSequence !== undefined && nextEvents.length < this.limit) {
      await this.readOlderEvents(nextEvents);
    } else if (
      nextEvents.length !== events.length ||
      nextEvents.some(({ id }) => outdatedIds.has(id))
    ) {
      this.setResult({ events: nextEvents, status });
    }
  }

  /** Sets the result to `newerEvents` and the events that follow them, up to `limit`. */
  private async readOlderEvents(newerEvents: RelayEvent[]): Promise<void> {
    try {
      const olderEvents = await this.relay.listEvents({
        ...this.filter,
        limit: this.limit - newerEvents.length,
        beforeSequence: newerEvents.at(-1)?.sequence,
      });
      this.setResult({ events: [...newerEvents, ...olderEvents], status: 'loaded' });
    } catch {
      this.setResult({ events: newerEvents, status: 'failed' });
    }
  }

  private matchesFilter(event: RelayEvent): boolean {
    const { buttonId = event.buttonId, failuresOnly } = this.filter;
    return event.buttonId === buttonId && (!failuresOnly || event.status === 'failed');
  }

  private setResult(result: EventQueryResult): void {
    this.result = result;
    this.onResultChanged?.();
  }
}
