import type { ReactNode } from 'react';
import type { RelayClient } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { formatCount } from '../../ui/format';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { useUpdateSettings } from './useUpdateSettings';

const minDays = 1;
const maxDays = 30;
const dayMs = 86_400_000;

/** The engine prunes by the time at which an event finished, which is never before `occurredAt`. */
async function hasPrunableEvents(relay: RelayClient, retentionDays: number): Promise<boolean> {
  const cutoffTime = Date.now() - retentionDays * dayMs;
  return (await relay.exportEvents()).some(
    ({ event: { status, occurredAt } }) =>
      (status === 'delivered' || status === 'failed') && Date.parse(occurredAt) < cutoffTime,
  );
}

export function RetentionSection(): ReactNode {
  const { relay, dialogs } = useServices();
  const { retentionDays } = useSettings();
  const updateSettings = useUpdateSettings();

  function incrementDays(): void {
    void updateSettings((current) => ({
      retentionDays: Math.min(maxDays, current.retentionDays + 1),
    }));
  }

  const [decrementDays] = useAction(saveFailureTitle, async () => {
    const nextDays = retentionDays - 1;
    const isConfirmed =
      !(await hasPrunableEvents(relay, nextDays)) ||
      (await dialogs.confirmAction({
        title: `Delete events older than ${formatCount(nextDays, 'day')}?`,
        message: "They are deleted from the log now, including failed presses. It can't be undone.",
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) await updateSettings(() => ({ retentionDays: nextDays }));
  });

  return (
    <Section
      title="Log retention"
      footer="The log holds up to 5,000 events. A press that is still waiting is never removed."
    >
      <ListRow
        accessory={
          <Stepper
            decrement={{
              label: 'Fewer days',
              isDisabled: retentionDays <= minDays,
              onPress: decrementDays,
            }}
            increment={{
              label: 'More days',
              isDisabled: retentionDays >= maxDays,
              onPress: incrementDays,
            }}
          />
        }
      >
        <AppText>Keep events for {formatCount(retentionDays, 'day')}</AppText>
      </ListRow>
    </Section>
  );
}
