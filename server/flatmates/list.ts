import { and, eq, sql } from 'drizzle-orm'

import { orEarliest, searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import { firstNameOf } from '@/domain/names'
import { FULL_SCORE } from '@/domain/scoreWeights'
import type { Gender } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { ageOn } from '@/server/flatmates/age'
import {
  fit,
  inCommon,
  mine,
  neededFor,
  openToEachOther,
  SHARED_CHOICES,
  theirs
} from '@/server/flatmates/fit'
import { buildMoveInFilter } from '@/server/matching/pruning'
import {
  ask,
  askedBy,
  askedOn,
  askFor,
  BEST_FIRST,
  rankColumns,
  selectSearchPage
} from '@/server/matching/ranking'
import { toPage } from '@/server/paging'

/** After the perfect fits, each band ends just above the best fit that lacks one shared choice. */
const BAND_MIN_SCORES = [
  FULL_SCORE,
  ...SHARED_CHOICES.map(({ weight }) => FULL_SCORE - weight + 1),
  LIMITS.matchThreshold
].sort((one, other) => other - one)

const notDismissed = sql`${theirs.userId} <> all(array(
  select dismissed_id from flatmate_dismissal where user_id = ${askedBy}))`

const ranked = selectSearchPage(BAND_MIN_SCORES, (minScore) => {
  const moveInFilter = buildMoveInFilter(minScore, orEarliest(theirs.moveIn), mine.moveIn, askedOn)
  return sql`select ${theirs.userId}, ${fit(askedOn)}, ${theirs.scoreChangedAt}
    from ${searchProfile} as theirs
    where ${and(moveInFilter, ...neededFor(minScore), openToEachOther, notDismissed)}`
})

/** Gives the function that lists a person's flatmates. Whoever has not opted in has none. */
export function flatmateLister({
  db,
  now
}: Context): (actor: Actor, page: PageQuery) => Promise<Page<Flatmate>> {
  const query = db
    .select({
      ...rankColumns,
      userId: theirs.userId,
      name: user.name,
      age: ageOn(askedOn),
      gender: sql<Gender>`${theirs.ownGender}`,
      budgetMin: theirs.budgetMin,
      budgetMax: theirs.budgetMax,
      moveIn: theirs.moveIn,
      localities: theirs.localities,
      food: theirs.food,
      note: theirs.flatmateNote,
      inCommon: inCommon(askedOn)
    })
    .from(
      sql`${ask} join ${searchProfile} as mine on ${mine.userId} = ${askedBy} cross join ${ranked}`
    )
    .innerJoin(theirs, sql`${theirs.userId} = ranked.id`)
    .innerJoin(user, eq(user.id, theirs.userId))
    .orderBy(BEST_FIRST)
    .prepare('flatmates')

  return async (actor, page) =>
    toPage(
      await query.execute(askFor(actor.id, now(), page)),
      page.limit,
      ({ key }) => key,
      ({ key, name, ...card }) => ({ ...card, firstName: firstNameOf(name) })
    )
}
