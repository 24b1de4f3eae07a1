import { useEffect, useEffectEvent } from 'react'

import type { UnknownAction } from '@reduxjs/toolkit'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { type AppDispatch, type AppStore, listen, type RootState } from '@/store/store'

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
export const useAppSelector = useSelector.withTypes<RootState>()
export const useAppStore = useStore.withTypes<AppStore>()

/** Hears actions while mounted: `useOnAction(noticeReceived.match, ({ payload }) => …)`. */
export function useOnAction<Heard extends UnknownAction>(
  matcher: (action: unknown) => action is Heard,
  effect: (action: Heard) => void
): void {
  const dispatch = useAppDispatch()
  const heard = useEffectEvent(effect)
  useEffect(() => dispatch(listen(matcher, (action) => heard(action))), [dispatch, matcher])
}
