import { eq, sql } from 'drizzle-orm'

import { searchProfile } from '@/db/schema/searchProfile'
import type { FeedCard } from '@/domain/contracts/browse'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'
import type { Locality } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import { buildFilterCondition, type Sieve } from '@/server/browse/sieve'
import type { Context } from '@/server/context'
import { listingRanker } from '@/server/matching/rankListings'

type FitFeedReader = (
  actor: Actor,
  filter: Sieve,
  localitiesInView: Locality[],
  page: PageQuery
) => Promise<Page<FeedCard>>

/** The feed in the order of the match score. It is read in SQL, where the score is defined. */
export function createFitFeedReader(context: Context): FitFeedReader {
  const rankListings = listingRanker(context, 'feed_by_fit', buildFilterCondition, {
    minScore: 0,
    localities: sql`(select ${sql.placeholder('localitiesInView')}::text[])`
  })
  const savedSearch = context.db
    .select()
    .from(searchProfile)
    .where(eq(searchProfile.userId, sql.placeholder('userId')))
    .prepare('feed_search')

  return async (actor, filter, localitiesInView, page) => {
    const [search] = await savedSearch.execute({ userId: actor.id })
    if (!search) throw new Refusal('invalid-input', 'Save a search to sort by fit.', 'sort')
    const { items, next } = await rankListings(actor.id, search, page, {
      ...filter,
      localitiesInView
    })
    return { items: items.map(({ listing, score }) => ({ ...listing, score })), next }
  }
}
