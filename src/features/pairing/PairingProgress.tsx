import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../ui/AppText';
import { ButtonIllustration } from '../../ui/ButtonIllustration';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { useColors } from '../../ui/theme';
import { progressMessages, type ProgressStep } from './pairingMessages';

const stages = [
  { step: 'searching', label: 'Finding the button' },
  { step: 'connecting', label: 'Connecting' },
  { step: 'verifying', label: 'Verifying' },
];

export function PairingProgress({ step }: { step: ProgressStep }): ReactNode {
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
      <AnnouncedStatusHeader
        illustration={<ButtonIllustration size={144} />}
        {...progressMessages[step]}
      />
      <ListGroup>
        {stages.map(({ label }, index) => {
          const { description, accessory } = getStageState(index);
          return (
            <ListRow
              key={label}
              accessibilityLabel={`${label}, ${description}`}
              accessory={accessory}
            >
              <AppText color={index > currentIndex ? 'secondaryText' : 'text'}>{label}</AppText>
            </ListRow>
          );
        })}
      </ListGroup>
    </>
  );
}
