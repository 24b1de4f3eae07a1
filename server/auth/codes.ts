import { subHours } from 'date-fns/subHours'
import { subMinutes } from 'date-fns/subMinutes'
import { and, desc, eq, gt, lt, ne, not, sql } from 'drizzle-orm'
import { randomInt } from 'node:crypto'

import type { Db } from '@/db/connection'
import { takeTurn } from '@/db/lock'
import { signInCode } from '@/db/schema/auth'
import type { CodeAnswer } from '@/domain/contracts/auth'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { counted } from '@/domain/plural'
import { keyedHash } from '@/server/auth/hashes'
import type { Context } from '@/server/context'
import { callGateway } from '@/server/gatewayCall'

const LIFE_MINUTES = 5
const TRIES = 5
const UNUSED_PER_NUMBER_HOUR = 5
/** Generous, because a carrier puts many people behind one address. */
const UNUSED_PER_ADDRESS_HOUR = 1_000

/** `sent` holds the times of this hour's unused codes, newest first. */
function refuseIfTooSoon(sent: Date[], now: Date): void {
  const secondsSince = (index: number): number => (now.getTime() - sent[index].getTime()) / 1000
  if (sent.length >= UNUSED_PER_NUMBER_HOUR) {
    const wait = counted(Math.ceil(60 - secondsSince(UNUSED_PER_NUMBER_HOUR - 1) / 60), 'minute')
    throw new Refusal('too-many-codes', `Too many codes for this number. Try again in ${wait}.`)
  }
  if (sent.length && secondsSince(0) < LIMITS.codeResendSeconds) {
    const wait = counted(Math.ceil(LIMITS.codeResendSeconds - secondsSince(0)), 'second')
    throw new Refusal('code-just-sent', `A code was just sent. Ask for another in ${wait}.`)
  }
}

/**
 * An unsent code does not count against the limits, unless it was tried while the gateway call was
 * pending. Otherwise a failing gateway would allow unlimited guesses.
 */
async function revokeUnsentCode(db: Db, id: string): Promise<void> {
  await db.update(signInCode).set({ replaced: true }).where(eq(signInCode.id, id))
  await db.delete(signInCode).where(and(eq(signInCode.id, id), eq(signInCode.tries, 0)))
}

export async function sendCode(context: Context, phone: string, address: string): Promise<void> {
  const { db, settings, gateways, log } = context
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0')
  const [phoneHash, addressHash] = [keyedHash(settings, phone), keyedHash(settings, address)]
  const ofNumber = eq(signInCode.phoneHash, phoneHash)

  const [{ id }] = await db.transaction(async (tx) => {
    await takeTurn(tx, `code:${phoneHash}`)
    const now = context.now()
    const unused = and(not(signInCode.used), gt(signInCode.createdAt, subHours(now, 1)))
    const sent = await tx
      .select({ at: signInCode.createdAt })
      .from(signInCode)
      .where(and(ofNumber, unused))
      .orderBy(desc(signInCode.createdAt))
    refuseIfTooSoon(
      sent.map(({ at }) => at),
      now
    )
    const fromAddress = and(eq(signInCode.addressHash, addressHash), unused)
    if ((await tx.$count(signInCode, fromAddress)) >= UNUSED_PER_ADDRESS_HOUR) {
      throw new Refusal('too-many-codes', 'Too many codes from this network. Try again in an hour.')
    }
    const codeHash = keyedHash(settings, phone + code)
    return tx
      .insert(signInCode)
      .values({ phoneHash, addressHash, codeHash, createdAt: now })
      .returning({ id: signInCode.id })
  })

  try {
    await callGateway('sms.sendCode', () => gateways.sms.sendCode(phone, code))
  } catch (err) {
    log.error({ err }, 'code not sent')
    await revokeUnsentCode(db, id)
    throw new Refusal('unavailable', 'We could not send the SMS. Try again in a moment.')
  }
  await db
    .update(signInCode)
    .set({ replaced: true })
    .where(and(ofNumber, ne(signInCode.id, id)))
}

/** Spends one try, and the code itself when it is right. One statement, so tries cannot race. */
export async function spendCode(
  { db, settings, now }: Context,
  { phone, code }: CodeAnswer
): Promise<void> {
  const isRight = eq(signInCode.codeHash, keyedHash(settings, phone + code))
  const tried = await db
    .update(signInCode)
    .set({
      tries: sql`least(${signInCode.tries} + 1, ${TRIES + 1})`,
      used: and(isRight, lt(signInCode.tries, TRIES))
    })
    .where(
      and(
        eq(signInCode.phoneHash, keyedHash(settings, phone)),
        gt(signInCode.createdAt, subMinutes(now(), LIFE_MINUTES)),
        not(signInCode.used),
        not(signInCode.replaced)
      )
    )
    .returning({ used: signInCode.used, tries: signInCode.tries })

  if (tried.some(({ used }) => used)) return
  if (!tried.length) {
    throw new Refusal('wrong-code', 'That code has expired or was used. Ask for a new one.', 'code')
  }
  const left = TRIES - tried[0].tries
  if (left < 0) throw new Refusal('too-many-tries', 'Too many tries. Ask for a new code.', 'code')
  const advice = left ? `${counted(left, 'try', 'tries')} left.` : 'Ask for a new one.'
  throw new Refusal('wrong-code', `Wrong code. ${advice}`, 'code')
}
