import { and, eq, or } from 'drizzle-orm'

import { takeTurn } from '@/db/lock'
import { deviceToken } from '@/db/schema/auth'
import type { Device } from '@/domain/contracts/push'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { callGateway } from '@/server/gatewayCall'
import type { PushToken } from '@/server/gateways'

/** Ties a device to this session, taking it from whoever used the phone before. */
export async function registerDevice({ db }: Context, actor: Actor, device: Device): Promise<void> {
  const sameDevice = eq(deviceToken.value, device.value)
  const sameSession = eq(deviceToken.sessionHash, actor.sessionHash)
  await db.transaction(async (tx) => {
    await takeTurn(tx, `device:${actor.sessionHash}`)
    if (await tx.$count(deviceToken, and(sameDevice, sameSession))) return
    await tx.delete(deviceToken).where(or(sameDevice, sameSession))
    await tx
      .insert(deviceToken)
      .values({ ...device, userId: actor.id, sessionHash: actor.sessionHash })
      .onConflictDoNothing()
  })
}

/**
 * Tells the gateway whether a token is registered now. A trigger queues this for every change, and
 * since it reads the present state, retries may run in any order.
 */
export async function syncDevice({ db, gateways }: Context, token: PushToken): Promise<void> {
  const held = and(eq(deviceToken.value, token.value), eq(deviceToken.userId, token.userId))
  const method = (await db.$count(deviceToken, held)) ? 'register' : 'unregister'
  await callGateway(`push.${method}`, () => gateways.push[method](token))
}
