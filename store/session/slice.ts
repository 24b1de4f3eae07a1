import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Me } from '@/domain/contracts/account'
import type { Persistence } from '@/store/persistence'

export type Stage = 'signed-out' | 'birth-date' | 'onboarding' | 'member'

export type SessionState = {
  stage: Stage
  /** Persisted by the token store, never with the rest. */
  token: string | null
  /** Whose data the store holds. It outlives an expired session. */
  userId: string | null
  me: Me | null
}

const initialState: SessionState = { stage: 'signed-out', token: null, userId: null, me: null }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<SessionState>) => payload,
    profileReceived(state, { payload }: PayloadAction<Me>) {
      state.me = payload
      state.stage = 'member'
    },
    sessionExpired: ({ userId }) => ({ ...initialState, userId }),
    /** Empties every slice, in memory and in storage. */
    personForgotten: () => initialState
  },
  selectors: {
    /** The token of an onboarded person, which is what the socket needs. */
    selectMemberToken: (state) => (state.stage === 'member' ? state.token : null)
  }
})

export const sessionPersistence: Persistence<SessionState> = { version: 1, blacklist: ['token'] }

export const { sessionOpened, profileReceived, sessionExpired, personForgotten } =
  sessionSlice.actions
export const { selectMemberToken } = sessionSlice.selectors
