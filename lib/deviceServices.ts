import AsyncStorage from '@react-native-async-storage/async-storage'

import { createCrashReporter } from '@/lib/crash/sentry'
import { readConfig } from '@/lib/device/config'
import { expoCrypto } from '@/lib/device/crypto'
import { deviceLinks } from '@/lib/device/links'
import { deviceLocator } from '@/lib/device/location'
import { deviceNetwork } from '@/lib/device/network'
import { createNotifier } from '@/lib/device/notifications'
import { deviceSharing } from '@/lib/device/sharing'
import { holdSplash } from '@/lib/device/splash'
import { SystemDateInput } from '@/lib/device/SystemDateInput'
import { secureTokens } from '@/lib/device/tokens'
import { attachDeviceFile, createHttp } from '@/lib/http/axiosHttp'
import type { Services } from '@/lib/interfaces/services'
import { GoogleMap } from '@/lib/map/GoogleMap'
import { photoPicker } from '@/lib/photos/photoPicker'
import { socketOpener } from '@/lib/socket/socketIo'

/** The real adapters, as a phone runs them. */
export function deviceServices(): Services {
  const config = readConfig()
  return {
    config,
    crashes: createCrashReporter(config),
    storage: AsyncStorage,
    tokens: secureTokens,
    http: createHttp(config.apiUrl, attachDeviceFile),
    openSocket: socketOpener(config.apiUrl),
    network: deviceNetwork,
    location: deviceLocator,
    notifications: createNotifier(),
    photos: photoPicker,
    sharing: deviceSharing,
    links: deviceLinks,
    crypto: expoCrypto,
    splash: holdSplash(),
    views: { MapSurface: GoogleMap, DateInput: SystemDateInput }
  }
}
