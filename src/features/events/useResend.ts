import type { ResendSelection } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAction } from '../../ui/useAction';

export const resendFailureTitle = "Couldn't resend";

export function useResend(): [
  resendEvents: (selection: ResendSelection) => void,
  isResending: boolean,
] {
  const { relay, dialogs } = useServices();
  return useAction(resendFailureTitle, async (selection: ResendSelection) => {
    const resentCount = await relay.resendEvents(selection);
    if (resentCount > 0) return;
    await dialogs.showAlert({
      title: 'Nothing was resent',
      message: 'A press can be resent only while its button is paired and has a setup code.',
    });
  });
}
