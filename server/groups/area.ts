import { lt } from 'drizzle-orm'

import { groupLink } from '@/db/schema/group'
import type { Area } from '@/server/area'
import { inviteRoutes, joinLinkRoutes } from '@/server/groups/joiningRoutes'
import { groupRoutes } from '@/server/groups/routes'

export const groupsArea: Area = {
  routes(api, context) {
    groupRoutes(api, context)
    inviteRoutes(api, context)
    joinLinkRoutes(api, context)
  },

  async daily({ db, now }) {
    await db.delete(groupLink).where(lt(groupLink.expiresAt, now()))
  }
}
