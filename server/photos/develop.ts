import sharp, { type Sharp } from 'sharp'

import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import type { PhotoFiles } from '@/server/photos/files'
import { fingerprintOf } from '@/server/photos/fingerprint'

export type Developed = PhotoFiles & { fingerprint: string | null }

const FULL_SIZE = { width: 1_600, height: 1_600, fit: 'inside', withoutEnlargement: true } as const
/** Bound by width alone, since a card is as wide as the phone whichever way the photo stands. */
const THUMB_SIZE = { width: 960, withoutEnlargement: true }

/** Files are told by their first bytes, so that no other decoder sees a stranger's upload. */
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s
const HEIC = /^.{4}ftyp(he[iv]|m[is]f1)/s

const unreadable = (message: string): Refusal => new Refusal('unreadable-photo', message, 'photo')

function refuseAsDamaged(): never {
  throw unreadable('This photo is damaged or incomplete. Choose it again, or pick another.')
}

async function checkUpload(upload: Buffer): Promise<void> {
  const start = upload.toString('latin1', 0, 12)
  if (HEIC.test(start)) throw unreadable('This photo is a HEIC file. Save it as a JPEG first.')
  if (!JPEG_PNG_OR_WEBP.test(start)) throw unreadable('This is not a JPEG, PNG or WebP photo.')

  const header = sharp(upload, { limitInputPixels: false })
  const { width, height } = await header.metadata().catch(refuseAsDamaged)
  if (width * height > LIMITS.photoPixels) {
    const message = `This photo is over ${LIMITS.photoPixels / 1e6} megapixels. Use a smaller copy.`
    throw new Refusal('too-large', message, 'photo')
  }
}

/** Turns an upload into upright JPEGs. They are made from bare pixels, so no metadata survives. */
export async function develop(upload: Buffer): Promise<Developed> {
  await checkUpload(upload)
  // Many phones write JPEGs with harmless flaws, which sharp's default of 'warning' refuses.
  const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(FULL_SIZE)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged)

  const { width, height, channels } = info
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } })
  const [fullSize, thumb, fingerprint] = await Promise.all([
    pixels().jpeg({ quality: 82 }).toBuffer(),
    pixels().resize(THUMB_SIZE).jpeg({ quality: 74 }).toBuffer(),
    fingerprintOf(pixels())
  ])
  return { fullSize, thumb, fingerprint }
}
