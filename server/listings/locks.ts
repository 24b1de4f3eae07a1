import { and, eq, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import { LISTING_GONE, Refusal, SIGNED_OUT } from '@/domain/errors'
import type { Role } from '@/domain/vocabulary'
import type { ListingRow } from '@/server/listings/facts'

const getStatements = perDatabase((db) => ({
  lockUser: db
    .select({ role: user.role })
    .from(user)
    .where(eq(user.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
  lockListing: db
    .select()
    .from(listing)
    .where(
      and(eq(listing.id, sql.placeholder('id')), eq(listing.ownerId, sql.placeholder('ownerId')))
    )
    .for('no key update')
    .prepare('lock_own_listing')
}))

/** Locks the user's row, which serialises changes to their profile and listings. Returns their role. */
export async function lockUser(tx: Db, userId: string): Promise<Role> {
  const [row] = await getStatements(tx).lockUser.execute({ userId })
  if (!row) throw new Refusal('signed-out', SIGNED_OUT)
  return row.role
}

/** Locks the owner and then the listing, in the order that a role change or a deletion does. */
export async function lockOwnListing(tx: Db, ownerId: string, id: string): Promise<ListingRow> {
  await lockUser(tx, ownerId)
  const [row] = await getStatements(tx).lockListing.execute({ id, ownerId })
  if (!row) throw new Refusal('listing-gone', LISTING_GONE)
  return row
}
