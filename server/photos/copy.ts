import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'

import type { Db } from '@/db/connection'
import { photo } from '@/db/schema/photo'
import type { Context } from '@/server/context'
import { readFiles, writeFiles } from '@/server/photos/files'

/** Gives a new draft its own copies of a listing's photos. Call it last in the transaction. */
export async function copyPhotos(
  { photos: store }: Context,
  tx: Db,
  fromListingId: string,
  toListingId: string
): Promise<void> {
  const originals = await tx.select().from(photo).where(eq(photo.listingId, fromListingId))
  const found = await Promise.all(
    originals.map(async (original) => {
      const files = await readFiles(store, original.id)
      return files && { ...original, ...files, id: randomUUID(), listingId: toListingId }
    })
  )
  const copies = found.filter((copy) => copy !== null)
  if (!copies.length) return
  await tx.insert(photo).values(copies)
  await writeFiles(store, copies)
}
