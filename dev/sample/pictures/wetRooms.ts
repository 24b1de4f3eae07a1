import { times } from '@/dev/sample/dice'
import { cupboard, rug } from '@/dev/sample/pictures/furniture'
import { jars, pendant, plant, PRESSURE_COOKER, roundMirror } from '@/dev/sample/pictures/ornaments'
import { IRON, LINEN, lit, STEEL } from '@/dev/sample/pictures/palette'
import { type Area, level, Pen, upright } from '@/dev/sample/pictures/pen'
import {
  CEILING,
  type Decor,
  door,
  glazing,
  sunlight,
  tiling,
  walls
} from '@/dev/sample/pictures/room'

const PORCELAIN = '#fdfdfc'
const TAP = `<path d="M0 0v-22a7 7 0 0 1 14 0v3" fill="none" stroke="${IRON}" stroke-width="2.4"/>`
const SHOWER = `<path d="M0 0v-102q0-8 8-8h14v7M10-102h24M-7 0H7" fill="none" stroke="${IRON}" stroke-width="2.6"/>`
const TOILET_BOWL = `<ellipse cx="4" rx="30" ry="9" fill="url(#pool)"/>
  <path d="M-22-40q1 20 10 26l-1 13q13 6 26 0l-1-13q9-6 10-26Z" fill="#e4e3e4"/>
  <ellipse cy="-39" rx="23" ry="9" fill="#cfced2"/><ellipse cy="-42" rx="23" ry="9" fill="${PORCELAIN}"/>`

const tiled = (decor: Decor): Decor => ({
  ...decor,
  palette: { ...decor.palette, hasPlanks: false, floor: decor.dice.pick(['#d8d2c8', '#bdb9b4']) }
})

function counter(pen: Pen, width: number, colour: string, stone: string): void {
  pen.shadow([0, 0, width, 0.55])
  pen.box([0, 0, 0], [width, 0.1, 0.52], IRON)
  cupboard(pen.at(0, 0, 0.1), [width, 0.74, 0.58], colour, 0.52)
  pen.box([0, 0.84, 0], [width, 0.04, 0.6], stone)
}

export function kitchen(plain: Decor): Pen {
  const decor = tiled(plain)
  const { dice, palette, furnishing } = decor
  const degrees = dice.between(20, 52)
  const pen = Pen.for({ target: [1.45, 1.45, 0.9], degrees, distance: dice.between(3.2, 3.7) })
  const side = pen.turned()
  const opening: Area = [0.85, 1.12, 1.3, 1.05]
  const colour = dice.pick([palette.cloth, palette.wood, lit(palette.accentWall, -0.15)])
  const stone = dice.pick(['#2f3036', '#ece8e0'])
  walls(pen, decor, palette.wall)
  tiling(pen, dice, [0, 0.88, 3, 0.7], lit(palette.accentWall, 0.3))
  glazing(side, decor, opening)
  door(pen.at(4.3), palette.wood)
  if (furnishing === 'full') rug(pen, decor, [1, 0.85, 1.8, 0.7])
  sunlight(side, decor, opening)
  if (furnishing !== 'unfurnished') {
    pen.panel([0, 1.25, 3, 0.33], 'url(#falloff)')
    cupboard(pen.at(0, 0, 1.58), [1.4, 0.72, 0.33], LINEN, 0.05)
    pen.box([1.62, 1.66, 0], [0.28, CEILING - 1.66, 0.26], STEEL)
    pen.box([1.43, 1.58, 0], [0.66, 0.08, 0.45], IRON)
    cupboard(pen.at(2.12, 0, 1.58), [0.88, 0.72, 0.33], LINEN, 0.05)
  }
  counter(side, 2.5, colour, stone)
  counter(pen.at(0.6), 2.4, colour, stone)
  side.shape(level([1.2, 0.14, 0.6, 0.36], 0.882), lit(STEEL, -0.15))
  side.sprite([1.5, 0.88, 0.1], TAP)
  pen.sprite([0.5, CEILING, 1.5], pendant(38, palette.cushion))
  if (furnishing === 'unfurnished') return pen

  pen.box([1.45, 0.88, 0.14], [0.62, 0.04, 0.38], IRON)
  pen.sprite([1.62, 0.93, 0.33], PRESSURE_COOKER)
  pen.decal([0.6, 0.88, 0.14], jars(['#e3a72f', '#b8452f', '#efe3c8', '#7d8f4a']))
  side.sprite([2.25, 0.88, 0.25], plant(dice), 0.36)
  if (furnishing === 'full') {
    pen.shadow([3.06, 0, 0.66, 0.64])
    pen.box([3.08, 0.03, 0.02], [0.64, 1.7, 0.62], dice.pick([STEEL, '#8c3340']), 0.03)
    pen.panel([3.07, 1.18, 0.66, 0.014], IRON, 0.65)
    for (const y of [0.82, 1.25]) pen.panel([3.13, y, 0.02, 0.28], LINEN, 0.67)
  }
  return pen
}

export function bathroom(plain: Decor): Pen {
  const decor = tiled(plain)
  const { dice, palette } = decor
  const degrees = dice.between(12, 42)
  const pen = Pen.for({ target: [1.45, 1.35, 0.5], degrees, distance: dice.between(3, 3.3) })
  const side = pen.turned()
  walls(pen, decor, palette.wall)
  tiling(side, dice, [0, 0, 3.3, dice.pick([1.2, 2.4])], lit(palette.accentWall, -0.12))
  tiling(pen, dice, [0, 0, 1.2, 2.4], palette.accentWall)
  tiling(pen, dice, [1.2, 0, 4.2, 1.12], palette.accentWall)
  glazing(side, decor, [0.35, 1.65, 0.7, 0.55])
  pen.sprite([0.4, 1.05, 0.03], SHOWER)
  pen.box([1.38, 1.9, 0.04], [0.3, 0.34, 0.2], PORCELAIN, 0.09)
  pen.decal(
    [1.53, 1.98, 0.26],
    `<circle r="4" fill="${STEEL}"/><circle cy="-12" r="1.4" fill="#d9534f"/>`
  )
  side.shape(
    upright([0, 0.02, 0.9, 2], 1.15),
    '#e8f6f8',
    `fill-opacity=".3" stroke="${IRON}" stroke-width="3"`
  )

  pen.box([1.5, 0.42, 0.02], [0.34, 0.36, 0.14], PORCELAIN, 0.05)
  pen.sprite([1.67, 0, 0.36], TOILET_BOWL)
  rug(pen, decor, [2.2, 0.6, 0.95, 0.55])
  pen.decal([2.68, 1.62, 0], roundMirror(34))
  pen.shadow([2.25, 0, 0.8, 0.35])
  cupboard(pen.at(2.22, 0, 0.28), [0.92, 0.48, 0.45], palette.wood, 0.28)
  pen.sprite([2.62, 0.8, 0.06], TAP)
  pen.box([2.48, 0.79, 0.14], [0.42, 0.08, 0.26], PORCELAIN, 0.05)
  pen.shape(level([2.5, 0.16, 0.38, 0.22], 0.875), '#d9dde1')
  pen.sprite([3.05, 0.76, 0.2], plant(dice), 0.26)
  side.box([1.25, 1.4, 0.05], [0.75, 0.015, 0.015], IRON)
  times(2, (at) => {
    const colour = at ? LINEN : palette.cushion
    side.box(
      [1.32 + at * 0.33, 0.82 + at * 0.14, 0.06],
      [0.27, 0.6 - at * 0.14, 0.02],
      colour,
      0.02
    )
  })
  return pen
}
