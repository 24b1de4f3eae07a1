import { and, eq } from 'drizzle-orm'

import { flatmateDismissal } from '@/db/schema/group'
import { DONE, done } from '@/domain/contracts/fields'
import { flatmate, flatmateParams } from '@/domain/contracts/flatmate'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import type { Context } from '@/server/context'
import { flatmateLister } from '@/server/flatmates/list'
import type { Api } from '@/server/http/api'

export function flatmateRoutes(api: Api, context: Context): void {
  const { db } = context
  const listFlatmates = flatmateLister(context)
  const dismissal = { params: flatmateParams, response: { 200: done } }

  api.get(
    '/flatmates',
    {
      schema: {
        summary: 'People I match as flatmates, best first',
        querystring: pageQuery,
        response: { 200: pageOf(flatmate) }
      }
    },
    ({ actor, query }) => listFlatmates(actor, query)
  )

  api.post(
    '/flatmates/:userId/dismiss',
    { schema: { summary: 'Hide someone from my flatmate list', ...dismissal } },
    async ({ actor, params }) => {
      await db
        .insert(flatmateDismissal)
        .values({ userId: actor.id, dismissedId: params.userId })
        .onConflictDoNothing()
      return DONE
    }
  )

  api.delete(
    '/flatmates/:userId/dismiss',
    { schema: { summary: 'Undo a dismissal', ...dismissal } },
    async ({ actor, params }) => {
      const { userId, dismissedId } = flatmateDismissal
      await db
        .delete(flatmateDismissal)
        .where(and(eq(userId, actor.id), eq(dismissedId, params.userId)))
      return DONE
    }
  )
}
