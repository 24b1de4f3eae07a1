import { subDays } from 'date-fns/subDays'
import { type SQL, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { newsMark } from '@/db/schema/matchNews'
import { dayInPune } from '@/domain/calendar'
import type { MatchNews, Side } from '@/domain/contracts/match'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { MEMORY_DAYS, newMatches } from '@/server/matching/news/newMatches'

const { placeholder } = sql

const lastLook = (side: Side): SQL => sql`greatest(${placeholder('horizon')},
  (select seen_up_to from news_mark where user_id = ${placeholder('viewer')} and side = ${side}))`

const looked = sql`(select ${placeholder('viewer')}::uuid as viewer, ${placeholder('today')}::date as today,
  ${lastLook('seeker')} as seeker, ${lastLook('owner')} as owner offset 0) as looked`

const unseen = (side: Side): SQL =>
  newMatches(
    side,
    sql`looked.viewer`,
    sql`looked.today`,
    { from: sql`looked.${sql.identifier(side)}` },
    LIMITS.countCeiling
  )

/** Counts the matches behind the tab badges. It owes nothing to pushes, so it works without them. */
export function unseenReader({ db, now }: Context): (actor: Actor) => Promise<MatchNews> {
  const perListing = sql`select ${listing.id} as "listingId", count(*) ${unseen('owner')} group by 1`
  const query = db
    .select({
      places: sql<number>`(select count(*)::int ${unseen('seeker')})`,
      placesSince: sql`looked.seeker`.mapWith(listing.scoreChangedAt),
      seekers: sql<
        MatchNews['seekers']
      >`(select coalesce(json_agg(tally), '[]') from (${perListing}) as tally)`
    })
    .from(looked)
    .prepare('unseen-matches')

  return async (actor) => {
    const [news] = await query.execute({
      viewer: actor.id,
      today: dayInPune(now()),
      horizon: subDays(now(), MEMORY_DAYS)
    })
    return { ...news, placesSince: news.placesSince.toISOString() }
  }
}

export async function markSeen({ db, now }: Context, actor: Actor, side: Side): Promise<void> {
  const seenUpTo = now()
  await db
    .insert(newsMark)
    .values({ userId: actor.id, side, seenUpTo })
    .onConflictDoUpdate({ target: [newsMark.userId, newsMark.side], set: { seenUpTo } })
}
