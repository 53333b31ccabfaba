import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../ui/AppText';
import { ButtonDisc } from '../../ui/ButtonDisc';
import { Cell } from '../../ui/Cell';
import { Group } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { AnnouncedStatement } from '../../ui/Statement';
import { useColors } from '../../ui/theme';
import { progressMessages, type ProgressStep } from './pairingMessages';

const stages = [
  { step: 'searching', label: 'Finding the button' },
  { step: 'connecting', label: 'Connecting' },
  { step: 'verifying', label: 'Verifying' },
];

export function ScanProgress({ step }: { step: ProgressStep }): ReactNode {
  const colors = useColors();
  const currentIndex = stages.findIndex((stage) => stage.step === step);

  function getStageState(index: number): { description: string; accessory: ReactNode } {
    if (index < currentIndex) {
      return { description: 'done', accessory: <Icon symbol="checkmark" color="delivered" /> };
    }
    if (index === currentIndex) {
      return { description: 'in progress', accessory: <ActivityIndicator color={colors.accent} /> };
    }
    return { description: 'not started', accessory: <Icon symbol="circle" color="separator" /> };
  }

  return (
    <>
      <AnnouncedStatement illustration={<ButtonDisc size={144} />} {...progressMessages[step]} />
      <Group>
        {stages.map(({ label }, index) => {
          const { description, accessory } = getStageState(index);
          return (
            <Cell key={label} accessibilityLabel={`${label}, ${description}`} accessory={accessory}>
              <AppText color={index > currentIndex ? 'secondaryText' : 'text'}>{label}</AppText>
            </Cell>
          );
        })}
      </Group>
    </>
  );
}
