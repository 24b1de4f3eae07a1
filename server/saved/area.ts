import type { Area } from '@/server/area'
import { savedRoutes } from '@/server/saved/routes'

export const savedArea: Area = { routes: savedRoutes }
