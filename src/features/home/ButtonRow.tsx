import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ButtonSummary } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow, DisclosureIndicator } from '../../ui/ListRow';
import { WrappingRow } from '../../ui/WrappingRow';
import { formatTime, joinParts } from '../../ui/format';
import { connectionLabels, getBatteryLabel } from '../buttons/buttonLabels';
import { eventStatusLabels } from '../events/eventLabels';
import { useEvents } from '../events/useEvents';

export function ButtonRow({ button }: { button: ButtonSummary }): ReactNode {
  const { name } = button;
  const {
    events: [lastEvent],
    status,
  } = useEvents({ buttonId: button.id }, 1);
  const connection = connectionLabels[button.connectionState];
  const battery = getBatteryLabel(button);
  const host = button.binding?.host ?? 'No endpoint';
  const lastTime = lastEvent
    ? formatTime(lastEvent.occurredAt, 'minute')
    : status === 'loaded' && 'No events yet';
  const lastStatus = lastEvent && eventStatusLabels[lastEvent.status];
  const undeliveredText = describeUndeliveredPresses(button);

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
          undeliveredText,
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
      {undeliveredText !== '' && (
        <AppText variant="caption" color={button.latestFailure ? 'failed' : 'waiting'}>
          {undeliveredText}
        </AppText>
      )}
    </ListRow>
  );
}

/** The status above the list adds up the counts of buttons that have the same problem. */
function describeUndeliveredPresses(button: ButtonSummary): string {
  const { serverProblem, pendingCount, outstandingPressCount } = button;
  return joinParts(
    [
      serverProblem && pendingCount > 0 && `${pendingCount.toLocaleString()} waiting`,
      outstandingPressCount > 0 && `${outstandingPressCount.toLocaleString()} not delivered`,
    ],
    ', ',
  );
}
