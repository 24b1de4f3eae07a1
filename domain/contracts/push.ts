import { z } from 'zod'

import { freeText } from '@/domain/contracts/fields'
import { PUSH_KINDS, type PushKind } from '@/domain/vocabulary'

/** What a push carries so that a tap can open the right screen. */
export type PushData = {
  kind: PushKind
  /** For a match: whether it is news of places for a seeker, or of seekers for an owner. */
  side?: 'seeker' | 'owner'
  listingId?: string
  conversationId?: string
  groupId?: string
}

/** One push. The open app also gets it, as the socket event `notice`. */
export type Notice = { title: string; body: string; data: PushData }

export const device = z.object({
  value: freeText(1_024).min(1),
  platform: z.enum(['ios', 'android', 'web'])
})
export type Device = z.infer<typeof device>

export const pushToggles = z.record(z.enum(PUSH_KINDS), z.boolean())
export type PushToggles = z.infer<typeof pushToggles>
export const pushTogglesChange = z.partialRecord(z.enum(PUSH_KINDS), z.boolean())
