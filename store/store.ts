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
import { createReducer, type RootState } from '@/store/reducer'

export type { RootState }
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch }
/** A thunk's third argument is the services. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: createReducer(services.storage),
    middleware: (standard) =>
      standard({
        thunk: { extraArgument: services },
        // Both checks walk every cached pin and message on each action.
        serializableCheck: false,
        immutableCheck: false
      })
        .prepend(createListenerMiddleware().middleware)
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
