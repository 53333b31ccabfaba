import type { ButtonConfiguration, Configuration, RelayClient } from '../../../modules/relay';
import type { AppStore } from '../../store/AppStore';

export function getButton(configuration: Configuration, buttonId: string): ButtonConfiguration {
  const button = configuration.buttons.find(({ id }) => id === buttonId);
  if (!button) throw new Error(`buttonId "${buttonId}" is not in the configuration`);
  return button;
}

/** Returns a copy of `configuration` with `changes` applied to one button. */
export function updateButton(
  configuration: Configuration,
  buttonId: string,
  changes: Partial<ButtonConfiguration>,
): Configuration {
  const updatedButton = { ...getButton(configuration, buttonId), ...changes };
  const buttons = configuration.buttons.map((button) =>
    button.id === buttonId ? updatedButton : button,
  );
  return { ...configuration, buttons };
}

export function renameButton(appStore: AppStore, buttonId: string, name: string): Promise<void> {
  return appStore.updateConfiguration((current) => updateButton(current, buttonId, { name }));
}

export function unbindButton(appStore: AppStore, buttonId: string): Promise<void> {
  return appStore.updateConfiguration((current) =>
    updateButton(current, buttonId, { binding: null }),
  );
}

export async function unpairButton(
  appStore: AppStore,
  relay: RelayClient,
  buttonId: string,
): Promise<void> {
  await appStore.updateConfiguration((current) => ({
    ...current,
    buttons: current.buttons.filter(({ id }) => id !== buttonId),
  }));
  // A failure is ignored: the engine drops this button's presses, and forgets it at the next scan.
  await relay.forgetButton(buttonId).catch(() => {});
}
