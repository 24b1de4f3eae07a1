import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type DraftState = object

const initialState: DraftState = {}

export const draftSlice = createSlice({ name: 'draft', initialState, reducers: {} })

export const draftPersistence: Persistence<DraftState> = { version: 1 }

/** Whether signing out would lose an unfinished listing. */
export const selectHasDraft = (_: { draft: DraftState }): boolean => false
