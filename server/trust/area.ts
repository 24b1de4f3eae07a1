import type { Area } from '@/server/area'
import { forgetClosedReports } from '@/server/trust/reports'
import { trustRoutes } from '@/server/trust/routes'

export const trustArea: Area = { routes: trustRoutes, daily: forgetClosedReports }
