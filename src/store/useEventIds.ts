import { useEffect, useMemo, useState } from 'react';
import { useCell, useSliceRowIds } from 'tinybase/ui-react';
import { useAppStore } from './AppStoreProvider';
import { getFilterId, logStartSequence, type EventFilter } from './EventCache';

export interface EventIdsResult {
  eventIds: string[];
  status: 'loading' | 'loaded' | 'failed';
  retryLoad: () => void;
}

/** A live query for the newest `limit` events that match `filter`, newest first. */
export function useEventIds(filter: EventFilter, limit: number): EventIdsResult {
  const { eventCache } = useAppStore();
  const { buttonId, failuresOnly } = filter;
  const filterId = getFilterId(filter);
  const cachedIds = useSliceRowIds('eventsByFilter', filterId);
  const minSequence = useCell('eventRanges', filterId, 'minSequence') as number | undefined;
  const eventIds = useMemo(
    () => eventCache.selectIdsInRange(cachedIds.slice(0, limit), minSequence),
    [eventCache, cachedIds, limit, minSequence],
  );

  const [failedFilterId, setFailedFilterId] = useState<string | null>(null);
  let status: EventIdsResult['status'] = failedFilterId === filterId ? 'failed' : 'loading';
  if (eventIds.length === limit || minSequence === logStartSequence) status = 'loaded';

  useEffect(() => {
    if (status !== 'loading') return;
    eventCache
      .loadEvents({ buttonId, failuresOnly }, limit)
      .catch(() => setFailedFilterId(filterId));
    // `minSequence` repeats the load if events left the filter while a page was loading.
  }, [eventCache, status, filterId, buttonId, failuresOnly, limit, minSequence]);

  return { eventIds, status, retryLoad: () => setFailedFilterId(null) };
}
