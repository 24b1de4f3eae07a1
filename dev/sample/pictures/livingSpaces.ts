import { times } from '@/dev/sample/dice'
import {
  bed,
  bedsideTable,
  bunk,
  cupboard,
  desk,
  rug,
  shelf,
  sofa,
  table,
  wardrobe
} from '@/dev/sample/pictures/furniture'
import {
  CLOCK,
  lamp,
  paintings,
  pendant,
  plant,
  roundMirror,
  SWITCHES
} from '@/dev/sample/pictures/ornaments'
import { BRASS, IRON, LINEN, lit } from '@/dev/sample/pictures/palette'
import { type Area, Pen } from '@/dev/sample/pictures/pen'
import {
  CEILING,
  ceilingFan,
  curtains,
  type Decor,
  door,
  glazing,
  sunlight,
  tubeLight,
  walls
} from '@/dev/sample/pictures/room'

/** A room with its window, fan and daylight, seen from somewhere near its door. */
function sunnyRoom(decor: Decor, rugArea?: Area): Pen {
  const { dice, palette, furnishing } = decor
  const pen = Pen.for({
    target: [dice.between(1.6, 2.1), dice.between(1.3, 1.55), 1.15],
    degrees: dice.between(16, 56),
    distance: dice.between(3.8, 4.3),
    horizon: 0.42
  })
  const sill = dice.pick([0.1, 0.7, 0.9])
  const opening: Area = [dice.between(0.8, 1.1), sill, dice.between(1.3, 2), 2.25 - sill]
  walls(pen, decor)
  glazing(pen.turned(), decor, opening)
  if (rugArea && furnishing === 'full') rug(pen, decor, rugArea)
  sunlight(pen.turned(), decor, opening)
  if (furnishing !== 'unfurnished') {
    curtains(
      pen.turned(),
      opening,
      lit(dice.pick([palette.cloth, palette.cushion, '#e6dccb']), 0.2)
    )
  }
  ceilingFan(pen.at(1.9, 1.4), decor)
  return pen
}

/** Something for the wall, centred on the pen. */
function wallPiece(wall: Pen, decor: Decor): void {
  const { dice, palette, furnishing } = decor
  if (furnishing !== 'full') {
    tubeLight(wall.at(-0.55))
    wall.decal([0, 1.8, 0], dice.pick([CLOCK, ...paintings(palette)]))
  } else if (dice.chance(0.3)) {
    shelf(wall.at(-0.85, 0, 1.55), decor)
    wall.decal([0.5, 1.8, 0], roundMirror(30))
  } else {
    const row = dice.some(paintings(palette), 2, 3)
    row.forEach((painting, at) =>
      wall.decal([(at - (row.length - 1) / 2) * 0.62, 1.78, 0], painting)
    )
  }
}

function emptyRoom(decor: Decor): Pen {
  const { dice, palette } = decor
  const pen = sunnyRoom(decor)
  const doorAt = dice.between(2.4, 3.2)
  tubeLight(pen.at(doorAt - 1.4))
  if (dice.chance(0.6)) {
    pen.panel([0.4, 0.5, 0.8, 1.6], lit(palette.wall, -0.2))
    pen.panel([0.5, 0.5, 0.7, 1.54], lit(palette.wall, -0.06))
    times(4, (at) => pen.box([0.4, 0.48 + at * 0.4, 0], [0.8, 0.03, 0.03], IRON))
  }
  pen.decal([1.6, 0.5, 0], SWITCHES)
  door(pen.at(doorAt), palette.wood)
  return pen
}

export function bedroom(decor: Decor): Pen {
  const { dice, furnishing } = decor
  if (furnishing === 'unfurnished') return emptyRoom(decor)
  const pen = sunnyRoom(decor, [0.85, 1, 2.7, 1.7])
  const width = dice.pick([1.3, 1.6, 1.7])
  wallPiece(pen.at(1.35 + width / 2), decor)
  pen.sprite([0.42, 0, 0.4], plant(dice), dice.between(0.9, 1.25))
  bedsideTable(pen.at(0.85), decor)
  if (furnishing === 'full' && dice.chance(0.6)) desk(pen.turned().at(1.9, 0.14), decor)
  bed(pen.at(1.35), decor, width)
  if (furnishing === 'full') bedsideTable(pen.at(1.45 + width), decor)
  wardrobe(pen.at(2.05 + width), decor)
  return pen
}

export function twinRoom(decor: Decor): Pen {
  const { dice, palette, furnishing } = decor
  if (furnishing === 'unfurnished') return emptyRoom(decor)
  const pen = sunnyRoom(decor, [1.45, 0.8, 1.1, 2])
  const swapped = { ...palette, cloth: palette.cushion, cushion: palette.cloth }
  shelf(pen.at(0.6, 0, 1.6), decor)
  pen.decal([2, 1.85, 0], dice.pick([CLOCK, ...paintings(palette)]))
  shelf(pen.at(2.6, 0, 1.6), decor)
  bed(pen.at(0.5), decor, 1)
  bedsideTable(pen.at(1.78), decor)
  bed(pen.at(2.5), { ...decor, palette: swapped }, 1)
  wardrobe(pen.at(3.7), decor)
  return pen
}

export function bunkRoom(decor: Decor): Pen {
  const { dice, palette } = decor
  const pen = sunnyRoom(decor, [0.6, 2.15, 2.4, 1])
  tubeLight(pen.at(1.5))
  shelf(pen.at(2.65, 0, 1.55), decor)
  bunk(pen.at(0.45), decor, dice.pick([IRON, palette.wood, LINEN]))
  bedsideTable(pen.at(1.8), decor)
  bed(pen.at(2.55), decor, 1)
  wardrobe(pen.at(3.7), decor)
  return pen
}

export function livingRoom(decor: Decor): Pen {
  const { dice, palette, furnishing } = decor
  if (furnishing === 'unfurnished') return emptyRoom(decor)
  const pen = sunnyRoom(decor, [0.9, 0.75, 2.6, 1.9])
  const seats = dice.pick([2, 3, 3])
  const end = 1.3 + seats * 0.68
  const middle = (0.95 + end) / 2
  wallPiece(pen.at(middle), decor)
  door(pen.at(end + 1.5), palette.wood)
  pen.sprite([0.48, 0, 0.45], plant(dice), dice.between(1.1, 1.45))
  sofa(pen.at(0.95), decor, seats)
  table(pen.at(middle - 0.5, 1.45), [1.05, 0.4, 0.55], palette.wood)
  if (furnishing !== 'full') {
    pen.sprite([end + 0.35, 0, 0.35], lamp(145, IRON))
    return pen
  }
  pen.box([middle - 0.35, 0.4, 1.62], [0.28, 0.03, 0.2], palette.cushion)
  pen.sprite([middle + 0.25, 0.4, 1.72], plant(dice), 0.28)
  pen.shadow([end + 0.2, 0, 0.95, 0.4])
  cupboard(pen.at(end + 0.2), [0.95, 0.7, 0.4], palette.wood, 0.42)
  pen.sprite([end + 0.75, 0.7, 0.2], lamp(38, palette.cloth))
  pen.sprite([0.6, CEILING, 0.6], pendant(dice.whole(35, 55), dice.pick([BRASS, IRON])))
  return pen
}
