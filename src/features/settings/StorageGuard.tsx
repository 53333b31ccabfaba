import type { ReactNode } from 'react';
import { useAppStore } from '../../store/AppStoreProvider';
import { useValue } from '../../store/schema';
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
  const loadStatus = useValue('loadStatus');
  const loadError = useValue('loadError');
  switch (loadStatus) {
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
            message={storageErrorMessages[loadError]}
          />
          <ActionButton
            label="Try again"
            isPrimary
            onPress={() => void appStore.loadFromEngine()}
          />
          {loadError === 'corrupt' && (
            <ListGroup>
              <DeleteAllDataRow />
            </ListGroup>
          )}
        </Screen>
      );
  }
}
