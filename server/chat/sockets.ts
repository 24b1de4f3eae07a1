import type { Socket } from 'socket.io'

import { numberShare, outgoingMessage, type ShareAnswer } from '@/domain/contracts/chat'
import { ERROR_STATUS } from '@/domain/errors'
import type { Actor } from '@/server/auth/sessions'
import { messageFanOut, MOST_PER_RELAY } from '@/server/chat/fanOut'
import { batchingLanes } from '@/server/chat/lanes'
import { announceReveal, shareNumber } from '@/server/chat/share'
import { type Delivery, type Outcome, type SentMessage, storeMessages } from '@/server/chat/store'
import type { Context } from '@/server/context'
import { explain } from '@/server/http/errors'

type Sending = { socket: Socket; sent: SentMessage }

/** A socket this far ahead of the database is dropped, and sends again when it reconnects. */
const MOST_UNACKNOWLEDGED = 10_000

async function answerShare(context: Context, actor: Actor, payload: unknown): Promise<ShareAnswer> {
  try {
    await shareNumber(context, actor, numberShare.parse(payload))
    return {}
  } catch (err) {
    const error = explain(err)
    if (ERROR_STATUS[error.code] >= 500) context.log.error({ err }, 'number not shared')
    return { error }
  }
}

export function chatSockets(context: Context): void {
  const { io, log } = context
  const fanOut = messageFanOut(context)

  function publish(batch: Sending[], outcomes: Outcome[], revealed: string[]): void {
    const deliveries: Delivery[] = []
    batch.forEach(({ socket, sent: { clientId } }, index) => {
      const outcome = outcomes[index]
      if (!outcome) return
      if ('error' in outcome) {
        socket.emit('message:ack', { clientId, error: outcome.error })
      } else {
        socket.emit('message:ack', { clientId, message: outcome.message })
        if (outcome.hearers.length) deliveries.push(outcome)
      }
    })
    fanOut(deliveries)
    for (const id of revealed) {
      announceReveal(context, id).catch((err) => log.warn({ err }, 'reveal not announced'))
    }
  }

  const openLane = batchingLanes<Sending>({
    batchSize: MOST_PER_RELAY,
    onFault: (err) => log.error({ err }, 'messages not stored'),
    async commit(batch) {
      const messages = batch.map(({ sent }) => sent)
      const { outcomes, revealed } = await storeMessages(context, messages)
      publish(batch, outcomes, revealed)
      return outcomes.map(Boolean)
    }
  })

  io.on('connection', (socket) => {
    const actor: Actor = socket.data.actor
    const lane = openLane()
    socket.on('disconnect', lane.close)

    socket.on('message:send', (payload?: { clientId?: unknown }) => {
      const { data, error } = outgoingMessage.safeParse(payload)
      if (error) {
        const clientId = typeof payload?.clientId === 'string' ? payload.clientId : null
        socket.emit('message:ack', { clientId, error: explain(error) })
      } else if (lane.backlog() >= MOST_UNACKNOWLEDGED) {
        socket.removeAllListeners('message:send').conn.close()
      } else {
        lane.add({ socket, sent: { ...data, senderId: actor.id, sessionHash: actor.sessionHash } })
      }
    })

    // One at a time, so that a socket cannot take every connection to the database.
    let sharing = Promise.resolve()
    socket.on('share:number', (payload: unknown, reply: unknown) => {
      sharing = sharing.then(async () => {
        const answer = await answerShare(context, actor, payload)
        if (typeof reply === 'function') reply(answer)
      })
    })
  })
}
