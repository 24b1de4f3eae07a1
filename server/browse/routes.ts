import { sql } from 'drizzle-orm'

import { user } from '@/db/schema/user'
import { dayInPune } from '@/domain/calendar'
import { feedPage, feedQuery, mapQuery, mapResults } from '@/domain/contracts/browse'
import { touchesCoverage } from '@/domain/geo/coverage'
import { type Actor, sessionReader } from '@/server/auth/sessions'
import { cardReader } from '@/server/browse/cardReader'
import { pageOfSpots } from '@/server/browse/feed'
import { createFitFeedReader } from '@/server/browse/fitFeed'
import { LiveIndex, mapVersion } from '@/server/browse/liveIndex'
import { mapReply } from '@/server/browse/mapReply'
import { sieveOf } from '@/server/browse/sieve'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { estrangedFrom } from '@/server/trust/blockRule'

/** All that the map needs from the database, read along with the session. */
type ViewerState = { mapVersion: number; blockedUserIds: string[] }
const viewerState = sql<ViewerState>`json_build_object(
  'mapVersion', ${mapVersion}, 'blockedUserIds', ${estrangedFrom(user.id)})`

function getViewerState(actor: Actor): ViewerState {
  return (actor as Actor & { alongside: ViewerState }).alongside
}

export async function browseRoutes(api: Api, context: Context): Promise<void> {
  const liveIndex = new LiveIndex(context.db)
  await liveIndex.sync()
  const readCards = cardReader(context)
  const readFitFeed = createFitFeedReader(context)
  const config = { readSession: sessionReader(context, 'browsing_session', viewerState) }

  api.get(
    '/listings',
    {
      config,
      schema: {
        summary: 'Pins or cells in a viewport',
        querystring: mapQuery,
        response: { 200: mapResults }
      }
    },
    async ({ actor, query }, reply) => {
      const filter = sieveOf(query, dayInPune(context.now()))
      const viewer = getViewerState(actor)
      const index = await liveIndex.asOf(viewer.mapVersion)
      const found = index.findListings(filter, viewer.blockedUserIds)
      const json = mapReply(found, filter, touchesCoverage(query.bbox))
      // Fastify sends a string that is typed as JSON without serialising it again.
      return reply.type('application/json').send(json as never)
    }
  )

  api.get(
    '/listings/feed',
    {
      config,
      schema: {
        summary: 'Listing cards in a viewport',
        querystring: feedQuery,
        response: { 200: feedPage }
      }
    },
    async ({ actor, query }) => {
      const filter = sieveOf(query, dayInPune(context.now()))
      const viewer = getViewerState(actor)
      const index = await liveIndex.asOf(viewer.mapVersion)
      if (query.sort === 'fit') {
        return readFitFeed(actor, filter, index.findLocalities(filter), query)
      }
      const page = pageOfSpots(index.findListings(filter, viewer.blockedUserIds), query)
      return { items: await readCards(actor.id, page.items), next: page.next }
    }
  )
}
