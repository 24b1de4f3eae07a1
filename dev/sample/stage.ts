import { daysAgo } from '@/dev/sample/clock'
import { type Dice, diceFor } from '@/dev/sample/dice'
import { type Home, homeInventor, type HomeSketch } from '@/dev/sample/homes'
import { type Cast, castFor } from '@/dev/sample/people'
import type { Studio } from '@/dev/sample/photos'
import { type Day, dayInPune } from '@/domain/calendar'
import { listingInput } from '@/domain/contracts/listing'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { changeListing } from '@/server/listings/changes'
import { createDraft } from '@/server/listings/drafts'

export type Posted = { id: string; poster: Actor; home: Home }

/** What every part of the sample data is made with. */
export type Stage = {
  context: Context
  dice: Dice
  today: Day
  cast: Cast
  invent: (sketch: HomeSketch) => Home
  post: (poster: Actor, home: Home) => Promise<Posted>
}

export function setStage(context: Context, studio: Studio): Stage {
  const dice = diceFor('west Pune')
  const today = dayInPune(context.now())
  const nextHome = homeInventor(dice, today)

  function invent(sketch: HomeSketch): Home {
    const home = nextHome(sketch)
    studio.prepare(home)
    return home
  }

  async function post(poster: Actor, home: Home): Promise<Posted> {
    const then = daysAgo(context, home.daysOld)
    const brokerage = poster.role === 'broker' ? home.rent / dice.pick([1, 1, 2]) : null
    const id = await createDraft(then, poster, listingInput.parse({ ...home, brokerage }))
    await studio.photograph(then, id, home)
    await changeListing(then, poster, id, { status: 'active' })
    return { id, poster, home }
  }

  return { context, dice, today, cast: castFor(context, dice), invent, post }
}
