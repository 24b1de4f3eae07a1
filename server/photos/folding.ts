import { and, eq, isNull } from 'drizzle-orm'

import type { Db } from '@/db/connection'
import { photo } from '@/db/schema/photo'
import type { Context } from '@/server/context'

export async function refoldListing(context: Context, tx: Db, listingId: string): Promise<void> {
  await tx
    .update(photo)
    .set({ shownAt: context.now() })
    .where(and(eq(photo.listingId, listingId), isNull(photo.shownAt)))
}
