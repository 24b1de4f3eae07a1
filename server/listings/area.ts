import type { Area } from '@/server/area'
import { listingRoutes } from '@/server/listings/routes'

export const listingsArea: Area = { routes: listingRoutes }
