import fc from 'fast-check'
import { expect, test } from 'vitest'

import { boxHolds } from '@/domain/geo/boxes'
import { localityAt, OUTLINES } from '@/domain/geo/coverage'
import { indexClusters } from '@/utils/map/clusters'
import { shortNumber } from '@/utils/map/shortNumber'
import { boxInView, cameraOver, getCameraToReveal } from '@/utils/map/view'

const PUNE = [73.5, 18.4, 74, 18.8]
const HERE = { lat: 18.596, lng: 73.764 }
const pinAt = (point, at) => ({ ...point, id: `pin-${at}`, type: 'room', rent: 9000 })
const ofPins = (points) => indexClusters({ pins: points.map(pinAt), cells: [] })
const sum = (counted) => counted.reduce((total, { count }) => total + count, 0)

test('at every zoom the markers count each listing once, from pins or from cells', () => {
  const near = (start) => fc.nat(5000).map((step) => start + step / 1e5)
  const cell = fc.record({
    lat: near(18.57),
    lng: near(73.73),
    count: fc.integer({ min: 1, max: 900 })
  })
  const grid = fc.uniqueArray(cell, { size: 'large', selector: ({ lat, lng }) => `${lat},${lng}` })
  fc.assert(
    fc.property(grid, fc.double({ min: 10, max: 18, noNaN: true }), (cells, zoom) => {
      const markers = indexClusters({ pins: [], cells }).within(PUNE, zoom)
      expect(sum(markers)).toBe(sum(cells))
      expect(new Set(markers.map(({ id }) => id)).size).toBe(markers.length)
      expect(sum(ofPins(cells).within(PUNE, zoom))).toBe(cells.length)
    }),
    { seed: 128, numRuns: 60 }
  )
})

test('a cluster opens at the first zoom that splits it', () => {
  const index = ofPins([HERE, { ...HERE, lng: HERE.lng + 0.0015 }])
  const zoom = index.zoomToOpen(index.within(PUNE, 12)[0], 12)
  expect(index.within(PUNE, zoom - 1)).toHaveLength(1)
  expect(index.within(PUNE, zoom).map(({ pin }) => pin.rent)).toEqual([9000, 9000])
})

test('no zoom splits five listings on one point, and their box leaves out a neighbour', () => {
  const neighbour = { ...HERE, lat: HERE.lat + 0.0004 }
  const index = ofPins([...Array(5).fill(HERE), neighbour])
  const stack = index.within(PUNE, 18).find(({ count }) => count === 5)
  expect(index.zoomToOpen(stack, 18)).toBeNull()
  expect([HERE, neighbour].map((point) => boxHolds(index.boxOf(stack), point))).toEqual([
    true,
    false
  ])
})

test('a cell zooms in until the closest zoom, where it opens as a list', () => {
  const index = indexClusters({ pins: [], cells: [{ ...HERE, count: 600 }] })
  const [cell] = index.within(PUNE, 14)
  expect([14, 17, 18].map((zoom) => index.zoomToOpen(cell, zoom))).toEqual([16, 18, null])
})

test('a chosen locality is wholly in view, on a small phone too', () => {
  const frame = { width: 320, height: 568 }
  for (const { id, corners } of OUTLINES) {
    const camera = cameraOver(id, frame)
    expect(localityAt(camera)).toBe(id)
    expect(corners.filter((corner) => !boxHolds(boxInView(camera, frame), corner))).toEqual([])
  }
})

test('amounts are shortened to at most five characters', () => {
  const amounts = [128, 1_000, 8_500, 12_549, 99_940, 99_960, 1_25_000, 10_00_000]
  expect(amounts.map(shortNumber)).toEqual([
    '128',
    '1k',
    '8.5k',
    '12.5k',
    '99.9k',
    '1L',
    '1.3L',
    '10L'
  ])
})

const SMALL_MAP = {
  camera: { lat: 18.6, lng: 73.76, zoom: 14 },
  frame: { width: 320, height: 640 }
}

test('a pin under the card is panned up to the given offset', () => {
  const { camera, frame } = SMALL_MAP
  const pin = { lat: 18.59, lng: 73.77 }
  const panned = getCameraToReveal(pin, camera, boxInView(camera, frame), 390)
  const [, south, , north] = boxInView(panned, frame)
  expect(((pin.lat - south) / (north - south)) * frame.height).toBeCloseTo(390, 0)
  expect(panned.lng).toBe(camera.lng)
})

test('a pin above the card needs no pan', () => {
  const { camera, frame } = SMALL_MAP
  const pin = { lat: 18.615, lng: 73.76 }
  expect(getCameraToReveal(pin, camera, boxInView(camera, frame), 390)).toBeNull()
})
