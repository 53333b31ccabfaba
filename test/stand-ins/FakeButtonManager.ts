import type { ButtonState, DeviceState, PairingFailure, PairingState } from '../../modules/relay';
import type { ButtonChanges, HeldButton, SimulatedButton } from '../support/SimulatorClient';

type BluetoothState = DeviceState['bluetoothState'];
type PairedButton = ButtonChanges & { lastSeenAt?: string };
type ConnectionKey = 'connectionState' | 'isPairingLost' | 'buttonProblem' | 'lastSeenAt';
export type HardwareKey = ConnectionKey | 'batteryPercent' | 'isBatteryLow';

const bluetoothFailures: Partial<Record<BluetoothState, PairingFailure>> = {
  poweredOff: 'bluetoothOff',
  unauthorized: 'bluetoothUnauthorized',
  unsupported: 'bluetoothUnsupported',
};

/** The Bluetooth state, the paired buttons and the scan. */
export class FakeButtonManager {
  bluetoothState: BluetoothState = 'poweredOn';
  readonly pairedButtons = new Map<string, PairedButton>();
  private heldButton: HeldButton | null = null;
  private scanStep: PairingState['step'] | null = null;

  constructor(private readonly onPairingChanged: (state: PairingState) => void) {}

  addButton(button: SimulatedButton): void {
    const lastSeenAt = new Date().toISOString();
    this.pairedButtons.set(button.buttonId, { ...button, isInRange: true, lastSeenAt });
  }

  updateButton(changes: PairedButton): void {
    const button = this.pairedButtons.get(changes.buttonId);
    if (!button) throw new Error(`buttonId "${changes.buttonId}" is not a paired button`);
    Object.assign(button, changes);
  }

  getHardwareState(buttonId: string): Pick<ButtonState, HardwareKey> {
    const button = this.pairedButtons.get(buttonId);
    const isPairingLost = !button || button.isUnpaired === true;
    let buttonProblem: ButtonState['buttonProblem'] = button?.isInRange ? null : 'notConnected';
    if (isPairingLost) buttonProblem = 'pairingLost';
    if (bluetoothFailures[this.bluetoothState]) buttonProblem = 'bluetoothUnavailable';
    const unconnectedState = buttonProblem === 'notConnected' ? 'connecting' : 'disconnected';
    return {
      connectionState: buttonProblem ? unconnectedState : 'connected',
      isPairingLost,
      buttonProblem,
      batteryPercent: button?.batteryPercent ?? null,
      isBatteryLow: button?.isBatteryLow ?? false,
      lastSeenAt: button?.lastSeenAt ?? null,
    };
  }

  setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
    this.continueScan();
  }

  holdButtonForPairing(button: HeldButton): void {
    this.heldButton = button;
    this.continueScan();
  }

  startScan(): void {
    this.scanStep = 'idle';
    this.continueScan();
  }

  stopScan(): void {
    if (this.scanStep) this.finishScan({ step: 'idle' });
  }

  private continueScan(): void {
    if (!this.scanStep) return;
    const button = this.heldButton;
    const failure = bluetoothFailures[this.bluetoothState] ?? button?.pairingFailure;
    if (failure) return this.finishScan({ step: 'failed', failure });
    const step = this.bluetoothState === 'unknown' ? 'waitingForBluetooth' : 'searching';
    if (step !== this.scanStep) this.onPairingChanged({ step });
    this.scanStep = step;
    if (!button || step !== 'searching') return;
    this.onPairingChanged({ step: 'connecting' });
    this.onPairingChanged({ step: 'verifying' });
    this.addButton(button);
    this.finishScan({ step: 'paired', buttonId: button.buttonId, serial: button.serial });
  }

  private finishScan(state: PairingState): void {
    this.scanStep = null;
    this.heldButton = null;
    this.onPairingChanged(state);
  }
}
