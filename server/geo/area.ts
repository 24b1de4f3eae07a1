import type { Area } from '@/server/area'
import { geoRoutes } from '@/server/geo/routes'

export const geoArea: Area = { routes: geoRoutes }
