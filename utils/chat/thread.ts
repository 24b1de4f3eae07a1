import type { StoredMessage } from '@/domain/contracts/chat'
import type { Page } from '@/domain/contracts/paging'

export const HISTORY_PAGE = 50

/** What a phone holds of one conversation. */
export type Thread = {
  /** Oldest first. */
  messages: StoredMessage[]
  /** Nothing is missing between the first message held and this seq. */
  syncedTo: number
  hasOlder: boolean
}

/** Which page was asked for. With neither bound, it is the newest. */
export type Stretch = { after?: number; before?: number }

export const NO_THREAD: Thread = { messages: [], syncedTo: 0, hasOlder: false }

/** Adds messages that came in any order, any number of times. */
export function withMessages(thread: Thread, arrivals: StoredMessage[]): Thread {
  const bySeq = new Map([...thread.messages, ...arrivals].map((message) => [message.seq, message]))
  let { syncedTo } = thread
  while (bySeq.has(syncedTo + 1)) syncedTo++
  return { ...thread, syncedTo, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) }
}

export function withPage(
  thread: Thread,
  { after = 0, before }: Stretch,
  { items, next }: Page<StoredMessage>
): Thread {
  const hasOlder = next !== null
  // A page no longer fits if the thread was cut back while it was on its way.
  if (before ? before !== thread.messages[0]?.seq : after > thread.syncedTo) return thread
  if (before) return withMessages({ ...thread, hasOlder }, items)

  const syncedTo = Math.max(thread.syncedTo, items[0]?.seq ?? 0)
  const oldest = items.at(-1)?.seq ?? 0
  if (hasOlder && oldest > thread.syncedTo + 1) {
    // More was missed than a page holds. What lies beyond the gap comes back by scrolling.
    const messages = thread.messages.filter(({ seq }) => seq > oldest)
    return withMessages({ messages, syncedTo, hasOlder }, items)
  }
  const reachesStart = !hasOlder && after === 0
  return withMessages({ ...thread, syncedTo, hasOlder: thread.hasOlder && !reachesStart }, items)
}

/** As many of the first items as fit in this many characters of JSON. */
export function asManyAsFit<Item>(items: Item[], characters: number): Item[] {
  let left = characters
  return items.filter((item) => (left -= JSON.stringify(item).length) >= 0)
}

/** The newest page of a thread, or less if its messages are long. */
export function tailOf(thread: Thread, characters: number): Thread {
  const messages = asManyAsFit(thread.messages.slice(-HISTORY_PAGE).reverse(), characters).reverse()
  return messages.length < thread.messages.length ? { ...thread, messages, hasOlder: true } : thread
}
