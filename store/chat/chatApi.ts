import type { ChatTarget, ConversationView, StoredMessage } from '@/domain/contracts/chat'
import type { Page } from '@/domain/contracts/paging'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'
import { HISTORY_PAGE, type Stretch } from '@/utils/chat/thread'

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<ConversationView>, { listingId?: string }, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/conversations',
        params: { ...queryArg, cursor: pageParam }
      }),
      providesTags: ['Conversations']
    }),
    unreadTotal: build.query<{ total: number }, void>({
      query: () => '/conversations/unread',
      providesTags: ['Conversations']
    }),
    conversation: build.query<ConversationView, string>({
      query: (id) => `/conversations/${id}`,
      providesTags: (_, __, id) => [{ type: 'Conversation', id }]
    }),
    /** Each page is merged into its thread in the chats slice, so none is kept here. */
    messages: build.query<Page<StoredMessage>, Stretch & { id: string }>({
      query: ({ id, ...stretch }) => ({
        url: `/conversations/${id}/messages`,
        params: { ...stretch, limit: HISTORY_PAGE }
      }),
      providesTags: (_, __, { id }) => [{ type: 'Messages', id }],
      keepUnusedDataFor: 0
    }),
    startChat: build.mutation<ConversationView, ChatTarget>({
      query: (body) => ({ url: '/conversations', method: 'POST', body }),
      invalidatesTags: ['Conversations']
    }),
    markRead: build.mutation<unknown, { id: string; upTo: number }>({
      query: ({ id, upTo }) => ({
        url: `/conversations/${id}/read`,
        method: 'POST',
        body: { upTo }
      }),
      invalidatesTags: (_, error) => (error ? [] : ['Conversations', 'MyListings'])
    }),
    declineChat: build.mutation<ConversationView, string>({
      query: (id) => ({ url: `/conversations/${id}/decline`, method: 'POST' }),
      invalidatesTags: ['Conversations', 'MyListings']
    })
  })
})
