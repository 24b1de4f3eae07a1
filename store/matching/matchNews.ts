import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type MatchNewsState = object

const initialState: MatchNewsState = {}

export const matchNewsSlice = createSlice({ name: 'matchNews', initialState, reducers: {} })

export const matchNewsPersistence: Persistence<MatchNewsState> = { version: 1 }
