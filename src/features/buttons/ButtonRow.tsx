import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow, DisclosureIndicator } from '../../ui/ListRow';
import { WrappingRow } from '../../ui/WrappingRow';
import { formatTime, joinParts } from '../../ui/format';
import { explainError } from '../events/deliveryMessages';
import { eventStatusLabels } from '../events/eventLabels';
import { connectionLabels, getBatteryLabel } from './buttonLabels';
import type { ButtonSummary } from './deliveryStatus';

export function ButtonRow({ button }: { button: ButtonSummary }): ReactNode {
  const { name, lastEvent } = button;
  const connection = connectionLabels[button.connectionState];
  const battery = getBatteryLabel(button);
  const host = button.binding?.host ?? 'No endpoint';
  const lastTime = lastEvent ? formatTime(lastEvent.occurredAt, 'minute') : 'No events yet';
  const lastStatus = lastEvent && eventStatusLabels[lastEvent.status];
  const backlog = describeBacklog(button);

  return (
    <ListRow
      accessibilityLabel={joinParts(
        [
          name,
          connection.label,
          battery && `Battery ${battery.label}`,
          host,
          lastTime,
          lastStatus?.label,
          backlog,
        ],
        ', ',
      )}
      accessory={<DisclosureIndicator />}
      onPress={() => router.navigate(`/buttons/${button.id}`)}
    >
      <WrappingRow>
        <AppText variant="headline">{name}</AppText>
        <WrappingRow>
          <IconLabel {...connection} variant="footnote" />
          {battery && <IconLabel {...battery} variant="footnote" />}
        </WrappingRow>
      </WrappingRow>
      <AppText variant="subheadline" color="secondaryText">
        {host}
      </AppText>
      <WrappingRow>
        {lastStatus && <IconLabel {...lastStatus} />}
        <AppText variant="footnote" color="secondaryText">
          {lastTime}
        </AppText>
      </WrappingRow>
      {backlog !== null && <AppText variant="footnote">{backlog}</AppText>}
    </ListRow>
  );
}

function describeBacklog({ pendingCount, waitReason }: ButtonSummary): string | null {
  if (pendingCount === 0 || waitReason === null) return null;
  // Home's banner already says that the phone is offline.
  const cause = waitReason !== 'offline' && explainError({ errorCode: waitReason }).cause;
  return joinParts([`${pendingCount.toLocaleString()} waiting`, cause], '. ');
}
