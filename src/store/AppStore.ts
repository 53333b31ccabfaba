import { createStore } from 'tinybase/store/with-schemas';
import {
  getStorageErrorCode,
  type Configuration,
  type DeviceState,
  type RelayClient,
  type Unsubscribe,
} from '../../modules/relay';
import type { SystemServices } from '../services/Services';
import { SerialQueue } from './SerialQueue';
import { valuesSchema } from './schema';

export const initialConfiguration: Configuration = {
  settings: {
    notifyOnFailure: valuesSchema.notifyOnFailure.default,
    notifyOnDelivery: valuesSchema.notifyOnDelivery.default,
    retentionDays: valuesSchema.retentionDays.default,
    firstRunDone: valuesSchema.firstRunDone.default,
  },
  buttons: [],
};

/** The TinyBase store that screens read. The engine is its persistence. */
export class AppStore {
  readonly store = createStore().setValuesSchema(valuesSchema);
  private readonly actionQueue = new SerialQueue();
  /** Null until it has been read, so that an unreadable configuration is never overwritten. */
  private configuration: Configuration | null = null;
  private deviceStateVersion = 0;

  constructor(private readonly relay: RelayClient) {}

  /** Loads the store, and keeps it current until the returned function is called. */
  startSync(system: SystemServices): Unsubscribe {
    const subscriptions = [
      this.relay.subscribeToDeviceState((state) => this.writeDeviceState(state)),
      system.subscribeToNetwork((isOnline) => this.store.setValue('isOnline', isOnline)),
      system.subscribeToAppState((appState) => {
        if (appState === 'active') void this.loadFromEngine();
      }),
    ];
    void this.loadFromEngine();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Never rejects: the store's values report the outcome. */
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
        this.configuration = null;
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
    } catch (error) {
      const storageError = getStorageErrorCode(error) ?? 'ioError';
      // Open screens stay mounted: the configuration that they show is still the saved one.
      if (this.configuration) this.store.setValue('storageError', storageError);
      else this.store.setPartialValues({ loadStatus: 'failed', loadError: storageError });
      return;
    }
    this.store.setValue('loadStatus', 'loaded');
    await this.deleteUnusedSecrets();
  }

  private async readDeviceState(): Promise<void> {
    const requestedVersion = this.deviceStateVersion;
    const state = await this.relay.getDeviceState();
    // A notification that arrived meanwhile can be newer than `state`.
    if (this.deviceStateVersion === requestedVersion) this.writeDeviceState(state);
  }

  /** A failure is ignored: it does not undo a save, and the next action or launch tries again. */
  private async deleteUnusedSecrets(): Promise<void> {
    await this.relay.deleteUnusedSecrets().catch(() => {});
  }

  private writeConfiguration(configuration: Configuration): void {
    this.configuration = configuration;
    this.store.setPartialValues({ ...configuration.settings, buttons: configuration.buttons });
  }

  private writeDeviceState({ buttons, ...phoneState }: DeviceState): void {
    this.deviceStateVersion += 1;
    // The engine reports no buttons while it cannot read its database. They still exist.
    const isUnreadable = phoneState.storageError !== null && buttons.length === 0;
    const buttonStates = isUnreadable ? this.store.getValue('buttonStates') : buttons;
    this.store.setPartialValues({ ...phoneState, buttonStates });
  }
}
