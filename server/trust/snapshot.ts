import { and, eq, ne } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'
import type { ReportForm } from '@/domain/contracts/trust'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'

type Evidence = { reportedUserId: string; reportedPhoneHash: string | null; snapshot: object }

async function listingAsShown(db: Db, id: string): Promise<{ ownerId: string }> {
  const { ownerId, status, type, size, rent, deposit, brokerage, locality, description } = listing
  const [found] = await db
    .select({ ownerId, status, type, size, rent, deposit, brokerage, locality, description })
    .from(listing)
    .where(and(eq(listing.id, id), ne(status, 'draft')))
  if (!found) throw new Refusal('listing-gone', LISTING_GONE)
  return found
}

/** What a moderator needs to judge a report, copied now so that no edit or deletion hides it. */
export async function gatherEvidence(
  { db }: Context,
  actor: Actor,
  { targetType, targetId }: ReportForm
): Promise<Evidence> {
  const place = targetType === 'listing' ? await listingAsShown(db, targetId) : undefined
  const reportedUserId = place?.ownerId ?? targetId
  if (reportedUserId === actor.id) {
    throw new Refusal('not-allowed', 'You cannot report yourself or your own listing.')
  }
  const [found] = await db
    .select({
      phoneHash: user.phoneHash,
      person: { name: user.name, role: user.role, flatmateNote: searchProfile.flatmateNote }
    })
    .from(user)
    .leftJoin(searchProfile, eq(searchProfile.userId, user.id))
    .where(eq(user.id, reportedUserId))
  if (!found) throw new Refusal('not-found', 'This person is no longer on Kholi.')
  return {
    reportedUserId,
    reportedPhoneHash: found.phoneHash,
    snapshot: { user: found.person, listing: place }
  }
}
