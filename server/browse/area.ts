import type { Area } from '@/server/area'
import { forgetOldChanges } from '@/server/browse/liveIndex'
import { browseRoutes } from '@/server/browse/routes'

export const browseArea: Area = { routes: browseRoutes, daily: ({ db }) => forgetOldChanges(db) }
