import type { ReactNode } from 'react';
import type { EventDetail } from '../../../modules/relay';
import { useButtonSummary } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { ListGroup } from '../../ui/ListGroup';
import { MissingItemScreen } from '../../ui/MissingItemScreen';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { Screen } from '../../ui/Screen';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { formatTime } from '../../ui/format';
import { ValueRow } from '../../ui/rows';
import { AttemptsSection } from './AttemptsSection';
import { LoadStatus } from './LoadStatus';
import { RequestSection } from './RequestSection';
import { WaitTimeRow } from './WaitTimeRow';
import { getEventMessage } from './deliveryMessages';
import { eventStatusLabels, eventTypeLabels, formatResponse } from './eventLabels';
import { useEventDetail } from './useEventDetail';
import { useResendEvent } from './useResend';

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
          <LoadStatus status={status} onRetry={reloadValue} />
        </ListGroup>
      )}
    </Screen>
  );
}

function EventSections(detail: EventDetail): ReactNode {
  const { event, attempts } = detail;
  const button = useButtonSummary(event.buttonId);
  const [resendEvent, isResending] = useResendEvent(event);
  const { label: statusLabel, symbol, color } = eventStatusLabels[event.status];
  const response = formatResponse(event);
  const isFinished = event.status === 'delivered' || event.status === 'failed';

  return (
    <>
      <AnnouncedStatusHeader
        icon={{ symbol, color }}
        caption={`${event.buttonName} · ${eventTypeLabels[event.type]}`}
        title={statusLabel}
        message={getEventMessage(event, button)}
      />
      {isFinished && (
        <ActionButton
          label="Resend"
          symbol="arrow.clockwise"
          isPrimary={event.status === 'failed'}
          isBusy={isResending}
          onPress={resendEvent}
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
        {event.status === 'queued' && (
          <WaitTimeRow
            nextAttemptAt={event.nextAttemptAt ?? button?.nextAttemptAt ?? null}
            expiresAt={event.expiresAt}
          />
        )}
        {event.errorCode === 'localNetworkDenied' && <OpenSettingsRow />}
      </ListGroup>
      <AttemptsSection attempts={attempts} />
      <RequestSection {...detail} />
    </>
  );
}
