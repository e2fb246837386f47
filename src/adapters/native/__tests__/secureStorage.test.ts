import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a value so that it is readable on a locked phone', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
