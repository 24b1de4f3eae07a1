import { areaRequest } from '@/db/schema/areaRequest'
import type { NewAreaRequest, SentAreaRequest } from '@/domain/contracts/geo'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'

/** Asking for the same area again replaces the earlier request, so a retry adds no demand. */
export async function requestArea(
  context: Context,
  actor: Actor,
  { name, lat, lng, note }: NewAreaRequest
): Promise<SentAreaRequest> {
  const details = { lat, lng, note: note ?? undefined }
  const [row] = await context.db
    .insert(areaRequest)
    .values({ ...details, name, userId: actor.id, createdAt: context.now() })
    .onConflictDoUpdate({ target: [areaRequest.userId, areaRequest.name], set: details })
    .returning()
  return { ...row, createdAt: row.createdAt.toISOString() }
}
