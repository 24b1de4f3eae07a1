import { and, eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import { LISTING_GONE, Refusal, SIGNED_OUT } from '@/domain/errors'
import type { Role } from '@/domain/vocabulary'
import type { ListingRow } from '@/server/listings/facts'

/** Locks the user's row, which serialises changes to their profile and listings. Returns their role. */
export async function lockUser(tx: Db, userId: string): Promise<Role> {
  const [row] = await tx
    .select({ role: user.role })
    .from(user)
    .where(eq(user.id, userId))
    .for('no key update')
  if (!row) throw new Refusal('signed-out', SIGNED_OUT)
  return row.role
}

/** Locks the owner and then the listing, in the order that a role change or a deletion does. */
export async function lockOwnListing(tx: Db, ownerId: string, id: string): Promise<ListingRow> {
  await lockUser(tx, ownerId)
  const [row] = await tx
    .select()
    .from(listing)
    .where(and(eq(listing.id, id), eq(listing.ownerId, ownerId)))
    .for('no key update')
  if (!row) throw new Refusal('listing-gone', LISTING_GONE)
  return row
}
