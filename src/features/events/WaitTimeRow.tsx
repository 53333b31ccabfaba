import type { ReactNode } from 'react';
import type { ButtonState } from '../../../modules/relay';
import { formatTime } from '../../ui/format';
import { ValueRow } from '../../ui/rows';

/** Shows whichever comes first for a waiting press: its next attempt, or its expiry. */
export function WaitTimeRow({
  nextAttemptAt,
  expiresAt,
}: Pick<ButtonState, 'nextAttemptAt' | 'expiresAt'>): ReactNode {
  if (expiresAt === null) return null;
  return nextAttemptAt !== null && nextAttemptAt < expiresAt ? (
    <ValueRow label="Next attempt" value={formatTime(nextAttemptAt)} />
  ) : (
    <ValueRow label="Fails if not sent by" value={formatTime(expiresAt)} />
  );
}
