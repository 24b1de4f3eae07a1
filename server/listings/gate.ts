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

/** Stores a change. The database refuses a duplicate or one listing too many; this says why. */
export async function writeThroughGate(
  tx: Db,
  { id, ownerCap }: ListingRow,
  values: Partial<typeof listing.$inferInsert>
): Promise<ListingRow> {
  try {
    const [row] = await tx.update(listing).set(values).where(eq(listing.id, id)).returning()
    return row
  } catch (error) {
    const rule = brokenConstraint(error)
    if (rule === 'listing_no_duplicate') throw duplicate()
    if (rule === 'listing_cap') throw new Refusal('listing-cap', capReached(ownerCap))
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
