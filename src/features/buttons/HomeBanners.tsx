import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { usePhoneState } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { ActionRow } from '../../ui/rows';
import { storageErrorMessages } from '../../ui/storageErrorMessages';
import { bluetoothMessages } from '../pairing/pairingMessages';
import { DeleteAllDataRow } from '../settings/DeleteAllDataRow';

export function HomeBanners(): ReactNode {
  const { system } = useServices();
  const { bluetoothState, storageError, isOnline } = usePhoneState();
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
      {bluetoothState !== 'poweredOn' && bluetoothState !== 'unknown' && (
        <Banner
          icon={{ symbol: 'antenna.radiowaves.left.and.right.slash', color: 'failed' }}
          {...bluetoothMessages[bluetoothState]}
        >
          {bluetoothState === 'unauthorized' && (
            <ActionRow label="Open Settings" onPress={() => void system.openSettings()} />
          )}
        </Banner>
      )}
      {!isOnline && (
        <Banner icon={{ symbol: 'wifi.slash', color: 'waiting' }} title="No internet connection" />
      )}
    </>
  );
}
