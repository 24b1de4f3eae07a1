import * as SecureStore from 'expo-secure-store'

import type { TokenStore } from '@/lib/interfaces/storage'

const KEY = 'kholi.token'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureTokens: TokenStore = {
  // Some Android phones lose the keystore's key, and then the person signs in again.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS)
}
