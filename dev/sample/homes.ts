import { describe } from '@/dev/sample/descriptions'
import { type Dice, times } from '@/dev/sample/dice'
import { type Kind, roundRent, usualRent } from '@/dev/sample/market'
import { mainScenes } from '@/dev/sample/photos'
import { PALETTES } from '@/dev/sample/pictures/palette'
import { type Day, shiftDay } from '@/domain/calendar'
import type { Point } from '@/domain/contracts/fields'
import type { ListingInput } from '@/domain/contracts/listing'
import { localityAt } from '@/domain/geo/coverage'
import { metresBetween } from '@/domain/geo/distance'
import gazetteer from '@/domain/geo/gazetteer.json'
import {
  AMENITIES,
  type Furnishing,
  type ListingType,
  type Locality,
  MEAL_PLANS,
  type Size
} from '@/domain/vocabulary'

/** A place to list. `look` chooses its pictures. */
export type Home = ListingInput & Kind & { daysOld: number; look: number }
export type HomeSketch = Partial<ListingInput> & { locality: Locality; daysOld?: number }

const SIZES: Record<ListingType, Size[]> = {
  room: ['2BHK', '2BHK', '3BHK'],
  pg: ['3BHK', '4+', '4+'],
  flat: ['1RK', '1BHK', '1BHK', '2BHK', '2BHK', '2BHK', '3BHK'],
  shared: ['1BHK', '2BHK', '3BHK']
}
const FURNISHINGS: Record<ListingType, Furnishing[]> = {
  room: ['full', 'full', 'full', 'semi', 'semi', 'semi', 'unfurnished'],
  pg: ['full'],
  flat: ['full', 'full', 'semi', 'semi', 'unfurnished'],
  shared: ['full', 'full', 'semi']
}
const BUILT_UP = gazetteer.map((place) => ({ ...place, locality: localityAt(place) }))

function pinIn(dice: Dice, locality: Locality): Point {
  const { lat, lng } = dice.pick(BUILT_UP.filter((place) => place.locality === locality))
  const pin = { lat: lat + dice.between(-0.005, 0.005), lng: lng + dice.between(-0.005, 0.005) }
  return localityAt(pin) === locality ? pin : pinIn(dice, locality)
}

function pgTerms(dice: Dice): Partial<ListingInput> {
  return {
    bedsPerRoom: dice.whole(2, 3),
    meals: dice.pick(MEAL_PLANS),
    gateTime: dice.pick(['22:00', '22:30', '23:00', null]),
    noticeDays: dice.pick([15, 30]),
    gender: dice.pick(['female', 'male']),
    maintenance: null
  }
}

export function factsFor(dice: Dice, today: Day, sketch: HomeSketch): ListingInput & Kind {
  const {
    locality,
    type = dice.pick(['flat', 'flat', 'room', 'room', 'pg', 'shared']),
    size = dice.pick(SIZES[type]),
    furnishing = dice.pick(FURNISHINGS[type]),
    rent = roundRent(usualRent({ locality, type, size }, furnishing) * dice.between(0.84, 1.18))
  } = sketch
  const isWhole = type === 'flat'
  return {
    ...pinIn(dice, locality),
    type,
    size,
    furnishing,
    rent,
    deposit: rent * dice.pick(isWhole ? [2, 3, 3] : [1, 2, 2]),
    maintenance: dice.pick(isWhole ? [null, 1_500, 2_000, 3_000] : [null, null, 500, 800]),
    availableFrom: shiftDay(today, Math.max(0, dice.whole(-15, 40))),
    food: dice.chance(0.25) ? 'veg' : 'any',
    gender: isWhole
      ? 'any'
      : dice.pick(['female', 'male', ...(type === 'room' ? (['any', 'any'] as const) : [])]),
    amenities: AMENITIES.filter((amenity) => dice.chance(amenity === 'pets' ? 0.2 : 0.6)),
    ...(type === 'pg' && pgTerms(dice)),
    ...sketch
  }
}

/** Covers are reused. This is how far apart two alike would be in a list, by age and locality. */
function gapToSameCover(home: Home, others: Home[]): number {
  const gaps = others
    .filter(({ look, furnishing }) => look === home.look && furnishing === home.furnishing)
    .filter((other) => mainScenes(other)[0] === mainScenes(home)[0])
    .map(
      ({ daysOld, locality }) =>
        Math.abs(daysOld - home.daysOld) / (locality === home.locality ? 10 : 1)
    )
  return Math.min(...gaps)
}

/** Gives the function that invents a home. Near likes get other pictures, so that none folds. */
export function homeInventor(dice: Dice, today: Day): (sketch: HomeSketch) => Home {
  const homes: Home[] = []
  return (sketch) => {
    const facts = factsFor(dice, today, sketch)
    const taken = homes
      .filter(({ type, size }) => type === facts.type && size === facts.size)
      .filter((other) => metresBetween(other, facts) < 900)
      .map(({ look }) => look % PALETTES)
    const looks = times(PALETTES * 2, Number).filter((look) => !taken.includes(look % PALETTES))
    const unpictured = {
      daysOld: dice.between(0.1, 12),
      description: describe(dice, facts),
      ...facts
    }
    const options = dice.some(looks, looks.length).map((look) => ({ ...unpictured, look }))
    const gaps = options.map((option) => gapToSameCover(option, homes))
    const home = options[gaps.indexOf(Math.max(...gaps))]
    homes.push(home)
    return home
  }
}
