import { playChat } from '@/dev/sample/chats'
import { daysAgo } from '@/dev/sample/clock'
import type { Stage } from '@/dev/sample/stage'
import { WARNING_DAY } from '@/domain/freshness'
import type { Actor } from '@/server/auth/sessions'

/** An owner with a room that people are asking about, and a flat that is close to expiring. */
export async function playOwner(stage: Stage, owner: Actor, seekers: Actor[]): Promise<void> {
  const { context, dice, invent, post, today } = stage
  const inWakad = { locality: 'wakad', gender: 'any', availableFrom: today } as const
  const spareRoom = invent({
    ...inWakad,
    type: 'room',
    size: '3BHK',
    furnishing: 'full',
    rent: 13_500
  })
  const secondFlat = invent({ ...inWakad, type: 'flat', size: '2BHK', furnishing: 'semi' })
  const room = await post(owner, { ...spareRoom, daysOld: 4 })
  const flat = await post(owner, { ...secondFlat, daysOld: WARNING_DAY + 1 })

  const [eager, local, visitor] = dice.some(seekers, 3)
  await playChat(daysAgo(context, 0.03), { listingId: room.id }, [
    [eager, 'Good evening. Is the room available from the 1st?'],
    [eager, 'I work in Phase 1 and can visit any day after 6.']
  ])
  await playChat(daysAgo(context, 0.9), { listingId: room.id }, [
    [local, 'नमस्कार, खोली अजून उपलब्ध आहे का?']
  ])
  await playChat(daysAgo(context, 3), { listingId: flat.id }, [
    [visitor, 'Hello, is the deposit negotiable?'],
    [owner, 'A little. Come and see the flat first.']
  ])
}
