import type { Area } from '@/server/area'
import { detailRoutes } from '@/server/detail/routes'

export const detailArea: Area = { routes: detailRoutes }
