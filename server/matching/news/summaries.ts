import { subDays } from 'date-fns/subDays'
import { and, eq, lt, lte, type SQL, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { takeTurn } from '@/db/lock'
import { quietHour } from '@/db/schema/matchNews'
import { type Day, dayInPune, midnightInPune } from '@/domain/calendar'
import { type Side, SIDES } from '@/domain/contracts/match'
import type { Context } from '@/server/context'
import { MEMORY_DAYS, newMatches, type Period } from '@/server/matching/news/newMatches'
import { SUMMARY_CEILING, summaryNotice } from '@/server/matching/news/notices'
import { RECORDS } from '@/server/matching/news/sides'
import { cappedCount } from '@/server/matching/pairs'
import { queuePushBatches } from '@/server/push/batches'

const PEOPLE_PER_STEP = 2_000

type Tally = { userId: string; count: number }

/** One side's announcements take turns, so that nobody is told the same thing twice. */
export function inTurn<Result>(
  db: Db,
  side: Side,
  work: (tx: Db) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `match-news:${side}`)
    return work(tx)
  })
}

function countFor(side: Side, today: Day, period: Period): SQL<number> {
  const news = newMatches(side, sql`person.user_id`, today, period, SUMMARY_CEILING)
  return cappedCount(sql`distinct news.id ${news}`, SUMMARY_CEILING)
}

/** Runs a statement that gives tallies, and pushes those that hold news. */
function pushTallies(db: Db, span: 'hour' | 'day', side: Side, statement: SQL): Promise<Tally[]> {
  return inTurn(db, side, async (tx) => {
    const { rows } = await tx.execute<Tally>(statement)
    const pushes = rows
      .filter(({ count }) => count > 0)
      .map(({ userId, count }) => ({ userId, ...summaryNotice(span, side, count) }))
    await queuePushBatches(tx, pushes)
    return rows
  })
}

/** Deletes the quiet hours that are over by `end`, with one push each for the deferred matches. */
export async function endQuietHours({ db, now }: Context, side: Side, end: Date): Promise<void> {
  const isOver = and(eq(quietHour.side, side), lte(quietHour.endsAt, end))
  const deferredPeriod: Period = {
    from: sql`person.announced_up_to`,
    until: sql`person.ends_at`,
    close: true,
    except: sql`person.pushed_id`
  }
  while ((await db.$count(quietHour, isOver)) > 0) {
    const matchCount = countFor(side, dayInPune(now()), deferredPeriod)
    const statement = sql`
      with person as (
        delete from quiet_hour where side = ${side} and user_id = any(array(
          select user_id from quiet_hour where ${isOver} limit ${PEOPLE_PER_STEP}))
        returning *)
      select user_id as "userId", ${matchCount} as count from person`
    await pushTallies(db, 'hour', side, statement)
  }
}

/** One push a day for the matches that are not close. */
async function sumUpDay(db: Db, side: Side, until: Date): Promise<void> {
  const { own } = RECORDS[side]
  const today = dayInPune(until)
  const from = sql`greatest(person.announced_up_to, ${subDays(until, MEMORY_DAYS)})`
  const statement = (after?: string): SQL => sql`
    with step as (
      select distinct ${own.person} as user_id from ${own.table}
      where ${own.active} and ${after ? sql`${own.person} > ${after}` : sql`true`}
      order by 1 limit ${PEOPLE_PER_STEP}),
    person as materialized (
      select user_id, (select announced_up_to from news_mark
        where news_mark.user_id = step.user_id and side = ${side}) from step),
    tally as (
      select user_id, case when announced_up_to >= ${midnightInPune(today)} then 0
        else ${countFor(side, today, { from, until, close: false })} end as count
      from person),
    marked as (
      insert into news_mark (user_id, side, announced_up_to)
      select id, ${side}, ${until} from "user"
      where id = any(array(select user_id from tally where count > 0)) for key share
      on conflict (user_id, side) do update set announced_up_to = excluded.announced_up_to)
    select user_id as "userId", count from tally order by 1`
  let step: Tally[] = []
  do step = await pushTallies(db, 'day', side, statement(step.at(-1)?.userId))
  while (step.length === PEOPLE_PER_STEP)
}

export async function announceDaily(context: Context): Promise<void> {
  const now = context.now()
  for (const side of SIDES) {
    const { former } = RECORDS[side].other
    await context.db.delete(former).where(lt(former.heldUntil, subDays(now, MEMORY_DAYS)))
    await endQuietHours(context, side, now)
    await sumUpDay(context.db, side, now)
  }
}
