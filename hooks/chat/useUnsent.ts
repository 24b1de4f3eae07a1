import { useMemo } from 'react'

import { useAppDispatch } from '@/hooks/useStore'
import { messageDiscarded, messageQueued } from '@/store/chat/outbox'
import type { UnsentActions } from '@/utils/chat/shown'

export function useUnsent(): UnsentActions {
  const dispatch = useAppDispatch()
  return useMemo(
    () => ({
      onResend: ({ conversationId, clientId, text }) =>
        dispatch(
          messageQueued({ conversationId, clientId, text, createdAt: new Date().toISOString() })
        ),
      onDiscard: (message) => dispatch(messageDiscarded(message))
    }),
    [dispatch]
  )
}
