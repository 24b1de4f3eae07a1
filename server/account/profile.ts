import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import { type Day, dayInPune, isAdult, UNDER_AGE } from '@/domain/calendar'
import type { Me, Onboarding, ProfileChange } from '@/domain/contracts/account'
import { Refusal, SIGNED_OUT } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { guardRoleChange } from '@/server/listings/gate'
import { lockUser } from '@/server/listings/locks'
import { announceSearch } from '@/server/matching/announce'

type SearchRow = typeof searchProfile.$inferSelect

export async function readProfile({ db }: Context, actor: Actor): Promise<Me> {
  const [row] = await db
    .select({
      account: user,
      blocked: sql<string[]>`array(select known_id from block where blocker_id = ${actor.id})`
    })
    .from(user)
    .where(eq(user.id, actor.id))
  if (!row?.account.phone || !row.account.dob) throw new Refusal('signed-out', SIGNED_OUT)
  const { id, phone, name, dob, role, gender, locality, workplace } = row.account
  const createdAt = row.account.createdAt.toISOString()
  return {
    id,
    phone,
    name,
    dob,
    role,
    gender,
    locality,
    workplace,
    createdAt,
    blocked: row.blocked
  }
}

function assertBirthDateUnchanged(profile: Me, dob: Day): void {
  if (profile.dob !== dob) {
    throw new Refusal('not-allowed', 'Your date of birth cannot be changed.', 'dob')
  }
}

/** Idempotent, so that a request whose response was lost can be retried. */
export async function completeOnboarding(
  context: Context,
  actor: Actor,
  form: Onboarding
): Promise<Me> {
  if (!isAdult(form.dob, dayInPune(context.now()))) {
    throw new Refusal('under-age', UNDER_AGE, 'dob')
  }
  await context.db
    .update(user)
    .set({ ...form, createdAt: context.now() })
    .where(and(eq(user.id, actor.id), isNull(user.dob)))
  const profile = await readProfile(context, actor)
  assertBirthDateUnchanged(profile, form.dob)
  return profile
}

async function findSearch(tx: Db, userId: string): Promise<SearchRow | undefined> {
  const [search] = await tx.select().from(searchProfile).where(eq(searchProfile.userId, userId))
  return search
}

/** Accepts an unchanged `dob`, so that a client can send back the profile that it read. */
export async function changeProfile(
  context: Context,
  actor: Actor,
  { dob, ...change }: ProfileChange
): Promise<Me> {
  if (dob) assertBirthDateUnchanged(await readProfile(context, actor), dob)
  if (!Object.keys(change).length) return readProfile(context, actor)
  await context.db.transaction(async (tx) => {
    await lockUser(tx, actor.id)
    if (change.role) await guardRoleChange(tx, actor.id, change.role)
    // A trigger copies the gender into the search, where it affects the match score.
    const searchBefore = await findSearch(tx, actor.id)
    await tx.update(user).set(change).where(eq(user.id, actor.id))
    const searchAfter = await findSearch(tx, actor.id)
    if (searchAfter) await announceSearch(context, tx, searchBefore, searchAfter)
  })
  return readProfile(context, actor)
}
