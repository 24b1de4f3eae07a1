import { milliseconds } from 'date-fns/milliseconds'
import { eq, type SQL, sql } from 'drizzle-orm'
import { randomBytes } from 'node:crypto'

import type { Db } from '@/db/connection'
import { session } from '@/db/schema/auth'
import { user } from '@/db/schema/user'
import { Refusal, SIGNED_OUT } from '@/domain/errors'
import type { Role } from '@/domain/vocabulary'
import { tokenHash } from '@/server/auth/hashes'
import type { Context } from '@/server/context'

export type Actor = { id: string; role: Role; sessionHash: string }

/** How far a session must have come: signed in at all, past the birth-date check, or onboarded. */
export type Access = 'session' | 'newcomer' | 'member'

/** A session ends, and an account counts as dormant, after this long unused. */
export const IDLE_LIMIT_MS = milliseconds({ days: 90 })
const RENEW_AFTER_MS = milliseconds({ hours: 12 })

export async function openSession(
  tx: Db,
  userId: string,
  now: Date,
  awaitsBirthDate = false
): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  await tx
    .insert(session)
    .values({ tokenHash: tokenHash(token), userId, awaitsBirthDate, renewedAt: now })
  return token
}

/**
 * Gives the function that turns a token into its Actor, or refuses it. `alongside` is an
 * expression over `user` to read in the same round trip.
 */
export function sessionReader<Alongside = null>(
  { db, now }: Context,
  name = 'session',
  alongside: SQL<Alongside> = sql<Alongside>`null`
): (token: unknown, access: Access) => Promise<Actor & { alongside: Alongside }> {
  const lookUp = db
    .select({
      id: user.id,
      role: user.role,
      onboarded: sql<boolean>`${user.dob} is not null`,
      awaitsBirthDate: session.awaitsBirthDate,
      renewedAt: session.renewedAt,
      alongside: alongside as SQL
    })
    .from(session)
    .innerJoin(user, eq(user.id, session.userId))
    .where(eq(session.tokenHash, sql.placeholder('sessionHash')))
    .prepare(name)

  return async (token, access) => {
    if (typeof token !== 'string') throw new Refusal('signed-out', SIGNED_OUT)
    const sessionHash = tokenHash(token)
    const [found] = await lookUp.execute({ sessionHash })
    const idle = found ? now().getTime() - found.renewedAt.getTime() : Infinity
    if (idle >= IDLE_LIMIT_MS) throw new Refusal('signed-out', SIGNED_OUT)
    if (found.awaitsBirthDate && access !== 'session') {
      throw new Refusal('birth-date-needed', 'Confirm your date of birth to open this account.')
    }
    if (!found.onboarded && access === 'member') {
      throw new Refusal('onboarding-needed', 'Finish setting up your profile first.')
    }
    if (idle > RENEW_AFTER_MS && !found.awaitsBirthDate) {
      await db.update(user).set({ lastActiveAt: now() }).where(eq(user.id, found.id))
      await db.update(session).set({ renewedAt: now() }).where(eq(session.tokenHash, sessionHash))
    }
    return { id: found.id, role: found.role, sessionHash, alongside: found.alongside as Alongside }
  }
}
