import { and, eq, isNull } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { block, suspension } from '@/db/schema/trust'
import { user } from '@/db/schema/user'
import type { CodeAnswer, SignIn } from '@/domain/contracts/auth'
import { Refusal } from '@/domain/errors'
import { spendCode } from '@/server/auth/codes'
import { keyedHash } from '@/server/auth/hashes'
import { IDLE_LIMIT_MS, openSession } from '@/server/auth/sessions'
import type { Context } from '@/server/context'

/** A new person. Blocks on a deleted account with this number apply to them. */
export async function startAccount(context: Context, tx: Db, phone: string): Promise<SignIn> {
  const now = context.now()
  const phoneHash = keyedHash(context.settings, phone)
  const [{ id }] = await tx
    .insert(user)
    .values({ phone, phoneHash, lastActiveAt: now, createdAt: now })
    .returning({ id: user.id })
  await tx
    .update(block)
    .set({ blockedId: id })
    .where(and(eq(block.blockedPhoneHash, phoneHash), isNull(block.blockedId)))
  return { token: await openSession(tx, id, now), userId: id, isNew: true, needsBirthDate: false }
}

export async function signInWithCode(context: Context, answer: CodeAnswer): Promise<SignIn> {
  await spendCode(context, answer)
  const now = context.now()
  const phoneHash = keyedHash(context.settings, answer.phone)

  return context.db.transaction(async (tx) => {
    const [known] = await tx
      .select()
      .from(user)
      .where(eq(user.phone, answer.phone))
      .for('no key update')
    if (await tx.$count(suspension, eq(suspension.phoneHash, phoneHash))) {
      throw new Refusal('suspended', 'This number is suspended for breaking the house rules.')
    }
    if (!known) return startAccount(context, tx, answer.phone)

    const isNew = known.dob === null
    const needsBirthDate = !isNew && now.getTime() - known.lastActiveAt.getTime() >= IDLE_LIMIT_MS
    if (!needsBirthDate) {
      await tx.update(user).set({ lastActiveAt: now }).where(eq(user.id, known.id))
    }
    const token = await openSession(tx, known.id, now, needsBirthDate)
    return { token, userId: needsBirthDate ? null : known.id, isNew, needsBirthDate }
  })
}
