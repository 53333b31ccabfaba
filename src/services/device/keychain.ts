import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../Services';

// The engine reads these items while the phone is locked; see KeychainSecretStore.swift.
const options: SecureStore.SecureStoreOptions = {
  keychainService: 'button-relay',
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychain: Keychain = {
  getSecret: (key) => SecureStore.getItemAsync(key, options),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
};
