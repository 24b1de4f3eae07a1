import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { formerListing } from '@/db/schema/matchNews'
import { formerSearch, searchProfile } from '@/db/schema/searchProfile'
import type { Side } from '@/domain/contracts/match'
import { RECORDS } from '@/server/matching/news/sides'
import { leadsItsMatches, scoresEnough } from '@/server/matching/pairs'
import { buildNonCloseFilter } from '@/server/matching/pruning'
import { constant, isClose, type Today } from '@/server/matching/score'
import type { ListingTerms, SearchTerms } from '@/server/matching/terms'

/** Former terms are kept this long, and nothing older counts as news. */
export const MEMORY_DAYS = 30

type Instant = Date | SQLWrapper

/** The matches that began in `[from, until)`. */
export type Period = {
  from: Instant
  until?: Instant
  /** Keeps only those that began as close matches, or only the rest. */
  close?: boolean
  /** The id of a listing or seeker to leave out. */
  except?: SQL
}

type Terms = [ListingTerms, SearchTerms]
const PRESENT: Terms = [listing, searchProfile]
const FORMER: Record<Side, Terms> = {
  seeker: [formerListing, searchProfile],
  owner: [listing, formerSearch]
}

/**
 * Whether the other side made the match of `listing` and `searchProfile` in this period. A match
 * dates from the first terms under which the pair scored enough, so an edit that leaves it
 * matched is no news, and neither is a match that the hearer's own change made.
 */
export function beganWithin(side: Side, today: Today, { from, until, close, except }: Period): SQL {
  const { own, other } = RECORDS[side]
  const { former } = other
  const inPeriod = (terms: Terms, began: SQLWrapper): SQL | undefined =>
    and(
      sql`${began} >= greatest(${from}, ${own.table.scoreChangedAt})`,
      until && sql`${began} < ${until}`,
      except && sql`${other.id} <> ${except}`,
      close === undefined ? undefined : sql`${isClose(...terms, today)} = ${close}`
    )
  return sql`(${other.table.scoreChangedAt} >= ${from} and coalesce(
    (select ${inPeriod(FORMER[side], former.heldFrom)} from ${former}
      where ${former.id} = ${other.id} and ${former.heldUntil} > ${own.table.scoreChangedAt}
        and ${scoresEnough(...FORMER[side], today)}
      order by ${former.heldFrom} limit 1),
    ${inPeriod(PRESENT, other.table.scoreChangedAt)}))`
}

/** Whether an admissible pair is a new match in the hearer's list. `case` scores it first. */
export function isNews(side: Side, today: Today, period: Period): SQL {
  const leads = side === 'seeker' ? leadsItsMatches(searchProfile, today) : undefined
  return sql`case when ${scoresEnough(...PRESENT, today)}
    then ${and(beganWithin(side, today, period), RECORDS[side].own.keeps, leads)} else false end`
}

/**
 * `from … where …` over a person's new matches: their own table, and the other side's `news.id`.
 * It walks back from the latest change and stops at `most` for each of the person's records, so
 * its cost does not grow with the other table.
 */
export function newMatches(
  side: Side,
  person: SQLWrapper,
  today: Today,
  period: Period,
  most: number
): SQL {
  const { own, other } = RECORDS[side]
  const changedAt = other.table.scoreChangedAt
  const inReach =
    side === 'seeker' && period.close === false ? buildNonCloseFilter(period.from) : sql`true`
  return sql`from ${own.table} cross join lateral (
      select ${other.id} as id from (
        select * from ${other.table}
        where ${other.active} and ${inReach}
          and ${changedAt} >= greatest(${period.from}, ${own.table.scoreChangedAt})
        order by ${changedAt} desc offset 0
      ) as ${other.table}
      where ${own.admits} and ${isNews(side, today, period)} limit ${constant(most)}
    ) as news
    where ${own.person} = ${person} and ${own.active}`
}
