import { eq, type SQL, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { type Day, dayInPune, shiftDay } from '@/domain/calendar'
import { FEW_MATCHES, type SearchChange, type Suggestion } from '@/domain/contracts/match'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { selectListingCandidates } from '@/server/matching/listingCandidates'
import {
  cappedCount,
  hasEligibleOwner,
  keptBySeeker,
  leadsItsMatches,
  scoresEnough
} from '@/server/matching/pairs'
import { constant } from '@/server/matching/score'
import type { SearchTerms, SearchValues } from '@/server/matching/terms'

const BUDGET_RISE = 1.25
const BUDGET_STEP = 500
const DATE_SHIFT_DAYS = 21

/** Lightest first, which settles a tie. Food and gender are never bargained with. */
function changesTo(search: SearchValues, today: Day): SearchChange[] {
  const lists = (['furnishing', 'sizes', 'types', 'localities'] as const).filter(
    (list) => search[list].length
  )
  const moveIn = search.moveIn && search.moveIn > today ? search.moveIn : today
  const days = [-DATE_SHIFT_DAYS, DATE_SHIFT_DAYS].map((shift) => shiftDay(moveIn, shift))
  const raised = Math.ceil((search.budgetMax * BUDGET_RISE) / BUDGET_STEP) * BUDGET_STEP
  return [
    ...lists.map((list) => ({ [list]: [] })),
    ...days.filter((day) => day > today).map((day) => ({ moveIn: day })),
    ...(moveIn > today ? [{ moveIn: null }] : []),
    { budgetMax: Math.min(raised, LIMITS.rentMax) }
  ]
}

/** `from … where …` over the cards that the seeker's list would hold after the change. */
function selectCardsAfter(change: SearchChange, today: Day): SQL {
  const search: SearchTerms = { ...searchProfile }
  for (const term of Object.keys(change) as (keyof SearchChange)[]) {
    search[term] = sql`(${sql.param(change[term])}::${sql.raw(searchProfile[term].getSQLType())})`
  }
  const cards = selectListingCandidates({
    columns: sql`${listing.id}`,
    where: sql`${hasEligibleOwner(searchProfile.userId)} and ${keptBySeeker}
      and ${scoresEnough(listing, search, today)} and ${leadsItsMatches(search, today)}`,
    minScore: constant(LIMITS.matchThreshold),
    today,
    search
  })
  return sql`from (${cards}) as cards`
}

/** For a seeker with few matches, the one change to their search that adds most. */
export async function suggestChange(
  { db, now }: Context,
  actor: Actor
): Promise<Suggestion | null> {
  const today = dayInPune(now())
  const own = eq(searchProfile.userId, actor.id)
  const [present] = await db
    .select({ search: searchProfile, count: cappedCount(selectCardsAfter({}, today), FEW_MATCHES) })
    .from(searchProfile)
    .where(own)
  if (!present?.search.active || present.count >= FEW_MATCHES) return null

  const changes = changesTo(present.search, today)
  const counts = changes.map(
    (change) => sql`(select count(*)::int ${selectCardsAfter(change, today)})`
  )
  const [tried] = await db
    .select({ counts: sql<number[]>`array[${sql.join(counts, sql`, `)}]` })
    .from(searchProfile)
    .where(own)
  const most = Math.max(...(tried?.counts ?? []))
  if (most <= present.count) return null
  return { change: changes[tried.counts.indexOf(most)], adds: most - present.count }
}
