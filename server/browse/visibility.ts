import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { type BuildAliasTable, alias } from 'drizzle-orm/pg-core'

import { listing } from '@/db/schema/listing'
import { notBlocked } from '@/server/trust/blockRule'

/** Another listing of the same flat, in a subquery under `listing`. */
export const twin = alias(listing, 'twin')
export type ListingTable = typeof listing | BuildAliasTable<typeof listing, 'twin'>
export type Viewer = string | SQLWrapper

/** A literal, not a parameter, so that prepared statements can use the partial indexes. */
export function isActive(row: ListingTable = listing): SQL<boolean> {
  return sql<boolean>`${row.status} = 'active'`
}

export function visibleTo(viewer: Viewer, row: ListingTable = listing): SQL<boolean> {
  return sql<boolean>`(${isActive(row)} and ${notBlocked(viewer, row.ownerId)})`
}

/** `from … where …` over the other listings of this flat, to which a caller adds conditions. */
export const otherOffers = sql`from ${listing} as twin
  where ${twin.flatId} = ${listing.flatId} and ${twin.id} <> ${listing.id}`

/**
 * One card per flat: true for the oldest of a flat's listings that is `eligible` for this list.
 * When the lead is gone, blocked or filtered out, the next one passes.
 */
export function leadsItsFlat(eligible: (row: ListingTable) => SQL): SQL<boolean> {
  return sql<boolean>`(${listing.flatId} is null or not exists (select ${otherOffers}
    and (${twin.flatSince}, ${twin.id}) < (${listing.flatSince}, ${listing.id})
    and ${eligible(twin)}))`
}
