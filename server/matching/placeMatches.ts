import { sql } from 'drizzle-orm'

import { searchProfile } from '@/db/schema/searchProfile'
import { matchId, type MatchQuery, type PlaceMatch } from '@/domain/contracts/match'
import type { Page } from '@/domain/contracts/paging'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { beganWithin } from '@/server/matching/news/newMatches'
import { keptBySeeker } from '@/server/matching/pairs'
import { askedBy, askedOn, askFor } from '@/server/matching/ranking'
import { prepareRanking, toRankedListing } from '@/server/matching/rankListings'
import { toPage } from '@/server/paging'

const search = sql`lateral (select * from ${searchProfile}
  where user_id = ${askedBy} and active) as search_profile`

/** Ranks listings for a person's own search. Without an active one, the list is empty. */
export function placeMatchReader({
  db,
  now,
  settings
}: Context): (actor: Actor, query: MatchQuery) => Promise<Page<PlaceMatch>> {
  const isNew = beganWithin('seeker', askedOn, { from: sql.placeholder('since') })
  const all = prepareRanking(db, 'place-matches', { search, kept: keptBySeeker })
  const fresh = prepareRanking(db, 'new-place-matches', {
    search,
    kept: sql`${keptBySeeker} and ${isNew}`
  })

  return async (actor, { since, ...page }) =>
    toPage(
      await (since ? fresh : all).execute({ ...askFor(actor.id, now(), page), since }),
      page.limit,
      (row) => row.key,
      (row) => ({
        id: matchId({ listingId: row.id, seekerId: actor.id }),
        createdAt: row.matchedAt.toISOString(),
        ...toRankedListing(settings, row)
      })
    )
}
