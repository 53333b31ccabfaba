import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '../../ui/Group';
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
      <Group>
        <LinkRow
          label="Payload Format"
          onPress={() => router.navigate('/settings/payload-format')}
        />
        <LinkRow label="About" onPress={() => router.navigate('/settings/about')} />
      </Group>
      <Group>
        <DeleteAllDataRow onDeleted={returnToHome} />
      </Group>
    </Screen>
  );
}
