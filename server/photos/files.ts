import { fullSizeName, thumbName } from '@/server/photos/addresses'
import type { PhotoStore } from '@/server/photos/store'

export type PhotoFiles = { fullSize: Buffer; thumb: Buffer }

export async function readFiles(store: PhotoStore, id: string): Promise<PhotoFiles | null> {
  const [fullSize, thumb] = await Promise.all([
    store.read(fullSizeName(id)),
    store.read(thumbName(id))
  ])
  return fullSize && thumb && { fullSize, thumb }
}

export async function removeFiles(store: PhotoStore, ids: string[]): Promise<void> {
  for (const id of ids) {
    await Promise.all([store.remove(fullSizeName(id)), store.remove(thumbName(id))])
  }
}

/** Writes every file or none. Call it last in the transaction, when nothing can refuse any more. */
export async function writeFiles(
  store: PhotoStore,
  photos: (PhotoFiles & { id: string })[]
): Promise<void> {
  const writes = photos.flatMap(({ id, fullSize, thumb }) => [
    store.write(fullSizeName(id), fullSize),
    store.write(thumbName(id), thumb)
  ])
  const failure = (await Promise.allSettled(writes)).find((write) => write.status === 'rejected')
  if (!failure) return
  const ids = photos.map(({ id }) => id)
  await removeFiles(store, ids)
  throw failure.reason
}
