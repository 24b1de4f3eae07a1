import { useEffect } from 'react'

import { useOnline } from '@/hooks/useOnline'
import { useServices } from '@/hooks/useServices'
import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { revokeLeftoverToken } from '@/store/session/lifecycle'

/** While nobody is signed in, clears what a session leaves outside the store. */
export function useSessionEnd(): void {
  const { notifications } = useServices()
  const dispatch = useAppDispatch()
  const online = useOnline()
  const signedOut = useAppSelector(({ session }) => session.stage === 'signed-out')

  useEffect(() => {
    if (!signedOut) return
    void notifications.clear()
    void notifications.setBadge(0)
    if (online) void dispatch(revokeLeftoverToken())
  }, [signedOut, online, notifications, dispatch])
}
