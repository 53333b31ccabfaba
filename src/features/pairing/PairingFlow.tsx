import type { ReactNode } from 'react';
import type { ButtonConfiguration } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import type { SetupCode } from '../../setup-code';
import { useButton } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { statusIcons } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { getErrorMessage } from '../../ui/storageErrorMessages';
import { NameForm, type SubmitActions } from '../buttons/NameForm';
import { maskSerial } from '../buttons/masking';
import { PairingProgress } from './PairingProgress';
import { failureMessages } from './pairingMessages';
import { usePairing } from './usePairing';

interface PairingFlowProps {
  /** The scanned code that the button is paired for. */
  setupCode?: SetupCode;
  /** Returns where the user can go once the paired `button` has its name. */
  getSubmitActions: (button: ButtonConfiguration) => SubmitActions;
}

/** Pairs one button and asks for its name. */
export function PairingFlow({ setupCode, getSubmitActions }: PairingFlowProps): ReactNode {
  const { system } = useServices();
  const { progress, retryPairing } = usePairing(setupCode);
  const button = useButton(progress.step === 'paired' ? progress.buttonId : undefined);

  switch (progress.step) {
    case 'paired':
      return (
        <Screen>
          <AnnouncedStatusHeader
            icon={statusIcons.success}
            title="Button paired"
            message={`Serial ${maskSerial(progress.serial)}`}
          />
          {button && <NameForm button={button} {...getSubmitActions(button)} />}
        </Screen>
      );
    case 'saveFailed':
      return (
        <Screen>
          <AnnouncedStatusHeader
            icon={statusIcons.failure}
            title="Couldn't save the button"
            message={getErrorMessage(progress.error)}
          />
          <ActionButton label="Retry" isPrimary onPress={retryPairing} />
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <AnnouncedStatusHeader
            icon={statusIcons.warning}
            {...failureMessages[progress.failure]}
          />
          {progress.failure === 'bluetoothUnauthorized' ? (
            <ActionButton
              label="Open Settings"
              isPrimary
              onPress={() => void system.openSettings()}
            />
          ) : (
            <ActionButton label="Retry" isPrimary onPress={retryPairing} />
          )}
        </Screen>
      );
    default:
      return (
        <Screen>
          <PairingProgress step={progress.step} />
        </Screen>
      );
  }
}
