import type { ReactNode } from 'react';
import type { ButtonState, EventDetail, RelayEvent } from '../../../modules/relay';
import { useButtonStates, useWaitReason } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { ListGroup } from '../../ui/ListGroup';
import { MissingItemScreen } from '../../ui/MissingItemScreen';
import { Screen } from '../../ui/Screen';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { formatTime } from '../../ui/format';
import { ValueRow } from '../../ui/rows';
import { AttemptsSection } from './AttemptsSection';
import { LoadStatus } from './LoadStatus';
import { RequestSection } from './RequestSection';
import { getEventMessage } from './deliveryMessages';
import { eventStatusLabels, eventTypeLabels, formatResponse } from './eventLabels';
import { useEventDetail } from './useEventDetail';
import { useResend } from './useResend';

export function EventDetailScreen({ eventId }: { eventId: string }): ReactNode {
  const { status, value: detail, reloadValue } = useEventDetail(eventId);
  if (detail === null) {
    return (
      <MissingItemScreen
        title="This event was deleted"
        message="The log was cleared, or the event was older than the log keeps."
      />
    );
  }
  return (
    <Screen>
      {detail ? (
        <EventSections {...detail} />
      ) : (
        <ListGroup>
          <LoadStatus status={status} retryLoad={reloadValue} />
        </ListGroup>
      )}
    </Screen>
  );
}

function EventSections({ event, request, attempts }: EventDetail): ReactNode {
  const buttonState = useButtonStates()[event.buttonId];
  const waitReason = useWaitReason(event);
  const [resendEvents, isResending] = useResend();
  const { label: statusLabel, symbol, color } = eventStatusLabels[event.status];
  const response = formatResponse(event);
  const isFinished = event.status === 'delivered' || event.status === 'failed';
  const nextAttemptAt = getNextAttemptTime(event, buttonState);

  return (
    <>
      <AnnouncedStatusHeader
        icon={{ symbol, color }}
        caption={`${event.buttonName} · ${eventTypeLabels[event.type]}`}
        title={statusLabel}
        message={getEventMessage(event, waitReason)}
      />
      {isFinished && (
        <ActionButton
          label="Resend"
          symbol="arrow.clockwise"
          isPrimary={event.status === 'failed'}
          isBusy={isResending}
          onPress={() => resendEvents({ eventIds: [event.id] })}
        />
      )}
      <ListGroup>
        <ValueRow label="Time" value={formatTime(event.occurredAt)} />
        {event.deliveredAt !== null && (
          <ValueRow label="Delivered" value={formatTime(event.deliveredAt)} />
        )}
        {response !== '' && <ValueRow label="Response" value={response} />}
        {event.error !== null && <ValueRow label="Error" value={event.error} />}
        <ValueRow label="Attempts" value={String(event.attempts)} />
        {nextAttemptAt !== undefined && (
          <ValueRow label="Next attempt" value={formatTime(nextAttemptAt)} />
        )}
      </ListGroup>
      <AttemptsSection attempts={attempts} />
      {request && <RequestSection {...request} />}
    </>
  );
}

/** A queued event waits both for its own retry delay and for its button's queue. */
function getNextAttemptTime(event: RelayEvent, buttonState?: ButtonState): string | undefined {
  if (event.status !== 'queued') return undefined;
  const times = [event.nextAttemptAt, buttonState?.nextAttemptAt];
  return times
    .filter((time) => typeof time === 'string')
    .sort()
    .at(-1);
}
