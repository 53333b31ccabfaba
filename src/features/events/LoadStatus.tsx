import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { ActionRow, TextRow } from '../../ui/rows';
import type { EventQueryResult } from './LiveEventQuery';

interface LoadStatusProps {
  status: EventQueryResult['status'];
  onRetry: () => void;
}

/** The last rows of a list of events, while a page is loading or after it has failed to load. */
export function LoadStatus({ status, onRetry }: LoadStatusProps): ReactNode {
  switch (status) {
    case 'loaded':
      return null;
    case 'loading':
      return (
        <ListRow accessibilityLabel="Loading">
          <ActivityIndicator />
        </ListRow>
      );
    case 'failed':
      return (
        <>
          <TextRow text="The log couldn't be read." />
          <ActionRow label="Try again" onPress={onRetry} />
        </>
      );
  }
}
