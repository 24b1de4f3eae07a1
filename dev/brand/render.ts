import sharp from 'sharp'

import { INK, LAMPLIGHT, WHITE } from '@/dev/brand/colours'
import { mark, WORDMARK } from '@/dev/brand/mark'
import { WELCOME } from '@/dev/brand/welcome'

type Artwork = { width: number; viewBox: string; drawing: string; background?: string }

const around = (reach: number): string => `${-reach} ${-reach} ${reach * 2} ${reach * 2}`
const TILE = `<rect x="-64" y="-64" width="128" height="128" rx="28" fill="${INK}"/>`

const ARTWORKS: Record<string, Artwork> = {
  icon: { width: 1024, viewBox: around(72), drawing: mark(WHITE, LAMPLIGHT), background: INK },
  // Android's launchers may cut away all but the middle 61% of these two.
  'adaptive-icon': { width: 1024, viewBox: around(100), drawing: mark(WHITE, LAMPLIGHT) },
  'monochrome-icon': { width: 1024, viewBox: around(100), drawing: mark(WHITE, 'none') },
  'notification-icon': { width: 96, viewBox: around(50), drawing: mark(WHITE, 'none') },
  splash: { width: 1024, viewBox: around(60), drawing: mark(INK, LAMPLIGHT) },
  favicon: { width: 96, viewBox: around(64), drawing: TILE + mark(WHITE, LAMPLIGHT) },
  wordmark: { width: 852, viewBox: '0 0 284 120', drawing: WORDMARK },
  welcome: { width: 1200, viewBox: '0 0 400 300', drawing: WELCOME }
}

async function render([name, artwork]: [string, Artwork]): Promise<void> {
  const { width, viewBox, drawing, background } = artwork
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`
  await sharp(Buffer.from(svg))
    .resize({ width })
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(`assets/images/${name}.png`)
}

void Promise.all(Object.entries(ARTWORKS).map(render))
