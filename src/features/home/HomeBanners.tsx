import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../services/usePermission';
import { usePhoneState, useSettings } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { ActionRow } from '../../ui/rows';
import { storageErrorMessages } from '../../ui/storageErrorMessages';
import { BluetoothBanner } from '../buttons/BluetoothBanner';
import { DeleteAllDataRow } from '../settings/DeleteAllDataRow';

export function HomeBanners(): ReactNode {
  const { storageError, isOnline } = usePhoneState();
  return (
    <>
      {storageError && (
        <Banner
          icon={statusIcons.failure}
          title="Storage problem"
          message={storageErrorMessages[storageError]}
        >
          {storageError === 'corrupt' && <DeleteAllDataRow />}
        </Banner>
      )}
      <BluetoothBanner />
      {!isOnline && (
        <Banner icon={{ symbol: 'wifi.slash', color: 'waiting' }} title="No internet connection" />
      )}
      <NotificationsBanner />
    </>
  );
}

function NotificationsBanner(): ReactNode {
  const { status, requestPermission } = usePermission(useServices().notifications);
  // The first setup shows the permission prompt, and the app can end before it is answered.
  const isUnanswered = useSettings().firstRunDone && status === 'undetermined';
  if (status !== 'denied' && !isUnanswered) return null;
  return (
    <Banner
      icon={statusIcons.warning}
      title="Notifications are off"
      message="You won't be told when a press doesn't arrive."
    >
      {isUnanswered ? (
        <ActionRow label="Allow notifications" onPress={() => void requestPermission()} />
      ) : (
        <OpenSettingsRow />
      )}
    </Banner>
  );
}
