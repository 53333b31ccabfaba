import { JSONRPCServer, type SimpleJSONRPCMethod } from 'json-rpc-2.0';
import type {
  Configuration,
  DeviceState,
  EventQuery,
  RelayChannel,
  ResendSelection,
  TestResult,
  Unsubscribe,
} from '../../modules/relay';
import type { SimulatedButton, SimulatedPress } from '../support/SimulatorClient';
import { FakeButtonManager } from './FakeButtonManager';
import { FakeConfigurationStore } from './FakeConfigurationStore';
import { FakeDeliveryQueue } from './FakeDeliveryQueue';
import { FakeEventLog, isFinished, type EventRecord } from './FakeEventLog';
import { FakeStatus } from './FakeStatus';
import { postToLoopback, type PostRequest } from './postToLoopback';

/**
 * Answers the engine's interface without Swift; drive it with a `SimulatorClient`. It has the basic
 * queue, retries and failure notification, in memory. Every other rule is in the engine alone.
 */
export class FakeRelay implements RelayChannel {
  private readonly listeners = new Set<(message: string) => void>();
  private readonly rpcServer = new JSONRPCServer({ errorListener: () => {} });
  private readonly store = new FakeConfigurationStore();
  private readonly buttonManager = new FakeButtonManager((state) =>
    this.emitMessage({ method: 'pairingChanged', params: state }),
  );
  private readonly eventLog = new FakeEventLog((changes) => {
    const noChanges = { changedEvents: [], deletedEventIds: [], hasUnlistedChanges: false };
    this.emitMessage({ method: 'eventsChanged', params: { ...noChanges, ...changes } });
    this.updateDeviceState();
  });
  private readonly status = new FakeStatus(this.store);
  private readonly queue: FakeDeliveryQueue;
  private emittedDeviceStateJson: string;

  constructor(postRequest: PostRequest = postToLoopback) {
    this.queue = new FakeDeliveryQueue(this.store, this.eventLog, this.status, postRequest);
    this.emittedDeviceStateJson = JSON.stringify(this.getDeviceState());
    const methods = this.createMethods();
    Object.entries(methods).forEach(([name, method]) => this.rpcServer.addMethod(name, method));
  }

  sendMessage(message: string): void {
    void this.rpcServer.receiveJSON(message).then((response) => {
      this.updateDeviceState();
      if (response) this.emitMessage(response);
    });
  }

  subscribeToMessages(listener: (message: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createMethods(): Record<string, SimpleJSONRPCMethod> {
    const { store, buttonManager, eventLog, status, queue } = this;
    return {
      getDeviceState: () => this.getDeviceState(),
      getConfiguration: () => store.configuration,
      setConfiguration: (configuration: Configuration) => {
        store.configuration = configuration;
        queue.drainQueue();
      },
      deleteUnusedSecrets: () => store.deleteUnusedSecrets(),
      startPairing: () => buttonManager.startScan(),
      stopPairing: () => buttonManager.stopScan(),
      forgetButton: ({ buttonId }: SimulatedButton) => buttonManager.pairedButtons.delete(buttonId),
      listEvents: (query: EventQuery) => ({ events: eventLog.listEvents(query) }),
      getEvent: ({ eventId }: { eventId: string }) => eventLog.records.get(eventId) ?? null,
      exportEvents: () => [...eventLog.records.values()].reverse(),
      sendTestEvent: (press: SimulatedPress) => this.sendTestEvent(press),
      resendEvents: (selection: ResendSelection) => ({ resentCount: this.resendEvents(selection) }),
      dismissFailures: ({ buttonId }: { buttonId?: string }) =>
        status.dismissFailures(({ event }) => !buttonId || event.buttonId === buttonId),
      clearEvents: () => eventLog.deleteFinishedEvents(),
      deleteAllData: () => {
        store.configuration = null;
        store.secrets.clear();
        buttonManager.pairedButtons.clear();
        eventLog.records.clear();
        queue.drainQueue();
      },

      // The simulated hardware.
      addButton: (button: SimulatedButton) => buttonManager.addButton(button),
      holdButtonForPairing: (button: SimulatedButton) => buttonManager.holdButtonForPairing(button),
      updateButton: (changes: { buttonId: string }) => buttonManager.updateButton(changes),
      simulatePress: (press: SimulatedPress) => this.recordPress(press),
      setBluetoothState: ({ state }: { state: DeviceState['bluetoothState'] }) =>
        buttonManager.setBluetoothState(state),
      setNetworkAvailable: ({ isAvailable }: { isAvailable: boolean }) => {
        status.isNetworkAvailable = isAvailable;
        queue.drainQueue();
      },
      setSecret: ({ key, value }: { key: string; value: string }) => store.secrets.set(key, value),
      listNotifications: () => status.notifications,
      listSecrets: () => Object.fromEntries(store.secrets),
    };
  }

  private getDeviceState(): DeviceState {
    const buttons = this.store.listButtons().map(({ id }) => ({
      ...this.buttonManager.getHardwareState(id),
      ...this.status.getDeliveryState(id, this.queue.listPendingRecords(id)),
    }));
    return { bluetoothState: this.buttonManager.bluetoothState, storageError: null, buttons };
  }

  private addEvent(press: SimulatedPress, isTest = false): EventRecord {
    const button = this.store.findButton(press.buttonId);
    if (!button) throw new Error(`buttonId "${press.buttonId}" is not in the configuration`);
    const { batteryPercent } = this.buttonManager.getHardwareState(button.id);
    return this.eventLog.addEvent({ ...button, batteryPercent }, press, isTest);
  }

  private recordPress(press: SimulatedPress): void {
    const { buttonId, type, ageSeconds } = press;
    this.buttonManager.updateButton({ buttonId, lastSeenAt: new Date().toISOString() });
    const button = this.store.findButton(buttonId);
    if (!button || button.binding?.eventsEnabled[type] === false) return;
    this.queue.enqueueEvent(this.addEvent(press), ageSeconds);
  }

  private async sendTestEvent(press: SimulatedPress): Promise<TestResult> {
    const record = this.addEvent(press, true);
    const responsePreview = (await this.queue.sendEvent(record)) ?? null;
    return { event: record.event, responsePreview, message: null };
  }

  private resendEvents(selection: ResendSelection): number {
    const records =
      'eventIds' in selection
        ? selection.eventIds.flatMap((eventId) => this.eventLog.records.get(eventId) ?? [])
        : this.status.listFailures(selection.buttonId);
    let resentCount = 0;
    for (const record of records) {
      const binding = this.store.findButton(record.event.buttonId)?.binding;
      if (!binding || !isFinished(record.event)) continue;
      record.event.bindingId = binding.id;
      this.status.dismissFailures((other) => other === record);
      this.queue.enqueueEvent(record);
      resentCount += 1;
    }
    return resentCount;
  }

  private updateDeviceState(): void {
    this.status.dismissFailures(
      ({ event }) => !this.eventLog.records.has(event.id) || !this.store.hasSameBinding(event),
    );
    const deviceState = this.getDeviceState();
    const deviceStateJson = JSON.stringify(deviceState);
    if (deviceStateJson === this.emittedDeviceStateJson) return;
    this.emittedDeviceStateJson = deviceStateJson;
    this.emitMessage({ method: 'deviceStateChanged', params: deviceState });
  }

  private emitMessage(message: object): void {
    const text = JSON.stringify({ jsonrpc: '2.0', ...message });
    this.listeners.forEach((listener) => listener(text));
  }
}
