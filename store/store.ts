import {
  addListener,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction
} from '@reduxjs/toolkit'

import type { Services } from '@/lib/interfaces/services'
import { api } from '@/store/api'
import { createReducer, type RootState, withTheSession } from '@/store/reducer'
import { personForgotten } from '@/store/session/slice'

export type { RootState }
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch }
/** A thunk's third argument is the services. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware()
  listeners.startListening({
    matcher: withTheSession,
    effect: (_, { dispatch }) => void dispatch(api.util.resetApiState())
  })
  listeners.startListening({
    actionCreator: personForgotten,
    effect: () => services.photos.keepOnly([])
  })

  return configureStore({
    reducer: createReducer(services.storage),
    middleware: (standard) =>
      standard({
        thunk: { extraArgument: services },
        // Both checks walk every cached pin and message on each action.
        serializableCheck: false,
        immutableCheck: false
      })
        .prepend(listeners.middleware)
        .concat(api.middleware)
  })
}

/** Runs `effect` after each action that `matcher` accepts, until the result is called. */
export function listen<Heard extends UnknownAction>(
  matcher: (action: unknown) => action is Heard,
  effect: (action: Heard) => void
): AppThunk<() => void> {
  return (dispatch) =>
    dispatch(
      addListener({ predicate: matcher, effect: (action) => effect(action as Heard) })
    ) as unknown as () => void
}
