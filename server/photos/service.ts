import { eq, sql } from 'drizzle-orm'
import { createHash, randomUUID } from 'node:crypto'

import type { Db } from '@/db/connection'
import { photo } from '@/db/schema/photo'
import { PHOTO_CAP } from '@/domain/contracts/photo'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { statusAfter } from '@/domain/listingStates'
import type { ListingStatus } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { lockOwnListing } from '@/server/listings/locks'
import { develop } from '@/server/photos/develop'
import { writeFiles } from '@/server/photos/files'
import { refoldListing } from '@/server/photos/folding'

type ListingPhotos = { status: ListingStatus; photos: (typeof photo.$inferSelect)[] }
type Upload = { bytes: Buffer; key?: string }

/** Locks the actor's listing and reads its photos. Throws unless its status allows an edit. */
async function lockPhotos(tx: Db, actor: Actor, listingId: string): Promise<ListingPhotos> {
  const listing = await lockOwnListing(tx, actor.id, listingId)
  const status = statusAfter(listing.status, 'edit')
  const photos = await tx
    .select()
    .from(photo)
    .where(eq(photo.listingId, listingId))
    .orderBy(photo.position, photo.id)
  return { status, photos }
}

/** Gives the photo's id. A retry, known by its key or else by its bytes, gets the first try's. */
export async function addPhoto(
  context: Context,
  actor: Actor,
  listingId: string,
  { bytes, key }: Upload
): Promise<string> {
  // Access is checked before the costly decoding, and again under the lock that is kept.
  await lockPhotos(context.db, actor, listingId)
  const { fingerprint, ...files } = await develop(bytes)
  const uploadHash = createHash('sha256')
    .update(key || bytes)
    .digest('base64url')

  return context.db.transaction(async (tx) => {
    const { status, photos } = await lockPhotos(tx, actor, listingId)
    const firstTry = photos.find((stored) => stored.uploadHash === uploadHash)
    if (firstTry) return firstTry.id
    if (photos.length >= LIMITS.photosPerListing) {
      throw new Refusal('photo-cap', `${PHOTO_CAP} Remove one to add another.`, 'photo')
    }

    const id = randomUUID()
    const position = (photos.at(-1)?.position ?? 0) + 1
    const createdAt = context.now()
    await tx.insert(photo).values({ id, listingId, position, fingerprint, uploadHash, createdAt })
    if (status === 'active') await refoldListing(context, tx, listingId)
    await writeFiles(context.photos, [{ id, ...files }])
    return id
  })
}

/** Removing a photo that has already gone succeeds, so that a retry is safe. */
export function removePhoto(
  context: Context,
  actor: Actor,
  listingId: string,
  photoId: string
): Promise<void> {
  return context.db.transaction(async (tx) => {
    const { status, photos } = await lockPhotos(tx, actor, listingId)
    if (!photos.some(({ id }) => id === photoId)) return
    if (status !== 'draft' && photos.length === 1) {
      const message = 'A listing needs at least one photo. Add another before removing this one.'
      throw new Refusal('photo-needed', message, 'photo')
    }
    await tx.delete(photo).where(eq(photo.id, photoId))
    if (status === 'active') await refoldListing(context, tx, listingId)
  })
}

/** Puts the named photos first, and gives all the ids in their new order. */
export function orderPhotos(
  context: Context,
  actor: Actor,
  listingId: string,
  firstIds: string[]
): Promise<string[]> {
  return context.db.transaction(async (tx) => {
    const { photos } = await lockPhotos(tx, actor, listingId)
    const order = [...new Set([...firstIds, ...photos.map(({ id }) => id)])]
    if (order.length > photos.length) {
      throw new Refusal('invalid-input', 'One of those photos is not on this listing.', 'photoIds')
    }
    await tx
      .update(photo)
      .set({ position: sql`array_position(${sql.param(order)}::uuid[], ${photo.id})` })
      .where(eq(photo.listingId, listingId))
    return order
  })
}
