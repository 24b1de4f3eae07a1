import { useEffect } from 'react'

import { useIsFocused } from '@react-navigation/native'

import { useMe } from '@/hooks/session/useMe'
import { useOnline } from '@/hooks/useOnline'
import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'

/** Marks the messages received as read, while the chat is what the person is looking at. */
export function useReadMark(id: string): void {
  const dispatch = useAppDispatch()
  const me = useMe()
  const [onTop, online] = [useIsFocused(), useOnline()]
  const inForeground = useAppSelector(({ api }) => api.config.focused)
  const upTo = useAppSelector(
    ({ chats }) => chats.threads[id]?.messages.findLast(({ senderId }) => senderId !== me.id)?.seq
  )

  useEffect(() => {
    if (!upTo || !onTop || !inForeground || !online) return
    void dispatch(chatApi.endpoints.markRead.initiate({ id, upTo }, { track: false }))
  }, [dispatch, id, upTo, onTop, inForeground, online])
}
