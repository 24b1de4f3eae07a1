import { eq } from 'drizzle-orm'

import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { Search } from '@/domain/contracts/searchProfile'
import { Refusal, SIGNED_OUT } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { announceSearch } from '@/server/matching/announce'

export async function readSearch({ db }: Context, actor: Actor): Promise<Search> {
  const [saved] = await db.select().from(searchProfile).where(eq(searchProfile.userId, actor.id))
  if (!saved) throw new Refusal('not-found', 'You have not saved a search yet.')
  return saved
}

export function saveSearch(context: Context, actor: Actor, search: Search): Promise<Search> {
  return context.db.transaction(async (tx) => {
    // The lock makes saves take turns with each other and with a change of gender.
    const [person] = await tx
      .select({ gender: user.gender })
      .from(user)
      .where(eq(user.id, actor.id))
      .for('no key update')
    if (!person) throw new Refusal('signed-out', SIGNED_OUT)
    if (search.wantsFlatmate && !person.gender) {
      throw new Refusal(
        'not-allowed',
        'Add your gender to your profile to look for flatmates.',
        'wantsFlatmate'
      )
    }
    const [before] = await tx.select().from(searchProfile).where(eq(searchProfile.userId, actor.id))
    const values = { ...search, ownGender: person.gender }
    const [after] = await tx
      .insert(searchProfile)
      .values({ ...values, userId: actor.id, scoreChangedAt: context.now() })
      .onConflictDoUpdate({ target: searchProfile.userId, set: values })
      .returning()
    await announceSearch(context, tx, before, after)
    return after
  })
}
