import { and, eq } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { listing } from '@/db/schema/listing'
import { dayInPune } from '@/domain/calendar'
import type { ListingInput } from '@/domain/contracts/listing'
import { statusAfter } from '@/domain/listingStates'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { refuseDuplicate } from '@/server/listings/gate'
import { lockOwnListing, lockUser } from '@/server/listings/locks'
import {
  columnsFor,
  type Owner,
  refuseMisplacedTerms,
  type StatedColumns,
  statedIn
} from '@/server/listings/stated'
import { copyPhotos } from '@/server/photos/copy'

/** The listing that an earlier request with this key made. The caller must hold `lockUser`. */
async function madeBefore(tx: Db, ownerId: string, key?: string): Promise<string | undefined> {
  if (!key) return undefined
  const [row] = await tx
    .select({ id: listing.id })
    .from(listing)
    .where(and(eq(listing.ownerId, ownerId), eq(listing.creationKey, key)))
  return row?.id
}

async function insertDraft(
  tx: Db,
  { ownerId, ownerRole }: Owner,
  columns: StatedColumns & { creationKey?: string },
  now: Date
): Promise<string> {
  const times = { createdAt: now, lastConfirmedAt: now, scoreChangedAt: now }
  const [{ id }] = await tx
    .insert(listing)
    .values({ ...columns, ...times, ownerId, ownerRole })
    .returning({ id: listing.id })
  return id
}

/** Stores a draft and gives its id. A refusal leaves no record. */
export function createDraft(
  { db, now }: Context,
  actor: Actor,
  input: ListingInput,
  creationKey?: string
): Promise<string> {
  return db.transaction(async (tx) => {
    const owner = { ownerId: actor.id, ownerRole: await lockUser(tx, actor.id) }
    const earlier = await madeBefore(tx, actor.id, creationKey)
    if (earlier) return earlier
    refuseMisplacedTerms(input, input.type, owner.ownerRole)
    const columns = await columnsFor(tx, owner, input)
    await refuseDuplicate(tx, columns.dedupHash)
    return insertDraft(tx, owner, { ...columns, creationKey }, now())
  })
}

/** Copies a let listing and its photos into a new draft, and gives its id. */
export function listAgain(
  context: Context,
  actor: Actor,
  id: string,
  creationKey?: string
): Promise<string> {
  return context.db.transaction(async (tx) => {
    const original = await lockOwnListing(tx, actor.id, id)
    statusAfter(original.status, 'relist')
    const earlier = await madeBefore(tx, actor.id, creationKey)
    if (earlier) return earlier
    const { input, pin } = statedIn(original)
    const today = dayInPune(context.now())
    const availableFrom = input.availableFrom < today ? today : input.availableFrom
    const columns = await columnsFor(tx, original, { ...input, availableFrom }, pin)
    const copyId = await insertDraft(tx, original, { ...columns, creationKey }, context.now())
    await copyPhotos(context, tx, id, copyId)
    return copyId
  })
}
