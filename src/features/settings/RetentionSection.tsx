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

async function countPrunableEvents(relay: RelayClient, retentionDays: number): Promise<number> {
  const cutoffTime = Date.now() - retentionDays * dayMs;
  return (await relay.exportEvents()).filter(
    ({ event: { status, occurredAt } }) =>
      (status === 'delivered' || status === 'failed') && Date.parse(occurredAt) < cutoffTime,
  ).length;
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
    const eventCount = await countPrunableEvents(relay, nextDays);
    const isConfirmed =
      eventCount === 0 ||
      (await dialogs.confirmAction({
        title: `Delete ${formatCount(eventCount, 'event')}?`,
        message: `Events older than ${formatCount(nextDays, 'day')} are deleted from the log now. It can't be undone.`,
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
