import { DONE, done } from '@/domain/contracts/fields'
import { pageQuery } from '@/domain/contracts/paging'
import { savedCard, savedIds, savedPage, savedParams } from '@/domain/contracts/saved'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { createSavedService } from '@/server/saved/service'

export function savedRoutes(api: Api, context: Context): void {
  const service = createSavedService(context)

  api.get(
    '/saved',
    {
      schema: { summary: 'My saved places', querystring: pageQuery, response: { 200: savedPage } }
    },
    ({ actor, query }) => service.listCards(actor, query)
  )

  api.get(
    '/saved/ids',
    { schema: { summary: 'The ids of all my saved places', response: { 200: savedIds } } },
    async ({ actor }) => ({ ids: await service.listIds(actor) })
  )

  api.put(
    '/saved/:listingId',
    { schema: { summary: 'Save a place', params: savedParams, response: { 200: savedCard } } },
    ({ actor, params }) => service.save(actor, params.listingId)
  )

  api.delete(
    '/saved/:listingId',
    { schema: { summary: 'Remove a saved place', params: savedParams, response: { 200: done } } },
    async ({ actor, params }) => {
      await service.unsave(actor, params.listingId)
      return DONE
    }
  )
}
