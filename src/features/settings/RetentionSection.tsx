import type { ReactNode } from 'react';
import { useSettings } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Cell } from '../../ui/Cell';
import { PlainButton } from '../../ui/PlainButton';
import { Section } from '../../ui/Section';
import { Toolbar } from '../../ui/Toolbar';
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
      <Cell
        accessory={
          <Toolbar>
            <PlainButton
              label="Fewer days"
              symbol="minus"
              isDisabled={retentionDays <= minDays}
              onPress={() => addDays(-1)}
            />
            <PlainButton
              label="More days"
              symbol="plus"
              isDisabled={retentionDays >= maxDays}
              onPress={() => addDays(1)}
            />
          </Toolbar>
        }
      >
        <AppText>Keep events for {formatCount(retentionDays, 'day')}</AppText>
      </Cell>
    </Section>
  );
}
