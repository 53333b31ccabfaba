import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { statusIcons } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { ActionRow } from '../../ui/rows';

export const backgroundAdvice =
  "Don't swipe Button Relay away. Open it again after turning Bluetooth off and on.";

export const isFirstSetupNoticeShownAtom = atom(false);

/** Shown after the first Confirm, until it is dismissed. */
export function FirstSetupNotice(): ReactNode {
  const [isShown, setIsShown] = useAtom(isFirstSetupNoticeShownAtom);
  if (!isShown) return null;
  return (
    <Notice
      icon={statusIcons.information}
      title="All set. Try Test fire."
      message={backgroundAdvice}
    >
      <ActionRow label="Got it" onPress={() => setIsShown(false)} />
    </Notice>
  );
}
