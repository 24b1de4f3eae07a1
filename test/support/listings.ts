import { dayInPune } from '@/domain/calendar'
import { LOCALITY_CENTRES, localityAt } from '@/domain/geo/coverage'
import { uploadPhoto } from '@/test/support/pictures'

const STEPS = Array.from({ length: 13 }, (_, index) => index - 6)
const OFFSETS = STEPS.flatMap((north) => STEPS.map((east) => [north, east])).sort(
  (a, b) => Math.hypot(...a) - Math.hypot(...b)
)
let pinCount = 0

/** A pin near the locality's centre that shares neither a coordinate nor a dedup cell with recent ones. */
export function nextPin(locality = 'wakad') {
  const centre = LOCALITY_CENTRES[locality]
  const moveOnGrid = (degrees, stepCount) => (Math.round(degrees * 1000) + stepCount) / 1000
  const [north, east] = OFFSETS[pinCount++ % OFFSETS.length]
  const uniqueOffset = (pinCount % 20) * 0.00001
  const pin = {
    lat: Number((moveOnGrid(centre.lat, north) + 0.000123 + uniqueOffset).toFixed(6)),
    lng: Number((moveOnGrid(centre.lng, east) + 0.000234 + uniqueOffset).toFixed(6))
  }
  return localityAt(pin) === locality ? pin : nextPin(locality)
}

/** A ₹12,000 room in Wakad. `locality` moves its pin; any other field overrides the body's. */
export function listingBody({ locality = undefined, ...overrides } = {}) {
  return {
    type: 'room',
    rent: 12_000,
    deposit: 24_000,
    size: '2BHK',
    furnishing: 'semi',
    food: 'any',
    gender: 'any',
    availableFrom: dayInPune(new Date()),
    description: 'A sample room with a balcony.',
    ...nextPin(locality),
    ...overrides
  }
}

/** A draft that is ready to publish. `photos` lists the seeds or buffers to upload. */
export async function draftWithPhoto(person, { photos = [undefined], ...overrides } = {}) {
  const draft = await person.ok.post('/listings', listingBody(overrides))
  for (const picture of photos) await uploadPhoto(person, draft.id, picture)
  return draft
}

/** Creates, photographs and publishes a listing, and gives it as its owner sees it. */
export async function publish(person, overrides = {}) {
  const { id } = await draftWithPhoto(person, overrides)
  return person.ok.patch(`/listings/${id}`, { status: 'active' })
}
