import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type ExploreState = object

const initialState: ExploreState = {}

export const exploreSlice = createSlice({ name: 'explore', initialState, reducers: {} })

export const explorePersistence: Persistence<ExploreState> = { version: 1 }
