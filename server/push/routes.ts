import { eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { takeTurn } from '@/db/lock'
import { deviceToken } from '@/db/schema/auth'
import { user } from '@/db/schema/user'
import { DONE, done } from '@/domain/contracts/fields'
import { device, type PushToggles, pushToggles, pushTogglesChange } from '@/domain/contracts/push'
import { PUSH_KINDS } from '@/domain/vocabulary'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { registerDevice } from '@/server/push/devices'

async function togglesOf(db: Db, userId: string): Promise<PushToggles> {
  const [row] = await db.select({ muted: user.mutedPushes }).from(user).where(eq(user.id, userId))
  const entries = PUSH_KINDS.map((kind) => [kind, !row?.muted.includes(kind)])
  return Object.fromEntries(entries) as PushToggles
}

export function pushRoutes(api: Api, context: Context): void {
  const { db } = context

  api.put(
    '/me/device',
    { schema: { summary: 'Register this phone for push', body: device, response: { 200: done } } },
    async ({ actor, body }) => {
      await registerDevice(context, actor, body)
      return DONE
    }
  )

  api.delete(
    '/me/device',
    { schema: { summary: 'Unregister this phone', response: { 200: done } } },
    async ({ actor }) => {
      await db.delete(deviceToken).where(eq(deviceToken.sessionHash, actor.sessionHash))
      return DONE
    }
  )

  api.get(
    '/me/notifications',
    { schema: { summary: 'Which pushes are on', response: { 200: pushToggles } } },
    ({ actor }) => togglesOf(db, actor.id)
  )

  api.patch(
    '/me/notifications',
    {
      schema: {
        summary: 'Turn kinds of push on or off',
        body: pushTogglesChange,
        response: { 200: pushToggles }
      }
    },
    ({ actor, body }) =>
      db.transaction(async (tx) => {
        await takeTurn(tx, `toggles:${actor.id}`)
        const toggles = { ...(await togglesOf(tx, actor.id)), ...body }
        const mutedPushes = PUSH_KINDS.filter((kind) => !toggles[kind])
        await tx.update(user).set({ mutedPushes }).where(eq(user.id, actor.id))
        return toggles
      })
  )
}
