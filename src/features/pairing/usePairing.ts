import { useEffect, useEffectEvent, useState } from 'react';
import type { DeviceState, PairingState } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import type { SetupCode } from '../../setup-code';
import { useAppStore } from '../../store/AppStoreProvider';
import { savePairedButton } from './actions';

type PairedState = Extract<PairingState, { step: 'paired' }>;

/** The engine's state, except that the step is `paired` only once the button has been saved. */
export type PairingProgress =
  PairingState | { step: 'saveFailed'; error: unknown; pairedState: PairedState };

/** Scans for a button for as long as the caller is mounted, and saves the one that pairs. */
export function usePairing(setupCode?: SetupCode): {
  progress: PairingProgress;
  retryPairing: () => void;
} {
  const { relay, system } = useServices();
  const appStore = useAppStore();
  const [progress, setProgress] = useState<PairingProgress>({ step: 'idle' });

  function updateProgress(nextProgress: PairingProgress): void {
    const { step } = nextProgress;
    if (step === 'paired') system.playHaptic('success');
    if (step === 'failed' || step === 'saveFailed') system.playHaptic('error');
    setProgress(nextProgress);
  }

  function startScan(): void {
    relay
      .startPairing()
      .catch(() => updateProgress({ step: 'failed', failure: 'connectionFailed' }));
  }

  // The engine drops the presses of an unsaved button, so it is saved before it is named.
  function saveButton(pairedState: PairedState): void {
    savePairedButton(appStore, pairedState, setupCode).then(
      () => updateProgress(pairedState),
      (error: unknown) => updateProgress({ step: 'saveFailed', error, pairedState }),
    );
  }

  const handleMount = useEffectEvent(startScan);
  const handlePairingState = useEffectEvent((state: PairingState) => {
    if (state.step === 'paired') saveButton(state);
    else updateProgress(state);
  });
  const handleDeviceState = useEffectEvent(({ bluetoothState }: DeviceState) => {
    const needsBluetooth =
      progress.step === 'failed' &&
      ['bluetoothOff', 'bluetoothUnauthorized'].includes(progress.failure);
    if (needsBluetooth && bluetoothState === 'poweredOn') startScan();
  });

  useEffect(() => {
    const subscriptions = [
      relay.subscribeToPairing((state) => handlePairingState(state)),
      relay.subscribeToDeviceState((state) => handleDeviceState(state)),
    ];
    handleMount();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void relay.stopPairing();
    };
  }, [relay]);

  return {
    progress,
    retryPairing: () =>
      progress.step === 'saveFailed' ? saveButton(progress.pairedState) : startScan(),
  };
}
