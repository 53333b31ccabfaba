import { matchesSerial, type SetupCode } from '../../setup-code';
import type { AppStore } from '../../store/AppStore';
import { updateButton } from '../buttons/actions';
import { getDefaultButtonName, getUniqueButtonName, listOtherNames } from '../buttons/buttonName';

/**
 * Adds a button under a default name, which is `setupCode.buttonName` if the button may use that
 * code. A known `serial` keeps its name and binding.
 */
export function savePairedButton(
  appStore: AppStore,
  { buttonId: id, serial }: { buttonId: string; serial: string },
  setupCode?: SetupCode,
): Promise<void> {
  const pairedAt = new Date().toISOString();
  return appStore.updateConfiguration((current) => {
    const knownButton = current.buttons.find((button) => button.serial === serial);
    if (knownButton) return updateButton(current, knownButton.id, { id, pairedAt });

    const otherNames = listOtherNames(current.buttons, id);
    const name =
      setupCode?.buttonName && matchesSerial(setupCode, serial)
        ? getUniqueButtonName(setupCode.buttonName, otherNames)
        : getDefaultButtonName(otherNames);
    return {
      ...current,
      buttons: [...current.buttons, { id, serial, name, pairedAt, binding: null }],
    };
  });
}
