import { diceFor } from '@/dev/sample/dice'

/** The colours of one home. */
export type Palette = {
  wall: string
  accentWall: string
  cloth: string
  cushion: string
  wood: string
  floor: string
  hasPlanks: boolean
}

export const LINEN = '#fbf8f2'
export const IRON = '#33363f'
export const STEEL = '#b9c0c8'
export const BRASS = '#c9a050'

const SCHEMES = [
  ['#f3ede2', '#8fa98f', '#c9704c', '#e9b949'],
  ['#f4efe8', '#2f6670', '#e0a63c', '#d96f52'],
  ['#f6eee2', '#cf8261', '#44687d', '#f0cf8e'],
  ['#eff1f3', '#8fabc4', '#2f4468', '#e8a15c'],
  ['#f7f1e3', '#e6bd62', '#3f7a72', '#c85a48'],
  ['#f6eeea', '#d9a79b', '#5f7f6a', '#f2d9a6'],
  ['#f1eee9', '#40506e', '#c98a5e', '#e7c873'],
  ['#f5f2ec', '#e8dfd0', '#a8433f', '#e3b04b'],
  ['#f0f3ee', '#a9cbbf', '#e08b6d', '#35606b'],
  ['#f3f0f1', '#aaa0bd', '#5a4a78', '#eebf6b'],
  ['#f4efe3', '#5c7a5a', '#d8b98a', '#b9553c'],
  ['#f5f1ea', '#cdb89c', '#2c6e8a', '#ec9a58']
]
const WOODS = ['#b98755', '#8a5a3a', '#d2ad7d', '#6f4a35']
const TILES = ['#e6ddcf', '#dcd9d4', '#e9dcc3', '#cfcac0']
const PLANKS = ['#c79e70', '#b3855a', '#d6b88f']

export const PALETTES = SCHEMES.length

export function paletteNumbered(number: number): Palette {
  const dice = diceFor(`palette ${number}`)
  const [wall, accentWall, cloth, cushion] = SCHEMES[number % PALETTES]
  const hasPlanks = dice.chance(0.45)
  const floor = dice.pick(hasPlanks ? PLANKS : TILES)
  return { wall, accentWall, cloth, cushion, wood: dice.pick(WOODS), floor, hasPlanks }
}

const SUNLIGHT = [255, 251, 238]
const SHADE = [44, 34, 52]

/** The colour in warm light (up to 1) or in cool shade (down to -1). */
export function lit(colour: string, light: number): string {
  const channels = (light > 0 ? SUNLIGHT : SHADE).map((towards, at) => {
    const own = parseInt(colour.slice(1 + at * 2, 3 + at * 2), 16)
    return Math.round(own + (towards - own) * Math.abs(light))
  })
  return `#${Buffer.from(channels).toString('hex')}`
}
