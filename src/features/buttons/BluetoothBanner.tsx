import type { ReactNode } from 'react';
import { usePhoneState } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { bluetoothMessages } from './buttonLabels';

/** Renders nothing while Bluetooth is on, or before the permission prompt. */
export function BluetoothBanner(): ReactNode {
  const { bluetoothState } = usePhoneState();
  if (bluetoothState === 'poweredOn' || bluetoothState === 'unknown') return null;
  return (
    <Banner
      icon={{ symbol: 'antenna.radiowaves.left.and.right.slash', color: 'failed' }}
      {...bluetoothMessages[bluetoothState]}
    >
      {bluetoothState === 'unauthorized' && <OpenSettingsRow />}
    </Banner>
  );
}
