import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'

import { dayInPune } from '@/domain/calendar'
import { recordId } from '@/domain/contracts/fields'
import type { PageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import { FULL_SCORE } from '@/domain/scoreWeights'
import { constant } from '@/server/matching/score'
import { readCursor } from '@/server/paging'

/** Best first, then the most recently changed, then by id. The time is in microseconds. */
const rankKey = z.tuple([z.int().min(0).max(FULL_SCORE), z.int().min(0), recordId])
type RankKey = z.infer<typeof rankKey>
const BEFORE_FIRST: RankKey = [FULL_SCORE + 1, 0, '00000000-0000-0000-0000-000000000000']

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

type ScoreBand = { minScore: number; maxScore: number }

/** Consecutive bands from the full score down. `minScores` is in descending order. */
export function toScoreBands(minScores: number[]): ScoreBand[] {
  return minScores.map((minScore, index) => ({
    minScore,
    maxScore: index === 0 ? FULL_SCORE : minScores[index - 1] - 1
  }))
}

const IS_AFTER_CURSOR = sql`(score, changed_at, id) < (ask.after_score, ask.after_time, ask.after_id)`

/**
 * Sorts the rows of `candidates` that are in the band and after the cursor. Its first three columns
 * are the id, the score and the change time. `offset 0` makes PostgreSQL compute each score once.
 */
export function selectBand(candidates: SQL, minScore: SQL, maxScore: SQL): SQL {
  return sql`select * from (${candidates} offset 0) as ranked (id, score, changed_at)
    where ask.after_score >= ${minScore} and score between ${minScore} and ${maxScore}
      and ${IS_AFTER_CURSOR}
    order by ${BEST_FIRST}`
}

/** Full scores tie, so an index on the change time yields them in order, without a sort. */
function selectFullScoreBand(candidates: SQL): SQL {
  const fullScore = constant(FULL_SCORE)
  return sql`select * from (${candidates}) as ranked (id, score, changed_at)
    where ask.after_score >= ${fullScore} and score >= ${fullScore} and ${IS_AFTER_CURSOR}
    order by changed_at desc, id desc`
}

/**
 * The first page of `sortedRows` as the table `ranked`. `filter` runs only until the page is full.
 * The outer limit is a constant, which tells the planner that the result is small.
 */
export function selectPage(sortedRows: SQL, filter: SQL = sql`true`): SQL {
  return sql`lateral (select * from (
      select * from (${sortedRows} offset 0) as ranked where ${filter} limit ask.take
    ) as page limit ${constant(LIMITS.pageSize + 1)}) as ranked`
}

/**
 * One page of searches, with a separate plan for each band. `selectCandidates(minScore)` selects a
 * superset of the rows that score `minScore` or more. PostgreSQL runs the bands in order and stops
 * when the page is full.
 */
export function selectSearchPage(
  minScores: number[],
  selectCandidates: (minScore: number) => SQL
): SQL {
  const bands = toScoreBands(minScores).map(({ minScore, maxScore }) => {
    const candidates = selectCandidates(minScore)
    const rows =
      minScore === FULL_SCORE
        ? selectFullScoreBand(candidates)
        : selectBand(candidates, constant(minScore), constant(maxScore))
    return sql`(${rows} limit ask.take)`
  })
  return selectPage(sql.join(bands, sql` union all `))
}
