import { sql } from 'drizzle-orm'

import { dayInPune } from '@/domain/calendar'
import { firstNameOf, initialOf } from '@/domain/names'
import type { Actor } from '@/server/auth/sessions'
import { visibleTo } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import { areFlatmatesMatched } from '@/server/flatmates/fit'

/** As much of a person's name as the actor can see elsewhere, so that a block tells nothing new. */
export async function knownName(
  { db, now }: Context,
  actor: Actor,
  { id, name }: { id: string; name: string }
): Promise<string> {
  const [{ introduced, onFirstNameTerms }] = await db
    .select({
      introduced: sql<boolean>`exists (
        select from participant mine join participant theirs using (conversation_id)
        where mine.user_id = ${actor.id} and theirs.user_id = ${id}
          and (theirs.introduced or theirs.is_owner))`,
      onFirstNameTerms: sql<boolean>`exists (
        select from group_member mine join group_member theirs using (group_id)
        where mine.user_id = ${actor.id} and theirs.user_id = ${id})
        or exists (select from listing where owner_id = ${id} and ${visibleTo(actor.id)})`
    })
    .from(sql`(select) as once`)
  if (introduced) return name
  const known = onFirstNameTerms || (await areFlatmatesMatched(db, actor.id, id, dayInPune(now())))
  return known ? firstNameOf(name) : initialOf(name)
}
