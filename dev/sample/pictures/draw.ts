import sharp, { type Sharp } from 'sharp'

import { diceFor } from '@/dev/sample/dice'
import { balcony, facade } from '@/dev/sample/pictures/exteriors'
import { bedroom, bunkRoom, livingRoom, twinRoom } from '@/dev/sample/pictures/livingSpaces'
import { paletteNumbered } from '@/dev/sample/pictures/palette'
import { bathroom, kitchen } from '@/dev/sample/pictures/wetRooms'
import type { Furnishing } from '@/domain/vocabulary'

const SCENES = { bedroom, twinRoom, bunkRoom, livingRoom, kitchen, bathroom, balcony, facade }

/** Pictures with one `look` share their colours, like the rooms of one home. */
export type Subject = { scene: keyof typeof SCENES; furnishing: Furnishing; look: number }

/** The same subject always gives the same picture. */
export function draw({ scene, furnishing, look }: Subject): Sharp {
  const dice = diceFor(`${scene} ${furnishing} ${look}`)
  const pen = SCENES[scene]({ dice, furnishing, palette: paletteNumbered(look) })
  return sharp(Buffer.from(pen.toSvg(dice.chance(0.5))))
}
