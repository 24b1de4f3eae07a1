import type { AppConfig } from '@/lib/interfaces/config'
import type { CrashReporter } from '@/lib/interfaces/crash'
import type { Cryptography, Links, Network, Splash } from '@/lib/interfaces/device'
import type { Http } from '@/lib/interfaces/http'
import type { Locator } from '@/lib/interfaces/location'
import type { Notifier } from '@/lib/interfaces/notifications'
import type { PhotoPicker } from '@/lib/interfaces/photos'
import type { Sharing } from '@/lib/interfaces/sharing'
import type { OpenSocket } from '@/lib/interfaces/socket'
import type { KeyValueStorage, TokenStore } from '@/lib/interfaces/storage'
import type { DeviceViews } from '@/lib/interfaces/views'

/** All that the app needs from the device and the network. An entry point hands it in. */
export type Services = {
  config: AppConfig
  storage: KeyValueStorage
  tokens: TokenStore
  http: Http
  openSocket: OpenSocket
  network: Network
  location: Locator
  notifications: Notifier
  photos: PhotoPicker
  sharing: Sharing
  links: Links
  crypto: Cryptography
  crashes: CrashReporter
  splash: Splash
  views: DeviceViews
}
