import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useButton } from '../../store/selectors';
import { useEventIds } from '../../store/useEventIds';
import { ActionButton } from '../../ui/ActionButton';
import { useAction } from '../../ui/useAction';
import { resendFailureTitle, useResend } from './useResend';

/** Renders nothing unless an event has failed. With `buttonId`, it covers that button only. */
export function ResendAllButton({ buttonId }: { buttonId?: string }): ReactNode {
  const { dialogs } = useServices();
  const button = useButton(buttonId);
  const { eventIds: failedEventIds } = useEventIds({ buttonId, failuresOnly: true }, 1);
  const [resendEvents, isResending] = useResend();

  const [confirmResend] = useAction(resendFailureTitle, async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: button ? `Resend all failed events of ${button.name}?` : 'Resend all failed events?',
      message: 'Each one is sent once more, however long ago it was pressed.',
      confirmLabel: 'Resend',
    });
    if (isConfirmed) resendEvents({ allFailed: true, buttonId });
  });

  if (failedEventIds.length === 0) return null;
  return (
    <ActionButton
      label="Resend all failed"
      symbol="arrow.clockwise"
      isPrimary
      isBusy={isResending}
      onPress={confirmResend}
    />
  );
}
