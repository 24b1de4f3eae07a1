import { type Dice, times } from '@/dev/sample/dice'
import { FRAME } from '@/dev/sample/pictures/camera'
import { lit } from '@/dev/sample/pictures/palette'
import type { Pen } from '@/dev/sample/pictures/pen'

const SKIES = [
  ['#7db9e8', '#c4e2f5', '#f4f6ee'],
  ['#93bfe4', '#dbe6ee', '#ffe9c4'],
  ['#9db4dc', '#f3d3c0', '#ffdca0']
]
const GREENS = ['#5f9463', '#74a56a', '#4d8460', '#8ab273']

function farTower(dice: Dice, x: number, ground: number): string {
  const [width, floors] = [dice.whole(30, 50), dice.whole(7, 18)]
  const top = ground - floors * 9
  const colour = dice.pick(['#f1ebe1', '#dfe4ea', '#ecdccb'])
  const rows = times(floors, (floor) => `M${x + 4} ${top + 8 + floor * 9}h${width - 6}`)
  return `<path d="M${x} ${top}h${width + 11}V${ground}H${x}" fill="${lit(colour, -0.16)}"/>
    <path d="M${x} ${top}h8v-6h14v6H${x + width}V${ground}H${x}" fill="${colour}"/>
    <path d="${rows.join('')}" stroke="#9fb2c4" stroke-width="4" stroke-dasharray="6 4" stroke-linecap="butt"/>`
}

function hills(dice: Dice, ground: number, height: number, colour: string): string {
  const ridge = times(6, (at) => {
    const y = ground - dice.between(0.2, 1) * height
    return `S${at * 220 + 20} ${y} ${at * 220 + 110} ${y}`
  })
  return `<path d="M-99 ${ground}${ridge.join('')}V${ground + 99}H-99" fill="${colour}"/>`
}

/** Sky, the hills, other towers and treetops, behind everything else. */
export function skyline(pen: Pen, dice: Dice): void {
  const ground = pen.camera.horizonY
  const sky = pen.blend(dice.pick(SKIES), 'x2="0" y2="1"')
  const cloud = (at: number): string =>
    `<path d="M${at * 260 + dice.whole(0, 120)} ${dice.between(0.2, 0.6) * ground}h110m-75-14h50"
      stroke="#fff" stroke-opacity=".55" stroke-width="22"/>`
  const treetop = (at: number): string => {
    const row = Math.floor(at / 26)
    return `<circle cx="${(at % 26) * (42 + row * 6) + dice.whole(-14, 14)}" r="${24 + row * 9}"
      cy="${ground + 84 + row * (30 + row * 7) + dice.whole(-12, 12)}"
      fill="${lit(dice.pick(GREENS), 0.42 - row * 0.09)}"/>`
  }
  pen.flat(`<rect width="${FRAME.width}" height="${ground + 9}" fill="${sky}"/>${times(4, cloud)}
    ${hills(dice, ground, 96, '#b4c6d6')}${hills(dice, ground + 22, 64, '#a3bfb4')}
    <rect y="${ground + 70}" width="${FRAME.width}" height="${FRAME.height}" fill="${GREENS[1]}"/>
    ${times(12, (at) => farTower(dice, at * 92 + dice.whole(0, 40), ground + 84))}
    ${times(26 * 6, treetop)}`)
}

/** A sprite six metres tall. Some are gulmohars in flower. */
export function tree(dice: Dice): string {
  const green = dice.pick(GREENS)
  const tuft = (radius: number, colour: string, lift: number): string => {
    const [turn, reach] = [dice.between(0, 6.3), Math.sqrt(dice.between(0, 1))]
    return `<circle cx="${Math.cos(turn) * reach * 190}" r="${radius}" fill="${colour}"
      cy="${Math.sin(turn) * reach * 95 - 370 - lift}"/>`
  }
  return `<ellipse rx="260" ry="22" fill="url(#pool)"/>
    <path d="M0 0V-330M0-190l-80-130M0-220l70-100" stroke="#6b5240" stroke-width="22"/>
    ${times(40, (at) => tuft(88 - at * 1.4, lit(green, at / 85 - 0.26), at * 2))}
    ${dice.chance(0.35) ? times(50, () => tuft(dice.whole(8, 17), '#e8643c', 60)) : ''}`
}
