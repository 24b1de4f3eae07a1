import type { Dice } from '@/dev/sample/dice'
import type { Point } from '@/domain/contracts/fields'
import type { ListingInput } from '@/domain/contracts/listing'
import { metresBetween } from '@/domain/geo/distance'
import gazetteer from '@/domain/geo/gazetteer.json'
import type { Furnishing, ListingType } from '@/domain/vocabulary'

const OPENINGS: Record<ListingType, string[]> = {
  room: [
    'A private bedroom in a tidy flat. The hall and kitchen are shared.',
    'One bedroom is free, as a flatmate is moving to Bengaluru.',
    'Quiet room facing the garden, good for working from home.',
    'Corner bedroom with morning sun, in a flat of working people.',
    'हवेशीर खोली, शांत सोसायटी. An airy room in a quiet society.'
  ],
  pg: [
    'Family-run PG with daily housekeeping and RO drinking water.',
    'Newly painted PG with a locker for every bed and hot water all day.',
    'A small, clean PG. The caretaker lives on the ground floor.'
  ],
  flat: [
    'East-facing flat on a high floor, with a view of the hills.',
    'Well-kept flat in a gated society with a garden and a gym.',
    'Freshly painted, with cross ventilation and a dry balcony.',
    'Bright flat in a four-year-old building, away from the main road.'
  ],
  shared: [
    'One bed in a twin room. We split the bills and the cook.',
    'Looking for a roommate for a large bedroom. Weekdays are quiet here.',
    'A bed is free in our shared room. We all work general shifts.'
  ]
}

const FITTINGS: Record<Furnishing, string[]> = {
  unfurnished: ['Fans, lights and a geyser are fitted.', 'Bring your own furniture.'],
  semi: ['Has the basic furniture and kitchen cabinets.', 'Beds, wardrobes and curtains stay.'],
  full: ['Fully set up, with a fridge and a washing machine.', 'Move in with just a suitcase.']
}

const EXTRAS = [
  'Corporation water, no tankers.',
  'Company buses stop at the gate.',
  'A vegetable market and a chemist are in the same lane.',
  'Piped gas and solar hot water.',
  'Visits after 6 pm, or any time at the weekend.',
  'Registered agreement for eleven months.'
]

const LANDMARKS = gazetteer.filter(({ kind }) => kind !== 'locality' && kind !== 'area')

function nearestLandmark(pin: Point): string {
  const distances = LANDMARKS.map((landmark) => metresBetween(pin, landmark))
  return LANDMARKS[distances.indexOf(Math.min(...distances))].name
}

export function describe(dice: Dice, facts: ListingInput): string {
  const place = `${dice.pick(OPENINGS[facts.type])} ${dice.pick(FITTINGS[facts.furnishing])}`
  const around = [`Near ${nearestLandmark(facts)}.`, ...dice.some(EXTRAS, 1, 3)].join(' ')
  return `${place}\n\n${around}\n\nThis is a sample listing.`
}
