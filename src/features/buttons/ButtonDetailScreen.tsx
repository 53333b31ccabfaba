import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useButtonSummary, usePhoneState, type ButtonSummary } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { formatTime } from '../../ui/format';
import { ActionRow, ValueRow } from '../../ui/rows';
import { RecentEvents } from '../events/RecentEvents';
import { BluetoothBanner } from './BluetoothBanner';
import { EndpointSection } from './EndpointSection';
import { MissingButtonScreen } from './MissingButtonScreen';
import { PressesSection } from './PressesSection';
import { RemovalSection } from './RemovalSection';
import { StatusCard } from './StatusCard';
import { TestFire } from './TestFire';
import { connectionLabels, getBatteryLabel } from './buttonLabels';
import { listDeliveryStatuses } from './deliveryStatus';
import { maskSerial } from './masking';

export function ButtonDetailScreen({ buttonId }: { buttonId: string }): ReactNode {
  const button = useButtonSummary(buttonId);
  const { storageError } = usePhoneState();
  if (!button) return <MissingButtonScreen />;
  const { binding } = button;
  const statuses = listDeliveryStatuses([button], storageError);
  const hasProblem = storageError !== null || statuses.some(({ buttons }) => buttons.length > 0);
  const openScanner = (): void => router.navigate(`/scan?buttonId=${buttonId}`);

  return (
    <Screen>
      <Stack.Screen options={{ title: button.name }} />
      <ActionStack>
        <BluetoothBanner />
        <StatusCard statuses={statuses} />
        {binding ? (
          <TestFire button={button} hasProblem={hasProblem} />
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
  const { id, name, connectionState, lastSeenAt, serial } = button;
  return (
    <Section title="Button">
      <ValueRow label="Name" value={name} />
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
