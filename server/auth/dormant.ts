import { and, eq, lte, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { birthDateTry, session } from '@/db/schema/auth'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { Day } from '@/domain/calendar'
import type { SignIn } from '@/domain/contracts/auth'
import { Refusal } from '@/domain/errors'
import { counted } from '@/domain/plural'
import { type Actor, openSession } from '@/server/auth/sessions'
import { startAccount } from '@/server/auth/signIn'
import type { Context } from '@/server/context'

const TRIES = 5

/** Locks the account, provided that this session still waits on its birth date. */
async function dormantAccount(tx: Db, actor: Actor): Promise<typeof user.$inferSelect> {
  const [account] = await tx.select().from(user).where(eq(user.id, actor.id)).for('update')
  const waiting = and(eq(session.tokenHash, actor.sessionHash), session.awaitsBirthDate)
  if (!(await tx.$count(session, waiting))) {
    throw new Refusal('not-allowed', 'This sign-in is not waiting for a date of birth.')
  }
  return account
}

/** Opens a dormant account to whoever knows its birth date, with a new token. */
export async function proveBirthDate(context: Context, actor: Actor, dob: Day): Promise<SignIn> {
  const now = context.now()
  // A wrong try has to commit, so it is returned from the transaction and refused after it.
  const outcome = await context.db.transaction(async (tx) => {
    const account = await dormantAccount(tx, actor)
    const [{ tries } = { tries: TRIES + 1 }] = await tx
      .insert(birthDateTry)
      .values({ userId: actor.id, tries: 1 })
      .onConflictDoUpdate({
        target: birthDateTry.userId,
        set: { tries: sql`${birthDateTry.tries} + 1` },
        setWhere: lte(birthDateTry.tries, TRIES)
      })
      .returning()
    if (tries > TRIES || dob !== account.dob) return { left: TRIES - tries }

    await tx.delete(birthDateTry).where(eq(birthDateTry.userId, actor.id))
    await tx.delete(session).where(eq(session.userId, actor.id))
    await tx.update(user).set({ lastActiveAt: now }).where(eq(user.id, actor.id))
    return { token: await openSession(tx, actor.id, now) }
  })

  if (outcome.token !== undefined) {
    return { token: outcome.token, userId: actor.id, isNew: false, needsBirthDate: false }
  }
  if (outcome.left <= 0) {
    const message = 'Too many tries. You can start a new account with this number.'
    throw new Refusal('too-many-tries', message, 'dob')
  }
  const left = counted(outcome.left, 'try', 'tries')
  throw new Refusal('wrong-birth-date', `That is not the date we have. ${left} left.`, 'dob')
}

/** Moves the number to a new account. The old one keeps its data, with its search paused. */
export function startAfresh(context: Context, actor: Actor): Promise<SignIn> {
  return context.db.transaction(async (tx) => {
    const { phone } = await dormantAccount(tx, actor)
    await tx.update(user).set({ phone: null, phoneHash: null }).where(eq(user.id, actor.id))
    await tx.update(searchProfile).set({ active: false }).where(eq(searchProfile.userId, actor.id))
    await tx.delete(session).where(eq(session.userId, actor.id))
    return startAccount(context, tx, phone!)
  })
}
