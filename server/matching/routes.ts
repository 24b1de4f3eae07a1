import { z } from 'zod'

import { DONE, done } from '@/domain/contracts/fields'
import { advice, matchNews, matchPage, matchQuery, newsSeen } from '@/domain/contracts/match'
import { savedSearch, searchForm } from '@/domain/contracts/searchProfile'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { dismissMatch, restoreMatch } from '@/server/matching/dismiss'
import { markSeen, unseenReader } from '@/server/matching/news/unseen'
import { placeMatchReader } from '@/server/matching/placeMatches'
import { readSearch, saveSearch } from '@/server/matching/search'
import { seekerMatchReader } from '@/server/matching/seekerMatches'
import { suggestChange } from '@/server/matching/suggestion'

const matchParams = z.object({ id: z.string() })

export function matchingRoutes(api: Api, context: Context): void {
  const placeMatches = placeMatchReader(context)
  const seekerMatches = seekerMatchReader(context)
  const unseen = unseenReader(context)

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

  api.get(
    '/matches',
    {
      schema: {
        summary: 'Places for my search, or seekers for my listing, best first',
        querystring: matchQuery,
        response: { 200: matchPage }
      }
    },
    async ({ actor, query }) =>
      query.listingId ? seekerMatches(actor, query.listingId, query) : placeMatches(actor, query)
  )

  api.post(
    '/matches/:id/dismiss',
    { schema: { summary: 'Hide a match from me', params: matchParams, response: { 200: done } } },
    ({ actor, params }) => dismissMatch(context, actor, params.id).then(() => DONE)
  )

  api.delete(
    '/matches/:id/dismiss',
    { schema: { summary: 'Undo a dismissal', params: matchParams, response: { 200: done } } },
    ({ actor, params }) => restoreMatch(context, actor, params.id).then(() => DONE)
  )

  api.get(
    '/matches/news',
    {
      schema: { summary: 'Matches that are new since I last looked', response: { 200: matchNews } }
    },
    ({ actor }) => unseen(actor)
  )

  api.post(
    '/matches/seen',
    { schema: { summary: 'Mark my new matches as seen', body: newsSeen, response: { 200: done } } },
    ({ actor, body }) => markSeen(context, actor, body.side).then(() => DONE)
  )

  api.get(
    '/matches/suggestion',
    {
      schema: {
        summary: 'With few matches, the one change to my search that adds most',
        response: { 200: advice }
      }
    },
    async ({ actor }) => ({ suggestion: await suggestChange(context, actor) })
  )
}
