import type { ReactNode } from 'react';
import { matchesSerial, type SetupCode } from '../../setup-code';
import { useButton } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { maskSerial } from '../buttons/masking';

interface SerialMismatchBannerProps {
  setupCode: SetupCode;
  /** The button that the user came from or has just paired. */
  buttonId: string | undefined;
}

/** Names both serials if the code is restricted to a button other than `buttonId`. */
export function SerialMismatchBanner({
  setupCode,
  buttonId,
}: SerialMismatchBannerProps): ReactNode {
  const button = useButton(buttonId);
  const { targetSerial } = setupCode;
  if (!button || targetSerial === null || matchesSerial(setupCode, button.serial)) return null;

  const isMaskAmbiguous = maskSerial(targetSerial) === maskSerial(button.serial);
  const formatSerial = (serial: string): string => (isMaskAmbiguous ? serial : maskSerial(serial));
  return (
    <Banner
      icon={statusIcons.warning}
      title="For another button"
      message={`This code is for serial ${formatSerial(targetSerial)}. ${button.name} has serial ${formatSerial(button.serial)}.`}
    />
  );
}
