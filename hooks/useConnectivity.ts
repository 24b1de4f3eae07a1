import { useEffect } from 'react'
import { AppState } from 'react-native'

import { setupListeners } from '@reduxjs/toolkit/query/react'

import { useServices } from '@/hooks/useServices'
import { useAppSelector, useAppStore } from '@/hooks/useStore'
import { connectionChanged, selectOnline } from '@/store/network'
import { sessionApi } from '@/store/session/endpoints'
import type { AppStore } from '@/store/store'

const PROBE_EVERY_MS = 3_000

/** RTK Query's own listeners are for browsers, so it is told when to fetch again. */
function refetchOnReturn(store: AppStore): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      let online = selectOnline(store.getState())
      const unsubscribe = store.subscribe(() => {
        if (online === selectOnline(store.getState())) return
        online = !online
        dispatch(online ? onOnline() : onOffline())
      })
      const foreground = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost())
      )
      return () => {
        unsubscribe()
        foreground.remove()
      }
    }
  )
}

/** Follows the device's connection, and keeps trying a server that has stopped answering. */
export function useConnectivity(): void {
  const { network } = useServices()
  const store = useAppStore()
  const serverLost = useAppSelector((state) => state.network.connected && !state.network.reachable)

  useEffect(() => refetchOnReturn(store), [store])
  useEffect(
    () => network.watch((connected) => store.dispatch(connectionChanged(connected))),
    [network, store]
  )
  sessionApi.useHealthQuery(undefined, {
    skip: !serverLost,
    pollingInterval: PROBE_EVERY_MS,
    skipPollingIfUnfocused: true
  })
}
