import { and, eq, isNull } from 'drizzle-orm'

import { user } from '@/db/schema/user'
import { dayInPune, isAdult, UNDER_AGE } from '@/domain/calendar'
import type { Me, Onboarding, ProfileChange } from '@/domain/contracts/account'
import { Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { guardRoleChange } from '@/server/listings/gate'

export async function readProfile({ db }: Context, actor: Actor): Promise<Me> {
  const [row] = await db.select().from(user).where(eq(user.id, actor.id))
  if (!row?.phone || !row.dob) throw new Refusal('signed-out', 'Sign in to continue.')
  const { id, phone, name, dob, role, gender, locality, workplace } = row
  const createdAt = row.createdAt.toISOString()
  return { id, phone, name, dob, role, gender, locality, workplace, createdAt }
}

/** Completes onboarding. Sending it again changes nothing, so a lost reply can be retried. */
export async function onboard(context: Context, actor: Actor, form: Onboarding): Promise<Me> {
  if (!isAdult(form.dob, dayInPune(context.now()))) {
    throw new Refusal('under-age', UNDER_AGE, 'dob')
  }
  await context.db
    .update(user)
    .set({ ...form, createdAt: context.now() })
    .where(and(eq(user.id, actor.id), isNull(user.dob)))
  const profile = await readProfile(context, actor)
  if (profile.dob !== form.dob) {
    throw new Refusal('not-allowed', 'Your date of birth cannot be changed.', 'dob')
  }
  return profile
}

export async function changeProfile(
  context: Context,
  actor: Actor,
  change: ProfileChange
): Promise<Me> {
  if (!Object.keys(change).length) return readProfile(context, actor)
  await context.db.transaction(async (tx) => {
    if (change.role) await guardRoleChange(tx, actor.id, change.role)
    await tx.update(user).set(change).where(eq(user.id, actor.id))
  })
  return readProfile(context, actor)
}
