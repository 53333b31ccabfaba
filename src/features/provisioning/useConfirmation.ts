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
  review: ScanVerification | undefined;
  hasReviewFailed: boolean;
  retryReview: () => void;
  isSaving: boolean;
  confirmBinding: () => void;
}

export function useConfirmation(scan: Scan): Confirmation {
  const { keychain, notifications, system } = useServices();
  const appStore = useAppStore();
  const buttons = useButtons();
  const { firstRunDone } = useSettings();
  const setConfirmedSetup = useSetAtom(confirmedSetupAtom);

  const currentReview = useAsyncValue(
    useCallback(() => verifyScan(keychain, scan, buttons), [keychain, scan, buttons]),
  );
  // Saving makes the code stale for its own binding, so the sheet keeps the review it confirmed.
  const [confirmedReview, setConfirmedReview] = useState<ScanVerification>();
  const review = confirmedReview ?? currentReview.value;

  const outcome = review?.outcome;
  useEffect(() => {
    if (outcome) system.playHaptic(outcome === 'rejected' ? 'error' : 'success');
  }, [system, outcome]);

  const [confirmBinding] = useAction(saveFailureTitle, async () => {
    if (review?.outcome !== 'accepted') return;
    const buttonId = review.button.id;
    setConfirmedReview(review);
    try {
      await bindButton(appStore, { keychain, system }, { text: scan.text, buttonId });
    } catch (error) {
      setConfirmedReview(undefined);
      currentReview.reloadValue();
      throw error;
    }
    setConfirmedSetup({ buttonId, isFirstSetup: !firstRunDone, shouldSendTest: false });
    openFromHome(`/buttons/${buttonId}`);
    if (!firstRunDone) void notifications.requestPermission();
  });

  return {
    review,
    hasReviewFailed: !review && currentReview.status === 'failed',
    retryReview: currentReview.reloadValue,
    isSaving: confirmedReview !== undefined,
    confirmBinding,
  };
}
