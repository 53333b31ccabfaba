import type { ButtonState } from '../../../modules/relay';
import type { IconLabelProps } from '../../ui/IconLabel';

export const bluetoothMessages = {
  poweredOff: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth in Control Center or Settings, then come back to Button Relay.',
  },
  unauthorized: {
    title: "Bluetooth isn't allowed",
    message: 'Allow Button Relay to use Bluetooth in Settings.',
  },
  unsupported: {
    title: "Bluetooth isn't available",
    message: "This device can't connect to Bluetooth buttons.",
  },
};

export const connectionLabels: Record<ButtonState['connectionState'], IconLabelProps> = {
  connected: {
    symbol: 'antenna.radiowaves.left.and.right',
    color: 'secondaryText',
    label: 'Connected',
  },
  connecting: {
    symbol: 'antenna.radiowaves.left.and.right.slash',
    color: 'waiting',
    label: 'Connecting',
  },
  disconnected: {
    symbol: 'antenna.radiowaves.left.and.right.slash',
    color: 'failed',
    label: 'Disconnected',
  },
};

/** Returns null before the first battery sample. */
export function getBatteryLabel({
  batteryPercent,
  isBatteryLow,
}: ButtonState): IconLabelProps | null {
  if (batteryPercent === null) return null;
  if (isBatteryLow)
    return { symbol: 'battery.25', color: 'failed', label: `${batteryPercent}% (low)` };
  const symbol = batteryPercent < 50 ? 'battery.25' : 'battery.100';
  return { symbol, color: 'secondaryText', label: `${batteryPercent}%` };
}
