import { and, eq, inArray } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { flatmateGroup, groupMember } from '@/db/schema/group'
import { listing } from '@/db/schema/listing'
import { user } from '@/db/schema/user'
import type { Day } from '@/domain/calendar'
import type { ChatTarget, ConversationKind } from '@/domain/contracts/chat'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import { visibleTo } from '@/server/browse/visibility'
import { areFlatmatesMatched } from '@/server/flatmates/fit'
import { findMatch } from '@/server/matching/pairs'

/** Who a new conversation is between. */
type Opening = { kind: ConversationKind; seekerIds: string[]; ownerId?: string }

/** The same for whichever side starts the conversation. */
export function keyOf(starterId: string, { listingId, userId, groupId }: ChatTarget): string {
  if (listingId) return `${listingId}:${groupId ?? userId ?? starterId}`
  return groupId ?? [starterId, userId].sort().join(':')
}

const notMatched = (): Refusal =>
  new Refusal('not-matched', 'You can start a chat only with someone you match.')
const noSuchGroup = (): Refusal => new Refusal('not-found', 'You are not in this group.')

/** Holds the listing open until the chat exists, so that its closing cannot miss the chat. */
async function ownerOfOpenListing(tx: Db, viewerId: string, id: string): Promise<string> {
  const owner = () =>
    tx
      .select({ id: listing.ownerId })
      .from(listing)
      .where(and(eq(listing.id, id), visibleTo(viewerId)))
  // A person before their listing: the order in which deleting an account locks them.
  await tx.select({ id: user.id }).from(user).where(inArray(user.id, owner())).for('key share')
  const [found] = await owner().for('share')
  if (!found) throw new Refusal('listing-gone', LISTING_GONE)
  return found.id
}

/** Holds each member in the group until the chat exists, so that leaving cannot miss the chat. */
async function membersOfOwnGroup(tx: Db, memberId: string, id: string): Promise<string[]> {
  await tx.select().from(flatmateGroup).where(eq(flatmateGroup.id, id)).for('share')
  const members = await tx
    .select({ id: groupMember.userId })
    .from(groupMember)
    .where(eq(groupMember.groupId, id))
    .for('key share')
  const memberIds = members.map((member) => member.id)
  if (!memberIds.includes(memberId)) throw noSuchGroup()
  return memberIds
}

/** Checks that this person may start this conversation, and says who will be in it. */
export async function openingFor(
  tx: Db,
  starterId: string,
  { listingId, userId, groupId }: ChatTarget,
  today: Day
): Promise<Opening> {
  if (!listingId) {
    // A group's own chat comes into being with its first member.
    if (!userId) throw noSuchGroup()
    if (!(await areFlatmatesMatched(tx, starterId, userId, today))) throw notMatched()
    return { kind: 'flatmates', seekerIds: [starterId, userId] }
  }

  const ownerId = await ownerOfOpenListing(tx, starterId, listingId)
  if (userId) {
    if (ownerId !== starterId) {
      throw new Refusal('not-allowed', 'Only its owner can write to a seeker about a listing.')
    }
    if (!(await findMatch(tx, { listingId, seekerId: userId }, today))) throw notMatched()
    return { kind: 'listing', seekerIds: [userId], ownerId }
  }

  if (ownerId === starterId) throw new Refusal('not-allowed', 'This is your own listing.')
  if (!groupId) return { kind: 'listing', seekerIds: [starterId], ownerId }
  const seekerIds = await membersOfOwnGroup(tx, starterId, groupId)
  if (seekerIds.includes(ownerId)) {
    throw new Refusal('not-allowed', "Its owner is in your group. Use the group's own chat.")
  }
  return { kind: 'group-listing', seekerIds, ownerId }
}
