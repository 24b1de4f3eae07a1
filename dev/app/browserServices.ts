import { addresses } from '@/dev/app/addresses'
import { BrowserDateInput } from '@/dev/app/BrowserDateInput'
import { consoleCrashes } from '@/dev/app/crashes'
import { browserLocator } from '@/dev/app/location'
import { LeafletMap } from '@/dev/app/map/LeafletMap'
import { tabNotifier } from '@/dev/app/notifications'
import { browserPhotoPicker } from '@/dev/app/photoPicker'
import { browserSharing } from '@/dev/app/sharing'
import { tabStorage, tabTokens } from '@/dev/app/storage'
import { expoCrypto } from '@/lib/device/crypto'
import { type AttachFile, createHttp } from '@/lib/http/axiosHttp'
import type { Links, Network } from '@/lib/interfaces/device'
import type { Services } from '@/lib/interfaces/services'
import { socketOpener } from '@/lib/socket/socketIo'

const attachBlob: AttachFile = async (form, { field, uri, name }) =>
  form.append(field, await (await fetch(uri)).blob(), name)

const browserNetwork: Network = {
  watch(listener) {
    const watching = new AbortController()
    const report = (): void => listener(navigator.onLine)
    for (const event of ['online', 'offline'])
      addEventListener(event, report, { signal: watching.signal })
    report()
    return () => watching.abort()
  }
}

/** Opening the preview at `/l/:id` or `/g/:token` stands for tapping that link. */
const addressBarLinks: Links = {
  watch(listener) {
    listener(location.href)
    history.replaceState(null, '', '/')
    return () => {}
  }
}

export const browserServices: Services = {
  config: {
    apiUrl: addresses.apiUrl,
    version: 'preview',
    supportContact: process.env.EXPO_PUBLIC_SUPPORT_CONTACT ?? 'help@kholi.example'
  },
  crashes: consoleCrashes,
  storage: tabStorage,
  tokens: tabTokens,
  http: createHttp(addresses.apiUrl, attachBlob),
  openSocket: socketOpener(addresses.apiUrl),
  network: browserNetwork,
  location: browserLocator,
  notifications: tabNotifier,
  photos: browserPhotoPicker,
  sharing: browserSharing,
  links: addressBarLinks,
  crypto: expoCrypto,
  splash: { hide: () => {} },
  views: { MapSurface: LeafletMap, DateInput: BrowserDateInput }
}
