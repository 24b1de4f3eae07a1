import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { StoredMessage } from '@/domain/contracts/chat'
import { chatApi } from '@/store/chat/chatApi'
import { messageStored } from '@/store/chat/events'
import type { Persistence } from '@/store/persistence'
import type { QueuedMessage } from '@/utils/chat/shown'

/** At three bytes each, these stay inside Android's 2 MB for an entry. */
const MOST_CHARACTERS = 500_000

type OutboxState = {
  /** In the order written. */
  messages: QueuedMessage[]
  /** What is typed in each conversation's field. */
  drafts: Record<string, string>
}

type DraftAction = PayloadAction<{ conversationId: string; text: string }>

const initialState: OutboxState = { messages: [], drafts: {} }

function drop(state: OutboxState, gone: Pick<StoredMessage, 'clientId'>[]): void {
  for (const { clientId } of gone) {
    const index = state.messages.findIndex((queued) => queued.clientId === clientId)
    if (index >= 0) state.messages.splice(index, 1)
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftTyped(state, { payload }: DraftAction) {
      if (payload.text) state.drafts[payload.conversationId] = payload.text
      else delete state.drafts[payload.conversationId]
    },
    /** Appends `text` to the conversation's draft, unless the draft already contains it. */
    draftAppended({ drafts }, { payload: { conversationId, text } }: DraftAction) {
      const draft = drafts[conversationId] ?? ''
      if (!draft.includes(text)) drafts[conversationId] = `${draft.trim()} ${text} `.trimStart()
    },
    /** Queuing a refused message again moves it to the end. */
    messageQueued(state, { payload }: PayloadAction<QueuedMessage>) {
      drop(state, [payload])
      state.messages.push(payload)
    },
    messageRefused(state, { payload }: PayloadAction<{ clientId: string; reason: string }>) {
      const refused = state.messages.find(({ clientId }) => clientId === payload.clientId)
      if (refused) refused.refusal = payload.reason
    },
    messageDiscarded: (state, { payload }: PayloadAction<QueuedMessage>) => drop(state, [payload])
  },
  extraReducers: (on) =>
    on
      .addCase(messageStored, (state, { payload }) => drop(state, [payload]))
      .addMatcher(chatApi.endpoints.messages.matchFulfilled, (state, { payload }) =>
        drop(state, payload.items)
      ),
  selectors: {
    /** How many messages signing out would lose. */
    selectUnsentCount: (state) => state.messages.length,
    selectOutboxFull: (state) => JSON.stringify(state).length > MOST_CHARACTERS
  }
})

export const outboxPersistence: Persistence<OutboxState> = { version: 1 }

export const { draftTyped, draftAppended, messageQueued, messageRefused, messageDiscarded } =
  outboxSlice.actions
export const { selectUnsentCount, selectOutboxFull } = outboxSlice.selectors
