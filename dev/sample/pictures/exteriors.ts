import { times } from '@/dev/sample/dice'
import type { Spot } from '@/dev/sample/pictures/camera'
import { chair, table } from '@/dev/sample/pictures/furniture'
import { jars, pendant, plant } from '@/dev/sample/pictures/ornaments'
import { skyline, tree } from '@/dev/sample/pictures/outdoors'
import { IRON, LINEN, lit } from '@/dev/sample/pictures/palette'
import { level, Pen } from '@/dev/sample/pictures/pen'
import { CEILING, type Decor, door, floor, sunlight } from '@/dev/sample/pictures/room'

const BULB = '<circle r="13" fill="url(#glow)"/><circle cy="2" r="2.4" fill="#fff3c4"/>'
const STOREY = 3
const BAY = 3.6

export function balcony(decor: Decor): Pen {
  const { dice, palette, furnishing } = decor
  const degrees = dice.between(48, 68)
  const pen = Pen.for({ target: [0.7, 1.45, 1.2], degrees, distance: dice.between(3.4, 3.8) })
  const edge = pen.turned()
  skyline(pen, dice)
  floor(pen, decor)
  pen.box([-0.1, 0, -0.2], [7, CEILING, 0.2], lit(palette.accentWall, 0.15))
  pen.shape(level([-0.1, 0, 7, 8], CEILING), lit(palette.wall, -0.12))
  door(pen.at(2.5), palette.wood)
  sunlight(edge, decor, [0.1, 0.15, 5, 1.3])
  edge.box([0, 0, -0.1], [5.5, 0.12, 0.12], palette.wall)
  times(42, (at) => edge.panel([at * 0.13, 0.12, 0.016, 0.9], IRON))
  edge.box([0, 1, -0.03], [5.5, 0.04, 0.06], IRON)
  pen.sprite([0.35, 0, 0.35], plant(dice), 1.25)
  pen.sprite([1.3, CEILING, 0.7], pendant(34, IRON))
  if (furnishing === 'unfurnished') return pen

  const festoon = times(25, (at): Spot => [
    at * 0.2,
    2.72 - Math.abs(Math.sin(at * 0.39)) * 0.28,
    0
  ])
  edge.line(festoon, IRON, 0.006)
  festoon.forEach((spot) => edge.sprite(spot, BULB))
  times(3, (at) => edge.sprite([2.3 + at * 0.4, 0, 0.28], plant(dice), dice.between(0.5, 0.85)))
  chair(edge.at(1.1, 0.2), palette.wood, palette.cloth)
  chair(pen.at(1.1, 0.15), palette.wood, palette.cushion)
  table(pen.at(1.05, 1.05), [0.5, 0.5, 0.5], LINEN)
  pen.sprite([1.25, 0.5, 1.36], jars(['#c4704e', '#c4704e']), 0.55)
  return pen
}

function towerFace(face: Pen, { dice, palette }: Decor, bays: number, floors: number): void {
  times(bays * floors, (at) => {
    const [bay, storey] = [Math.floor(at / floors), floors - 1 - (at % floors)]
    const flat = face.at(bay * BAY, 0, storey * STOREY)
    const glass = dice.pick(['#5f7f9c', '#7396b3', '#4f6b86', '#8fb0c8', '#f3d9a0'])
    if (!storey) return flat.panel([0.4, 0, BAY - 0.8, 2.5], '#4a4855')
    if (bay % 2) {
      flat.panel([0.2, 0, BAY - 0.4, STOREY + 0.05], lit(palette.accentWall, -0.08))
      flat.panel([0.9, 0.9, 1.8, 1.4], glass)
      return flat.box([0.7, 2.3, 0], [2.2, 0.12, 0.5], LINEN)
    }
    flat.panel([0.55, 0.2, 2.5, 2.3], glass)
    flat.panel([1.76, 0.2, 0.08, 2.3], LINEN)
    flat.box([0.25, 0, 0], [BAY - 0.5, 0.55, 1.1], LINEN)
    flat.panel([0.25, 0.95, BAY - 0.5, 0.06], IRON, 1.1)
    if (dice.chance(0.3)) flat.box([0.6, 0.7, 1], [1, 0.1, 0.1], '#5f9463', 0.35)
  })
}

function tower(pen: Pen, decor: Decor, bays: number, floors: number): void {
  const [width, height, depth] = [bays * BAY, floors * STOREY, 3 * BAY]
  pen.box([-0.5, height + 0.6, -0.5], [width + 1, 0.5, depth + 1], decor.palette.cloth)
  pen.box([0, 0, 0], [width, height + 0.6, depth], decor.palette.wall)
  if (pen.eye[0] > width) towerFace(pen.at(width).turned(), decor, 3, floors)
  towerFace(pen.at(0, depth), decor, bays, floors)
}

export function facade(decor: Decor): Pen {
  const { dice, palette } = decor
  const floors = dice.whole(5, 10)
  const degrees = dice.between(18, 44)
  const pen = Pen.for({ target: [9, 3, 8], degrees, distance: 17 + floors * 3.3, horizon: 0.8 })
  skyline(pen, dice)
  pen.shape(level([-400, -200, 800, 400]), '#93b577')
  pen.shape(level([-200, 17, 400, 60]), '#d8cfc0')
  pen.shape(level([-200, 19.5, 400, 60]), '#7b7c86')
  times(20, (at) => pen.shape(level([at * 5 - 50, 23.5, 2.4, 0.2]), LINEN))
  times(5, (at) => pen.sprite([30 - at, 0, at * 12 - 50], tree(dice), 1.4))
  tower(pen.at(-25, -3), decor, 5, floors + dice.whole(-2, 1))
  tower(pen.at(14, -32), decor, 3, floors + dice.whole(-1, 3))
  tower(pen, decor, 5, floors)
  for (const x of [-44, -32, -21, -11, -3, 24]) {
    pen.sprite([x + dice.between(-1, 1), 0, x > 0 ? 7 : 14], tree(dice), dice.between(0.9, 1.35))
  }
  for (const x of [-32, 15]) {
    pen.box([x, 1, 16], [42 - Math.max(x, 0) * 1.5, 0.25, 0.3], '#5f9463', 0.5)
    pen.box([x, 0, 16.6], [42 - Math.max(x, 0) * 1.5, 1, 0.3], lit(palette.wall, -0.06))
  }
  for (const x of [9.6, 14.6]) pen.box([x, 0, 16.4], [0.7, 2.3, 0.7], palette.cloth)
  return pen
}
