import type { KeyValueStorage, TokenStore } from '@/lib/interfaces/storage'

const TOKEN = 'preview:token'

/** Session storage belongs to one tab, so each tab is its own phone. */
export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key)
}

export const tabTokens: TokenStore = {
  read: () => tabStorage.getItem(TOKEN),
  write: (token) => tabStorage.setItem(TOKEN, token),
  clear: () => tabStorage.removeItem(TOKEN)
}
