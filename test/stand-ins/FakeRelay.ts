import { JSONRPCServer, type SimpleJSONRPCMethod } from 'json-rpc-2.0';
import type {
  ButtonConfiguration,
  Configuration,
  DeviceState,
  EventDetail,
  EventQuery,
  PressType,
  RelayChannel,
  ResendSelection,
  TestResult,
  Unsubscribe,
} from '../../modules/relay';
import type { SimulatedButton, SimulatedPress } from '../support/SimulatorClient';
import { FakeButtonManager } from './FakeButtonManager';
import { FakeConfigurationStore } from './FakeConfigurationStore';
import { createHeaders, FakeDeliveryQueue } from './FakeDeliveryQueue';
import { FakeEventLog, isFinished } from './FakeEventLog';
import { postToLoopback, type PostRequest } from './postToLoopback';

/**
 * Answers the engine's interface without Swift; drive it with a `SimulatorClient`. It holds events
 * in memory, waits while offline, and posts each event once. Retries, expiry, persistence, alerts
 * and the optional setup-code fields exist in the engine alone.
 */
export class FakeRelay implements RelayChannel {
  private readonly listeners = new Set<(message: string) => void>();
  private readonly rpcServer = new JSONRPCServer({ errorListener: () => {} });
  private readonly store = new FakeConfigurationStore();
  private readonly buttonManager = new FakeButtonManager((state) =>
    this.emitNotification('pairingChanged', state),
  );
  private readonly eventLog = new FakeEventLog((changes) => {
    this.emitNotification('eventsChanged', changes);
    this.emitDeviceStateIfChanged();
  });
  private readonly queue: FakeDeliveryQueue;
  private emittedDeviceStateJson: string;

  constructor(postRequest: PostRequest = postToLoopback) {
    this.queue = new FakeDeliveryQueue(this.store, this.eventLog, postRequest);
    this.emittedDeviceStateJson = JSON.stringify(this.getDeviceState());
    const methods = { ...this.createEngineMethods(), ...this.createHardwareMethods() };
    Object.entries(methods).forEach(([name, method]) => this.rpcServer.addMethod(name, method));
  }

  sendMessage(message: string): void {
    void this.rpcServer.receiveJSON(message).then((response) => {
      this.emitDeviceStateIfChanged();
      if (response) this.emitMessage(response);
    });
  }

  subscribeToMessages(listener: (message: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createEngineMethods(): Record<string, SimpleJSONRPCMethod> {
    const { store, buttonManager, eventLog, queue } = this;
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
      forgetButton: ({ buttonId }: { buttonId: string }) => {
        buttonManager.pairedButtons.delete(buttonId);
      },
      listEvents: (query: EventQuery) => ({ events: eventLog.listEvents(query) }),
      getEvent: ({ eventId }: { eventId: string }) => this.getEvent(eventId),
      sendTestEvent: ({ buttonId, type }: SimulatedPress) => this.sendTestEvent(buttonId, type),
      resendEvents: (selection: ResendSelection) => ({ resentCount: this.resendEvents(selection) }),
      clearEvents: () => eventLog.deleteFinishedEvents(),
      deleteAllData: () => {
        store.configuration = null;
        store.secrets.clear();
        buttonManager.pairedButtons.clear();
        eventLog.records.clear();
        queue.drainQueue();
      },
    };
  }

  private createHardwareMethods(): Record<string, SimpleJSONRPCMethod> {
    const { store, buttonManager, queue } = this;
    return {
      addButton: (button: SimulatedButton) => buttonManager.addButton(button),
      holdButtonForPairing: (button: SimulatedButton) => buttonManager.holdButtonForPairing(button),
      updateButton: (changes: { buttonId: string }) => buttonManager.updateButton(changes),
      simulatePress: (press: SimulatedPress) => this.recordPress(press),
      setBluetoothState: ({ state }: { state: DeviceState['bluetoothState'] }) =>
        buttonManager.setBluetoothState(state),
      setNetworkAvailable: ({ isAvailable }: { isAvailable: boolean }) => {
        queue.isNetworkAvailable = isAvailable;
        queue.drainQueue();
      },
      setSecret: ({ key, value }: { key: string; value: string }) => {
        store.secrets.set(key, value);
      },
      listSecrets: () => Object.fromEntries(store.secrets),
    };
  }

  private getDeviceState(): DeviceState {
    const buttons = this.store.listButtons().map(({ id }) => {
      const pendingEvents = this.queue.listPendingEvents(id);
      const [nextEvent] = pendingEvents;
      return {
        id,
        ...this.buttonManager.getHardwareState(id),
        pendingCount: pendingEvents.length,
        waitReason: nextEvent?.errorCode ?? null,
        nextAttemptAt: null,
        buttonProblem: null,
        serverProblem: null,
        hasDelivered: false,
        hasExchangedSecrets: false,
        expiresAt: null,
        outstandingPressCount: 0,
        resendablePressCount: 0,
        latestFailure: null,
      };
    });
    return { bluetoothState: this.buttonManager.bluetoothState, storageError: null, buttons };
  }

  private getBatteryPercent(button: ButtonConfiguration): number | null {
    return this.buttonManager.getHardwareState(button.id).batteryPercent;
  }

  private recordPress({ buttonId, type, ageSeconds }: SimulatedPress): void {
    this.buttonManager.getButton(buttonId).lastSeenAt = new Date().toISOString();
    const button = this.store.findButton(buttonId);
    if (!button || button.binding?.eventsEnabled[type] === false) return;
    const batteryPercent = this.getBatteryPercent(button);
    this.queue.enqueueEvent(this.eventLog.addEvent({ button, batteryPercent, type, ageSeconds }));
  }

  private async sendTestEvent(buttonId: string, testType: PressType): Promise<TestResult> {
    const button = this.store.findButton(buttonId);
    if (!button) throw new Error(`buttonId "${buttonId}" is not in the configuration`);
    const batteryPercent = this.getBatteryPercent(button);
    const record = this.eventLog.addEvent({ button, batteryPercent, type: 'test', testType });
    const responsePreview = await this.queue.sendEvent(record);
    return { event: record.event, responsePreview, message: null };
  }

  private getEvent(eventId: string): EventDetail | null {
    const record = this.eventLog.records.get(eventId);
    if (!record) return null;
    const { event, body, attempts } = record;
    const binding = this.store.findBinding(event);
    const headers = createHeaders(eventId, binding?.tokenRef ? '[redacted]' : undefined);
    return { event, request: { host: binding?.host ?? null, headers, body }, attempts };
  }

  private resendEvents(selection: ResendSelection): number {
    let resentCount = 0;
    for (const record of this.eventLog.records.values()) {
      const { event } = record;
      const isSelected =
        'eventIds' in selection
          ? selection.eventIds.includes(event.id)
          : event.status === 'failed' && event.buttonId === (selection.buttonId ?? event.buttonId);
      const binding = this.store.findButton(event.buttonId)?.binding;
      if (!isSelected || !isFinished(event) || !binding) continue;
      event.bindingId = binding.id;
      this.queue.enqueueEvent(record);
      resentCount += 1;
    }
    return resentCount;
  }

  private emitDeviceStateIfChanged(): void {
    const deviceState = this.getDeviceState();
    const deviceStateJson = JSON.stringify(deviceState);
    if (deviceStateJson === this.emittedDeviceStateJson) return;
    this.emittedDeviceStateJson = deviceStateJson;
    this.emitNotification('deviceStateChanged', deviceState);
  }

  private emitNotification(method: string, params: object): void {
    this.emitMessage({ jsonrpc: '2.0', method, params });
  }

  private emitMessage(message: object): void {
    const text = JSON.stringify(message);
    this.listeners.forEach((listener) => listener(text));
  }
}
