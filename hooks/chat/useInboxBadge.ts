import { useAppSelector } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'

/** How many messages are unread. The last count stands while offline. */
export function useInboxBadge(): number {
  chatApi.endpoints.unreadTotal.useQuerySubscription()
  return useAppSelector(({ chats }) => chats.unreadTotal)
}
