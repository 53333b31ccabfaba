import type { ReactNode } from 'react';
import { usePhoneState, type ButtonSummary } from '../../store/selectors';
import { StatusCard } from '../buttons/StatusCard';
import { listDeliveryStatuses } from '../buttons/deliveryStatus';

/** Leads with a count when the most urgent problem does not cover every button that has one. */
export function OverallStatus({ buttons }: { buttons: ButtonSummary[] }): ReactNode {
  const { storageError } = usePhoneState();
  const statuses = listDeliveryStatuses(buttons, storageError);
  const affectedCount = new Set(statuses.flatMap((status) => status.buttons)).size;
  const hasMixedProblems = !storageError && statuses[0]?.buttons.length !== affectedCount;
  return (
    <StatusCard
      statuses={statuses}
      summaryTitle={hasMixedProblems ? `${affectedCount} buttons need attention` : undefined}
      showsButtonNames={buttons.length > 1}
    />
  );
}
