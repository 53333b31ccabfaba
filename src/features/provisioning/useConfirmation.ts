import { useSetAtom } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAsyncValue } from '../../services/useAsyncValue';
import { useAppStore } from '../../store/AppStoreProvider';
import { useButtons, useSettings } from '../../store/selectors';
import { openFromHome } from '../../ui/navigation';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { confirmedSetupAtom } from '../buttons/setupState';
import { bindButton } from './actions';
import type { Scan } from './scanState';
import { verifyScan, type ScanVerification } from './scanVerification';

interface Confirmation {
  /** Undefined while the keychain is being read. */
  verification: ScanVerification | undefined;
  hasVerificationFailed: boolean;
  retryVerification: () => void;
  isSaving: boolean;
  confirmBinding: () => void;
}

export function useConfirmation(scan: Scan): Confirmation {
  const { keychain, notifications, system } = useServices();
  const appStore = useAppStore();
  const buttons = useButtons();
  const { firstRunDone } = useSettings();
  const setConfirmedSetup = useSetAtom(confirmedSetupAtom);

  const currentVerification = useAsyncValue(
    useCallback(() => verifyScan(keychain, scan, buttons), [keychain, scan, buttons]),
  );
  // Saving makes the code stale for its own binding, so the sheet keeps the confirmed result.
  const [confirmedVerification, setConfirmedVerification] = useState<ScanVerification>();
  const verification = confirmedVerification ?? currentVerification.value;

  const outcome = verification?.outcome;
  useEffect(() => {
    if (outcome) system.playHaptic(outcome === 'rejected' ? 'error' : 'success');
  }, [system, outcome]);

  const [confirmBinding] = useAction(saveFailureTitle, async () => {
    if (verification?.outcome !== 'accepted') return;
    const buttonId = verification.button.id;
    setConfirmedVerification(verification);
    try {
      await bindButton(appStore, { keychain, system }, { text: scan.text, buttonId });
    } catch (error) {
      setConfirmedVerification(undefined);
      currentVerification.reloadValue();
      throw error;
    }
    setConfirmedSetup({
      buttonId,
      isFirstSetup: !firstRunDone,
      shouldSendTest: verification.setupCode.sendTestOnConfirm === true,
    });
    openFromHome(`/buttons/${buttonId}`);
    if (!firstRunDone) void notifications.requestPermission();
  });

  return {
    verification,
    hasVerificationFailed: !verification && currentVerification.status === 'failed',
    retryVerification: currentVerification.reloadValue,
    isSaving: confirmedVerification !== undefined,
    confirmBinding,
  };
}
