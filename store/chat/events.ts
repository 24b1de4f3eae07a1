import { createAction } from '@reduxjs/toolkit'

import type { ConversationView, NumberShare, StoredMessage } from '@/domain/contracts/chat'
import type { Failure } from '@/utils/failure'

/** The server holds this message, be it someone else's or one from the outbox. */
export const messageStored = createAction<StoredMessage>('chat/messageStored')
export const conversationRevealed = createAction<ConversationView>('chat/revealed')

export const shareRequested = createAction<NumberShare>('chat/shareRequested')
export const shareAnswered = createAction<{ error?: Failure }>('chat/shareAnswered')
