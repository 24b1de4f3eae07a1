import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { FeedSort, Filters } from '@/domain/contracts/browse'
import type { Persistence } from '@/store/persistence'

type ExploreState = { filters: Filters; sort: FeedSort }

const initialState: ExploreState = { filters: {}, sort: 'newest' }

export const exploreSlice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    filtersApplied(state, { payload }: PayloadAction<Filters>) {
      state.filters = payload
    },
    sortChosen(state, { payload }: PayloadAction<FeedSort>) {
      state.sort = payload
    }
  },
  selectors: { selectFilters: (state) => state.filters, selectSort: (state) => state.sort }
})

export const { filtersApplied, sortChosen } = exploreSlice.actions
export const { selectFilters, selectSort } = exploreSlice.selectors
export const explorePersistence: Persistence<ExploreState> = { version: 1 }
