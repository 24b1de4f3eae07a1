import { randomUUID } from 'node:crypto'

import { daysAgo } from '@/dev/sample/clock'
import type { ChatTarget } from '@/domain/contracts/chat'
import type { Actor } from '@/server/auth/sessions'
import { markRead } from '@/server/chat/marks'
import { startConversation } from '@/server/chat/start'
import { storeMessages } from '@/server/chat/store'
import type { Context } from '@/server/context'

const DAYS_BETWEEN_LINES = 0.003

/** Plays a chat that ends now. The first speaker starts it, and people read when they reply. */
export async function playChat(
  context: Context,
  target: ChatTarget,
  lines: [speaker: Actor, text: string][]
): Promise<void> {
  const timeOf = (line: number): Context =>
    daysAgo(context, (lines.length - line) * DAYS_BETWEEN_LINES)
  const { id: conversationId } = await startConversation(timeOf(0), lines[0][0], target)
  for (const [line, [speaker, text]] of lines.entries()) {
    const { id: senderId, sessionHash } = speaker
    await markRead(context, speaker, conversationId)
    await storeMessages(timeOf(line), [
      { conversationId, senderId, sessionHash, clientId: randomUUID(), text }
    ])
  }
}
