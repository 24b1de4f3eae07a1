import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type MapCacheState = object

const initialState: MapCacheState = {}

export const mapCacheSlice = createSlice({ name: 'mapCache', initialState, reducers: {} })

export const mapCachePersistence: Persistence<MapCacheState> = { version: 1 }
