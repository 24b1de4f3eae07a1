import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'
import { sessionApi } from '@/store/session/endpoints'
import type { Destination } from '@/utils/destinations'

/** The screen to open as soon as an onboarded person is there to see it. */
type DestinationState = { held: Destination | null }

const initialState: DestinationState = { held: null }

export const destinationSlice = createSlice({
  name: 'destination',
  initialState,
  reducers: {
    destinationHeld: (_, { payload }: PayloadAction<Destination>) => ({ held: payload }),
    destinationReached: () => initialState
  },
  extraReducers: (builder) =>
    builder.addMatcher(sessionApi.endpoints.onboard.matchFulfilled, (state, { payload }) => {
      if (payload.role === 'seeker') state.held ??= { name: 'Search', params: { firstTime: true } }
    })
})

export const destinationPersistence: Persistence<DestinationState> = { version: 1 }

export const { destinationHeld, destinationReached } = destinationSlice.actions
