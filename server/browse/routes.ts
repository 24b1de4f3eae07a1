import { sql } from 'drizzle-orm'

import { user } from '@/db/schema/user'
import { dayInPune } from '@/domain/calendar'
import { feedPage, feedQuery, mapQuery, mapResults } from '@/domain/contracts/browse'
import { touchesCoverage } from '@/domain/geo/coverage'
import { type Actor, sessionReader } from '@/server/auth/sessions'
import { cardReader } from '@/server/browse/cardReader'
import { pageOfSpots } from '@/server/browse/feed'
import { createFitFeedReader, getLocalities } from '@/server/browse/fitFeed'
import { LiveIndex, mapVersion } from '@/server/browse/liveIndex'
import { mapReply } from '@/server/browse/mapReply'
import { type Sieve, sieveOf } from '@/server/browse/sieve'
import type { Found } from '@/server/browse/spotIndex'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { estrangedFrom } from '@/server/trust/blockRule'

/** All that the map needs from the database, read along with the session. */
type Outlook = [version: number, estranged: string[]]

export async function browseRoutes(api: Api, context: Context): Promise<void> {
  const live = new LiveIndex(context.db)
  await live.sync()
  const cardsOf = cardReader(context)
  const readFitFeed = createFitFeedReader(context)
  const outlook = sql<Outlook>`json_build_array(${mapVersion}, ${estrangedFrom(user.id)})`
  const config = { readSession: sessionReader(context, 'browsing_session', outlook) }

  async function find<Result>(
    actor: Actor,
    sieve: Sieve,
    read: (found: Found) => Result
  ): Promise<Result> {
    const [version, estranged] = (actor as Actor & { alongside: Outlook }).alongside
    return read((await live.asOf(version)).find(sieve, estranged))
  }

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
      const sieve = sieveOf(query, dayInPune(context.now()))
      const covered = touchesCoverage(query.bbox)
      const json = await find(actor, sieve, (found) => mapReply(found, sieve, covered))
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
      const sieve = sieveOf(query, dayInPune(context.now()))
      if (query.sort === 'fit') {
        return readFitFeed(actor, sieve, await find(actor, sieve, getLocalities), query)
      }
      const { items: ids, next } = await find(actor, sieve, (found) => pageOfSpots(found, query))
      return { items: await cardsOf(actor.id, ids), next }
    }
  )
}
