import type { Reducer, UnknownAction } from '@reduxjs/toolkit'
import { type PersistConfig, persistReducer } from 'redux-persist'

import type { KeyValueStorage } from '@/lib/interfaces/storage'

/** What of a slice outlives a restart. Without `migrate`, an entry of another version is dropped. */
export type Persistence<State> = { version: number } & Pick<
  PersistConfig<State>,
  'whitelist' | 'blacklist' | 'transforms' | 'migrate' | 'throttle'
>

/** Gives a slice its own storage entry, and empties both on any action that `endsOn` accepts. */
export function persisted<State extends object>(
  storage: KeyValueStorage,
  slice: { name: string; reducer: Reducer<State> },
  persistence: Persistence<State>,
  endsOn: (action: UnknownAction) => boolean = () => false
): Reducer<State> {
  const config: PersistConfig<State> = {
    key: slice.name,
    keyPrefix: 'kholi:',
    storage,
    // By default a read slower than five seconds is given up, and its entry then overwritten.
    timeout: 0,
    migrate: async (entry, version) => (entry?._persist.version === version ? entry : undefined),
    ...persistence
  }
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(endsOn(action) ? undefined : state, action)
  return persistReducer(config, reducer) as unknown as Reducer<State>
}
