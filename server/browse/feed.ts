import { z } from 'zod'

import type { FeedQuery } from '@/domain/contracts/browse'
import { recordId } from '@/domain/contracts/fields'
import type { Page } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'
import type { Spot } from '@/server/browse/spotIndex'
import { readCursor, toPage } from '@/server/paging'

/** A place in the feed's order: the lowest rank comes first, and ids break ties. */
const feedKey = z.tuple([z.number(), recordId])
type FeedKey = z.infer<typeof feedKey>

function compare(rank: number, spot: Spot, [otherRank, otherId]: FeedKey): number {
  return rank - otherRank || (spot.id < otherId ? -1 : Number(spot.id > otherId))
}

function rankingFor({ sort, near }: FeedQuery): (spot: Spot) => number {
  if (sort === 'rent') return (spot) => spot.rent
  if (sort !== 'distance') return (spot) => -spot.createdAt
  if (!near) throw new Refusal('invalid-input', 'Choose a workplace to sort by distance.', 'near')
  // Across one city, squared distance on a flat map gives the order at a fraction of the cost.
  const [lat, lng] = near
  const narrowing = Math.cos((lat * Math.PI) / 180)
  return (spot) => (spot.lat - lat) ** 2 + ((spot.lng - lng) * narrowing) ** 2
}

/** One page of listing ids by age, rent or distance, picked without sorting the rest. */
export function pageOfSpots(spots: Spot[], query: FeedQuery): Page<string> {
  const rankOf = rankingFor(query)
  const after = readCursor(query.cursor, feedKey)
  const best: FeedKey[] = []
  for (const spot of spots) {
    const rank = rankOf(spot)
    if (best.length > query.limit && compare(rank, spot, best[query.limit]) > 0) continue
    if (after && compare(rank, spot, after) <= 0) continue
    const place = best.findLastIndex((key) => compare(rank, spot, key) > 0) + 1
    best.splice(place, 0, [rank, spot.id])
    best.length = Math.min(best.length, query.limit + 1)
  }
  return toPage(
    best,
    query.limit,
    (key) => key,
    ([, id]) => id
  )
}
