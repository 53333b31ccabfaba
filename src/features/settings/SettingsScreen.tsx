import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { returnToHome } from '../../ui/navigation';
import { LinkRow } from '../../ui/rows';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { NotificationsSection } from './NotificationsSection';
import { RetentionSection } from './RetentionSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <NotificationsSection />
      <RetentionSection />
      <ListGroup>
        <LinkRow
          label="Payload Format"
          onPress={() => router.navigate('/settings/payload-format')}
        />
        <LinkRow label="About" onPress={() => router.navigate('/settings/about')} />
      </ListGroup>
      <ListGroup>
        <DeleteAllDataRow onDeleted={returnToHome} />
      </ListGroup>
    </Screen>
  );
}
