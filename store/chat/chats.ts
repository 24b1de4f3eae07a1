import { createSlice, isAnyOf, original } from '@reduxjs/toolkit'
import { createTransform } from 'redux-persist'

import type { ConversationView } from '@/domain/contracts/chat'
import { chatApi } from '@/store/chat/chatApi'
import { conversationRevealed, messageStored } from '@/store/chat/events'
import type { Persistence } from '@/store/persistence'
import {
  asManyAsFit,
  NO_THREAD,
  tailOf,
  type Thread,
  withMessages,
  withPage
} from '@/utils/chat/thread'
import { failureOf } from '@/utils/failure'

/** 400,000 characters in all. At three bytes each, that is inside Android's 2 MB for an entry. */
const KEPT = {
  conversations: 60,
  conversationCharacters: 100_000,
  threads: 15,
  threadCharacters: 20_000
}

type Threads = Record<string, Thread>
type ChatsState = {
  /** The most recently heard of come first. */
  conversations: ConversationView[]
  threads: Threads
  unreadTotal: number
}

const initialState: ChatsState = { conversations: [], threads: {}, unreadTotal: 0 }

function recentThreads(threads: Threads): Threads {
  const lastAt = ({ messages }: Thread): number => Date.parse(messages.at(-1)?.createdAt ?? '') || 0
  const recent = Object.entries(threads)
    .sort(([, a], [, b]) => lastAt(b) - lastAt(a))
    .slice(0, KEPT.threads)
  return Object.fromEntries(
    recent.map(([id, thread]) => [id, tailOf(thread, KEPT.threadCharacters)])
  )
}

/** Reads past Immer, which would wrap each of a long thread's messages in a proxy. */
function changeThread(state: ChatsState, id: string, change: (thread: Thread) => Thread): void {
  state.threads[id] = change(original(state)!.threads[id] ?? NO_THREAD)
}

function remember(state: ChatsState, views: ConversationView[]): void {
  const others = state.conversations.filter(({ id }) => !views.some((view) => view.id === id))
  state.conversations = [...views, ...others].slice(0, KEPT.conversations)
}

function forget(state: ChatsState, id: string): void {
  state.conversations = state.conversations.filter((view) => view.id !== id)
  delete state.threads[id]
}

const { inbox, unreadTotal, conversation, messages, startChat, declineChat } = chatApi.endpoints
const bringsConversation = isAnyOf(
  conversationRevealed,
  conversation.matchFulfilled,
  startChat.matchFulfilled,
  declineChat.matchFulfilled
)

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    chatLeft(state, { payload: id }: { payload: string }) {
      if (state.threads[id]) changeThread(state, id, (thread) => tailOf(thread, Infinity))
    }
  },
  extraReducers: (on) =>
    on
      .addCase(messageStored, (state, { payload }) =>
        changeThread(state, payload.conversationId, (thread) => withMessages(thread, [payload]))
      )
      .addMatcher(messages.matchFulfilled, (state, { payload, meta }) => {
        const { id, ...stretch } = meta.arg.originalArgs
        changeThread(state, id, (thread) => withPage(thread, stretch, payload))
      })
      .addMatcher(bringsConversation, (state, { payload }) => remember(state, [payload]))
      .addMatcher(conversation.matchRejected, (state, { payload, meta }) => {
        if (failureOf(payload).code === 'not-found') forget(state, meta.arg.originalArgs)
      })
      .addMatcher(inbox.matchFulfilled, (state, { payload, meta }) => {
        const [{ items, next }] = payload.pages
        if (!meta.arg.originalArgs.listingId) {
          // One that is recent enough for this page, yet is not on it, has left the inbox.
          const since = next ? items.at(-1)!.activeAt! : ''
          state.conversations = state.conversations.filter(
            ({ activeAt }) => (activeAt ?? '') <= since
          )
        }
        remember(state, items)
      })
      .addMatcher(unreadTotal.matchFulfilled, (state, { payload }) => {
        state.unreadTotal = payload.total
      })
})

export const { chatLeft } = chatsSlice.actions

export const chatsPersistence: Persistence<ChatsState> = {
  version: 1,
  throttle: 100,
  transforms: [
    createTransform(recentThreads, null, { whitelist: ['threads'] }),
    createTransform(
      (views: ConversationView[]) => asManyAsFit(views, KEPT.conversationCharacters),
      null,
      { whitelist: ['conversations'] }
    )
  ]
}
