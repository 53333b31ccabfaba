import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { usePhoneState } from '../../store/selectors';
import { statusIcons } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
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
        <Notice
          icon={statusIcons.failure}
          title="Storage problem"
          message={storageErrorMessages[storageError]}
        >
          {storageError === 'corrupt' && <DeleteAllDataRow />}
        </Notice>
      )}
      {bluetoothState !== 'poweredOn' && bluetoothState !== 'unknown' && (
        <Notice
          icon={{ symbol: 'antenna.radiowaves.left.and.right.slash', color: 'failed' }}
          {...bluetoothMessages[bluetoothState]}
        >
          {bluetoothState === 'unauthorized' && (
            <ActionRow label="Open Settings" onPress={() => void system.openSettings()} />
          )}
        </Notice>
      )}
      {!isOnline && (
        <Notice icon={{ symbol: 'wifi.slash', color: 'waiting' }} title="No internet connection" />
      )}
    </>
  );
}
