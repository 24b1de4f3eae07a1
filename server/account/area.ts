import { accountRoutes } from '@/server/account/routes'
import type { Area } from '@/server/area'

export const accountArea: Area = { routes: accountRoutes }
