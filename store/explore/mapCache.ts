import { createSlice } from '@reduxjs/toolkit'

import type { FeedCard, MapResults } from '@/domain/contracts/browse'
import type { Camera } from '@/lib/interfaces/map'
import { browseApi } from '@/store/explore/browseApi'
import type { Persistence } from '@/store/persistence'

const MOST_CARDS = 40

/** The last map and the head of the last list, to show before the network answers. */
type MapCacheState = {
  map: { camera: Camera; results: MapResults } | null
  cards: FeedCard[]
}

const initialState: MapCacheState = { map: null, cards: [] }

export const mapCacheSlice = createSlice({
  name: 'mapCache',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(browseApi.endpoints.map.matchFulfilled, (state, { payload, meta }) => {
        state.map = { camera: meta.arg.originalArgs.camera, results: payload }
      })
      .addMatcher(browseApi.endpoints.feed.matchFulfilled, (state, { payload }) => {
        state.cards = payload.pages.flatMap(({ items }) => items).slice(0, MOST_CARDS)
      }),
  selectors: { selectLastMap: (state) => state.map, selectLastCards: (state) => state.cards }
})

export const { selectLastMap, selectLastCards } = mapCacheSlice.selectors
export const mapCachePersistence: Persistence<MapCacheState> = { version: 1 }
