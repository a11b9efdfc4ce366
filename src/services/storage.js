import AsyncStorage from '@react-native-async-storage/async-storage';

// A change to the shape of a stored value needs a new version and a migration of the old keys.
const FORMAT_VERSION = 'v1';

/** Returns the key of a value that survives sign-out. */
export const getDeviceKey = (name) => `${FORMAT_VERSION}:device:${name}`;

/** Returns the key of a value that sign-out removes. */
export const getUserKey = (userId, name) => `${FORMAT_VERSION}:user:${userId}:${name}`;

/** Returns null when `key` has no value. */
export const readValue = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const writeValue = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

export const removeValue = (key) => AsyncStorage.removeItem(key);

export const listKeys = async (prefix) => {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
};

export const removeUserValues = async (userId) =>
  AsyncStorage.multiRemove(await listKeys(getUserKey(userId, '')));
