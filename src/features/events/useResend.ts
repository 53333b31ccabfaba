import type { RelayEvent } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useButton, type ButtonSummary } from '../../store/selectors';
import { useAction } from '../../ui/useAction';
import { formatPressCount } from './eventLabels';

const failureTitle = "Couldn't resend";

/** A resend can finish between the two taps of a double tap, so its control stays busy longer. */
const doubleTapIntervalMs = 1000;

/** Resends `event`. It asks first if the event was not made under the button's current binding. */
export function useResendEvent(event: RelayEvent): [resendEvent: () => void, isBusy: boolean] {
  const { relay, dialogs } = useServices();
  const binding = useButton(event.buttonId)?.binding;
  return useAction(failureTitle, async () => {
    if (binding && binding.id !== event.bindingId) {
      const isConfirmed = await dialogs.confirmAction({
        title: 'Resend with the current setup code?',
        message: `This event is from before that code was scanned. It will go to ${binding.host}.`,
        confirmLabel: 'Resend',
      });
      if (!isConfirmed) return;
    }
    if ((await relay.resendEvents({ eventIds: [event.id] })) === 0) {
      return dialogs.showAlert({
        title: 'Nothing was resent',
        message: 'A press can be resent only while its button is paired and has a setup code.',
      });
    }
    await new Promise((resolve) => setTimeout(resolve, doubleTapIntervalMs));
  });
}

/** Returns a function that resends the outstanding presses of `buttons`, or null if none can be. */
export function useResendAll(buttons: ButtonSummary[]): (() => void) | null {
  const { relay, dialogs } = useServices();
  const affectedButtons = buttons.filter((button) => button.resendablePressCount > 0);
  const [resendAll] = useAction(failureTitle, async () => {
    const pressCount = buttons.reduce((sum, button) => sum + button.resendablePressCount, 0);
    const hosts = new Set(affectedButtons.map(({ binding }) => binding?.host));
    const isConfirmed = await dialogs.confirmAction({
      title: `Resend ${formatPressCount(pressCount)}?`,
      message: `Sends to ${[...hosts].join(', ')}, however long ago the button was pressed.`,
      confirmLabel: 'Resend',
    });
    if (!isConfirmed) return;
    for (const { id } of affectedButtons)
      await relay.resendEvents({ allFailed: true, buttonId: id });
  });
  return affectedButtons.length > 0 ? resendAll : null;
}
