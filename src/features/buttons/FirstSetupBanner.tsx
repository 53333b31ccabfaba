import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { ActionRow } from '../../ui/rows';

export const backgroundAdvice =
  "Don't swipe Button Relay away. Open it again after turning Bluetooth off and on.";

export const isFirstSetupBannerShownAtom = atom(false);

/** Shown after the first Confirm, until it is dismissed. */
export function FirstSetupBanner(): ReactNode {
  const [isShown, setIsShown] = useAtom(isFirstSetupBannerShownAtom);
  if (!isShown) return null;
  return (
    <Banner
      icon={statusIcons.information}
      title="All set. Try Test fire."
      message={backgroundAdvice}
    >
      <ActionRow label="Got it" onPress={() => setIsShown(false)} />
    </Banner>
  );
}
