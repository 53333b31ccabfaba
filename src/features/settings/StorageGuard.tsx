import type { ReactNode } from 'react';
import { useAppStore } from '../../store/AppStoreProvider';
import { useLoadState } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { statusIcons } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { StatusHeader } from '../../ui/StatusHeader';
import { storageErrorMessages } from '../../ui/storageErrorMessages';
import { DeleteAllDataRow } from './DeleteAllDataRow';

/** Renders `children` only once the store has loaded, so unreadable data never looks empty. */
export function StorageGuard({ children }: { children: ReactNode }): ReactNode {
  const appStore = useAppStore();
  const loadState = useLoadState();
  switch (loadState.status) {
    case 'loaded':
      return children;
    case 'loading':
      return <Screen />;
    case 'failed':
      return (
        <Screen isCentered>
          <StatusHeader
            icon={statusIcons.warning}
            title="Couldn't open your data"
            message={storageErrorMessages[loadState.storageError]}
          />
          <ActionButton
            label="Try again"
            isPrimary
            onPress={() => void appStore.loadFromEngine()}
          />
          {loadState.storageError === 'corrupt' && (
            <ListGroup>
              <DeleteAllDataRow />
            </ListGroup>
          )}
        </Screen>
      );
  }
}
