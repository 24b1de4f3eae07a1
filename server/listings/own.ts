import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm'

import { perDatabase } from '@/db/prepared'
import { listing } from '@/db/schema/listing'
import { type Day, dayInPune } from '@/domain/calendar'
import type { OwnListing, OwnListingsPage, OwnListingsQuery } from '@/domain/contracts/listing'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import { daysLeft } from '@/domain/freshness'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import { unreadCount } from '@/server/chat/listingChats'
import type { Context } from '@/server/context'
import { factColumns, type FactRow, toFacts } from '@/server/listings/facts'
import { matchCount } from '@/server/matching/pairs'
import { readCursor, timestampCursorKey, toPage } from '@/server/paging'

type OwnRow = FactRow & Pick<OwnListing, 'lat' | 'lng' | 'matchCount' | 'unreadCount'>

const statements = perDatabase((db) => {
  const { placeholder } = sql
  const owner = placeholder('owner')
  const isOwn = eq(listing.ownerId, owner)
  const select = (which: SQL) =>
    db
      .select({
        ...factColumns(owner),
        lat: listing.trueLat,
        lng: listing.trueLng,
        matchCount: matchCount(placeholder('today')),
        unreadCount: unreadCount(owner)
      })
      .from(listing)
      .where(and(isOwn, which))
  const onPage = sql`${listing.status} = coalesce(${placeholder('status')}, ${listing.status})
    and (${listing.createdAt}, ${listing.id}) < (${placeholder('createdAt')}, ${placeholder('id')})`

  return {
    one: select(eq(listing.id, placeholder('id'))).prepare('own-listing'),
    page: select(onPage)
      .orderBy(desc(listing.createdAt), desc(listing.id))
      .limit(placeholder('limit'))
      .prepare('own-listings'),
    counts: db
      .select({ status: listing.status, listings: count() })
      .from(listing)
      .where(isOwn)
      .groupBy(listing.status)
      .prepare('own-listing-counts')
  }
})

function toOwnListing({ settings }: Context, row: OwnRow, today: Day): OwnListing {
  return {
    ...toFacts(settings, row),
    lat: row.lat,
    lng: row.lng,
    photoIds: row.photoIds,
    matchCount: row.matchCount,
    unreadCount: row.unreadCount,
    daysLeft: row.status === 'active' ? daysLeft(row.lastConfirmedAt, today) : null
  }
}

export async function readOwnListing(
  context: Context,
  actor: Actor,
  id: string
): Promise<OwnListing> {
  const today = dayInPune(context.now())
  const [row] = await statements(context.db).one.execute({ owner: actor.id, id, today })
  if (!row) throw new Refusal('listing-gone', LISTING_GONE)
  return toOwnListing(context, row, today)
}

export async function listOwnListings(
  context: Context,
  { id: owner, role }: Actor,
  { status, cursor, limit }: OwnListingsQuery
): Promise<OwnListingsPage> {
  const today = dayInPune(context.now())
  const [createdAt, id] = readCursor(cursor, timestampCursorKey) ?? ['infinity', null]
  const read = statements(context.db)
  const [rows, tallies] = await Promise.all([
    read.page.execute({ owner, today, createdAt, id, status: status ?? null, limit: limit + 1 }),
    read.counts.execute({ owner })
  ])
  const counts = { draft: 0, active: 0, paused: 0, let: 0, expired: 0 }
  for (const tally of tallies) counts[tally.status] = tally.listings
  const keyOf = (row: OwnRow): unknown => [row.createdAt, row.id]
  const page = toPage(rows, limit, keyOf, (row) => toOwnListing(context, row, today))
  return { ...page, counts, cap: LIMITS.activeListings[role] }
}
