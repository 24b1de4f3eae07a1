import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'

import { dayInPune } from '@/domain/calendar'
import { recordId } from '@/domain/contracts/fields'
import type { PageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import { FULL_SCORE, WEIGHTS } from '@/domain/scoreWeights'
import { constant } from '@/server/matching/score'
import { readCursor } from '@/server/paging'

/** Best first, then the most recently changed, then by id. The time is in microseconds. */
const rankKey = z.tuple([z.int().min(0).max(FULL_SCORE), z.int().min(0), recordId])
type RankKey = z.infer<typeof rankKey>
const BEFORE_FIRST: RankKey = [FULL_SCORE + 1, 0, '00000000-0000-0000-0000-000000000000']

/** After the full scores, each band ends just above the best score without one of these parts. */
export const bandsDownTo = (lowest: number): number[] => [
  FULL_SCORE,
  ...[WEIGHTS.type, WEIGHTS.locality, WEIGHTS.budget].map((weight) => FULL_SCORE - weight + 1),
  lowest
]

const { placeholder } = sql

/**
 * The request as the one-row table `ask`. `offset 0` keeps its values from the planner, which
 * then settles on one plan, where planning each request afresh would cost more than running it.
 */
export const ask = sql`(select ${placeholder('viewer')}::uuid as viewer,
  ${placeholder('today')}::date as today, ${placeholder('take')}::int as take,
  ${placeholder('afterScore')}::int as after_score, ${placeholder('afterId')}::uuid as after_id,
  timestamptz 'epoch' + ${placeholder('afterTime')} * interval '1 microsecond' as after_time
  offset 0) as ask`
export const askedBy = sql`ask.viewer`
export const askedOn = sql`ask.today`

export function askFor(viewer: string, now: Date, page: PageQuery): Record<string, unknown> {
  const [afterScore, afterTime, afterId] = readCursor(page.cursor, rankKey) ?? BEFORE_FIRST
  return { viewer, today: dayInPune(now), take: page.limit + 1, afterScore, afterTime, afterId }
}

export const BEST_FIRST = sql`ranked.score desc, ranked.changed_at desc, ranked.id desc`
export const rankColumns = {
  score: sql<number>`ranked.score`,
  key: sql<RankKey>`json_build_array(
    ranked.score, (extract(epoch from ranked.changed_at) * 1000000)::bigint, ranked.id)`
}

function band(candidates: SQL, floor: number, ceiling: number): SQL {
  const wanted = sql`ask.after_score >= ${constant(floor)} and score >= ${constant(floor)}
    and (score, changed_at, id) < (ask.after_score, ask.after_time, ask.after_id)`
  // Full scores tie, so an index can give them in order. Elsewhere `offset 0` scores a row once.
  return floor === FULL_SCORE
    ? sql`select * from (${candidates}) as ranked (id, score, changed_at)
        where ${wanted} order by changed_at desc, id desc`
    : sql`select * from (${candidates} offset 0) as ranked (id, score, changed_at)
        where ${wanted} and score <= ${constant(ceiling)} order by ${BEST_FIRST}`
}

/**
 * One page as the table `ranked`. `candidates(floor)` selects `id, score, changed_at` for at least
 * every row that scores `floor` or more. PostgreSQL runs the bands in turn and stops when the page
 * is full, so most pages score only the few rows in reach of the first. `shown` is tested last,
 * on no more rows than the page needs.
 */
export function rankedPage(
  candidates: (floor: number) => SQL,
  shown?: SQL,
  floors: number[] = bandsDownTo(LIMITS.matchThreshold)
): SQL {
  const bands = floors.map((floor, index) => {
    const ceiling = index ? floors[index - 1] - 1 : FULL_SCORE
    return sql`(${band(candidates(floor), floor, ceiling)} limit ${shown ? sql`all` : sql`ask.take`})`
  })
  // The outer limit tells the planner that a page is small.
  return sql`lateral (select * from (
      select * from (${sql.join(bands, sql` union all `)} offset 0) as ranked
      where ${shown ?? sql`true`} limit ask.take
    ) as page limit ${constant(LIMITS.pageSize + 1)}) as ranked`
}
