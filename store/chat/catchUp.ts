import { api } from '@/store/api'
import { chatApi } from '@/store/chat/chatApi'
import type { AppThunk } from '@/store/store'
import type { Stretch } from '@/utils/chat/thread'

/** Fetches a page into the conversation's thread, and gives the failure if there is one. */
export function fetchStretch(id: string, stretch: Stretch): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const request = dispatch(
      chatApi.endpoints.messages.initiate({ id, ...stretch }, { forceRefetch: true })
    )
    const { error } = await request
    request.unsubscribe()
    return error
  }
}

/** Fetches what the thread may lack, now that its conversation is known to reach `seq`. */
export function fillGap(id: string, seq: number): AppThunk {
  return (dispatch, getState) => {
    const after = getState().chats.threads[id]?.syncedTo ?? 0
    if (after < seq) void dispatch(fetchStretch(id, { after }))
  }
}

/** The server keeps no events for an absent phone, so each new connection asks what it missed. */
export function catchUp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(api.util.invalidateTags(['Conversations', 'Conversation', 'Messages']))
    const { data } = await dispatch(
      chatApi.endpoints.inbox.initiate({}, { subscribe: false, forceRefetch: true })
    )
    for (const { id, lastMessage, unreadCount } of data?.pages[0].items ?? []) {
      const wanted = unreadCount > 0 || id in getState().chats.threads
      if (wanted && lastMessage) dispatch(fillGap(id, lastMessage.seq))
    }
  }
}
