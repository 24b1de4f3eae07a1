import type { PhotoPicker } from '@/lib/interfaces/photos'
import { compressToJpeg, pickFromLibrary } from '@/lib/photos/library'

const SHELF_NAME = 'kholi-photo-shelf'

/** Each tab is a phone of its own, so each has its own cache. */
function shelf(): Promise<Cache> {
  const name = sessionStorage.getItem(SHELF_NAME) ?? crypto.randomUUID()
  sessionStorage.setItem(SHELF_NAME, name)
  return caches.open(name)
}

export const browserPhotoPicker: PhotoPicker = {
  pick: pickFromLibrary,
  async shelve(uri, name) {
    const jpeg = await (await fetch(await compressToJpeg(uri))).blob()
    await (await shelf()).put(`/${name}`, new Response(jpeg))
  },
  async locate(name) {
    const shelved = await (await shelf()).match(`/${name}`)
    return shelved ? URL.createObjectURL(await shelved.blob()) : null
  },
  async keepOnly(names) {
    const cache = await shelf()
    for (const entry of await cache.keys()) {
      if (!names.some((name) => entry.url.endsWith(name))) await cache.delete(entry)
    }
  }
}
