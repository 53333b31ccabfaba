import type { Attempt, RelayEvent } from '../../../modules/relay';
import { statusIcons } from '../../ui/Icon';
import type { IconLabelProps } from '../../ui/IconLabel';
import { formatCount, joinParts } from '../../ui/format';

export const eventTypeLabels: Record<RelayEvent['type'], string> = {
  single: 'Single press',
  double: 'Double press',
  hold: 'Hold',
  test: 'Test',
};

export const eventStatusLabels: Record<RelayEvent['status'], IconLabelProps> = {
  queued: { ...statusIcons.waiting, label: 'Queued' },
  sending: { ...statusIcons.sending, label: 'Sending' },
  delivered: { ...statusIcons.success, label: 'Delivered' },
  failed: { ...statusIcons.failure, label: 'Failed' },
};

export function formatPressCount(pressCount: number): string {
  return formatCount(pressCount, 'press', 'presses');
}

/** Returns text such as "HTTP 200 · 84 ms", or an empty string if nothing was sent. */
export function formatResponse({ httpStatus, latencyMs }: RelayEvent | Attempt): string {
  return joinParts(
    [
      httpStatus !== null && `HTTP ${httpStatus}`,
      latencyMs !== null && `${Math.round(latencyMs).toLocaleString()} ms`,
    ],
    ' · ',
  );
}
