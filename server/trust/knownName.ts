import { eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { user } from '@/db/schema/user'
import { initialOf } from '@/domain/names'

/** As much of a person's name as `viewerId` can see elsewhere in Kholi. */
export async function knownName(db: Db, _viewerId: string, userId: string): Promise<string> {
  const [person] = await db.select({ name: user.name }).from(user).where(eq(user.id, userId))
  return initialOf(person?.name ?? '')
}
