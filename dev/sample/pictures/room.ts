import { type Dice, times } from '@/dev/sample/dice'
import type { Spot } from '@/dev/sample/pictures/camera'
import { SWITCHES } from '@/dev/sample/pictures/ornaments'
import { skyline } from '@/dev/sample/pictures/outdoors'
import { BRASS, IRON, LINEN, lit, type Palette } from '@/dev/sample/pictures/palette'
import { type Area, level, type Pen, upright } from '@/dev/sample/pictures/pen'
import type { Furnishing } from '@/domain/vocabulary'

export type Decor = { dice: Dice; palette: Palette; furnishing: Furnishing }

export const CEILING = 2.8
const REACH = 9
const ACROSS = 'x2="1" y2="0"'

export function floor(pen: Pen, { dice, palette }: Decor): void {
  const [width, length] = palette.hasPlanks ? [0.22, 1.6] : [0.7, 0.7]
  pen.shape(level([0, 0, REACH, REACH]), lit(palette.floor, -0.17))
  for (let x = 0; x < 7; x += width) {
    for (let z = palette.hasPlanks ? -dice.between(0, 1.5) : 0; z < 7; z += length) {
      const start = Math.max(z, 0)
      const colour = lit(palette.floor, dice.between(-1, 1) * (palette.hasPlanks ? 0.05 : 0.015))
      pen.shape(level([x, start, width - 0.007, z + length - start - 0.009]), colour)
    }
  }
}

/** The soft shade where two surfaces meet. */
function crease(pen: Pen, from: Spot, to: Spot): void {
  const [a, b] = [from, to].map(pen.camera.see)
  const degrees = (Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI
  pen.flat(`<rect transform="translate(${a.x} ${a.y}) rotate(${degrees})" y="-44" height="88"
    width="${from[1] === to[1] ? 1_100 : Math.abs(b.y - a.y)}" fill="url(#crease)"/>`)
}

/** Floor, ceiling and the two walls that the camera sees. */
export function walls(pen: Pen, decor: Decor, mainColour = decor.palette.accentWall): void {
  const { wall, floor: floorColour } = decor.palette
  floor(pen, decor)
  const mainLight = [0.16, 0.1, -0.04, -0.1, -0.14].map((light) => lit(mainColour, light))
  pen.panel([-0.1, 0, REACH, CEILING], pen.blend(mainLight, ACROSS))
  pen.turned().panel([0, 0, REACH, CEILING], lit(wall, -0.08))
  for (const side of [pen, pen.turned()]) side.panel([0, -0.01, REACH, 0.1], lit(floorColour, 0.3))
  crease(pen, [0, 0, 0], [0, CEILING, 0])
  for (const y of [0, CEILING]) {
    crease(pen, [0, y, 0], [1, y, 0])
    crease(pen, [0, y, 0], [0, y, 1])
  }
  pen.shape(level([0, 0, REACH, REACH], CEILING - 0.01), lit(LINEN, -0.03))
}

/** A sliding window with its view. */
export function glazing(wall: Pen, { dice }: Decor, area: Area): void {
  const [x, y, width, height] = area
  const frame = dice.pick([LINEN, IRON])
  const panes = Math.round(width / 0.65)
  wall.wash(upright(area), '#fffbee', 0.5, 0.3)
  wall.within(upright(area), () => skyline(wall, dice))
  wall.panel([x, y, 0.08, height], '#fffdf6')
  times(panes + 1, (at) => wall.panel([x - 0.02 + (at * width) / panes, y, 0.04, height], frame))
  wall.panel([x - 0.02, y + height, width + 0.04, 0.04], frame)
  wall.box([x - 0.05, y - 0.04, 0], [width + 0.1, 0.04, 0.07], frame)
}

/** The patches of sun that a window throws on the floor. */
export function sunlight(wall: Pen, { dice }: Decor, [x, y, width, height]: Area): void {
  const [reach, slant] = [dice.between(0.95, 1.3), dice.between(0.25, 0.6)]
  const panes = Math.round(width / 0.65)
  times(panes, (at) => {
    const pane = upright([x + (at * width) / panes, y, width / panes - 0.12, height])
    const patch = pane.map(([along, up]): Spot => [along + up * slant, 0, up * reach - y * 0.5])
    wall.wash(patch, '#fff6d8', 0.55, 0.035)
    wall.shape([pane[0], pane[3], pane[2], patch[2], patch[3]], '#fff6d8', 'fill-opacity=".05"')
  })
}

export function curtains(wall: Pen, [x, y, width, height]: Area, colour: string): void {
  const top = y + height + 0.16
  const fold = wall.blend(
    [-0.18, 0.16, 0.04, -0.12].map((light) => lit(colour, light)),
    ACROSS
  )
  wall.box([x - 0.42, top, 0.08], [width + 0.84, 0.02, 0.02], IRON)
  for (const start of [x - 0.36, x + width - 0.14]) {
    times(5, (at) =>
      wall.panel([start + at * 0.1, 0.1, 0.106, top - 0.1], fold, 0.1 + (at % 2) * 0.006)
    )
  }
}

export function door(wall: Pen, wood: string): void {
  wall.box([0, 0, 0], [0.98, 2.14, 0.03], lit(wood, -0.18))
  wall.box([0.06, 0, 0.02], [0.86, 2.08, 0.01], wood)
  times(4, (at) => wall.panel([0.06, 0.42 + at * 0.42, 0.86, 0.01], lit(wood, -0.25), 0.03))
  wall.box([0.12, 1, 0.05], [0.13, 0.02, 0.02], BRASS)
  wall.decal([-0.36, 1.3, 0], SWITCHES)
}

export function tubeLight(wall: Pen): void {
  wall.decal([0.55, 2.35, 0], '<ellipse rx="120" ry="48" fill="url(#glow)"/>')
  wall.box([0, 2.34, 0], [1.1, 0.04, 0.03], LINEN)
  wall.panel([0.03, 2.345, 1.04, 0.03], '#ffffff', 0.04)
}

export function ceilingFan(pen: Pen, { dice, palette }: Decor): void {
  const colour = lit(palette.wood, -0.3)
  const start = dice.between(0, 2)
  times(3, (blade) => {
    const point = (radius: number, off: number): Spot => {
      const turn = start + (blade * 2 * Math.PI) / 3 + off
      return [Math.cos(turn) * radius, CEILING - 0.24 + off * radius * 0.2, Math.sin(turn) * radius]
    }
    const corners = [point(0.08, -0.5), point(0.58, -0.12), point(0.62, 0), point(0.58, 0.12)]
    pen.shape([...corners, point(0.08, 0.5)], colour)
  })
  pen.sprite(
    [0, CEILING, 0],
    `<path d="M-6 0H6L1.2 7V22H-1.2V7Z" fill="${colour}"/><ellipse cy="24" rx="11" ry="5.5" fill="${colour}"/>
    <ellipse cy="26" rx="5" ry="2" fill="${BRASS}"/>`
  )
}

export function tiling(wall: Pen, dice: Dice, [x, y, width, height]: Area, colour: string): void {
  const [columns, rows] = [Math.round(width / 0.3), Math.round(height / 0.16)]
  const [across, up] = [width / columns, height / rows]
  wall.panel([x, y, width, height], lit(colour, 0.5))
  times(columns * rows, (at) => {
    const corner = [x + (at % columns) * across, y + Math.floor(at / columns) * up] as const
    wall.panel([...corner, across - 0.008, up - 0.008], lit(colour, dice.between(-0.06, 0.12)))
  })
}
