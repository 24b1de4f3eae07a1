import { findChromium } from '@/dev/chromium'
import { exitWith } from '@/dev/runExpo'
import { createScratchDatabase } from '@/dev/scratchDatabase'

/** Says at once when the tests lack Chromium, or a PostgreSQL role that may create databases. */
async function preflight() {
  findChromium()
  const database = await createScratchDatabase()
  await database.drop()
}

preflight().catch(exitWith)
