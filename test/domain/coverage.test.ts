import { booleanIntersects } from '@turf/boolean-intersects'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { LOCALITY_CENTRES, localityAt, OUTLINES, touchesCoverage } from '@/domain/geo/coverage'
import { metresBetween } from '@/domain/geo/distance'
import gazetteer from '@/domain/geo/gazetteer.json'
import { LOCALITIES, LOCALITY_NAMES } from '@/domain/vocabulary'

const between = (min, max) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => min + ((max - min) * step) / 1e6)
const aroundPune = fc.record({ lat: between(18.46, 18.7), lng: between(73.64, 73.86) })
const RUNS = { seed: 14, numRuns: 1500 }

test('each locality has one outline, which holds its centre and its gazetteer entry', () => {
  expect(OUTLINES.map(({ id }) => id)).toEqual(LOCALITIES)
  for (const id of LOCALITIES) {
    expect(localityAt(LOCALITY_CENTRES[id])).toBe(id)
    const entry = gazetteer.find(({ name }) => name === LOCALITY_NAMES[id])
    expect(entry).toMatchObject({ kind: 'locality', ...LOCALITY_CENTRES[id] })
  }
})

test('the gazetteer names each place once, and its other areas lie outside coverage', () => {
  expect(new Set(gazetteer.map(({ name }) => name)).size).toBe(gazetteer.length)
  expect(gazetteer.filter((place) => place.kind === 'area' && localityAt(place))).toEqual([])
})

test('no point lies inside two localities', () => {
  const holders = ({ lat, lng }) =>
    OUTLINES.filter(({ shape }) => booleanPointInPolygon([lng, lat], shape)).map(({ id }) => id)
  fc.assert(
    fc.property(aroundPune, (point) => {
      expect(holders(point)).toEqual([localityAt(point)].filter(Boolean))
    }),
    RUNS
  )
})

test.each([
  ['hinjewadi-phase-3', 'wakad'],
  ['ravet', 'baner'],
  ['wakad', 'pimple-saudagar'],
  ['maan', 'punawale'],
  ['baner', 'aundh']
])('there is no gap on the way from %s to %s', (start, end) => {
  const [from, to] = [LOCALITY_CENTRES[start], LOCALITY_CENTRES[end]]
  for (let part = 0; part <= 1; part += 0.0005) {
    const lat = from.lat + (to.lat - from.lat) * part
    expect(localityAt({ lat, lng: from.lng + (to.lng - from.lng) * part })).not.toBeNull()
  }
})

test('the quick coverage test agrees with an exact intersection', () => {
  const side = between(0.0001, 0.04)
  fc.assert(
    fc.property(aroundPune, side, side, ({ lat: south, lng: west }, width, height) => {
      const [east, north] = [west + width, south + height]
      const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south]
      ]
      const exact = OUTLINES.some(({ shape }) =>
        booleanIntersects({ type: 'Polygon', coordinates: [ring] }, shape)
      )
      expect(touchesCoverage([west, south, east, north])).toBe(exact)
    }),
    { ...RUNS, numRuns: 400 }
  )
  expect(touchesCoverage([-180, -90, 180, 90])).toBe(true)
})

test('a hundredth of a degree of latitude is about 1,112 metres', () => {
  expect(metresBetween({ lat: 18.59, lng: 73.74 }, { lat: 18.6, lng: 73.74 })).toBeCloseTo(1112, 0)
})
