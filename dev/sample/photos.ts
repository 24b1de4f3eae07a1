import sharp from 'sharp'

import { photo } from '@/db/schema/photo'
import { diceFor } from '@/dev/sample/dice'
import type { Home } from '@/dev/sample/homes'
import { draw, type Subject } from '@/dev/sample/pictures/draw'
import { PALETTES } from '@/dev/sample/pictures/palette'
import type { Context } from '@/server/context'
import type { Developed } from '@/server/photos/develop'
import { writeFiles } from '@/server/photos/files'
import { fingerprintOf } from '@/server/photos/fingerprint'
import type { PhotoStore } from '@/server/photos/store'

export type Studio = {
  /** Starts drawing the home's pictures while the database is busy with others. */
  prepare(home: Home): void
  photograph(context: Context, listingId: string, home: Home): Promise<void>
  writeAll(): Promise<void>
}

const DRAWN_AT_ONCE = 4
const WRITTEN_AT_ONCE = 40

export function mainScenes({ type, size, bedsPerRoom }: Home): Subject['scene'][] {
  if (type === 'pg') return [bedsPerRoom === 2 ? 'twinRoom' : 'bunkRoom']
  if (type === 'flat') return size === '1RK' ? ['bedroom'] : ['livingRoom', 'bedroom']
  return [type === 'room' ? 'bedroom' : 'twinRoom', 'livingRoom']
}

/** The lesser rooms come in fewer versions, since drawing takes most of the seeding time. */
function subjectsOf(home: Home): Subject[] {
  const { furnishing } = home
  const look = home.look % PALETTES
  const outside = furnishing === 'unfurnished' || look % 3 === 0 ? 'facade' : 'balcony'
  return [
    ...mainScenes(home).map((scene) => ({ scene, furnishing, look: home.look })),
    { scene: 'kitchen', furnishing, look },
    { scene: home.look === look ? outside : 'bathroom', furnishing: 'full', look }
  ]
}

async function print(subject: Subject): Promise<Developed> {
  const jpeg = await draw(subject).jpeg({ quality: 82 }).toBuffer()
  return { fullSize: jpeg, thumb: jpeg, fingerprint: await fingerprintOf(sharp(jpeg)) }
}

export function sampleStudio(store: PhotoStore): Studio {
  // Ids repeat from run to run, so the next run writes over the files of an interrupted one.
  const ids = diceFor('photo ids')
  const prints = new Map<string, Promise<Developed>>()
  const unwritten: (Developed & { id: string })[] = []

  function printOf(subject: Subject): Promise<Developed> {
    const key = JSON.stringify(subject)
    if (!prints.has(key)) {
      const turn = Promise.resolve([...prints.values()].at(-DRAWN_AT_ONCE))
      prints.set(
        key,
        turn.then(() => print(subject))
      )
    }
    return prints.get(key)!
  }

  return {
    prepare: (home) => subjectsOf(home).forEach(printOf),

    async photograph({ db, now }, listingId, home) {
      const pictures = await Promise.all(subjectsOf(home).map(printOf))
      const photos = pictures.map((picture, position) => ({
        ...picture,
        id: ids.uuid(),
        listingId,
        position,
        createdAt: now()
      }))
      unwritten.push(...photos)
      await db.insert(photo).values(photos)
    },

    async writeAll() {
      while (unwritten.length) await writeFiles(store, unwritten.splice(0, WRITTEN_AT_ONCE))
    }
  }
}
