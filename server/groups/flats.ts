import { eq, inArray, sql } from 'drizzle-orm'

import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { GroupFlat, GroupFlatsQuery } from '@/domain/contracts/group'
import type { Page } from '@/domain/contracts/paging'
import { perHead } from '@/domain/groups'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { readGroup } from '@/server/groups/read'
import { listingRanker, type SearchValues } from '@/server/matching/rankListings'
import { estrangedFrom } from '@/server/trust/blockRule'

/** The group as one search. A member with no search, or no localities, adds no wishes. */
function jointSearch(budgetMax: number, searches: SearchValues[]): SearchValues {
  return {
    budgetMax,
    types: ['flat'],
    localities: [...new Set(searches.flatMap(({ localities }) => localities))],
    moveIn:
      searches
        .flatMap(({ moveIn }) => moveIn ?? [])
        .sort()
        .at(-1) ?? null,
    food: searches.some(({ food }) => food === 'veg') ? 'veg' : 'any',
    sizes: [],
    furnishing: [],
    gender: 'any',
    ownGender: null
  }
}

/** Returns the function that ranks whole flats for a group. Every member gets the same list. */
export function createGroupFlatLister(
  context: Context
): (actor: Actor, id: string, query: GroupFlatsQuery) => Promise<Page<GroupFlat>> {
  const rank = listingRanker(
    context,
    'group-flats',
    (listing, search) => sql`${listing.type} = 'flat' and ${listing.rent} <= ${search.budgetMax}
      and ${listing.size} = coalesce(${sql.placeholder('size')}, ${listing.size})
      and ${listing.gender} <> all(${sql.placeholder('excludedGenders')}::text[])
      and ${listing.ownerId} <> all(${sql.placeholder('excludedOwnerIds')}::uuid[])`
  )

  return async (actor, id, { size = null, ...page }) => {
    const { budgetMax, memberIds } = await readGroup(context, actor, id, ['member'])
    const members = await context.db
      .select({ gender: user.gender, search: searchProfile, estranged: estrangedFrom(user.id) })
      .from(user)
      .leftJoin(searchProfile, eq(searchProfile.userId, user.id))
      .where(inArray(user.id, memberIds))
    const genders = members.map(({ gender, search }) => gender ?? search?.gender)
    const excludedGenders = [
      ...(genders.includes('male') ? ['female'] : []),
      ...(genders.includes('female') ? ['male'] : [])
    ]
    const excludedOwnerIds = [...memberIds, ...members.flatMap(({ estranged }) => estranged)]
    const search = jointSearch(
      budgetMax,
      members.flatMap((member) => member.search ?? [])
    )
    const { items, next } = await rank(actor.id, search, page, {
      excludedGenders,
      excludedOwnerIds,
      size
    })
    return {
      items: items.map((flat) => ({
        ...flat,
        rentPerHead: perHead(flat.listing.rent, memberIds.length)
      })),
      next
    }
  }
}
