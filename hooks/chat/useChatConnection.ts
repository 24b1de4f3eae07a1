import { useEffect } from 'react'

import { useServices } from '@/hooks/useServices'
import { useAppStore } from '@/hooks/useStore'
import { keepConnected } from '@/store/chat/connection'

/** Keeps a socket open for as long as an onboarded person is signed in. */
export function useChatConnection(): void {
  const { openSocket } = useServices()
  const store = useAppStore()
  useEffect(() => keepConnected(store, openSocket), [store, openSocket])
}
