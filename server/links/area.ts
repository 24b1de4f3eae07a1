import type { Area } from '@/server/area'
import { associationRoutes } from '@/server/links/association'
import { linkPageRoutes } from '@/server/links/pages'

export const linksArea: Area = {
  routes(api, context) {
    linkPageRoutes(api, context)
    associationRoutes(api, context)
  }
}
