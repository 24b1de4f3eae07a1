import { and, eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import type { Role } from '@/domain/vocabulary'
import type { ListingRow } from '@/server/listings/facts'

/** Makes one person's changes to their listings and role take turns, and gives the present role. */
export async function holdOwner(tx: Db, ownerId: string): Promise<Role> {
  const [owner] = await tx
    .select({ role: user.role })
    .from(user)
    .where(eq(user.id, ownerId))
    .for('no key update')
  if (!owner) throw new Refusal('signed-out', 'Sign in to continue.')
  return owner.role
}

/** Locks the owner and then the listing, in the order that a role change or a deletion does. */
export async function holdListing(tx: Db, ownerId: string, id: string): Promise<ListingRow> {
  await holdOwner(tx, ownerId)
  const [row] = await tx
    .select()
    .from(listing)
    .where(and(eq(listing.id, id), eq(listing.ownerId, ownerId)))
    .for('no key update')
  if (!row) throw new Refusal('listing-gone', LISTING_GONE)
  return row
}
