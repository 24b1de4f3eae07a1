import type { Area } from '@/server/area'
import { matchingRoutes } from '@/server/matching/routes'

export const matchingArea: Area = { routes: matchingRoutes }
