import type { ButtonState, DeviceState, PairingFailure, PairingState } from '../../modules/relay';
import type { SimulatedButton } from '../support/SimulatorClient';

type BluetoothState = DeviceState['bluetoothState'];
type HeldButton = SimulatedButton & { scannerErrorCode?: number };
type HardwareState = Pick<
  ButtonState,
  'connectionState' | 'isPairingLost' | 'batteryPercent' | 'isBatteryLow' | 'lastSeenAt'
>;

interface PairedButton {
  batteryVoltage: number;
  isInRange: boolean;
  isUnpaired: boolean;
  lastSeenAt: string;
}

const bluetoothFailures: Partial<Record<BluetoothState, PairingFailure>> = {
  poweredOff: 'bluetoothOff',
  unauthorized: 'bluetoothUnauthorized',
  unsupported: 'bluetoothUnsupported',
};

/** By `FLICButtonScannerErrorCode`. Any other code is `connectionFailed`. */
const scannerFailures: Record<number, PairingFailure> = {
  1: 'bluetoothOff',
  2: 'notFound',
  3: 'staleSystemPairing',
  4: 'pairingDeclined',
  6: 'lockedToAnotherBrand',
  8: 'verificationFailed',
  9: 'verificationFailed',
  10: 'connectedToAnotherDevice',
  11: 'tooManyApps',
  17: 'connectionLimitReached',
  18: 'verificationFailed',
  19: 'notFound',
};

/** The button maker's mapping: each range of millivolts holds a share of the charge. */
const batteryRanges = [
  { from: 2100, to: 2440, percent: 6 },
  { from: 2440, to: 2740, percent: 12 },
  { from: 2740, to: 2900, percent: 24 },
  { from: 2900, to: 3000, percent: 58 },
];
const lowBatteryVoltage = 2.65;

function getBatteryPercent(voltage: number): number {
  const millivolts = Math.round(voltage * 1000);
  let totalPercent = 0;
  for (const { from, to, percent } of batteryRanges) {
    totalPercent += (percent * Math.max(0, Math.min(millivolts, to) - from)) / (to - from);
  }
  return Math.trunc(totalPercent);
}

/** The Bluetooth state, the paired buttons and the scan. */
export class FakeButtonManager {
  bluetoothState: BluetoothState = 'poweredOn';
  readonly pairedButtons = new Map<string, PairedButton>();
  private heldButton: HeldButton | null = null;
  private isScanning = false;

  constructor(private readonly onPairingChanged: (state: PairingState) => void) {}

  addButton({ buttonId, batteryVoltage = 0 }: SimulatedButton): void {
    const lastSeenAt = new Date().toISOString();
    this.pairedButtons.set(buttonId, {
      batteryVoltage,
      isInRange: true,
      isUnpaired: false,
      lastSeenAt,
    });
  }

  updateButton({ buttonId, ...changes }: { buttonId: string } & Partial<PairedButton>): void {
    Object.assign(this.getButton(buttonId), changes);
  }

  /** Throws if the button is not paired. */
  getButton(buttonId: string): PairedButton {
    const button = this.pairedButtons.get(buttonId);
    if (!button) throw new Error(`buttonId "${buttonId}" is not a paired button`);
    return button;
  }

  getHardwareState(buttonId: string): HardwareState {
    const button = this.pairedButtons.get(buttonId);
    const isPairingLost = button?.isUnpaired ?? true;
    const voltage = button?.batteryVoltage ?? 0;
    let connectionState: ButtonState['connectionState'] = 'disconnected';
    if (this.bluetoothState === 'poweredOn' && !isPairingLost) {
      connectionState = button?.isInRange ? 'connected' : 'connecting';
    }
    return {
      connectionState,
      isPairingLost,
      batteryPercent: voltage > 0 ? getBatteryPercent(voltage) : null,
      isBatteryLow: voltage > 0 && voltage < lowBatteryVoltage,
      lastSeenAt: button?.lastSeenAt ?? null,
    };
  }

  setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
    if (this.isScanning) this.startScan();
  }

  holdButtonForPairing(button: HeldButton): void {
    this.heldButton = button;
    if (this.isScanning && this.bluetoothState === 'poweredOn') this.pairHeldButton();
  }

  startScan(): void {
    this.isScanning = true;
    const failure = bluetoothFailures[this.bluetoothState];
    if (failure) {
      this.finishScan({ step: 'failed', failure });
    } else if (this.bluetoothState === 'unknown') {
      this.onPairingChanged({ step: 'waitingForBluetooth' });
    } else {
      this.onPairingChanged({ step: 'searching' });
      this.pairHeldButton();
    }
  }

  stopScan(): void {
    if (this.isScanning) this.finishScan({ step: 'idle' });
  }

  private pairHeldButton(): void {
    const button = this.heldButton;
    if (!button) return;
    this.heldButton = null;
    if (button.scannerErrorCode !== undefined) {
      const failure = scannerFailures[button.scannerErrorCode] ?? 'connectionFailed';
      this.finishScan({ step: 'failed', failure });
      return;
    }
    this.onPairingChanged({ step: 'connecting' });
    this.onPairingChanged({ step: 'verifying' });
    this.addButton(button);
    this.finishScan({ step: 'paired', buttonId: button.buttonId, serial: button.serial });
  }

  private finishScan(state: PairingState): void {
    this.isScanning = false;
    this.onPairingChanged(state);
  }
}
