import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../storage';

// The default, WHEN_UNLOCKED, makes reads throw in the location task of a locked phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
