import { subDays } from 'date-fns/subDays'
import { and, isNull, lt } from 'drizzle-orm'

import { session, signInCode } from '@/db/schema/auth'
import { user } from '@/db/schema/user'
import type { Area } from '@/server/area'
import { authRoutes } from '@/server/auth/routes'
import { IDLE_LIMIT_MS } from '@/server/auth/sessions'
import { sessionRoom } from '@/server/socket/rooms'

export const authArea: Area = {
  routes: authRoutes,

  tasks: ({ io }) => ({
    // A trigger queues this for every deleted session, whoever deleted it.
    'close-sockets': (payload) => {
      const { sessionHash } = payload as { sessionHash: string }
      io.in(sessionRoom(sessionHash)).disconnectSockets()
    }
  }),

  async daily({ db, now }) {
    const idleSince = new Date(now().getTime() - IDLE_LIMIT_MS)
    await db.delete(signInCode).where(lt(signInCode.createdAt, subDays(now(), 1)))
    await db.delete(session).where(lt(session.renewedAt, idleSince))
    await db.delete(user).where(and(isNull(user.dob), lt(user.lastActiveAt, idleSince)))
  }
}
