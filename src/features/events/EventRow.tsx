import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { RelayEvent } from '../../../modules/relay';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow, DisclosureIndicator } from '../../ui/ListRow';
import { WrappingRow } from '../../ui/WrappingRow';
import { formatTime, joinParts } from '../../ui/format';
import { describeEventError } from './deliveryMessages';
import { eventStatusLabels, eventTypeLabels, formatResponse } from './eventLabels';

interface EventRowProps {
  event: RelayEvent;
  showsButtonName?: boolean;
}

/** Props are compared by value, so that a reloaded list renders only the rows that changed. */
export const EventRow = memo(EventRowContent, (a, b) => JSON.stringify(a) === JSON.stringify(b));

function EventRowContent({ event, showsButtonName }: EventRowProps): ReactNode {
  const typeLabel = eventTypeLabels[event.type];
  const status = eventStatusLabels[event.status];
  const time = formatTime(event.occurredAt);
  const response = formatResponse(event);
  const cause = describeEventError(event)?.cause;

  return (
    <ListRow
      accessibilityLabel={joinParts(
        [typeLabel, event.buttonName, status.label, response, time, cause],
        ', ',
      )}
      accessory={<DisclosureIndicator />}
      onPress={() => router.navigate(`/events/${event.id}`)}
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
      {cause !== undefined && <AppText variant="footnote">{cause}</AppText>}
    </ListRow>
  );
}
