import { readdir } from 'node:fs/promises'
import sharp from 'sharp'
import { describe, expect, test, vi } from 'vitest'

import { LIMITS } from '@/domain/limits'
import { listingBody, publish } from '@/test/support/listings'
import { photoForm, picture, uploadPhoto } from '@/test/support/pictures'
import { sharedWorld } from '@/test/support/sharedWorld'

const world = sharedWorld()
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer())
const plain = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } })

async function storedFiles() {
  await world.settle()
  const names = await readdir(world.settings.PHOTO_DIR, { recursive: true })
  return names.filter((name) => name.endsWith('.jpg')).sort()
}

async function emptyDraft() {
  const owner = await world.join({ role: 'owner' })
  const { id } = await owner.ok.post('/listings', listingBody())
  const route = `/listings/${id}/photos`
  const inOrder = 'select id from photo where listing_id = $1 order by position'
  return {
    owner,
    id,
    route,
    send: (bytes, headers?) => owner.post(route, photoForm(bytes), headers),
    photoIds: async () => (await world.query(inOrder, [id])).map((row) => row.id)
  }
}

describe('what is stored', () => {
  test('a portrait photo with orientation 6 and GPS comes out upright, with no metadata', async () => {
    const redLeft = { input: await plain(1200, 1800, 'red').png().toBuffer(), left: 0, top: 0 }
    const sideways = await plain(2400, 1800, 'blue')
      .composite([redLeft])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 35/1 52/1' } })
      .jpeg()
      .toBuffer()
    const { body } = await (await emptyDraft()).send(sideways)

    for (const [url, width, height] of [
      [body.url, 1200, 1600],
      [body.thumbUrl, 960, 1280]
    ]) {
      const stored = sharp(await download(url))
      const { exif, icc, xmp, orientation, ...rest } = await stored.metadata()
      expect(rest).toMatchObject({ format: 'jpeg', width, height })
      expect(exif ?? icc ?? xmp ?? orientation).toBeUndefined()
      const redAtTopRight = (await stored.raw().toBuffer())[(width - 1) * 3]
      expect(redAtTopRight).toBeGreaterThan(240)
    }
  })

  test('transparency turns white, and a small picture is not enlarged', async () => {
    const { send } = await emptyDraft()
    const { body } = await send(await plain(3, 2, '#00000000').png().toBuffer())
    const pixels = await sharp(await download(body.url))
      .raw()
      .toBuffer()
    expect([...pixels]).toEqual(Array(3 * 2 * 3).fill(255))
  })

  test('WebP, grey, CMYK and 16-bit pictures keep their tone', async () => {
    const { send } = await emptyDraft()
    const grey = () => plain(40, 30, '#404040')
    for (const source of [
      grey().webp(),
      grey().toColourspace('b-w').png(),
      grey().removeAlpha().withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
      grey().toColourspace('rgb16').png()
    ]) {
      const { body } = await send(await source.toBuffer())
      const [tone] = await sharp(await download(body.url))
        .raw()
        .toBuffer()
      expect(Math.abs(tone - 0x40)).toBeLessThan(32)
    }
  })

  test('anyone with the address gets a photo to cache, and other names get nothing', async () => {
    const { body } = await (await emptyDraft()).send(await picture())
    const { headers } = await fetch(body.thumbUrl)
    expect(headers.get('content-type')).toBe('image/jpeg')
    expect(headers.get('cache-control')).toMatch(/^public, max-age=\d+, immutable$/)
    for (const name of [`${crypto.randomUUID()}.jpg`, body.id.slice(0, 2), 'a%2Fb.jpg', '%00']) {
      const missing = await world.visitor.get(`/photos/${name}`)
      expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store'])
    }
  })
})

describe('refusals', () => {
  test('a bad file fails alone, with its reason, and leaves nothing behind', async () => {
    const { send, photoIds } = await emptyDraft()
    const good = await picture()
    const png = await sharp(good).png().toBuffer()
    const huge = Buffer.from(good)
    const sizeAt = huge.indexOf(Buffer.from([0xff, 0xc0])) + 5
    huge.writeUInt16BE(7_100, sizeAt)
    huge.writeUInt16BE(7_100, sizeAt + 2)
    const { body: kept } = await send(good)
    const files = await storedFiles()

    for (const [bytes, status, reason] of [
      ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 400, 'HEIC'],
      ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, 'not a JPEG'],
      ['%PDF-1.7', 400, 'not a JPEG'],
      ['', 400, 'not a JPEG'],
      [good.subarray(0, 20), 400, 'incomplete'],
      [good.subarray(0, good.length / 2), 400, 'incomplete'],
      [png.subarray(0, png.length / 2), 400, 'incomplete'],
      [huge, 413, '50 megapixels'],
      [Buffer.concat([good], LIMITS.photoBytes + 1), 413, '15 MB'],
      [Buffer.concat([good], LIMITS.photoBytes * 2), 413, '15 MB']
    ] as const) {
      expect(await send(bytes)).toMatchObject({
        status,
        body: { error: { field: 'photo', message: expect.stringContaining(reason) } }
      })
    }
    expect(await photoIds()).toEqual([kept.id])
    expect(await storedFiles()).toEqual(files)
    expect((await send(Buffer.concat([good], LIMITS.photoBytes))).status).toBe(200)
  })

  test('a request without the file says what to send', async () => {
    const { owner, route } = await emptyDraft()
    for (const body of [undefined, {}, new FormData(), photoForm(await picture(), 'image')]) {
      const reply = await owner.post(route, body)
      expect([reply.status, reply.body.error.field]).toEqual([400, 'photo'])
    }
  })

  test('only the owner changes photos, and not once the place is let', async () => {
    const [owner, stranger] = [await world.join(), await world.join()]
    const { id, photoIds } = await publish(owner, { photos: [1, 2] })
    const attempts = async (person) =>
      [
        await person.post(`/listings/${id}/photos`, photoForm(await picture())),
        await person.delete(`/listings/${id}/photos/${photoIds[0]}`),
        await person.put(`/listings/${id}/photos/order`, { photoIds })
      ].map(({ status }) => status)

    expect(await attempts(stranger)).toEqual([404, 404, 404])
    const theirs = await publish(stranger, { photos: [3, 4] })
    await stranger.delete(`/listings/${theirs.id}/photos/${photoIds[0]}`)
    expect(await owner.ok.patch(`/listings/${id}`, { status: 'let' })).toMatchObject({ photoIds })
    expect(await attempts(owner)).toEqual([403, 403, 403])
  })

  test('a listing takes ten photos, also when they race', async () => {
    const { send, photoIds } = await emptyDraft()
    const before = await storedFiles()
    const replies = await Promise.all(Array.from({ length: 13 }, async () => send(await picture())))
    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
      Array(3).fill('photo-cap')
    )
    expect(await photoIds()).toHaveLength(10)
    expect(await storedFiles()).toHaveLength(before.length + 20)
  })

  test('a disk that fails halfway leaves neither a record nor a file', async () => {
    const { send, photoIds } = await emptyDraft()
    const before = await storedFiles()
    vi.spyOn(world.context.photos, 'write').mockRejectedValueOnce(new Error('The disk is full'))
    expect((await send(await picture())).status).toBe(500)
    expect([await photoIds(), await storedFiles()]).toEqual([[], before])
  })
})

describe('changes', () => {
  test('a retry makes no second copy, by its key or else by its bytes', async () => {
    const { send, photoIds } = await emptyDraft()
    const bytes = await picture()
    const unkeyed = await Promise.all([send(bytes), send(bytes)])
    const key = { 'idempotency-key': 'second photo' }
    const keyed = await Promise.all([send(bytes, key), send(await picture(), key)])
    const [first, second, ...more] = await photoIds()
    expect([...unkeyed, ...keyed].map(({ body }) => body.id)).toEqual([
      first,
      first,
      second,
      second
    ])
    expect(more).toEqual([])
  })

  test('named photos move to the front, and a new one goes last', async () => {
    const { owner, id, route, photoIds } = await emptyDraft()
    const add = () => uploadPhoto(owner, id)
    const [a, b, c] = [await add(), await add(), await add()]
    const { photos } = await owner.ok.put(`${route}/order`, { photoIds: [c.id, c.id] })
    expect(photos).toEqual([c, a, b])
    const d = await add()
    expect((await owner.put(`${route}/order`, { photoIds: [b.id, id] })).status).toBe(400)
    expect(await photoIds()).toEqual([c.id, a.id, b.id, d.id])
  })

  test('a published listing keeps one photo, also when removals race', async () => {
    const owner = await world.join()
    const { id, photoIds } = await publish(owner, { photos: [5, 6] })
    const remove = (photoId) => owner.delete(`/listings/${id}/photos/${photoId}`)
    for (const round of ['first', 'retried']) {
      const replies = await Promise.all(photoIds.map(remove))
      expect(replies.map(({ status }) => status).sort(), round).toEqual([200, 403])
    }
  })

  test('files go with their photo, listing or owner, whoever deletes it', async () => {
    const before = await storedFiles()
    const { owner, id, route } = await emptyDraft()
    await owner.ok.delete(`${route}/${(await uploadPhoto(owner, id)).id}`)
    await world.query('delete from listing where id = $1', [(await publish(owner)).id])
    await publish(owner)
    expect(await storedFiles()).toHaveLength(before.length + 2)
    await world.query('delete from "user" where id = $1', [owner.id])
    expect(await storedFiles()).toEqual(before)
  })
})
