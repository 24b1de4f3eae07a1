import { times } from '@/dev/sample/dice'
import type { Spot } from '@/dev/sample/pictures/camera'
import { books, cushion, lamp, plant } from '@/dev/sample/pictures/ornaments'
import { BRASS, IRON, LINEN, lit } from '@/dev/sample/pictures/palette'
import { type Area, level, type Pen, upright } from '@/dev/sample/pictures/pen'
import type { Decor } from '@/dev/sample/pictures/room'

function legs(pen: Pen, [width, height, depth]: Spot, colour: string): void {
  for (const foot of level([0.03, 0.03, width - 0.09, depth - 0.09])) {
    pen.box(foot, [0.03, height, 0.03], colour)
  }
}

export function table(pen: Pen, [width, height, depth]: Spot, wood: string): void {
  pen.wash(level([0.1, 0.05, width - 0.05, depth - 0.1]), '#2c2234', 0.16, 0.12)
  legs(pen, [width, height - 0.04, depth], lit(wood, -0.3))
  pen.box([0, height - 0.035, 0], [width, 0.035, depth], wood, 0.012)
}

export function chair(pen: Pen, wood: string, seat: string): void {
  table(pen, [0.5, 0.42, 0.5], wood)
  for (const x of [0.02, 0.45]) pen.box([x, 0.42, 0.02], [0.03, 0.46, 0.03], wood)
  times(3, (at) => pen.box([0.02, 0.58 + at * 0.12, 0.04], [0.46, 0.07, 0.02], wood))
  pen.box([0.05, 0.44, 0.08], [0.4, 0.02, 0.38], seat, 0.05)
}

/** A row of doors with handles at `handleY`. */
export function cupboard(pen: Pen, size: Spot, colour: string, handleY: number): void {
  const [width, height, depth] = size
  const doors = Math.max(1, Math.round(width / 0.48))
  const each = width / doors
  pen.box([0, 0, 0], size, colour)
  times(doors, (at) => {
    if (at) pen.panel([at * each - 0.004, 0, 0.008, height], lit(colour, -0.4), depth)
    const x = at * each + (at % 2 ? 0.04 : each - 0.055)
    pen.panel([x, handleY, 0.014, 0.06 + height * 0.1], BRASS, depth + 0.015)
  })
}

export function wardrobe(pen: Pen, { dice, palette }: Decor): void {
  const width = 1.9
  pen.wash(upright([0, 0.05, width, 2.45]), '#2c2234', 0.2, 0.07)
  cupboard(pen.at(0, 0, 2.06), [width, 0.45, 0.1], dice.pick([LINEN, palette.wood]), 0.04)
  cupboard(pen, [width, 2.05, 0.1], palette.wood, 0.9)
}

/** A mattress with its pillows and a turned-down cover. */
function bedding(pen: Pen, width: number, cover: string): void {
  const pillows = Math.round(width / 0.8)
  pen.box([0.04, 0.03, 0.1], [width - 0.08, 0.14, 1.85], LINEN, 0.06)
  times(pillows, (at) =>
    pen.decal([((at + 0.5) * width) / pillows, 0.2, 0.28], cushion(58, 26, LINEN))
  )
  pen.box([0.01, 0, 0.72], [width - 0.02, 0.2, 0.24], lit(cover, 0.62), 0.06)
  pen.box([0.01, -0.04, 0.98], [width - 0.02, 0.23, 1], cover, 0.07)
}

export function bed(pen: Pen, { dice, palette, furnishing }: Decor, width: number): void {
  const headboard = dice.pick([palette.wood, palette.wood, lit(palette.cloth, -0.2), '#d9cdbb'])
  const slats = Math.round(width / dice.pick([0.2, 0.42, 0.9]))
  const height = dice.between(0.85, 1.1)
  pen.shadow([0, 0, width, 2])
  times(slats, (at) =>
    pen.box([(at * width) / slats, 0.1, 0], [width / slats - 0.025, height, 0.07], headboard, 0.025)
  )
  legs(pen, [width, 0.12, 2], IRON)
  pen.box([0, 0.12, 0.08], [width, 0.22, 1.92], palette.wood, 0.015)
  bedding(pen.at(0, 0, 0.34), width, palette.cloth)
  if (furnishing !== 'full') return
  times(Math.round(width / 0.8), (at) => {
    const colour = at ? palette.cloth : palette.cushion
    pen.decal([0.5 + at * 0.52, 0.55, 0.5], cushion(32, 27, colour, dice.between(-6, 6)))
  })
  pen.shape(level([-0.02, 1.4, width + 0.04, 0.36], 0.55), lit(palette.cushion, 0.12))
  if (pen.eye[0] > width) {
    pen.turned().panel([1.4, 0.2, 0.36, 0.353], lit(palette.cushion, -0.18), width + 0.02)
  }
}

export function bunk(pen: Pen, { palette }: Decor, frame: string): void {
  const post = (x: number, z: number): void => pen.box([x, 0, z], [0.045, 1.9, 0.045], frame)
  pen.shadow([0, 0, 0.95, 2])
  post(0, 0)
  post(0.92, 0)
  pen.box([0, 0.24, 0], [0.95, 0.07, 2], frame)
  bedding(pen.at(0, 0, 0.34), 0.95, palette.cloth)
  bedding(pen.at(0, 0, 1.39), 0.95, palette.cushion)
  for (const y of [1.3, 1.76]) {
    pen.box([0.93, y, 0], [0.035, 0.06, 2], frame)
    pen.box([0, y, 2], [0.95, 0.06, 0.035], frame)
  }
  post(0, 2)
  post(0.52, 2)
  times(3, (rung) => pen.box([0.56, 0.48 + rung * 0.28, 2], [0.37, 0.03, 0.03], frame))
  post(0.92, 2)
}

export function bedsideTable(pen: Pen, { palette }: Decor): void {
  pen.shadow([0, 0, 0.42, 0.38])
  legs(pen, [0.42, 0.16, 0.38], IRON)
  pen.box([0, 0.16, 0], [0.42, 0.34, 0.38], palette.wood, 0.01)
  pen.panel([0.02, 0.33, 0.38, 0.008], lit(palette.wood, -0.4), 0.38)
  for (const y of [0.24, 0.41]) pen.panel([0.16, y, 0.1, 0.014], BRASS, 0.39)
  pen.sprite([0.21, 0.5, 0.2], lamp(36, palette.cushion))
}

export function sofa(pen: Pen, { dice, palette }: Decor, seats: number): void {
  const colour = dice.pick([palette.cloth, palette.cloth, '#cfc6b8'])
  const width = seats * 0.68 + 0.36
  const arm = (x: number): void => pen.box([x, 0.17, 0.1], [0.12, 0.43, 0.78], colour, 0.07)
  pen.shadow([0, 0, width, 0.9])
  legs(pen, [width, 0.15, 0.9], lit(palette.wood, -0.2))
  pen.box([0.04, 0.17, 0.04], [width - 0.08, 0.6, 0.12], lit(colour, -0.14), 0.06)
  arm(0.02)
  pen.box([0.18, 0.16, 0.16], [width - 0.36, 0.13, 0.7], lit(colour, -0.12), 0.04)
  times(seats, (at) => {
    pen.box([0.22 + at * 0.68, 0.34, 0.3], [0.6, 0.08, 0.58], lit(colour, 0.04), 0.07)
    pen.decal([0.52 + at * 0.68, 0.48, 0.28], cushion(60, 38, colour))
  })
  pen.decal([0.44, 0.48, 0.46], cushion(33, 31, palette.cushion, -9))
  pen.decal([width - 0.48, 0.48, 0.46], cushion(33, 31, dice.pick([LINEN, palette.cushion]), 8))
  arm(width - 0.14)
}

export function rug(pen: Pen, { dice, palette }: Decor, [x, z, width, depth]: Area): void {
  const [ground, pattern] = dice.some(
    ['#efe6d4', lit(palette.cloth, 0.35), lit(palette.cushion, 0.35)],
    2
  )
  for (const [at, inset] of [0, 0.08, 0.13].entries()) {
    const band = level([x + inset, z + inset, width - inset * 2, depth - inset * 2])
    pen.shape(band, at % 2 ? pattern : ground)
  }
  const [columns, rows] = [width, depth].map((length) => Math.floor(length / 0.32))
  times((columns - 1) * (rows - 1), (at) => {
    const across = x + (((at % (columns - 1)) + 1) * width) / columns
    const out = z + ((Math.floor(at / (columns - 1)) + 1) * depth) / rows
    const diamond = level([-0.05, -0.05, 0.1, 0.1]).map(([a, , b]): Spot => [
      across + a - b,
      0,
      out + a + b
    ])
    pen.shape(diamond, pattern)
  })
}

export function shelf(wall: Pen, { dice, palette }: Decor): void {
  wall.wash(upright([0.03, -0.05, 0.8, 0.04]), '#2c2234', 0.12, 0.05)
  wall.box([0, 0, 0], [0.8, 0.03, 0.2], palette.wood)
  const [booksAt, plantAt] = dice.pick([
    [0.06, 0.64],
    [0.42, 0.16]
  ])
  wall.decal([booksAt, 0.03, 0.14], books(dice, palette))
  wall.sprite([plantAt, 0.03, 0.12], plant(dice), 0.28)
}

export function desk(pen: Pen, { dice, palette }: Decor): void {
  table(pen, [1.05, 0.75, 0.52], palette.wood)
  pen.decal([0.05, 0.75, 0.16], books(dice, palette))
  pen.box([0.48, 0.75, 0.18], [0.34, 0.22, 0.01], IRON)
  pen.panel([0.495, 0.77, 0.31, 0.185], '#b5d6ea', 0.192)
  pen.box([0.48, 0.75, 0.19], [0.34, 0.01, 0.22], '#c5cad1')
  table(pen.at(0.38, 0.56), [0.36, 0.44, 0.36], palette.wood)
  pen.box([0.41, 0.46, 0.59], [0.3, 0.02, 0.3], palette.cushion, 0.05)
}
