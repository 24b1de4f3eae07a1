import { createHash, randomUUID } from 'node:crypto'
import sharp from 'sharp'

const TILES = { width: 16, height: 12, channels: 3 } as const

/** A small JPEG mosaic. One seed always gives the same picture, and no two seeds look alike. */
export function picture(seed: string | number = randomUUID()) {
  const outputLength = TILES.width * TILES.height * TILES.channels
  const colours = createHash('shake128', { outputLength }).update(String(seed)).digest()
  return sharp(colours, { raw: TILES }).resize(128, 96, { kernel: 'nearest' }).jpeg().toBuffer()
}

export function photoForm(bytes, field = 'photo') {
  const form = new FormData()
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'room.jpg')
  return form
}

/** Uploads these bytes, this seed's picture or a new one, and gives `{id, url, thumbUrl}`. */
export async function uploadPhoto(person, listingId, seedOrBuffer?) {
  const bytes = Buffer.isBuffer(seedOrBuffer) ? seedOrBuffer : await picture(seedOrBuffer)
  return person.ok.post(`/listings/${listingId}/photos`, photoForm(bytes))
}
