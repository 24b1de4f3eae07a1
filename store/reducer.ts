import { combineReducers, isAnyOf, type Reducer } from '@reduxjs/toolkit'

import type { KeyValueStorage } from '@/lib/interfaces/storage'
import { api } from '@/store/api'
import { chatsPersistence, chatsSlice } from '@/store/chat/chats'
import { outboxPersistence, outboxSlice } from '@/store/chat/outbox'
import { destinationPersistence, destinationSlice } from '@/store/destination'
import { explorePersistence, exploreSlice } from '@/store/explore/explore'
import { mapCachePersistence, mapCacheSlice } from '@/store/explore/mapCache'
import { draftPersistence, draftSlice } from '@/store/listings/draft'
import { networkSlice } from '@/store/network'
import { notificationsPersistence, notificationsSlice } from '@/store/notifications'
import { persisted } from '@/store/persistence'
import {
  personForgotten,
  sessionExpired,
  sessionPersistence,
  sessionSlice
} from '@/store/session/slice'

type StateOf<Slice extends { reducer: (...args: never[]) => unknown }> = ReturnType<
  Slice['reducer']
>

export type RootState = {
  api: StateOf<typeof api>
  network: StateOf<typeof networkSlice>
  session: StateOf<typeof sessionSlice>
  destination: StateOf<typeof destinationSlice>
  notifications: StateOf<typeof notificationsSlice>
  explore: StateOf<typeof exploreSlice>
  mapCache: StateOf<typeof mapCacheSlice>
  chats: StateOf<typeof chatsSlice>
  outbox: StateOf<typeof outboxSlice>
  draft: StateOf<typeof draftSlice>
}

export const withTheSession = isAnyOf(sessionExpired, personForgotten)
/** Unsent work outlives an expired session, in case the same person returns. */
const withThePerson = personForgotten.match

export function createReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    api: api.reducer,
    network: networkSlice.reducer,
    session: persisted(storage, sessionSlice, sessionPersistence),
    destination: persisted(storage, destinationSlice, destinationPersistence),
    notifications: persisted(storage, notificationsSlice, notificationsPersistence, withThePerson),
    explore: persisted(storage, exploreSlice, explorePersistence, withTheSession),
    mapCache: persisted(storage, mapCacheSlice, mapCachePersistence, withTheSession),
    chats: persisted(storage, chatsSlice, chatsPersistence, withTheSession),
    outbox: persisted(storage, outboxSlice, outboxPersistence, withThePerson),
    draft: persisted(storage, draftSlice, draftPersistence, withThePerson)
  })
}
