// Typed reads of the store. Its rows are the engine's messages, which RelayClient has validated.
import { useMemo } from 'react';
import { useCell, useRow, useTable, useValue } from 'tinybase/ui-react';
import type {
  ButtonConfiguration,
  ButtonState,
  DeliveryErrorCode,
  RelayEvent,
  Settings,
} from '../../modules/relay';
import type { LoadState, PhoneState } from './AppStore';

export function useLoadState(): LoadState {
  return useValue('loadState') as LoadState;
}

export function useSettings(): Settings {
  return useValue('settings') as Settings;
}

export function usePhoneState(): PhoneState {
  return {
    bluetoothState: useValue('bluetoothState'),
    // TinyBase's hooks return undefined for a null value.
    storageError: useValue('storageError') ?? null,
    isOnline: useValue('isOnline'),
  } as PhoneState;
}

/** Returns the buttons in the order in which they were paired. */
export function useButtons(): ButtonConfiguration[] {
  const buttonsById = useTable('buttons') as Record<string, ButtonConfiguration>;
  return useMemo(
    () =>
      Object.values(buttonsById).sort((a, b) => Date.parse(a.pairedAt) - Date.parse(b.pairedAt)),
    [buttonsById],
  );
}

export function useButton(buttonId: string | undefined): ButtonConfiguration | undefined {
  return useButtons().find((button) => button.id === buttonId);
}

/** Keyed by button id. */
export function useButtonStates(): Record<string, ButtonState> {
  return useTable('buttonStates') as Record<string, ButtonState>;
}

/** Keyed by button id. */
export function useLastEvents(): Record<string, RelayEvent> {
  return useTable('lastEvents') as Record<string, RelayEvent>;
}

/** Returns undefined unless the event is in the cache; `useEventIds` loads it. */
export function useEvent(eventId: string): RelayEvent | undefined {
  const row = useRow('events', eventId);
  return 'id' in row ? (row as RelayEvent) : undefined;
}

/** Returns why the queue that holds `event` is waiting. Only a queued event subscribes to it. */
export function useWaitReason(event: RelayEvent | undefined): DeliveryErrorCode | undefined {
  const buttonId = event?.status === 'queued' ? event.buttonId : '';
  return (useCell('buttonStates', buttonId, 'waitReason') as DeliveryErrorCode | null) ?? undefined;
}
