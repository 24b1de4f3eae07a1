import { z } from 'zod'

import type { FeedQuery } from '@/domain/contracts/browse'
import { recordId } from '@/domain/contracts/fields'
import type { Page } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'
import type { Found } from '@/server/browse/spotIndex'
import { readCursor, toPage } from '@/server/paging'

/** A place in the feed's order: the lowest rank comes first, and ids break ties. */
const feedKey = z.tuple([z.number(), recordId])
type FeedKey = z.infer<typeof feedKey>

function rankingFor({ index }: Found, { sort, near }: FeedQuery): (slot: number) => number {
  if (sort === 'distance' && !near) {
    throw new Refusal('invalid-input', 'Choose a workplace to sort by distance.', 'near')
  }
  const { lat, lng, rent, createdAt } = index.columns
  const [byAge, byRent] = [sort === 'newest', sort === 'rent']
  // Across one city, squared distance on a flat map gives the order at a fraction of the cost.
  const [nearLat, nearLng] = near ?? [0, 0]
  const narrowing = Math.cos((nearLat * Math.PI) / 180)
  // One function for all three orders, so that the scan can inline it.
  return (slot) => {
    if (byAge) return -createdAt[slot]
    if (byRent) return rent[slot]
    const up = lat[slot] - nearLat
    const across = (lng[slot] - nearLng) * narrowing
    return up * up + across * across
  }
}

const follows = ([rank, id]: FeedKey, [otherRank, otherId]: FeedKey): boolean =>
  rank > otherRank || (rank === otherRank && id > otherId)

/** One page of listing ids by age, rent or distance, picked without sorting the rest. */
export function pageOfSpots(found: Found, query: FeedQuery): Page<string> {
  const { slots, index } = found
  const rankOf = rankingFor(found, query)
  const after = readCursor(query.cursor, feedKey) ?? [-Infinity, '']
  const best: FeedKey[] = []
  const lowest = after[0]
  let highest = Infinity
  for (let at = 0; at < slots.length; at++) {
    const rank = rankOf(slots[at])
    if (rank > highest || rank < lowest) continue
    const key: FeedKey = [rank, index.ids[slots[at]]]
    if (!follows(key, after)) continue
    best.splice(best.findLastIndex((other) => follows(key, other)) + 1, 0, key)
    if (best.length <= query.limit) continue
    best.length = query.limit + 1
    highest = best[query.limit][0]
  }
  return toPage(
    best,
    query.limit,
    (key) => key,
    ([, id]) => id
  )
}
