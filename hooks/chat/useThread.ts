import { useEffect, useMemo, useState } from 'react'

import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { fetchStretch } from '@/store/chat/catchUp'
import { chatApi } from '@/store/chat/chatApi'
import { chatLeft } from '@/store/chat/chats'
import type { ShownThread } from '@/utils/chat/shown'

/** A conversation's messages, oldest first, with those still in the outbox at the end. */
export function useThread(id: string): ShownThread {
  const dispatch = useAppDispatch()
  const newest = chatApi.useMessagesQuery({ id }, { refetchOnMountOrArgChange: true })
  const thread = useAppSelector(({ chats }) => chats.threads[id])
  const outbox = useAppSelector((state) => state.outbox.messages)
  const [loadingOlder, setLoadingOlder] = useState(false)
  const stored = thread?.messages

  useEffect(() => () => void dispatch(chatLeft(id)), [dispatch, id])

  const messages = useMemo(() => {
    const queued = outbox.filter(({ conversationId }) => conversationId === id)
    return stored || queued.length ? [...(stored ?? []), ...queued] : undefined
  }, [stored, outbox, id])

  async function loadOlder(): Promise<unknown> {
    if (!thread?.hasOlder || loadingOlder) return undefined
    setLoadingOlder(true)
    const failure = await dispatch(fetchStretch(id, { before: thread.messages[0]?.seq }))
    setLoadingOlder(false)
    return failure
  }

  return {
    messages,
    error: newest.isFetching ? undefined : newest.error,
    retry: newest.refetch,
    hasOlder: thread?.hasOlder ?? false,
    loadOlder,
    loadingOlder
  }
}
