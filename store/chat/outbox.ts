import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type OutboxState = object

const initialState: OutboxState = {}

export const outboxSlice = createSlice({ name: 'outbox', initialState, reducers: {} })

export const outboxPersistence: Persistence<OutboxState> = { version: 1 }

/** How many messages signing out would lose. */
export const selectUnsentCount = (_: { outbox: OutboxState }): number => 0
