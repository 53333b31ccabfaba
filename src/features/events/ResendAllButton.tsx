import type { ReactNode } from 'react';
import { useButtonSummaries } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { useResendAll } from './useResend';

/** Renders nothing unless a press can be resent. With `buttonId`, it covers that button only. */
export function ResendAllButton({ buttonId }: { buttonId?: string }): ReactNode {
  const buttons = useButtonSummaries().filter(
    ({ id }) => buttonId === undefined || id === buttonId,
  );
  const resendAll = useResendAll(buttons);
  if (!resendAll) return null;
  return (
    <ActionButton
      label="Resend all failed"
      symbol="arrow.clockwise"
      isPrimary
      onPress={resendAll}
    />
  );
}
