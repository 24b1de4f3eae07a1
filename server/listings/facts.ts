import { listing } from '@/db/schema/listing'
import type { ListingFacts } from '@/domain/contracts/listing'
import { cardColumns, type CardRow, toCard } from '@/server/browse/cards'
import type { Viewer } from '@/server/browse/visibility'
import type { Settings } from '@/server/settings'

export type ListingRow = typeof listing.$inferSelect

const BEYOND_THE_CARD = {
  description: listing.description,
  maintenance: listing.maintenance,
  brokerage: listing.brokerage,
  amenities: listing.amenities,
  gateTime: listing.gateTime,
  noticeDays: listing.noticeDays
}

export type FactRow = CardRow & Pick<ListingRow, keyof typeof BEYOND_THE_CARD>

/** What to select from `listing` for its page. It holds no true pin. */
export function factColumns(
  viewer: Viewer
): ReturnType<typeof cardColumns> & typeof BEYOND_THE_CARD {
  return { ...cardColumns(viewer), ...BEYOND_THE_CARD }
}

export function toFacts(settings: Settings, row: FactRow): ListingFacts {
  const card = toCard(settings, row)
  return {
    ...card,
    description: row.description,
    maintenance: row.maintenance,
    brokerage: card.isBroker ? row.brokerage : null,
    amenities: row.amenities,
    gateTime: row.gateTime,
    noticeDays: row.noticeDays
  }
}
