import { createStore } from 'tinybase/store';
import {
  getStorageErrorCode,
  type Configuration,
  type DeviceState,
  type EventChanges,
  type RelayClient,
  type StorageErrorCode,
  type Unsubscribe,
} from '../../modules/relay';
import type { SystemServices } from '../services/Services';
import { EventCache } from './EventCache';
import { SerialQueue } from './SerialQueue';
import { replaceTable } from './replaceTable';

export type LoadState =
  { status: 'loading' | 'loaded' } | { status: 'failed'; storageError: StorageErrorCode };

export type PhoneState = Omit<DeviceState, 'buttons'> & { isOnline: boolean };

export const initialConfiguration: Configuration = {
  settings: {
    notifyOnFailure: true,
    notifyOnDelivery: false,
    retentionDays: 7,
    firstRunDone: false,
  },
  buttons: [],
};

/** The TinyBase store that screens read. The engine is its persistence. */
export class AppStore {
  readonly store = createStore().setValues({
    loadState: { status: 'loading' } satisfies LoadState,
    isOnline: true,
  });
  readonly eventCache: EventCache;
  private readonly actionQueue = new SerialQueue();
  /** Null until it has been read, so that an unreadable configuration is never overwritten. */
  private configuration: Configuration | null = null;
  private deviceStateVersion = 0;

  constructor(private readonly relay: RelayClient) {
    this.eventCache = new EventCache(this.store, relay);
  }

  /** Loads the store, and keeps it current until the returned function is called. */
  startSync(system: SystemServices): Unsubscribe {
    const subscriptions = [
      this.relay.subscribeToDeviceState((state) => this.writeDeviceState(state)),
      this.relay.subscribeToEvents((changes) => this.applyEventChanges(changes)),
      system.subscribeToNetwork((isOnline) => this.store.setValue('isOnline', isOnline)),
      system.subscribeToAppState((appState) => {
        if (appState === 'active') void this.loadFromEngine();
      }),
    ];
    void this.loadFromEngine();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Never rejects: the `loadState` value reports the outcome. */
  loadFromEngine(): Promise<void> {
    return this.actionQueue.runTask(() => this.readEngineState());
  }

  /**
   * Saves the configuration that `getNextConfiguration` returns, and only then shows it. Updates
   * run one at a time, so `getNextConfiguration` may write the secrets that its result references.
   */
  updateConfiguration(
    getNextConfiguration: (current: Configuration) => Configuration | Promise<Configuration>,
  ): Promise<void> {
    return this.actionQueue.runTask(async () => {
      if (!this.configuration) throw new Error('The configuration has not been loaded');
      try {
        const nextConfiguration = await getNextConfiguration(this.configuration);
        await this.relay.setConfiguration(nextConfiguration);
        this.writeConfiguration(nextConfiguration);
        void this.loadLastEvents();
      } finally {
        await this.deleteUnusedSecrets();
      }
    });
  }

  deleteAllData(): Promise<void> {
    return this.actionQueue.runTask(async () => {
      try {
        await this.relay.deleteAllData();
      } finally {
        // A failed deletion can be partial, so the engine is read in either case.
        await this.readEngineState();
      }
    });
  }

  private async readEngineState(): Promise<void> {
    try {
      const [configuration] = await Promise.all([
        this.relay.getConfiguration(),
        this.readDeviceState(),
      ]);
      this.writeConfiguration(configuration ?? initialConfiguration);
      await Promise.all([this.eventCache.reloadEvents(), this.eventCache.loadLastEvents()]);
    } catch (error) {
      this.configuration = null;
      this.writeLoadState({
        status: 'failed',
        storageError: getStorageErrorCode(error) ?? 'ioError',
      });
      return;
    }
    this.writeLoadState({ status: 'loaded' });
    await this.deleteUnusedSecrets();
  }

  private async readDeviceState(): Promise<void> {
    const requestedVersion = this.deviceStateVersion;
    const state = await this.relay.getDeviceState();
    // A notification that arrived meanwhile can be newer than `state`.
    if (this.deviceStateVersion === requestedVersion) this.writeDeviceState(state);
  }

  private applyEventChanges(changes: EventChanges): void {
    this.eventCache.applyChanges(changes);
    if (changes.deletedEventIds.length > 0) void this.loadLastEvents();
  }

  /** A failure is ignored: the engine reports it as `DeviceState.storageError`. */
  private async loadLastEvents(): Promise<void> {
    await this.eventCache.loadLastEvents().catch(() => {});
  }

  /** A failure is ignored: it does not undo a save, and the next action or launch tries again. */
  private async deleteUnusedSecrets(): Promise<void> {
    await this.relay.deleteUnusedSecrets().catch(() => {});
  }

  private writeLoadState(loadState: LoadState): void {
    this.store.setValue('loadState', loadState);
  }

  private writeConfiguration(configuration: Configuration): void {
    this.configuration = configuration;
    this.store.transaction(() => {
      this.store.setValue('settings', configuration.settings);
      replaceTable(
        this.store,
        'buttons',
        configuration.buttons.map((button) => [button.id, button]),
      );
    });
  }

  private writeDeviceState({ buttons, bluetoothState, storageError }: DeviceState): void {
    this.deviceStateVersion += 1;
    this.store.transaction(() => {
      this.store.setPartialValues({ bluetoothState, storageError });
      replaceTable(
        this.store,
        'buttonStates',
        buttons.map((state) => [state.id, state]),
      );
    });
  }
}
