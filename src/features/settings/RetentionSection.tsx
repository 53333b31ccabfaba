import type { ReactNode } from 'react';
import { useSettings } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { formatCount } from '../../ui/format';
import { useUpdateSettings } from './useUpdateSettings';

const minDays = 1;
const maxDays = 30;

export function RetentionSection(): ReactNode {
  const { retentionDays } = useSettings();
  const updateSettings = useUpdateSettings();

  function addDays(dayCount: number): void {
    void updateSettings((current) => ({
      retentionDays: Math.min(maxDays, Math.max(minDays, current.retentionDays + dayCount)),
    }));
  }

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
              onPress: () => addDays(-1),
            }}
            increment={{
              label: 'More days',
              isDisabled: retentionDays >= maxDays,
              onPress: () => addDays(1),
            }}
          />
        }
      >
        <AppText>Keep events for {formatCount(retentionDays, 'day')}</AppText>
      </ListRow>
    </Section>
  );
}
