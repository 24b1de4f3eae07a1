import { describe } from '@/dev/sample/descriptions'
import { times } from '@/dev/sample/dice'
import type { Home, HomeSketch } from '@/dev/sample/homes'
import { MARKET, POPULAR, roundRent } from '@/dev/sample/market'
import type { Posted, Stage } from '@/dev/sample/stage'
import { LOCALITIES } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'

const PER_POPULAR_KIND = 9

async function posterOf({ cast, dice }: Stage, home: Home, broker: Actor): Promise<Actor> {
  const { type, locality, gender } = home
  if (type === 'shared' && gender !== 'any') return cast({ role: 'seeker', locality, gender })
  return dice.chance(type === 'flat' ? 0.3 : 0.1) ? broker : cast({ role: 'owner', locality })
}

/** One home that several people offer with the same pictures, so that they share a card. */
async function postRivals(stage: Stage, sketch: HomeSketch, posters: Actor[]): Promise<void> {
  const { dice, invent, post, today } = stage
  const daysOld = dice.between(0.05, 1.5)
  const home = invent({
    ...sketch,
    daysOld,
    furnishing: 'full',
    gender: 'any',
    availableFrom: today
  })
  for (const [turn, poster] of posters.entries()) {
    const rent = roundRent(home.rent * (poster.role === 'broker' ? dice.between(1.03, 1.1) : 1))
    await post(poster, {
      ...home,
      rent,
      description: describe(dice, home),
      daysOld: daysOld / (turn + 1)
    })
  }
}

/** Fills every locality, and gives the listings that stand alone. */
export async function seedListings(stage: Stage): Promise<Posted[]> {
  const { cast, invent, post } = stage
  const homes = [
    ...LOCALITIES.flatMap((locality) => times(MARKET[locality].listings, () => ({ locality }))),
    ...POPULAR.flatMap((kind) => times(PER_POPULAR_KIND, () => kind))
  ]
    .sort((a, b) => LOCALITIES.indexOf(a.locality) - LOCALITIES.indexOf(b.locality))
    .map(invent)
  const posted: Posted[] = []
  for (const locality of LOCALITIES) {
    const broker = await cast({ role: 'broker', locality })
    const popular = POPULAR.filter((kind) => kind.locality === locality)
    for (const home of homes.filter((home) => home.locality === locality)) {
      posted.push(await post(await posterOf(stage, home, broker), home))
    }
    for (const [at, kind] of popular.entries()) {
      const owner = await cast({ role: 'owner', locality })
      const rivals = at
        ? [owner, broker]
        : [broker, owner, await cast({ role: 'broker', locality })]
      await postRivals(stage, kind, rivals)
    }
  }
  return posted
}
