import { INK, LAMPLIGHT, WHITE } from '@/dev/brand/colours'

const ARCH = 'M110 280V112a90 90 0 0 1 180 0V280Z'
const CLAY = '#d1694a'
const LEAF = '#4f8a72'

function tower(x: number, top: number, columns: number, fill: string): string {
  const floors = Math.floor((262 - top) / 15)
  const windows = Array.from({ length: floors * columns }, (_, at) => {
    const glass = (at * 7 + x) % 9 === 0 ? LAMPLIGHT : WHITE
    return `<rect x="${x + 7 + (at % columns) * 12}" y="${top + 10 + Math.floor(at / columns) * 15}"
      width="6" height="8" rx="1" fill="${glass}"/>`
  })
  return `<path fill="${fill}" d="M${x} 280V${top}h8v-7h14v7h${columns * 12 - 14}V280Z"/>
    ${windows.join('')}`
}

function tree(x: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${266 - radius}" r="${radius}" fill="${fill}"/>
    <path d="M${x} 280v-${radius + 14}m0 12 7-7" stroke="${INK}" stroke-width="2" stroke-linecap="round"/>`
}

const CITY = `
  <circle cx="334" cy="84" r="24" fill="#fde9bd"/>
  <path fill="#eceef4" d="M4 280C8 220 22 176 60 166s70 6 140 6 96-30 136-16 56 64 60 124Z"/>
  <path d="M36 70h44M56 58h38M332 100h44" stroke="#eceef4" stroke-width="9" stroke-linecap="round"/>
  ${tower(22, 164, 3, '#d3d7e3')}${tower(60, 112, 3, '#b6bccf')}
  ${tower(336, 176, 3, '#d3d7e3')}${tower(296, 134, 3, '#b6bccf')}
  ${tree(30, 17, '#86b39d')}${tree(368, 20, LEAF)}`

const leaves = [-52, -24, 4, 30, 56].map(
  (turn, at) => `<path transform="rotate(${turn} 131 238)" fill="${at % 2 ? '#6ba58a' : LEAF}"
    d="M131 238q-9-20 0-${40 - Math.abs(turn) / 4}q9 14 0 ${40 - Math.abs(turn) / 4}"/>`
)

const ROOM = `
  <path fill="#fbe3ae" d="${ARCH}"/>
  <path fill="#fef3d7" d="M188 92h24l74 160H114Z"/>
  <path fill="#e2b27a" d="M110 250h180v30H110Z"/>
  <ellipse cx="205" cy="268" rx="70" ry="7" fill="#cf9a60"/>
  <path d="M200 24v54" stroke="${INK}" stroke-width="2"/>
  <circle cx="200" cy="93" r="6" fill="${LAMPLIGHT}"/>
  <path fill="${INK}" d="M182 93a18 17 0 0 1 36 0Z"/>
  <rect x="178" y="126" width="54" height="38" rx="2" fill="${WHITE}" stroke="${INK}" stroke-width="2.5"/>
  <circle cx="218" cy="138" r="5" fill="${LAMPLIGHT}"/>
  <path fill="${LEAF}" d="m183 159 13-19 11 13 7-6 13 12Z"/>
  <rect x="158" y="182" width="94" height="50" rx="9" fill="${INK}"/>
  <rect x="166" y="197" width="36" height="20" rx="7" fill="${WHITE}"/>
  <rect x="208" y="197" width="36" height="20" rx="7" fill="${WHITE}"/>
  <path fill="#eceef4" d="M160 213h90l6 14H154Z"/>
  <rect x="194" y="203" width="22" height="17" rx="5" fill="${LAMPLIGHT}"/>
  <path d="M156 256v11M254 256v11" stroke="${INK}" stroke-width="5" stroke-linecap="round"/>
  <path fill="${CLAY}" d="M155 224h100l7 14v17q0 4-4 4H152q-4 0-4-4v-17Z"/>
  <path fill="#e08463" d="M155 224h100l7 14H148Z"/>
  <path d="M153 251h106" stroke="#fef3d7" stroke-width="2.5" stroke-linecap="round" stroke-dasharray="0 6.5"/>
  ${leaves.join('')}
  <path fill="${WHITE}" d="M121 236h20l-3 23h-14Z"/>
  <path d="M263 226h20M267 226l-2 31M279 226l2 31" stroke="${INK}" stroke-width="2.5" stroke-linecap="round"/>
  <path fill="${CLAY}" d="M268.5 214h9l-1.5 11h-6Z"/>
  <path d="M273 210q-3-3 0-6t0-6" fill="none" stroke="#cf9a60" stroke-width="1.3" stroke-linecap="round"/>`

const SUITCASE = `
  <path d="M72 232v-17h14v17" fill="none" stroke="${INK}" stroke-width="2.5" stroke-linejoin="round"/>
  <path d="M69 276h.1M89 276h.1" stroke="${INK}" stroke-width="6" stroke-linecap="round"/>
  <rect x="62" y="230" width="34" height="45" rx="6" fill="${LAMPLIGHT}"/>
  <path d="M71 238v29M79 238v29M87 238v29" stroke="#dc9a1f" stroke-width="2" stroke-linecap="round"/>`

/** A newcomer's suitcase at the door of a lit room, on a canvas of 400 by 300. */
export const WELCOME = `${CITY}${ROOM}${SUITCASE}
  <path d="${ARCH.replace('Z', '')}" fill="none" stroke="${INK}" stroke-width="7" stroke-linejoin="round"/>
  <path d="M4 281H396" stroke="${INK}" stroke-width="4" stroke-linecap="round"/>`
