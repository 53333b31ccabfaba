import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { formatTime } from '../../ui/format';
import { ActionRow, ValueRow } from '../../ui/rows';
import { RecentEvents } from '../events/RecentEvents';
import { EndpointSection } from './EndpointSection';
import { FirstSetupBanner } from './FirstSetupBanner';
import { MissingButtonScreen } from './MissingButtonScreen';
import { PressesSection } from './PressesSection';
import { RemovalSection } from './RemovalSection';
import { StatusCard } from './StatusCard';
import { TestFire } from './TestFire';
import { connectionLabels, getBatteryLabel } from './buttonLabels';
import type { ButtonSummary } from './deliveryStatus';
import { maskSerial } from './masking';
import { useButtonSummaries } from './useButtonSummaries';

export function ButtonDetailScreen({ buttonId }: { buttonId: string }): ReactNode {
  const button = useButtonSummaries().find(({ id }) => id === buttonId);
  if (!button) return <MissingButtonScreen />;
  const { binding } = button;
  const openScanner = (): void => router.navigate(`/scan?buttonId=${buttonId}`);

  return (
    <Screen>
      <Stack.Screen options={{ title: button.name }} />
      <ActionStack>
        <StatusCard buttons={[button]} />
        {binding ? (
          <>
            <FirstSetupBanner />
            <TestFire buttonId={buttonId} />
          </>
        ) : (
          <ActionButton
            label="Scan setup code"
            symbol="qrcode.viewfinder"
            isPrimary
            onPress={openScanner}
          />
        )}
      </ActionStack>
      {binding && (
        <>
          <EndpointSection key={binding.urlRef} binding={binding} onRescan={openScanner} />
          <PressesSection binding={binding} />
        </>
      )}
      <HardwareSection button={button} />
      <RecentEvents buttonId={buttonId} />
      <RemovalSection button={button} />
    </Screen>
  );
}

function HardwareSection({ button }: { button: ButtonSummary }): ReactNode {
  const { id, connectionState, lastSeenAt, serial } = button;
  return (
    <Section title="Button">
      <ValueRow label="State" value={connectionLabels[connectionState].label} />
      {connectionState !== 'connected' && lastSeenAt !== null && (
        <ValueRow label="Last seen" value={formatTime(lastSeenAt, 'minute')} />
      )}
      <ValueRow label="Battery" value={getBatteryLabel(button)?.label ?? 'Not known yet'} />
      <ValueRow label="Serial" value={maskSerial(serial)} />
      <ActionRow label="Rename" onPress={() => router.navigate(`/buttons/${id}/rename`)} />
    </Section>
  );
}
