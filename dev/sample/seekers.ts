import { daysAgo } from '@/dev/sample/clock'
import { times } from '@/dev/sample/dice'
import { MARKET, roundRent, usualRent } from '@/dev/sample/market'
import type { Stage } from '@/dev/sample/stage'
import { shiftDay } from '@/domain/calendar'
import { type SearchForm, searchForm } from '@/domain/contracts/searchProfile'
import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import { metresBetween } from '@/domain/geo/distance'
import { LOCALITIES, type Locality } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import { saveSearch } from '@/server/matching/search'

const SEEKERS = 146
const BY_DEMAND = LOCALITIES.flatMap((locality) => times(MARKET[locality].listings, () => locality))

const FLATMATE_NOTES = [
  'Backend developer, new to Pune. Tidy, and in bed by eleven.',
  'I cook most evenings and always make too much.',
  'In the office three days a week. Trekking on Sundays.',
  'Moving from Indore for my first job. No smoking, please.',
  'I work US shifts, so I need quiet mornings.',
  'Doing an MBA. Happy to split a cook and a cleaner.',
  'मी नाशिकहून येत आहे. Chai, badminton and old films.',
  'I come with a well-behaved cat.',
  ''
]

function nearest(locality: Locality, count: number): Locality[] {
  const away = (other: Locality): number =>
    metresBetween(LOCALITY_CENTRES[locality], LOCALITY_CENTRES[other])
  return [...LOCALITIES].sort((a, b) => away(a) - away(b)).slice(0, count)
}

export async function addSearch(
  { context, dice }: Stage,
  seeker: Actor,
  form: SearchForm
): Promise<void> {
  await saveSearch(daysAgo(context, dice.between(3, 14)), seeker, searchForm.parse(form))
}

export async function seedSeekers(stage: Stage): Promise<Actor[]> {
  const { cast, dice, today } = stage
  const seekers: Actor[] = []
  while (seekers.length < SEEKERS) {
    const locality = dice.pick(BY_DEMAND)
    const gender = dice.pick(['female', 'male'])
    const types = dice.pick([['room'], ['room'], ['room', 'shared'], ['pg', 'shared'], ['flat']])
    const budget =
      usualRent({ locality, type: types[0], size: '2BHK' }, 'full') * dice.between(0.9, 1.25)
    const wantsFlatmate = types[0] !== 'flat' && dice.chance(0.65)
    const seeker = await cast({ role: 'seeker', locality, gender })
    await addSearch(stage, seeker, {
      budgetMin: roundRent(budget * 0.65),
      budgetMax: roundRent(budget),
      moveIn: dice.chance(0.25) ? null : shiftDay(today, dice.whole(3, 50)),
      types: [...types],
      sizes: dice.some(['1BHK', '2BHK', '3BHK'], 0, 2),
      furnishing: dice.some(['semi', 'full'], 0, 2),
      localities: nearest(locality, dice.whole(1, 3)),
      food: dice.chance(0.3) ? 'veg' : 'any',
      gender: dice.chance(0.35) ? gender : 'any',
      wantsFlatmate,
      flatmateNote: wantsFlatmate ? dice.pick(FLATMATE_NOTES) : ''
    })
    seekers.push(seeker)
  }
  return seekers
}
