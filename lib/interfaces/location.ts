import type { Point } from '@/domain/contracts/fields'

export type Locator = {
  /** Shows the system's question if it still may. True when permission is held. */
  ask: () => Promise<boolean>
  /** Never asks. Null without permission or a fix. */
  position: () => Promise<Point | null>
}
