import type { Area } from '@/server/area'
import { keepListingsFresh } from '@/server/listings/expiry'
import { listingRoutes } from '@/server/listings/routes'

export const listingsArea: Area = { routes: listingRoutes, daily: keepListingsFresh }
