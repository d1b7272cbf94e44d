import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, token: string): Promise<void> => SecureStore.setItemAsync(key, token, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};

export type TokenStore = typeof tokenStore;
