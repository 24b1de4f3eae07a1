import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'

import { listing } from '@/db/schema/listing'
import { dayInPune } from '@/domain/calendar'
import { recordId } from '@/domain/contracts/fields'
import type { OwnListing, OwnListingsPage, OwnListingsQuery } from '@/domain/contracts/listing'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import { daysLeft } from '@/domain/freshness'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import { unreadCount } from '@/server/chat/listingChats'
import type { Context } from '@/server/context'
import { factColumns, toFacts } from '@/server/listings/facts'
import { matchCount } from '@/server/matching/pairs'
import { readCursor, toPage } from '@/server/paging'

const pageKey = z.tuple([z.iso.datetime().regex(/^2/), recordId])

/** The actor's listings with their counts, newest first, in one statement. */
async function findOwn(
  { db, now, settings }: Context,
  actor: Actor,
  which: SQL | undefined,
  limit: number
): Promise<OwnListing[]> {
  const today = dayInPune(now())
  const rows = await db
    .select({
      ...factColumns(actor.id),
      trueLat: listing.trueLat,
      trueLng: listing.trueLng,
      matchCount: matchCount(today),
      unreadCount: unreadCount(actor.id)
    })
    .from(listing)
    .where(and(eq(listing.ownerId, actor.id), which))
    .orderBy(desc(listing.createdAt), desc(listing.id))
    .limit(limit)
  return rows.map((row) => ({
    ...toFacts(settings, row),
    lat: row.trueLat,
    lng: row.trueLng,
    photoIds: row.photoIds,
    matchCount: row.matchCount,
    unreadCount: row.unreadCount,
    daysLeft: row.status === 'active' ? daysLeft(row.lastConfirmedAt, today) : null
  }))
}

export async function readOwnListing(
  context: Context,
  actor: Actor,
  id: string
): Promise<OwnListing> {
  const [found] = await findOwn(context, actor, eq(listing.id, id), 1)
  if (!found) throw new Refusal('listing-gone', LISTING_GONE)
  return found
}

async function countByStatus({ db }: Context, actor: Actor): Promise<OwnListingsPage['counts']> {
  const counts = { draft: 0, active: 0, paused: 0, let: 0, expired: 0 }
  const rows = await db
    .select({ status: listing.status, listings: count() })
    .from(listing)
    .where(eq(listing.ownerId, actor.id))
    .groupBy(listing.status)
  for (const { status, listings } of rows) counts[status] = listings
  return counts
}

export async function listOwnListings(
  context: Context,
  actor: Actor,
  { status, cursor, limit }: OwnListingsQuery
): Promise<OwnListingsPage> {
  const after = readCursor(cursor, pageKey)
  const which = and(
    status && eq(listing.status, status),
    after && sql`(${listing.createdAt}, ${listing.id}) < (${after[0]}, ${after[1]})`
  )
  const [found, counts] = await Promise.all([
    findOwn(context, actor, which, limit + 1),
    countByStatus(context, actor)
  ])
  const page = toPage(
    found,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (item) => item
  )
  return { ...page, counts, cap: LIMITS.activeListings[actor.role] }
}
