import { Stack } from 'expo-router';
import { useAtom } from 'jotai';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { RelayEvent } from '../../../modules/relay';
import { ListGroup } from '../../ui/ListGroup';
import { StatusHeader } from '../../ui/StatusHeader';
import { metrics } from '../../ui/theme';
import { EventRow } from './EventRow';
import type { EventFilter } from './LiveEventQuery';
import { LoadStatus } from './LoadStatus';
import { LogFilters } from './LogFilters';
import { LogToolbar } from './LogToolbar';
import { ResendAllButton } from './ResendAllButton';
import { logFilterAtom } from './logFilter';
import { useEvents } from './useEvents';

const pageSize = 50;
const screenOptions = { headerRight: () => <LogToolbar /> };

export function EventLogScreen(): ReactNode {
  const [filter, setFilter] = useAtom(logFilterAtom);
  const header = (
    <>
      <LogFilters filter={filter} onChange={setFilter} />
      <ResendAllButton buttonId={filter.buttonId} />
    </>
  );
  return (
    <>
      <EventList filter={filter} header={header} />
      <Stack.Screen options={screenOptions} />
    </>
  );
}

function EventList({ filter, header }: { filter: EventFilter; header: ReactElement }): ReactNode {
  const { events, status, reloadEvents, loadNextPage } = useEvents(filter, pageSize);
  const isLoaded = status === 'loaded';
  const lastIndex = isLoaded ? events.length - 1 : undefined;
  // With `strictMode` and the same `renderItem`, FlatList renders only the cells that changed.
  const renderItem = useCallback(
    ({ item: event, index }: ListRenderItemInfo<RelayEvent>) => (
      <ListGroup isFirst={index === 0} isLast={index === lastIndex}>
        <EventRow event={event} showsButtonName />
      </ListGroup>
    ),
    [lastIndex],
  );

  return (
    <FlatList
      testID="event-list"
      contentContainerStyle={styles.content}
      contentInsetAdjustmentBehavior="automatic"
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={renderItem}
      strictMode
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isLoaded ? <EmptyLog failuresOnly={filter.failuresOnly} /> : undefined}
      ListFooterComponent={
        <ListGroup isFirst={events.length === 0}>
          <LoadStatus status={status} onRetry={reloadEvents} />
        </ListGroup>
      }
    />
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
