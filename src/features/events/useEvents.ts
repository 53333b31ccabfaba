import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../services/useAppState';
import { LiveEventQuery, type EventFilter, type EventQueryResult } from './LiveEventQuery';

/** Follows the newest events that match `filter`. A new filter starts again with one page. */
export function useEvents(
  { buttonId, failuresOnly }: EventFilter,
  pageSize: number,
): EventQueryResult & Pick<LiveEventQuery, 'reloadEvents' | 'loadNextPage'> {
  const { relay } = useServices();
  const { subscribeToResult, getResult, reloadEvents, loadNextPage } = useMemo(
    () => new LiveEventQuery(relay, { buttonId, failuresOnly }, pageSize),
    [relay, buttonId, failuresOnly, pageSize],
  );
  // A suspended JavaScript runtime misses `eventsChanged` notifications.
  useAppState((appState) => {
    if (appState === 'active') reloadEvents();
  });
  return { ...useSyncExternalStore(subscribeToResult, getResult), reloadEvents, loadNextPage };
}
