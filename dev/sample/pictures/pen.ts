import {
  type Camera,
  cameraFor,
  FRAME,
  type Seen,
  type Shot,
  type Spot
} from '@/dev/sample/pictures/camera'
import { lit } from '@/dev/sample/pictures/palette'

/** A rectangle: two coordinates of its corner, then its two lengths. */
export type Area = [number, number, number, number]

const gradient = (tag: string, id: string, stops: [string, number][], direction = ''): string =>
  `<${tag}Gradient id="${id}" ${direction}>${stops.map(
    ([colour, opacity], at) =>
      `<stop offset="${at / (stops.length - 1)}" stop-color="${colour}" stop-opacity="${opacity}"/>`
  )}</${tag}Gradient>`

const fading = (colour: string, ...opacities: number[]): [string, number][] =>
  opacities.map((opacity) => [colour, opacity])

const DOWNWARD = 'x2="0" y2="1"'
const GRADIENTS = [
  gradient('linear', 'crease', fading('#2c2234', 0, 0.02, 0.06, 0.16, 0.06, 0.02, 0), DOWNWARD),
  gradient('linear', 'falloff', fading('#2c2234', 0.3, 0.08, 0), DOWNWARD),
  gradient('radial', 'pool', fading('#2c2234', 0.42, 0.24, 0)),
  gradient('radial', 'glow', fading('#ffe9b8', 0.85, 0.34, 0.1, 0))
].join('')

export const upright = ([x, y, width, height]: Area, z = 0): Spot[] => [
  [x, y, z],
  [x + width, y, z],
  [x + width, y + height, z],
  [x, y + height, z]
]
export const level = (area: Area, y = 0): Spot[] => upright(area).map(([x, z]) => [x, y, z])

/** Draws solid things in perspective as SVG. What is drawn later covers what came before. */
export class Pen {
  private constructor(
    readonly camera: Camera,
    private readonly marks: string[],
    private readonly place: (spot: Spot) => Spot,
    /** The camera, in this pen's own coordinates. */
    readonly eye: Spot,
    private readonly isTurned: boolean
  ) {}

  static for(shot: Shot): Pen {
    const camera = cameraFor(shot)
    return new Pen(camera, [], (spot) => spot, camera.position, false)
  }

  /** A pen whose origin is this point. */
  at(x: number, z = 0, y = 0): Pen {
    const place = (spot: Spot): Spot => this.place([spot[0] + x, spot[1] + y, spot[2] + z])
    const eye: Spot = [this.eye[0] - x, this.eye[1] - y, this.eye[2] - z]
    return new Pen(this.camera, this.marks, place, eye, this.isTurned)
  }

  /** A pen that draws along the other wall. */
  turned(): Pen {
    const swap = ([x, y, z]: Spot): Spot => [z, y, x]
    const place = (spot: Spot): Spot => this.place(swap(spot))
    return new Pen(this.camera, this.marks, place, swap(this.eye), !this.isTurned)
  }

  flat(svg: string): void {
    this.marks.push(svg)
  }

  /** A fill that runs through these colours. */
  blend(colours: string[], direction = 'x2=".5" y2="1"'): string {
    const id = `blend${this.marks.length}`
    const stops = colours.flatMap((colour) => fading(colour, 1))
    this.flat(gradient('linear', id, stops, direction))
    return `url(#${id})`
  }

  shape(corners: Spot[], fill: string, attributes = ''): void {
    const points = this.camera.outline(corners.map(this.place))
    this.flat(`<polygon points="${points}" fill="${fill}" ${attributes}/>`)
  }

  panel(area: Area, fill: string, z = 0): void {
    this.shape(upright(area, z), fill)
  }

  line(spots: Spot[], colour: string, metres = 0.02): void {
    const points = spots.map((spot) => this.see(spot)).map(({ x, y }) => `${x},${y}`)
    this.flat(`<path d="M${points.join(' ')}" fill="none" ${this.rim(spots[0], colour, metres)}/>`)
  }

  /** `softness` rounds the edges, in metres. */
  box([x, y, z]: Spot, [width, height, depth]: Spot, colour: string, softness = 0.004): void {
    const [sideLight, frontLight] = this.isTurned ? [-0.03, -0.16] : [-0.2, -0.04]
    const side = (at: number): Spot[] => upright([z, y, depth, height]).map(([a, b]) => [at, b, a])
    const faces: [boolean, Spot[], number][] = [
      [this.eye[1] < y, level([x, z, width, depth], y), -0.3],
      [this.eye[0] < x, side(x), 0.08],
      [this.eye[0] > x + width, side(x + width), sideLight],
      [this.eye[2] > z + depth, upright([x, y, width, height], z + depth), frontLight],
      [this.eye[1] > y + height, level([x, z, width, depth], y + height), 0.14]
    ]
    for (const [isSeen, corners, light] of faces) {
      if (!isSeen) continue
      const fill = this.blend([lit(colour, light + 0.04), lit(colour, light - 0.06)])
      this.shape(corners, fill, this.rim([x, y, z + depth], fill, softness))
    }
  }

  /** Light or shade with a soft edge. */
  wash(corners: Spot[], colour: string, strength: number, spread: number): void {
    const layers = 6
    this.shape(corners, colour, `fill-opacity="${strength / 2}"`)
    for (let layer = 1; layer <= layers; layer++) {
      const middle = [0, 1, 2].map((axis) => (corners[0][axis] + corners[2][axis]) / 2)
      const grow = (value: number, axis: number): number =>
        value + (Math.sign(value - middle[axis]) * spread * layer) / layers
      const wider = corners.map((corner) => corner.map(grow) as Spot)
      this.shape(wider, colour, `fill-opacity="${strength / layers / (0.6 + layer / 4)}"`)
    }
  }

  /** The shadow on the floor of whatever stands on this area, falling away from the window. */
  shadow([x, z, width, depth]: Area): void {
    const [along, out] = this.isTurned ? [0, 0.1] : [0.1, 0]
    this.wash(level([x, z, width + along, depth + out]), '#2c2234', 0.26, 0.14)
  }

  /** Flat artwork in centimetres that faces the camera. */
  sprite(spot: Spot, svg: string, size = 1): void {
    const { x, y, pixelsPerMetre } = this.see(spot)
    this.flat(
      `<g transform="translate(${x} ${y}) scale(${(pixelsPerMetre * size) / 100})">${svg}</g>`
    )
  }

  /** Flat artwork in centimetres that lies along the wall. */
  decal(spot: Spot, svg: string): void {
    const { x, y, pixelsPerMetre } = this.see(spot)
    const next = this.see([spot[0] + 0.01, spot[1], spot[2]])
    const matrix = [next.x - x, next.y - y, 0, pixelsPerMetre / 100, x, y]
    this.flat(`<g transform="matrix(${matrix})">${svg}</g>`)
  }

  within(corners: Spot[], draw: () => void): void {
    const id = `opening${this.marks.length}`
    this.flat(`<clipPath id="${id}">`)
    this.shape(corners, 'black')
    this.flat(`</clipPath><g clip-path="url(#${id})">`)
    draw()
    this.flat('</g>')
  }

  toSvg(mirrored: boolean): string {
    const mirror = mirrored ? `transform="matrix(-1 0 0 1 ${FRAME.width} 0)"` : ''
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME.width}" height="${FRAME.height}">
      ${GRADIENTS}<g stroke-linejoin="round" stroke-linecap="round" ${mirror}>${this.marks.join('')}</g></svg>`
  }

  private see(spot: Spot): Seen {
    return this.camera.see(this.place(spot))
  }

  private rim(spot: Spot, colour: string, metres: number): string {
    return `stroke="${colour}" stroke-width="${metres * this.see(spot).pixelsPerMetre}"`
  }
}
