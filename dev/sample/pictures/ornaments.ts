import { type Dice, times } from '@/dev/sample/dice'
import { BRASS, IRON, LINEN, lit, type Palette } from '@/dev/sample/pictures/palette'

// Flat artwork for a pen's sprites and decals: centimetres, with y growing downward.

const LEAVES = ['#3f7d58', '#569468', '#2f6a4d', '#6fa876']

export function plant(dice: Dice): string {
  const pot = dice.pick(['#c4704e', '#efe9df', '#3d4350', '#caa46e'])
  const breadth = dice.pick([9, 17, 24])
  const leaf = (at: number): string => {
    const turn = (at % 2 ? 1 : -1) * (3 + at * 3.2) + dice.between(-4, 4)
    const stem = dice.between(42, 66) - at * 3.6
    return `<g transform="translate(0 -28) rotate(${turn})">
      <path d="M0 0V${-stem}" stroke="#3f6b4c" stroke-width="1.2"/>
      <path transform="translate(0 ${-stem}) rotate(${turn * 0.7})" fill="${dice.pick(LEAVES)}"
        d="M0 0q${-breadth}-16 0-40q${breadth} 24 0 40v-34" stroke="#9cc79a" stroke-width=".4"/></g>`
  }
  return `<ellipse cx="5" rx="30" ry="8" fill="url(#pool)"/>${times(11, leaf)}
    <path d="M-17-32h34l-4 30q-13 6-26 0Z" fill="${pot}"/>
    <path d="M7-32h10l-4 30q-4 2-8 2.6Z" fill="${lit(pot, -0.16)}"/>`
}

export const lamp = (height: number, base: string): string => `
  <circle cy="${-height}" r="78" fill="url(#glow)"/><ellipse rx="17" ry="4" fill="url(#pool)"/>
  <path d="M0-2V${-height}" stroke="${BRASS}" stroke-width="2"/>
  <path d="M-6 0q-8-12 3-20h6q11 8 3 20Z" fill="${base}"/>
  <path d="M-11 ${-height - 12}h22l6 23q-17 3-34 0Z" fill="#fff4d6"/>`

export const pendant = (drop: number, colour: string): string => `
  <circle cy="${drop + 22}" r="70" fill="url(#glow)"/>
  <path d="M-5 0H5M0 0V${drop}" stroke="${IRON}"/><circle cy="${drop + 18}" r="5" fill="#fffbe8"/>
  <path d="M-18 ${drop + 18}a18 19 0 0 1 36 0Z" fill="${colour}"/>`

export const cushion = (width: number, height: number, colour: string, lean = 0): string => {
  const outline = `M${-width / 2} 0q-4 ${-height / 2} 1 ${-height}q${width / 2} -4 ${width - 2} 0
    q5 ${height / 2} 1 ${height}q${-width / 2} 3 ${-width} 0`
  return `<g transform="rotate(${lean})" stroke-width="4">
    <path d="${outline}" transform="translate(3 1)" fill="${lit(colour, -0.2)}" stroke="${lit(colour, -0.2)}"/>
    <path d="${outline}" fill="${colour}" stroke="${colour}"/>
    <path d="M${-width / 2} 0q${width * 0.9} 0 ${width} ${-height * 0.7}V0Z" fill="${lit(colour, -0.07)}"/></g>`
}

export function paintings({ cloth, cushion: bright, accentWall, wood }: Palette): string[] {
  const petal = (at: number): string =>
    `<path transform="rotate(${at * 30})" d="M0-4q-5-7 0-13q5 6 0 13" fill="${at % 2 ? cloth : bright}"/>`
  const arch = (colour: string, at: number): string =>
    `<path d="M${at * 5 - 14} 20V-4a1 1 0 0 1 ${28 - at * 10} 0V20" fill="none" stroke="${colour}" stroke-width="3.6"/>`
  const subjects = [
    `<circle cx="7" cy="-12" r="7" fill="${bright}"/><path d="M-18 24V8l11-14 11 16 6-6 8 9v11Z" fill="${cloth}"/>`,
    `${times(12, petal)}<circle r="3" fill="${wood}"/>`,
    [cloth, bright, accentWall].map(arch).join(''),
    `<circle cx="-4" cy="-9" r="12" fill="${cloth}"/><path d="M-14 6h30a15 15 0 0 1-30 0" fill="${bright}"/>`
  ]
  const frame = `<rect x="-22" y="-29" width="50" height="64" fill="#2c2234" fill-opacity=".16"/>
    <rect x="-24" y="-31" width="48" height="62" fill="${LINEN}" stroke="${wood}" stroke-width="2.4"/>`
  return subjects.map((subject) => frame + subject)
}

export function books(dice: Dice, { cloth, cushion: bright }: Palette): string {
  return times(dice.whole(5, 8), (at) => {
    const colour = dice.pick([cloth, bright, LINEN, IRON, lit(cloth, 0.4)])
    return `<path d="M${at * 4} 0v-${dice.whole(16, 25)}h3.6V0Z" fill="${colour}"/>`
  }).join('')
}

export const jars = (colours: string[]): string =>
  colours
    .map(
      (colour, at) => `<rect x="${at * 13}" y="${at * 2 - 19}" width="10" height="${19 - at * 2}"
        rx="2" fill="${colour}"/><path d="M${at * 13 + 1} ${at * 2 - 19}h8" stroke="#8a5a3a" stroke-width="3"/>`
    )
    .join('')

export const roundMirror = (radius: number): string => `
  <circle r="${radius * 1.9}" fill="url(#glow)"/>
  <circle r="${radius}" fill="#d5e5ea" stroke="${IRON}" stroke-width="1.6"/>
  <path d="M-18 4 4-18M-12 13 14-13" stroke="#f3f9fa" stroke-width="3"/>`

export const CLOCK = `<circle r="14" fill="${LINEN}" stroke="${IRON}" stroke-width="2"/>
  <path d="M-6-5 0 0l8-6" fill="none" stroke="${IRON}" stroke-width="1.2"/>`

export const SWITCHES = `<rect width="22" height="10" rx="1" fill="#fff" stroke="#cfc9c0" stroke-width=".6"/>
  <path d="M4 4v2M8 4v2M12 4v2M18 4v2" stroke="#b9b4ac" stroke-width="2"/>`

export const PRESSURE_COOKER = `<path d="M-11 0v-13q11-7 22 0V0Z" fill="#d3d8de"/>
  <path d="M5 0v-15l6 2V0Z" fill="#a9b0b9"/><path d="M0-17v-3M11-13l15-2" stroke="${IRON}" stroke-width="2.6"/>`
