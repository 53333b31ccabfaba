import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useEvent, useWaitReason } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow, DisclosureIndicator } from '../../ui/ListRow';
import { WrappingRow } from '../../ui/WrappingRow';
import { formatTime, joinParts } from '../../ui/format';
import { explainError, getCurrentError } from './deliveryMessages';
import { eventStatusLabels, eventTypeLabels, formatResponse } from './eventLabels';

interface EventRowProps {
  eventId: string;
  showsButtonName?: boolean;
}

/** Subscribes to its own event, so that one changed event renders one row. */
export const EventRow = memo(function EventRow({
  eventId,
  showsButtonName,
}: EventRowProps): ReactNode {
  const event = useEvent(eventId);
  const waitReason = useWaitReason(event);
  if (!event) return null;

  const typeLabel = eventTypeLabels[event.type];
  const status = eventStatusLabels[event.status];
  const time = formatTime(event.occurredAt);
  const response = formatResponse(event);
  const error = getCurrentError(event, waitReason);
  const cause = error && explainError(error).cause;

  return (
    <ListRow
      accessibilityLabel={joinParts(
        [typeLabel, event.buttonName, status.label, response, time, cause],
        ', ',
      )}
      accessory={<DisclosureIndicator />}
      onPress={() => router.navigate(`/events/${eventId}`)}
    >
      <WrappingRow>
        <AppText>{typeLabel}</AppText>
        <IconLabel {...status} />
      </WrappingRow>
      <WrappingRow>
        <AppText variant="footnote" color="secondaryText">
          {joinParts([showsButtonName && event.buttonName, time], ' · ')}
        </AppText>
        {response !== '' && (
          <AppText variant="footnote" color="secondaryText">
            {response}
          </AppText>
        )}
      </WrappingRow>
      {cause !== null && <AppText variant="footnote">{cause}</AppText>}
    </ListRow>
  );
});
