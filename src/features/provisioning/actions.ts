import type { Binding, ButtonConfiguration } from '../../../modules/relay';
import type { Services } from '../../services/Services';
import { matchesSerial, type SetupCode } from '../../setup-code';
import type { AppStore } from '../../store/AppStore';
import { getButton, updateButton } from '../buttons/actions';
import { writeBindingSecrets } from '../buttons/bindingSecrets';
import { getUniqueButtonName, isDefaultButtonName, listOtherNames } from '../buttons/buttonName';
import { verifyForButton } from './buttonVerification';

/** In a new binding, `buttonName` replaces a name such as "Button 1", but none that the user chose. */
export function getNameAfterBinding(
  { id, name, binding }: ButtonConfiguration,
  { buttonName }: SetupCode,
  buttons: ButtonConfiguration[],
): string {
  if (buttonName === undefined || binding || !isDefaultButtonName(name)) return name;
  return getUniqueButtonName(buttonName, listOtherNames(buttons, id));
}

/** Verifies `text` against the button's binding as it is now, and saves the new binding. */
export function bindButton(
  appStore: AppStore,
  { keychain, system }: Pick<Services, 'keychain' | 'system'>,
  { text, buttonId }: { text: string; buttonId: string },
): Promise<void> {
  return appStore.updateConfiguration(async (current) => {
    const button = getButton(current, buttonId);
    const verification = await verifyForButton(keychain, text, button);
    if (verification.outcome === 'rejected') {
      throw new Error(`The setup code was rejected: ${verification.detail}`);
    }
    const { setupCode } = verification;
    if (!matchesSerial(setupCode, button.serial)) {
      throw new Error(`The setup code's bind does not match the serial of buttonId "${buttonId}"`);
    }

    const {
      secrets,
      targetSerial: _targetSerial,
      buttonName: _buttonName,
      sendTestOnConfirm: _sendTestOnConfirm,
      ...bindingFields
    } = setupCode;
    const now = new Date().toISOString();
    const binding: Binding = {
      ...bindingFields,
      ...(await writeBindingSecrets(keychain, system.createUuid(), secrets)),
      id: button.binding?.id ?? system.createUuid(),
      createdAt: button.binding?.createdAt ?? now,
      updatedAt: now,
    };
    const name = getNameAfterBinding(button, setupCode, current.buttons);
    return {
      ...updateButton(current, buttonId, { name, binding }),
      settings: { ...current.settings, firstRunDone: true },
    };
  });
}
