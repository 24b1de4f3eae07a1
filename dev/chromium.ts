import { config } from 'dotenv'
import { existsSync } from 'node:fs'
import path from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** They keep the browser from calling out. */
export const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic'
]

export function findChromium(): string {
  config({ quiet: true })
  const given: string | undefined = process.env.CHROMIUM_PATH
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? []
  const candidates = given
    ? [given]
    : NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)))
  const found = candidates.find((file) => existsSync(file))
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.')
  return found
}
