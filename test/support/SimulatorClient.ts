import {
  RelayClient,
  type DeviceState,
  type PairingFailure,
  type PressType,
} from '../../modules/relay';

/** `relay-harness` reads `batteryVoltage`, and `FakeRelay` the other two. */
interface SimulatedBattery {
  batteryVoltage?: number;
  batteryPercent?: number | null;
  isBatteryLow?: boolean;
}

export interface SimulatedButton extends SimulatedBattery {
  buttonId: string;
  /** A serial that starts with "D" is a Flic Duo. */
  serial: string;
}

/** `relay-harness` reads `scannerErrorCode`, and `FakeRelay` reads `pairingFailure`. */
export interface HeldButton extends SimulatedButton {
  scannerErrorCode?: number;
  pairingFailure?: PairingFailure;
}

export interface ButtonChanges extends SimulatedBattery {
  buttonId: string;
  isInRange?: boolean;
  isUnpaired?: boolean;
}

export interface SimulatedPress {
  buttonId: string;
  type: PressType;
  /** Greater than 0 for a press that the button buffered while it was disconnected. */
  ageSeconds?: number;
  buttonNumber?: number;
}

export interface ShownNotification {
  id: string;
  title: string;
  body: string;
  eventId?: string;
  buttonId?: string;
  sound: 'silent' | 'standard' | 'delivered';
  isTimeSensitive: boolean;
  /** False once the notification is removed or replaced. */
  isVisible: boolean;
}

export interface SystemState {
  isSuspended: boolean;
  /** The total time that this process has run in the background. */
  backgroundSeconds: number;
  uploadCount: number;
  isRefreshRequested: boolean;
}

/** The engine's interface, plus the `relay-harness` methods that simulate the hardware. */
export class SimulatorClient extends RelayClient {
  /** Adds a button that is already paired and connected. */
  async addButton(button: SimulatedButton): Promise<void> {
    await this.callMethod('addButton', button);
  }

  /** The current or next scan pairs `button`, or ends with its failure. */
  async holdButtonForPairing(button: HeldButton): Promise<void> {
    await this.callMethod('holdButtonForPairing', button);
  }

  async updateButton(changes: ButtonChanges): Promise<void> {
    await this.callMethod('updateButton', changes);
  }

  /** Resolves when the SDK callback would return. */
  async simulatePress(press: SimulatedPress): Promise<void> {
    await this.callMethod('simulatePress', press);
  }

  /** `relay-harness` only. Resolves to the monotonic time of the SDK callback, in milliseconds. */
  async simulateTimedPress(press: SimulatedPress): Promise<number> {
    return (await this.callMethod('simulateTimedPress', press)) as number;
  }

  /** `relay-harness` only. */
  async simulateButtonDown(buttonId: string): Promise<void> {
    await this.callMethod('simulateButtonDown', { buttonId });
  }

  /** `relay-harness` only. */
  async setForeground(isForeground: boolean): Promise<void> {
    await this.callMethod('setForeground', { isForeground });
  }

  /** `relay-harness` only. Resolves once the engine has the results of the due uploads. */
  async performUploads(): Promise<void> {
    await this.callMethod('performUploads');
  }

  /** `relay-harness` only. */
  async getSystemState(): Promise<SystemState> {
    return (await this.callMethod('getSystemState')) as SystemState;
  }

  async setBluetoothState(state: DeviceState['bluetoothState']): Promise<void> {
    await this.callMethod('setBluetoothState', { state });
  }

  async setNetworkAvailable(isAvailable: boolean): Promise<void> {
    await this.callMethod('setNetworkAvailable', { isAvailable });
  }

  async setSecret(key: string, value: string): Promise<void> {
    await this.callMethod('setSecret', { key, value });
  }

  /** Resolves to the whole simulated keychain. */
  async listSecrets(): Promise<Record<string, string>> {
    return (await this.callMethod('listSecrets')) as Record<string, string>;
  }

  /** `relay-harness` only. */
  async setKeychainLocked(isLocked: boolean): Promise<void> {
    await this.callMethod('setKeychainLocked', { isLocked });
  }

  /** `relay-harness --manual-clock` only. It does not await the requests that become due. */
  async advanceClock(seconds: number): Promise<void> {
    await this.callMethod('advanceClock', { seconds });
  }

  /** Resolves to every notification that this process has shown. */
  async listNotifications(): Promise<ShownNotification[]> {
    return (await this.callMethod('listNotifications')) as ShownNotification[];
  }
}
