import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import type { ButtonSummary } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { ActionRow } from '../../ui/rows';
import { confirmedSetupAtom } from './setupState';

export const backgroundLimitsMessage =
  "Don't swipe Button Relay away. Open it again after turning Bluetooth off and on.";

/** Shown for the button of the first Confirm, until it is dismissed. */
export function FirstSetupBanner({ button }: { button: ButtonSummary }): ReactNode {
  const [setup, setSetup] = useAtom(confirmedSetupAtom);
  if (setup?.buttonId !== button.id || !setup.isFirstSetup || setup.shouldSendTest) return null;
  return (
    <Banner
      icon={statusIcons.information}
      title={button.hasDelivered ? 'All set' : 'All set. Try Test fire.'}
      message={backgroundLimitsMessage}
    >
      <ActionRow label="Got it" onPress={() => setSetup(null)} />
    </Banner>
  );
}
