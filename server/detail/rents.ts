import { and, countDistinct, eq, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import type { RentComparison, RentKind } from '@/domain/contracts/detail'
import { spreadOf } from '@/domain/rentSpread'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'

/** Reads how the rents of live listings of one type, size and locality are spread. */
export function rentComparer({ db }: Context): (kind: RentKind) => Promise<RentComparison> {
  const query = db
    .select({
      rents: sql<number[]>`coalesce(json_agg(${listing.rent} order by ${listing.rent}), '[]')`,
      posters: countDistinct(listing.ownerId)
    })
    .from(listing)
    .where(
      and(
        isActive(),
        eq(listing.locality, sql.placeholder('locality')),
        eq(listing.type, sql.placeholder('type')),
        eq(listing.size, sql.placeholder('size'))
      )
    )
    .prepare('rents_of_kind')

  return async (kind) => {
    const [{ rents, posters }] = await query.execute(kind)
    return { spread: spreadOf(rents, posters) }
  }
}
