import { eq } from 'drizzle-orm'

import { takeTurn } from '@/db/lock'
import { user } from '@/db/schema/user'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { userRoom } from '@/server/socket/rooms'

/** Foreign keys and triggers do the rest, so the same statement works from the database console. */
export async function deleteAccount({ db, io }: Context, actor: Actor): Promise<void> {
  await db.transaction(async (tx) => {
    // Two deletions that reach the same chats and groups would lock them in opposite orders.
    await takeTurn(tx, 'account-deletion')
    await tx.delete(user).where(eq(user.id, actor.id))
  })
  io.in(userRoom(actor.id)).disconnectSockets()
}
