import type { ReactNode } from 'react';
import type { ButtonConfiguration } from '../../../modules/relay';
import type { SetupCode } from '../../setup-code';
import { useButtons } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { Banner, type BannerProps } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { StatusHeader } from '../../ui/StatusHeader';
import { PickerRow, ValueRow } from '../../ui/rows';
import { PressesSection } from '../buttons/PressesSection';
import { maskSerial } from '../buttons/masking';
import { openPairSheet, useChooseButton } from './useChooseButton';

interface CodeSummaryProps {
  setupCode: SetupCode;
  /** Undefined until the user has chosen or paired the target button. */
  button?: ButtonConfiguration;
  isSaving: boolean;
  onConfirm: () => void;
}

/** A first scan proves only that the code is intact, so its badge never says "verified". */
const newProviderBadge: BannerProps = {
  icon: { symbol: 'questionmark.circle.fill', color: 'waiting' },
  title: 'New provider',
  message: 'Confirm only if you trust whoever gave you this code.',
};

const sameProviderBadge: BannerProps = {
  icon: { symbol: 'checkmark.seal.fill', color: 'delivered' },
  title: 'Verified update',
  message: "Signed by the provider of this button's current code.",
};

export function CodeSummary({
  setupCode,
  button,
  isSaving,
  onConfirm,
}: CodeSummaryProps): ReactNode {
  const chooseButton = useChooseButton();
  const { host, targetSerial } = setupCode;
  const canChoose = useButtons().length > 0 && targetSerial === null;
  const previousHost = button?.binding?.host ?? host;
  const unpairedLabel =
    targetSerial === null ? 'Not paired yet' : `${maskSerial(targetSerial)}, not paired yet`;

  return (
    <>
      <StatusHeader
        icon={{ symbol: 'server.rack', color: 'accent' }}
        caption="Send presses to"
        title={host}
      />
      <Banner {...getBadge(button, canChoose)}>
        {previousHost !== host && <ValueRow label="Replaces" value={previousHost} />}
        {canChoose ? (
          <PickerRow label="Button" value={button?.name ?? 'Choose'} onPress={chooseButton} />
        ) : (
          <ValueRow label="Button" value={button?.name ?? unpairedLabel} />
        )}
      </Banner>
      <PressesSection binding={setupCode} />
      {button ? (
        <ActionButton label="Confirm" isPrimary isBusy={isSaving} onPress={onConfirm} />
      ) : (
        <ActionButton
          label={canChoose ? 'Choose button' : 'Pair button'}
          isPrimary
          onPress={canChoose ? chooseButton : openPairSheet}
        />
      )}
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
  return button?.binding ? sameProviderBadge : newProviderBadge;
}
