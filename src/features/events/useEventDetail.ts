import { useCallback, useEffect } from 'react';
import type { EventDetail } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAsyncValue, type AsyncValue } from '../../services/useAsyncValue';

/** Follows an event with its request and attempts. The value is null once it has been deleted. */
export function useEventDetail(eventId: string): AsyncValue<EventDetail | null> {
  const { relay } = useServices();
  const detail = useAsyncValue(useCallback(() => relay.getEvent(eventId), [relay, eventId]));
  const { reloadValue } = detail;

  useEffect(
    () =>
      relay.subscribeToEvents(({ changedEvents, deletedEventIds, hasUnlistedChanges }) => {
        const hasChanged = hasUnlistedChanges || changedEvents.some(({ id }) => id === eventId);
        if (hasChanged || deletedEventIds.includes(eventId)) reloadValue();
      }),
    [relay, eventId, reloadValue],
  );

  return detail;
}
