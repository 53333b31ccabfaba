// TinyBase does not type an array's elements, so the engine's own schemas parse them.
import { useMemo } from 'react';
import {
  configurationSchema,
  deviceStateSchema,
  type ButtonConfiguration,
  type ButtonState,
  type DeviceState,
  type Settings,
} from '../../modules/relay';
import { useValue } from './schema';

/** A button's configuration, with the status that the engine derived for it. */
export interface ButtonSummary extends ButtonConfiguration, ButtonState {}

export function useSettings(): Settings {
  return {
    notifyOnFailure: useValue('notifyOnFailure'),
    notifyOnDelivery: useValue('notifyOnDelivery'),
    retentionDays: useValue('retentionDays'),
    firstRunDone: useValue('firstRunDone'),
  };
}

export function usePhoneState(): Omit<DeviceState, 'buttons'> & { isOnline: boolean } {
  return {
    bluetoothState: useValue('bluetoothState'),
    // TinyBase's hooks return undefined for a null value.
    storageError: useValue('storageError') ?? null,
    isOnline: useValue('isOnline'),
  };
}

/** Returns the buttons in the order in which they were first paired. */
export function useButtons(): ButtonConfiguration[] {
  const buttons = useValue('buttons');
  return useMemo(() => configurationSchema.shape.buttons.parse(buttons), [buttons]);
}

export function useButton(buttonId: string | undefined): ButtonConfiguration | undefined {
  return useButtons().find((button) => button.id === buttonId);
}

export function useButtonSummaries(): ButtonSummary[] {
  const buttons = useButtons();
  const states = deviceStateSchema.shape.buttons.parse(useValue('buttonStates'));
  return buttons.flatMap((button) => {
    // The engine reports a removed button's absence before the new configuration is shown.
    const state = states.find(({ id }) => id === button.id);
    return state ? { ...button, ...state } : [];
  });
}

export function useButtonSummary(buttonId: string): ButtonSummary | undefined {
  return useButtonSummaries().find((button) => button.id === buttonId);
}
