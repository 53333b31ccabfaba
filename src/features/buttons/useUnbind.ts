import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/AppStoreProvider';
import type { ButtonSummary } from '../../store/selectors';
import { formatCount, joinParts } from '../../ui/format';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { unbindButton } from './actions';

/** Describes what both Unbind and Unpair do to the binding and the queue of `button`. */
export function describeUnbinding({
  binding,
  hasExchangedSecrets,
  pendingCount,
}: ButtonSummary): string {
  return joinParts(
    [
      binding && 'Its setup code is deleted from this iPhone.',
      hasExchangedSecrets &&
        "That code works only once, so you'll need a new card from your provider.",
      pendingCount > 0 &&
        `${formatCount(pendingCount, 'waiting press', 'waiting presses')} will be cancelled.`,
    ],
    ' ',
  );
}

/** Returns a function that asks for confirmation, unbinds `button`, and calls `onUnbound`. */
export function useUnbind(button: ButtonSummary, onUnbound?: () => void): () => void {
  const { dialogs } = useServices();
  const appStore = useAppStore();
  const [confirmUnbind] = useAction(saveFailureTitle, async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: `Unbind ${button.name}?`,
      message: `The button stays paired. ${describeUnbinding(button)}`,
      confirmLabel: 'Unbind',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unbindButton(appStore, button.id);
    onUnbound?.();
  });
  return confirmUnbind;
}
