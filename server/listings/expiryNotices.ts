import type { Day } from '@/domain/calendar'
import { daysLeft, EXPIRY_DAY, whenItExpires } from '@/domain/freshness'
import { listingHeadline } from '@/domain/listingWords'
import type { ListingRow } from '@/server/listings/facts'
import type { Push } from '@/server/push/queue'

type Stale = Pick<ListingRow, 'id' | 'ownerId' | 'type' | 'size' | 'locality' | 'lastConfirmedAt'>
type Words = Pick<Push, 'title' | 'body'>

/** Past this many, an owner gets one notice for all of them. */
const NAMED_AT_MOST = 3

function perOwner(
  listings: Stale[],
  named: (listing: Stale) => Words,
  summed: (count: number) => Words
): Push[] {
  const owners = new Map<string, Stale[]>()
  for (const row of listings) owners.set(row.ownerId, [...(owners.get(row.ownerId) ?? []), row])
  return [...owners].flatMap(([userId, own]): Push[] =>
    own.length > NAMED_AT_MOST
      ? [{ userId, ...summed(own.length), data: { kind: 'expiry' } }]
      : own.map((row) => ({ userId, ...named(row), data: { kind: 'expiry', listingId: row.id } }))
  )
}

export function warningNotices(listings: Stale[], today: Day): Push[] {
  return perOwner(
    listings,
    (row) => ({
      title: 'Is it still available?',
      body: `${listingHeadline(row)} expires ${whenItExpires(daysLeft(row.lastConfirmedAt, today))}. Confirm it to keep it on the map.`
    }),
    (count) => ({
      title: `${count} of your listings expire soon`,
      body: 'Confirm those that are still available to keep them on the map.'
    })
  )
}

export function expiryNotices(listings: Stale[]): Push[] {
  return perOwner(
    listings,
    (row) => ({
      title: 'Your listing has expired',
      body: `${listingHeadline(row)} is off the map after ${EXPIRY_DAY} days. Choose "Still available" to bring it back.`
    }),
    (count) => ({
      title: `${count} of your listings have expired`,
      body: 'They are off the map. Choose "Still available" to bring one back.'
    })
  )
}
