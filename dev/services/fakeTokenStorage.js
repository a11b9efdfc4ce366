import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev:sessionToken';

export const createFakeTokenStorage = () => ({
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
});
