import type { AppStore } from '../../store/AppStore';
import { updateButton } from '../buttons/actions';
import { getDefaultButtonName } from '../buttons/buttonName';

/** Adds a button under a default name. A known `serial` keeps its name and binding. */
export function savePairedButton(appStore: AppStore, id: string, serial: string): Promise<void> {
  const pairedAt = new Date().toISOString();
  return appStore.updateConfiguration((current) => {
    const knownButton = current.buttons.find((button) => button.serial === serial);
    if (knownButton) return updateButton(current, knownButton.id, { id, pairedAt });

    const name = getDefaultButtonName(current.buttons.map((button) => button.name));
    return {
      ...current,
      buttons: [...current.buttons, { id, serial, name, pairedAt, binding: null }],
    };
  });
}
