import type { ServerServices } from '@/server/context'
import type { Gateways } from '@/server/gateways'
import { createLog } from '@/server/log'
import { folderPhotoStore } from '@/server/photos/store'
import type { Settings } from '@/server/settings'

export function standardServices(settings: Settings, gateways: Gateways): ServerServices {
  return {
    settings,
    gateways,
    photos: folderPhotoStore(settings.PHOTO_DIR),
    log: createLog(settings.LOG_LEVEL),
    now: () => new Date()
  }
}
