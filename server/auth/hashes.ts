import { createHmac, hash } from 'node:crypto'

import type { Settings } from '@/server/settings'

/** For values so few that a plain hash could be reversed by trying them all. */
export function keyedHash({ APP_SECRET }: Settings, value: string): string {
  return createHmac('sha256', APP_SECRET).update(value).digest('base64url')
}

export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url')
}
