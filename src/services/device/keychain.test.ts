import * as SecureStore from 'expo-secure-store';
import { keychain } from './keychain';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes a secret that is readable while locked, on this device only', async () => {
  await keychain.setSecret('b1.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('b1.token', 'secret', {
    keychainService: 'button-relay',
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('reads a secret from the service to which it writes', async () => {
  await keychain.getSecret('b1.token');

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(
    'b1.token',
    expect.objectContaining({ keychainService: 'button-relay' }),
  );
});
