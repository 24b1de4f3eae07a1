import type { Area } from '@/server/area'
import { flatmateRoutes } from '@/server/flatmates/routes'

export const flatmatesArea: Area = { routes: flatmateRoutes }
