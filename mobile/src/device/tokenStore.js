import * as SecureStore from 'expo-secure-store';

const KEY = 'tallyshed.token';
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY, THIS_DEVICE),
  save: (token) => SecureStore.setItemAsync(KEY, token, THIS_DEVICE),
  clear: () => SecureStore.deleteItemAsync(KEY, THIS_DEVICE),
};
