import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { ActionRow } from '../../ui/rows';
import { confirmedSetupAtom } from './setupState';

export const backgroundAdvice =
  "Don't swipe Button Relay away. Open it again after turning Bluetooth off and on.";

/** Shown after the first Confirm, until it is dismissed. */
export function FirstSetupBanner(): ReactNode {
  const [setup, setSetup] = useAtom(confirmedSetupAtom);
  if (!setup?.isFirstSetup) return null;
  return (
    <Banner
      icon={statusIcons.information}
      title="All set. Try Test fire."
      message={backgroundAdvice}
    >
      <ActionRow label="Got it" onPress={() => setSetup(null)} />
    </Banner>
  );
}
