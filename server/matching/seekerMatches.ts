import { and, eq, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import { matchId, type SeekerMatch } from '@/domain/contracts/match'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { initialOf } from '@/domain/names'
import { FULL_SCORE, WEIGHTS } from '@/domain/scoreWeights'
import type { Actor } from '@/server/auth/sessions'
import { isActive } from '@/server/browse/visibility'
import { conversationWith } from '@/server/chat/listingChats'
import type { Context } from '@/server/context'
import { keptByOwner, matchedAt, searchOpenTo } from '@/server/matching/pairs'
import { buildSearchFilter } from '@/server/matching/pruning'
import {
  ask,
  askedBy,
  askedOn,
  askFor,
  BEST_FIRST,
  rankColumns,
  selectSearchPage
} from '@/server/matching/ranking'
import { breakdown, score } from '@/server/matching/score'
import { toPage } from '@/server/paging'

const ownListing = sql`lateral (select * from ${listing}
  where id = ${sql.placeholder('listingId')} and owner_id = ${askedBy} and ${isActive()}) as listing`

/** After the full scores, each band ends just above the best score without one of these parts. */
const BAND_MIN_SCORES = [
  FULL_SCORE,
  ...[WEIGHTS.type, WEIGHTS.locality, WEIGHTS.budget].map((weight) => FULL_SCORE - weight + 1),
  LIMITS.matchThreshold
]

const ranked = selectSearchPage(
  BAND_MIN_SCORES,
  (minScore) => sql`select ${searchProfile.userId}, ${score(listing, searchProfile, askedOn)},
      ${searchProfile.scoreChangedAt}
    from ${searchProfile}
    where ${and(buildSearchFilter(minScore, askedOn), searchOpenTo(askedBy), keptByOwner)}`
)

/** Ranks seekers for one of a person's own listings. */
export function seekerMatchReader({
  db,
  now
}: Context): (actor: Actor, listingId: string, page: PageQuery) => Promise<Page<SeekerMatch>> {
  const query = db
    .select({
      ...rankColumns,
      matchedAt,
      seekerId: searchProfile.userId,
      name: sql<string>`(select ${user.name} from ${user} where ${user.id} = ranked.id)`,
      budgetMin: searchProfile.budgetMin,
      budgetMax: searchProfile.budgetMax,
      moveIn: searchProfile.moveIn,
      breakdown: breakdown(listing, searchProfile, askedOn),
      conversationId: conversationWith(searchProfile.userId)
    })
    .from(sql`${ask} cross join ${ownListing} cross join ${ranked}`)
    .innerJoin(searchProfile, sql`${searchProfile.userId} = ranked.id`)
    .orderBy(BEST_FIRST)
    .prepare('seeker-matches')

  return async (actor, listingId, page) => {
    const rows = await query.execute({ ...askFor(actor.id, now(), page), listingId })
    const own = and(eq(listing.id, listingId), eq(listing.ownerId, actor.id))
    if (!rows.length && !(await db.$count(listing, own)))
      throw new Refusal('listing-gone', LISTING_GONE)
    return toPage(
      rows,
      page.limit,
      (row) => row.key,
      ({ key: _key, name, matchedAt: createdAt, ...shown }) => ({
        ...shown,
        id: matchId({ listingId, seekerId: shown.seekerId }),
        createdAt: createdAt.toISOString(),
        initial: initialOf(name)
      })
    )
  }
}
