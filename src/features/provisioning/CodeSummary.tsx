import type { ReactNode } from 'react';
import { pressTypes, type ButtonConfiguration } from '../../../modules/relay';
import type { SetupCode } from '../../setup-code';
import { useButtons } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { Banner, type BannerProps } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { StatusHeader } from '../../ui/StatusHeader';
import { PickerRow, ValueRow } from '../../ui/rows';
import { maskSerial } from '../buttons/masking';
import { OptionRows } from './OptionRows';
import { SerialMismatchBanner } from './SerialMismatchBanner';
import { SheetFooter } from './SheetFooter';
import { getNameAfterBinding } from './actions';
import type { Scan } from './scanState';
import { openPairSheet, useChooseButton } from './useChooseButton';

interface CodeSummaryProps {
  scan: Scan;
  setupCode: SetupCode;
  /** Undefined until the user has chosen or paired the target button. */
  button?: ButtonConfiguration;
  isSaving: boolean;
  onConfirm: () => void;
}

const pressLabels = { single: 'Single', double: 'Double', hold: 'Hold' };

export function CodeSummary({
  scan,
  setupCode,
  button,
  isSaving,
  onConfirm,
}: CodeSummaryProps): ReactNode {
  const buttons = useButtons();
  const chooseButton = useChooseButton();
  const { host, targetSerial, eventsEnabled } = setupCode;
  const canChoose = buttons.length > 0 && targetSerial === null;
  const previousHost = button?.binding?.host ?? host;
  const nextName = button && getNameAfterBinding(button, setupCode, buttons);
  const enabledTypes = pressTypes.filter((type) => eventsEnabled[type]);
  const unpairedLabel =
    targetSerial === null ? 'Not paired yet' : `${maskSerial(targetSerial)}, not paired yet`;

  return (
    <>
      <Screen>
        <StatusHeader
          icon={{ symbol: 'server.rack', color: 'accent' }}
          caption="Send presses to"
          title={host}
        />
        <ActionStack>
          <SerialMismatchBanner setupCode={setupCode} buttonId={scan.buttonId} />
          <Banner {...getBadge(button, canChoose)}>
            {previousHost !== host && <ValueRow label="Replaces" value={previousHost} />}
            {canChoose ? (
              <PickerRow label="Button" value={button?.name ?? 'Choose'} onPress={chooseButton} />
            ) : (
              <ValueRow label="Button" value={button?.name ?? unpairedLabel} />
            )}
            {nextName && nextName !== button.name && <ValueRow label="New name" value={nextName} />}
            <ValueRow
              label="Presses"
              value={enabledTypes.map((type) => pressLabels[type]).join(', ')}
            />
            <OptionRows setupCode={setupCode} />
          </Banner>
        </ActionStack>
      </Screen>
      <SheetFooter>
        {button ? (
          <ActionButton label="Confirm" isPrimary isBusy={isSaving} onPress={onConfirm} />
        ) : (
          <ActionButton
            label={canChoose ? 'Choose button' : 'Pair button'}
            isPrimary
            onPress={canChoose ? chooseButton : openPairSheet}
          />
        )}
      </SheetFooter>
    </>
  );
}

function getBadge(button: ButtonConfiguration | undefined, canChoose: boolean): BannerProps {
  if (!button && canChoose) {
    return {
      icon: statusIcons.information,
      title: 'Not checked yet',
      message: 'Choose the button that this code is for.',
    };
  }
  if (button?.binding) {
    return {
      icon: { symbol: 'checkmark.seal.fill', color: 'delivered' },
      title: 'Verified update',
      message: `It replaces the code of ${button.name}, and is from the same provider.`,
    };
  }
  // A first scan proves only that the code is intact, so its badge never shows "verified".
  return {
    icon: { symbol: 'questionmark.circle.fill', color: 'waiting' },
    title: 'New provider',
    message: 'Confirm only if you trust whoever gave you this code.',
  };
}
