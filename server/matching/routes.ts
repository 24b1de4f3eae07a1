import { savedSearch, searchForm } from '@/domain/contracts/searchProfile'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { readSearch, saveSearch } from '@/server/matching/search'

export function matchingRoutes(api: Api, context: Context): void {
  api.get(
    '/me/search-profile',
    { schema: { summary: 'My saved search', response: { 200: savedSearch } } },
    ({ actor }) => readSearch(context, actor)
  )

  api.put(
    '/me/search-profile',
    {
      schema: {
        summary: 'Save, pause or resume my search',
        body: searchForm,
        response: { 200: savedSearch }
      }
    },
    ({ actor, body }) => saveSearch(context, actor, body)
  )
}
