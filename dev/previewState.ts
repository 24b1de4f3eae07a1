import type { BrowserContext } from '@playwright/test'

import type { addresses as previewAddresses } from '@/dev/app/addresses'
import type { Me } from '@/domain/contracts/account'

type StorageEntries = Record<string, string>

/** Builds the storage of a signed-in preview. `me` is null until onboarding is complete. */
export function buildSessionEntries(token: string, userId: string, me: Me | null): StorageEntries {
  const session = { stage: me ? 'member' : 'onboarding', userId, me, _persist: { version: 1 } }
  // redux-persist serialises each field, and then the whole slice.
  const fields = Object.entries(session).map(([key, value]) => [key, JSON.stringify(value)])
  return { 'preview:token': token, 'kholi:session': JSON.stringify(Object.fromEntries(fields)) }
}

/** Points the preview at `addresses`, and writes `entries` to its storage on the first load. */
export async function injectPreviewState(
  context: BrowserContext,
  addresses: typeof previewAddresses,
  entries: StorageEntries
): Promise<void> {
  await context.addInitScript(
    (state) => {
      if (location.protocol !== 'http:') return
      Object.assign(globalThis, { kholiAddresses: state.addresses })
      if (sessionStorage.length === 0) Object.assign(sessionStorage, state.entries)
    },
    { addresses, entries }
  )
}
