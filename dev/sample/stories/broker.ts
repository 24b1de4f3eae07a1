import { playChat } from '@/dev/sample/chats'
import { daysAgo } from '@/dev/sample/clock'
import type { Stage } from '@/dev/sample/stage'
import { EXPIRY_DAY, WARNING_DAY } from '@/domain/freshness'
import type { Actor } from '@/server/auth/sessions'
import { changeListing } from '@/server/listings/changes'

const QUESTIONS = [
  'Is this still available? Does the society allow bachelors?',
  'Hello, does the rent include maintenance?',
  'Can I see it tomorrow evening?'
]

/** A broker close to her cap, with listings in every state. The oldest are due to expire. */
export async function playBroker(stage: Stage, broker: Actor, seekers: Actor[]): Promise<void> {
  const { context, dice, invent, post } = stage

  async function postSome(count: number, daysOld?: number): Promise<string[]> {
    const ids: string[] = []
    while (ids.length < count) {
      const locality = dice.pick(['baner', 'baner', 'balewadi', 'aundh', 'bavdhan'])
      const home = invent({ locality, type: dice.chance(0.8) ? 'flat' : 'room', gender: 'any' })
      ids.push((await post(broker, { ...home, daysOld: daysOld ?? home.daysOld })).id)
    }
    return ids
  }

  const [tenant, ...askers] = dice.some(seekers, QUESTIONS.length + 1)
  const [signed, ...others] = await postSome(4, 15)
  await playChat(daysAgo(context, 6), { listingId: signed }, [
    [tenant, 'I liked the place. When can we sign?'],
    [broker, 'The agreement will be ready on Monday.']
  ])
  for (const [at, id] of [signed, ...others].entries()) {
    await changeListing(daysAgo(context, 2), broker, id, { status: at < 2 ? 'let' : 'paused' })
  }

  await postSome(2, EXPIRY_DAY + 3)
  await postSome(3, WARNING_DAY)
  const fresh = await postSome(24)
  for (const [at, question] of QUESTIONS.entries()) {
    await playChat(daysAgo(context, 0.05 + at * 0.3), { listingId: fresh[at] }, [
      [askers[at], question]
    ])
  }
}
