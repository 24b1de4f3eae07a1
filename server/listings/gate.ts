import { and, eq } from 'drizzle-orm'
import { hash } from 'node:crypto'

import type { Db } from '@/db/connection'
import { brokenConstraint } from '@/db/faults'
import { listing } from '@/db/schema/listing'
import type { Point } from '@/domain/contracts/fields'
import { Refusal } from '@/domain/errors'
import { localityAt } from '@/domain/geo/coverage'
import { LIMITS } from '@/domain/limits'
import {
  capReached,
  type DedupFacts,
  dedupText,
  DUPLICATE_LISTING,
  OUTSIDE_COVERAGE
} from '@/domain/listingGate'
import type { Locality, Role } from '@/domain/vocabulary'
import { isActive } from '@/server/browse/visibility'
import type { ListingRow } from '@/server/listings/facts'

const duplicate = (): Refusal => new Refusal('duplicate-listing', DUPLICATE_LISTING)

export function coveredLocality(pin: Point): Locality {
  const locality = localityAt(pin)
  if (!locality) throw new Refusal('outside-coverage', OUTSIDE_COVERAGE, 'lat')
  return locality
}

export function dedupHashOf(ownerId: string, facts: DedupFacts): string {
  return hash('sha256', dedupText(ownerId, facts))
}

export async function refuseDuplicate(tx: Db, dedupHash: string): Promise<void> {
  if (await tx.$count(listing, and(eq(listing.dedupHash, dedupHash), isActive()))) throw duplicate()
}

/** Writes the columns of `after` that differ from `before`, and maps constraint errors to refusals. */
export async function updateListingRow(
  tx: Db,
  before: ListingRow,
  after: ListingRow
): Promise<void> {
  const changedColumns = Object.entries(after).filter(
    ([column, value]) => value !== before[column as keyof ListingRow]
  )
  if (changedColumns.length === 0) return
  try {
    await tx
      .update(listing)
      .set(Object.fromEntries(changedColumns))
      .where(eq(listing.id, before.id))
  } catch (error) {
    const constraint = brokenConstraint(error)
    if (constraint === 'listing_no_duplicate') throw duplicate()
    if (constraint === 'listing_cap') throw new Refusal('listing-cap', capReached(before.ownerCap))
    throw error
  }
}

/** Throws if the user has more active listings than `role` allows. The caller must hold `lockUser`. */
export async function guardRoleChange(tx: Db, userId: string, role: Role): Promise<void> {
  const active = await tx.$count(listing, and(eq(listing.ownerId, userId), isActive()))
  const cap = LIMITS.activeListings[role]
  if (active <= cap) return
  throw new Refusal(
    'listing-cap',
    `Only brokers can have more than ${cap} active listings, and you have ${active}. Pause ${active - cap} first.`,
    'role'
  )
}
