import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '../../ui/AppText';
import { Cell, DisclosureIndicator } from '../../ui/Cell';
import { IconLabel } from '../../ui/IconLabel';
import { Line } from '../../ui/Line';
import { formatTime, joinParts } from '../../ui/format';
import { explainError } from '../events/deliveryMessages';
import { eventStatusLabels } from '../events/eventLabels';
import { connectionLabels, getBatteryLabel } from './buttonLabels';
import type { ButtonSummary } from './deliveryStatus';

export function ButtonRow({ button }: { button: ButtonSummary }): ReactNode {
  const { name, lastEvent, pendingCount, waitReason } = button;
  const connection = connectionLabels[button.connectionState];
  const battery = getBatteryLabel(button);
  const host = button.binding?.host ?? 'No endpoint';
  const lastTime = lastEvent ? formatTime(lastEvent.occurredAt, 'minute') : 'No events yet';
  const lastStatus = lastEvent && eventStatusLabels[lastEvent.status];
  const backlog =
    pendingCount > 0 && waitReason
      ? `${pendingCount.toLocaleString()} waiting. ${explainError({ errorCode: waitReason }).cause}`
      : null;

  return (
    <Cell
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
      <Line>
        <AppText variant="headline">{name}</AppText>
        <IconLabel {...connection} />
      </Line>
      <Line>
        <AppText variant="subheadline" color="secondaryText">
          {host}
        </AppText>
        {battery && <IconLabel {...battery} />}
      </Line>
      <Line>
        <AppText variant="subheadline" color="secondaryText">
          {lastTime}
        </AppText>
        {lastStatus && <IconLabel {...lastStatus} />}
      </Line>
      {backlog !== null && <AppText variant="footnote">{backlog}</AppText>}
    </Cell>
  );
}
