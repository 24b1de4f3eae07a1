import type { Area } from '@/server/area'
import { associationRoutes } from '@/server/links/association'
import { registerLinkPages } from '@/server/links/pages'

export const linksArea: Area = {
  routes(api, context) {
    registerLinkPages(api, context)
    associationRoutes(api, context)
  }
}
