import { and, sql } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { cardColumns, toCard } from '@/server/browse/cards'
import { visibleTo } from '@/server/browse/visibility'
import type { Context } from '@/server/context'

export type CardReader = (viewer: string, ids: string[]) => Promise<ListingCard[]>

/** Reads the cards of those of `ids` that the viewer may see, in that order. */
export function cardReader({ db, settings }: Context): CardReader {
  const query = db
    .select(cardColumns(sql.placeholder('viewer')))
    .from(listing)
    .where(
      and(sql`${listing.id} = any(${sql.placeholder('ids')})`, visibleTo(sql.placeholder('viewer')))
    )
    .prepare('cards_by_id')

  return async (viewer, ids) => {
    const rows = ids.length ? await query.execute({ viewer, ids }) : []
    const cards = new Map(rows.map((row) => [row.id, toCard(settings, row)]))
    return ids.flatMap((id) => cards.get(id) ?? [])
  }
}
