import { and, count, eq, sql } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { perDatabase } from '@/db/prepared'
import { listing } from '@/db/schema/listing'
import { photo } from '@/db/schema/photo'
import type { ListingChange, ListingInput } from '@/domain/contracts/listing'
import { Refusal } from '@/domain/errors'
import { PHOTO_NEEDED } from '@/domain/listingGate'
import { type ListingAction, statusAfter } from '@/domain/listingStates'
import type { ListingStatus } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import type { ListingRow } from '@/server/listings/facts'
import { updateListingRow } from '@/server/listings/gate'
import { lockOwnListing, lockUser } from '@/server/listings/locks'
import { columnsFor, refuseMisplacedTerms, statedIn } from '@/server/listings/stated'
import { announceListing, hasNewTerms } from '@/server/matching/announce'
import { refoldListing } from '@/server/photos/folding'

/** The actions that asking for a status can mean. */
const ASKED_FOR: Partial<Record<ListingStatus, ListingAction[]>> = {
  active: ['publish', 'resume'],
  paused: ['pause'],
  let: ['markLet']
}

type Transition = { status: ListingStatus; confirms: boolean; edits?: Partial<ListingInput> }

const getPhotoCountStatement = perDatabase((db) =>
  db
    .select({ photoCount: count() })
    .from(photo)
    .where(eq(photo.listingId, sql.placeholder('listingId')))
    .prepare('photo_count')
)

async function requirePhoto(tx: Db, listingId: string): Promise<void> {
  const [{ photoCount }] = await getPhotoCountStatement(tx).execute({ listingId })
  if (photoCount === 0) throw new Refusal('photo-needed', PHOTO_NEEDED, 'photos')
}

/** Every publish, resume, confirmation and edit comes through here. */
async function applyTransition(
  context: Context,
  tx: Db,
  before: ListingRow,
  { status, confirms, edits }: Transition
): Promise<void> {
  const now = context.now()
  const { input, pin } = statedIn(before)
  const active = status === 'active'
  const columns = edits || active ? await columnsFor(tx, before, { ...input, ...edits }, pin) : {}
  const after: ListingRow = { ...before, ...columns, status }
  if (confirms) {
    await requirePhoto(tx, before.id)
    after.lastConfirmedAt = now
  }
  if (hasNewTerms(before, after)) after.scoreChangedAt = now
  await updateListingRow(tx, before, after)
  if (active) await refoldListing(context, tx, after.id)
  await announceListing(tx, before, after, now)
}

/** Asking for the status that a listing already has changes nothing, so a request can be retried. */
export function changeListing(
  context: Context,
  actor: Actor,
  id: string,
  { status: asked, ...given }: ListingChange
): Promise<void> {
  const edits = Object.keys(given).length ? given : undefined
  return context.db.transaction(async (tx) => {
    const before = await lockOwnListing(tx, actor.id, id)
    const moves = asked !== undefined && asked !== before.status
    if (!moves && !edits) return
    const status = statusAfter(
      before.status,
      ...(moves ? (ASKED_FOR[asked] ?? []) : ['edit' as const])
    )
    refuseMisplacedTerms(given, given.type ?? before.type, before.ownerRole)
    await applyTransition(context, tx, before, {
      status,
      edits,
      confirms: moves && status === 'active'
    })
  })
}

export function confirmListing(context: Context, actor: Actor, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    const before = await lockOwnListing(tx, actor.id, id)
    const status = statusAfter(before.status, 'confirm')
    await applyTransition(context, tx, before, { status, confirms: true })
  })
}

/** Confirms every active listing, and says how many. Expired ones come back one at a time. */
export function confirmAllListings({ db, now }: Context, actor: Actor): Promise<number> {
  return db.transaction(async (tx) => {
    await lockUser(tx, actor.id)
    const { rowCount } = await tx
      .update(listing)
      .set({ lastConfirmedAt: now() })
      .where(and(eq(listing.ownerId, actor.id), isActive()))
    return rowCount ?? 0
  })
}

export function deleteListing({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnListing(tx, actor.id, id)
    await tx.delete(listing).where(eq(listing.id, id))
  })
}
