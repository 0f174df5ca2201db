import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../ports/secureStore';

// iOS may start the app on a locked phone, as when an upload ends. By default it would then find no token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  get: getItemAsync,
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: deleteItemAsync,
};
