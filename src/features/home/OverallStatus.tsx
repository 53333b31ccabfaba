import type { ReactNode } from 'react';
import { useButtonSummaries, usePhoneState } from '../../store/selectors';
import { StatusCard } from '../buttons/StatusCard';
import { listDeliveryStatuses } from '../buttons/deliveryStatus';

/** Leads with a count when the most urgent problem does not cover every button that has one. */
export function OverallStatus(): ReactNode {
  const buttons = useButtonSummaries();
  const { storageError } = usePhoneState();
  const statuses = listDeliveryStatuses(buttons, storageError);
  // Being offline is a problem of the phone, so it does not count a button that has no other.
  const affectedButtons = buttons.filter((button) =>
    statuses.some((status) => status.kind !== 'offline' && status.buttons.includes(button)),
  );
  const hasMixedProblems =
    !storageError && affectedButtons.some((button) => !statuses[0]?.buttons.includes(button));
  return (
    <StatusCard
      statuses={statuses}
      summaryTitle={
        hasMixedProblems ? `${affectedButtons.length} buttons need attention` : undefined
      }
      showsButtonNames={buttons.length > 1}
    />
  );
}
