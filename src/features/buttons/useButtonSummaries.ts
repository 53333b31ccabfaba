import { useCallback } from 'react';
import type { ButtonConfiguration, ButtonState } from '../../../modules/relay';
import type { Keychain } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { useAsyncValue } from '../../services/useAsyncValue';
import { useButtons, useButtonStates, useLastEvents } from '../../store/selectors';
import { readBindingSecrets } from './bindingSecrets';
import type { ButtonSummary } from './deliveryStatus';

/** The state of a button that has just been saved, until the engine reports it. */
const initialButtonState: Omit<ButtonState, 'id'> = {
  connectionState: 'connecting',
  isPairingLost: false,
  batteryPercent: null,
  isBatteryLow: false,
  lastSeenAt: null,
  pendingCount: 0,
  waitReason: null,
  nextAttemptAt: null,
  expiresAt: null,
  buttonProblem: null,
  serverProblem: null,
  hasDelivered: false,
  hasExchangedSecrets: false,
  outstandingPressCount: 0,
  resendablePressCount: 0,
  latestFailure: null,
};

async function listIdsWithMissingSecrets(
  keychain: Keychain,
  buttons: ButtonConfiguration[],
): Promise<string[]> {
  const buttonIds: string[] = [];
  for (const { id, binding } of buttons) {
    if (binding && !(await readBindingSecrets(keychain, binding))) buttonIds.push(id);
  }
  return buttonIds;
}

export function useButtonSummaries(): ButtonSummary[] {
  const { keychain } = useServices();
  const buttons = useButtons();
  const states = useButtonStates();
  const lastEvents = useLastEvents();
  const { value: idsWithMissingSecrets = [] } = useAsyncValue(
    useCallback(() => listIdsWithMissingSecrets(keychain, buttons), [keychain, buttons]),
  );

  return buttons.map((button) => ({
    ...button,
    ...(states[button.id] ?? initialButtonState),
    lastEvent: lastEvents[button.id],
    areSecretsMissing: idsWithMissingSecrets.includes(button.id),
  }));
}
