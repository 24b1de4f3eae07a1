import { sql } from 'drizzle-orm'

import { takeTurn } from '@/db/lock'
import { user } from '@/db/schema/user'
import { seedListings } from '@/dev/sample/listings'
import { addPerson } from '@/dev/sample/people'
import { sampleStudio } from '@/dev/sample/photos'
import { seedSeekers } from '@/dev/sample/seekers'
import { setStage } from '@/dev/sample/stage'
import { playBroker } from '@/dev/sample/stories/broker'
import { playOwner } from '@/dev/sample/stories/owner'
import { playSeeker } from '@/dev/sample/stories/seeker'
import { TEST_LOGINS } from '@/dev/testLogins'
import type { Context, ServerServices } from '@/server/context'
import { keepListingsFresh } from '@/server/listings/expiry'
import { openBackend } from '@/server/runtime'

async function seed(context: Context): Promise<void> {
  const seeker = await addPerson(context, TEST_LOGINS[0])
  const owner = await addPerson(context, TEST_LOGINS[1])
  const broker = await addPerson(context, TEST_LOGINS[2])
  const studio = sampleStudio(context.photos)
  const stage = setStage(context, studio)
  const listings = await seedListings(stage)
  const seekers = await seedSeekers(stage)
  await playSeeker(stage, seeker, listings)
  await playOwner(stage, owner, seekers)
  await playBroker(stage, broker, seekers)
  await keepListingsFresh(context)
  await studio.writeAll()

  // None of this is news, and pushing it would use up everyone's instant push for the hour.
  await context.db.execute(
    sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`
  )
}

/** Fills an empty database through the real services, in one transaction. */
export async function seedIfEmpty(services: ServerServices): Promise<void> {
  const { context, close } = await openBackend(services)
  await context.db
    .transaction(async (tx) => {
      await takeTurn(tx, 'sample-data')
      if (await tx.$count(user)) return
      console.log('Drawing the sample rooms. This happens once, and takes about half a minute.')
      await seed({ ...context, db: tx })
    })
    .finally(close)
}
