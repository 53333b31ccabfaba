import { Stack } from 'expo-router';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { EventFilter } from '../../store/EventCache';
import { useEventIds } from '../../store/useEventIds';
import { ListGroup } from '../../ui/ListGroup';
import { StatusHeader } from '../../ui/StatusHeader';
import { metrics } from '../../ui/theme';
import { EventRow } from './EventRow';
import { LoadStatus } from './LoadStatus';
import { LogFilters } from './LogFilters';
import { LogToolbar } from './LogToolbar';
import { ResendAllButton } from './ResendAllButton';
import { logFilterAtom } from './logFilter';

const pageSize = 50;
const screenOptions = { headerRight: () => <LogToolbar /> };

export function EventLogScreen(): ReactNode {
  const [filter, setFilter] = useAtom(logFilterAtom);
  const [limit, setLimit] = useState(pageSize);
  const { eventIds, ...loadState } = useEventIds(filter, limit);
  const isLoaded = loadState.status === 'loaded';

  function changeFilter(nextFilter: EventFilter): void {
    setFilter(nextFilter);
    setLimit(pageSize);
  }

  function loadNextPage(): void {
    if (eventIds.length === limit) setLimit(limit + pageSize);
  }

  return (
    <>
      <FlatList
        testID="event-list"
        contentContainerStyle={styles.content}
        contentInsetAdjustmentBehavior="automatic"
        data={eventIds}
        keyExtractor={(eventId) => eventId}
        renderItem={({ item: eventId, index }) => (
          <ListGroup isFirst={index === 0} isLast={isLoaded && index === eventIds.length - 1}>
            <EventRow eventId={eventId} showsButtonName />
          </ListGroup>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            <LogFilters filter={filter} onChange={changeFilter} />
            <ResendAllButton buttonId={filter.buttonId} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={isLoaded ? <EmptyLog failuresOnly={filter.failuresOnly} /> : undefined}
        ListFooterComponent={
          <ListGroup isFirst={eventIds.length === 0}>
            <LoadStatus {...loadState} />
          </ListGroup>
        }
      />
      <Stack.Screen options={screenOptions} />
    </>
  );
}

function EmptyLog({ failuresOnly }: EventFilter): ReactNode {
  return (
    <StatusHeader
      icon={{ symbol: 'list.bullet', color: 'secondaryText' }}
      title={failuresOnly ? 'No failures' : 'No events yet'}
      message={
        failuresOnly
          ? 'Turn off Failures only to see every event.'
          : 'Press a button, and the event appears here.'
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin },
  header: { gap: 12, marginBottom: metrics.sectionGap },
});
