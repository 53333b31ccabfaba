import { router } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import type { EventFilter } from './LiveEventQuery';

export const logFilterAtom = atom<EventFilter>({});

/** Returns a function that opens Event Log with the given filter. */
export function useOpenEventLog(): (filter?: EventFilter) => void {
  const setFilter = useSetAtom(logFilterAtom);
  return (filter = {}) => {
    setFilter(filter);
    router.navigate('/events');
  };
}
