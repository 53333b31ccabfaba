import { ScreenFixture } from '../../test/app/ScreenFixture';
import { AppStore } from './AppStore';

let app: ScreenFixture;
let appStore: AppStore;
beforeEach(async () => {
  app = new ScreenFixture();
  appStore = new AppStore(app.relay);
  await app.seedBoundButton();
});

function addRetentionDay() {
  return appStore.updateConfiguration(async (current) => ({
    ...current,
    settings: { ...current.settings, retentionDays: current.settings.retentionDays + 1 },
  }));
}

const getRetentionDays = () => appStore.store.getValue('retentionDays');

test('concurrent updates each start from the previous result', async () => {
  await appStore.loadFromEngine();

  await Promise.all([addRetentionDay(), addRetentionDay(), addRetentionDay()]);

  expect(getRetentionDays()).toBe(10);
});

test('a failed update does not affect the next one', async () => {
  await appStore.loadFromEngine();
  app.channel.failMethod('setConfiguration');
  await expect(addRetentionDay()).rejects.toThrow('diskFull');
  app.channel.clearMethodFailure('setConfiguration');

  await addRetentionDay();

  expect(getRetentionDays()).toBe(8);
});

test('a failed secret cleanup does not fail a saved update', async () => {
  app.channel.failMethod('deleteUnusedSecrets');
  await appStore.loadFromEngine();

  await addRetentionDay();

  expect(getRetentionDays()).toBe(8);
});

test('loading deletes a secret that a crash left unreferenced', async () => {
  await app.relay.setSecret('orphan.token', 'secret');

  await appStore.loadFromEngine();

  expect(Object.keys(await app.relay.listSecrets())).not.toContain('orphan.token');
});

test('a device state that arrives during loading is not overwritten by an older one', async () => {
  app.channel.transformResults('getDeviceState', (state) => {
    app.channel.emitNotification('deviceStateChanged', { ...state, bluetoothState: 'poweredOff' });
    return state;
  });
  appStore.startSync(app.phone.system);

  await appStore.loadFromEngine();

  expect(appStore.store.getValue('bluetoothState')).toBe('poweredOff');
});

describe('after the configuration failed to load', () => {
  beforeEach(async () => {
    app.channel.failMethod('getConfiguration', 'locked');
    await appStore.loadFromEngine();
  });

  test('an update is refused', async () => {
    await expect(addRetentionDay()).rejects.toThrow('has not been loaded');
  });

  test('no secret is deleted', () => {
    expect(app.channel.listCalls('deleteUnusedSecrets')).toEqual([]);
  });
});
