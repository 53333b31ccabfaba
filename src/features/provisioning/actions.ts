import type { Binding } from '../../../modules/relay';
import type { Services } from '../../services/Services';
import { matchesSerial } from '../../setup-code';
import type { AppStore } from '../../store/AppStore';
import { getButton, updateButton } from '../buttons/actions';
import { writeBindingSecrets } from '../buttons/bindingSecrets';
import { verifyForButton } from './scanVerification';

/** Verifies `text` against the button's binding as it is now, and saves the new binding. */
export function bindButton(
  appStore: AppStore,
  { keychain, system }: Pick<Services, 'keychain' | 'system'>,
  { text, buttonId }: { text: string; buttonId: string },
): Promise<void> {
  return appStore.updateConfiguration(async (current) => {
    const button = getButton(current, buttonId);
    const verdict = await verifyForButton(keychain, text, button);
    if (!verdict.isAccepted) throw new Error(`The setup code was rejected: ${verdict.detail}`);
    if (!matchesSerial(verdict.setupCode, button.serial)) {
      throw new Error(`The setup code's bind does not match the serial of buttonId "${buttonId}"`);
    }

    const {
      secrets,
      targetSerial: _targetSerial,
      buttonName: _buttonName,
      sendTestOnConfirm: _sendTestOnConfirm,
      ...bindingFields
    } = verdict.setupCode;
    const now = new Date().toISOString();
    const binding: Binding = {
      ...bindingFields,
      ...(await writeBindingSecrets(keychain, system.createUuid(), secrets)),
      id: button.binding?.id ?? system.createUuid(),
      createdAt: button.binding?.createdAt ?? now,
      updatedAt: now,
    };
    return {
      ...updateButton(current, buttonId, { binding }),
      settings: { ...current.settings, firstRunDone: true },
    };
  });
}
