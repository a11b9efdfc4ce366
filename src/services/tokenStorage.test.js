import * as SecureStore from 'expo-secure-store';

import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const tokenStorage = createTokenStorage();

beforeEach(() => tokenStorage.writeToken('token'));

test('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

test('deletes the token', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('writes the token so that a locked iPhone can read it', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
