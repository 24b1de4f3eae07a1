import type { ConversationView } from '@/domain/contracts/chat'
import { useAppSelector } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'
import { failureOf } from '@/utils/failure'

type Loaded = {
  conversation?: ConversationView
  /** It is not, or is no longer, this person's to see. */
  gone: boolean
  error: unknown
  retry: () => unknown
}

/** The phone's copy of a conversation, kept fresh while it is shown. */
export function useConversation(id: string): Loaded {
  const query = chatApi.useConversationQuery(id, { refetchOnMountOrArgChange: true })
  const kept = useAppSelector(({ chats }) => chats.conversations.find((view) => view.id === id))
  const gone = failureOf(query.error).code === 'not-found'
  return {
    conversation: kept ?? (gone ? undefined : query.currentData),
    gone,
    error: query.isFetching ? undefined : query.error,
    retry: query.refetch
  }
}
