import { addHours } from 'date-fns/addHours'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { and, eq, gt, type SQL, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { quietHour } from '@/db/schema/matchNews'
import { searchProfile } from '@/db/schema/searchProfile'
import { type Day, dayInPune } from '@/domain/calendar'
import type { Side } from '@/domain/contracts/match'
import type { Context } from '@/server/context'
import { queueJob } from '@/server/jobs/queue'
import { isNews } from '@/server/matching/news/newMatches'
import { type CloseMatch, closeMatchNotice } from '@/server/matching/news/notices'
import { RECORDS } from '@/server/matching/news/sides'
import { inTurn, endQuietHours } from '@/server/matching/news/summaries'
import { listingsNearby, searchesNearby } from '@/server/matching/pruning'
import { score } from '@/server/matching/score'
import { queuePushBatches } from '@/server/push/batches'
import { BULK } from '@/server/push/queue'

/** The listing or search `id` changed `at` that instant, which may be news to `side`. */
export type Change = { side: Side; id: string; at: string }
export type HourEnd = { side: Side; endsAt: string }

const NEARBY = { seeker: searchesNearby, owner: listingsNearby }

/**
 * Finds those to tell, one match each, stores that match and starts their quiet hour. Quiet hours
 * come and go faster than their statistics, so `offset 0` holds the planner to one look-up a person.
 */
function firstOfTheHour({ side, id, at }: Change, endsAt: Date, today: Day): SQL {
  const { own, other } = RECORDS[side]
  const thisChange = { from: new Date(at), until: addMilliseconds(at, 1), close: true }
  return sql`
    with told as (
      select distinct on (1) ${own.person} as "userId", ${score(listing, searchProfile, today)} as score,
        ${listing.id} as "listingId", ${searchProfile.userId} as seeker_id,
        type, size, locality, rent, budget_max as "budgetMax"
      from ${other.table} cross join lateral (
        select * from ${own.table}
        where ${other.admits} and ${NEARBY[side]} and not exists (
          select from quiet_hour where quiet_hour.user_id = ${own.person} and side = ${side} offset 0)
        offset 0
      ) as ${own.table}
      where ${other.id} = ${id} and ${other.active} and ${isNews(side, today, thisChange)}
      order by 1, 2 desc, 3),
    stored as (
      insert into match (listing_id, seeker_id, score, created_at)
      select "listingId", seeker_id, score, ${at} from told on conflict do nothing),
    started as (
      insert into quiet_hour (user_id, side, pushed_id, announced_up_to, ends_at)
      select "userId", ${side}, ${id}, ${at}, ${endsAt} from told)
    select * from told`
}

/** Pushes the close matches that a change made, to everyone who is not in a quiet hour. */
export async function announceAtOnce(context: Context, change: Change): Promise<void> {
  const { side } = change
  const at = new Date(change.at)
  const endsAt = addHours(at, 1)
  await endQuietHours(context, side, at)
  await inTurn(context.db, side, async (tx) => {
    // A later change may have been announced first. The hours it started must count this one.
    await tx
      .update(quietHour)
      .set({ announcedUpTo: at })
      .where(
        and(eq(quietHour.side, side), gt(quietHour.endsAt, endsAt), gt(quietHour.announcedUpTo, at))
      )
    const { rows } = await tx.execute<CloseMatch & { userId: string }>(
      firstOfTheHour(change, endsAt, dayInPune(context.now()))
    )
    if (!rows.length) return
    await queuePushBatches(
      tx,
      rows.map((row) => ({ userId: row.userId, ...closeMatchNotice(side, row) }))
    )
    const hourEnd: HourEnd = { side, endsAt: endsAt.toISOString() }
    const delaySeconds = differenceInSeconds(endsAt, context.now())
    await queueJob(tx, 'sum-up-hour', hourEnd, { delaySeconds, priority: BULK })
  })
}
