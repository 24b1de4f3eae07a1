/** Metres from the room's far corner: along the main wall, up, and along the window wall. */
export type Spot = [x: number, y: number, z: number]
export type Seen = { x: number; y: number; pixelsPerMetre: number }

export const FRAME = { width: 1080, height: 720 }
const NEAREST = 0.2

export type Shot = {
  /** What the lens points at. The camera stands level with it. */
  target: Spot
  /** 0 faces the main wall, and 90 the window wall. */
  degrees: number
  distance: number
  /** The horizon's place, as a part of the picture's height. */
  horizon?: number
}

export type Camera = {
  position: Spot
  horizonY: number
  see(spot: Spot): Seen
  /** The SVG points of as much of a polygon as lies before the lens. */
  outline(corners: Spot[]): string
}

export function cameraFor({ target, degrees, distance, horizon = 0.45 }: Shot): Camera {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180))
  const position: Spot = [target[0] + sin * distance, target[1], target[2] + cos * distance]
  const horizonY = FRAME.height * horizon
  const depthOf = ([x, , z]: Spot): number => (position[0] - x) * sin + (position[2] - z) * cos

  function see(spot: Spot): Seen {
    const [x, y, z] = spot.map((value, axis) => value - position[axis])
    const pixelsPerMetre = 800 / Math.max(depthOf(spot), NEAREST)
    return {
      x: FRAME.width / 2 + (x * cos - z * sin) * pixelsPerMetre,
      y: horizonY - y * pixelsPerMetre,
      pixelsPerMetre
    }
  }

  function beforeLens(from: Spot, to: Spot): Spot[] {
    const [start, end] = [depthOf(from) - NEAREST, depthOf(to) - NEAREST]
    const crossing = from.map((value, axis) => value + ((to[axis] - value) * start) / (start - end))
    return [...(start >= 0 ? [from] : []), ...(start * end < 0 ? [crossing as Spot] : [])]
  }

  const outline = (corners: Spot[]): string =>
    corners
      .flatMap((corner, at) => beforeLens(corner, corners[(at + 1) % corners.length]))
      .map(see)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ')

  return { position, horizonY, see, outline }
}
