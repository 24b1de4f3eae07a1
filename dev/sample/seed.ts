import { user } from '@/db/schema/user'
import { TEST_LOGINS } from '@/dev/testLogins'
import { keyedHash } from '@/server/auth/hashes'
import type { ServerServices } from '@/server/context'
import { openBackend } from '@/server/runtime'

export async function seedIfEmpty(services: ServerServices): Promise<void> {
  const { context, close } = await openBackend(services)
  const now = context.now()
  if (!(await context.db.$count(user))) {
    await context.db.insert(user).values(
      TEST_LOGINS.map((login) => ({
        ...login,
        phoneHash: keyedHash(context.settings, login.phone),
        lastActiveAt: now,
        createdAt: now
      }))
    )
  }
  await close()
}
