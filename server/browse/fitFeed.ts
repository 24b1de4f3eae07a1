import { eq, sql } from 'drizzle-orm'

import { searchProfile } from '@/db/schema/searchProfile'
import type { FeedCard } from '@/domain/contracts/browse'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import { passesInSql, type Sieve } from '@/server/browse/sieve'
import type { Context } from '@/server/context'
import { listingRanker } from '@/server/matching/rankListings'

type FitFeed = (actor: Actor, sieve: Sieve, page: PageQuery) => Promise<Page<FeedCard>>

/** The feed in the order of the match score. It is read in SQL, where the score is defined. */
export function fitFeed(context: Context): FitFeed {
  const rank = listingRanker(context, 'feed_by_fit', passesInSql, 0)
  const savedSearch = context.db
    .select()
    .from(searchProfile)
    .where(eq(searchProfile.userId, sql.placeholder('userId')))
    .prepare('feed_search')

  return async (actor, sieve, page) => {
    const [search] = await savedSearch.execute({ userId: actor.id })
    if (!search) throw new Refusal('invalid-input', 'Save a search to sort by fit.', 'sort')
    const { items, next } = await rank(actor.id, search, page, sieve)
    return { items: items.map(({ listing, score }) => ({ ...listing, score })), next }
  }
}
