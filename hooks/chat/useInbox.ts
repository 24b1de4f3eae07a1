import { useMemo } from 'react'

import type { ConversationView } from '@/domain/contracts/chat'
import { usePaged } from '@/hooks/usePaged'
import { useAppSelector } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'
import type { Paged } from '@/utils/paged'

/** All of a person's chats, or one listing's. Those on the phone show until the server answers. */
export function useInbox(listingId?: string): Paged<ConversationView> {
  const list = usePaged(chatApi.useInboxInfiniteQuery({ listingId }))
  const conversations = useAppSelector(({ chats }) => chats.conversations)
  const kept = useMemo(
    () =>
      conversations
        .filter((view) => view.activeAt && (!listingId || view.listingId === listingId))
        .sort((a, b) => Date.parse(b.activeAt!) - Date.parse(a.activeAt!)),
    [conversations, listingId]
  )
  return list.items || !kept.length ? list : { ...list, items: kept }
}
