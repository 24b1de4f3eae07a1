import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type NetworkState = {
  /** The device has a connection. */
  connected: boolean
  /** The last request got through to the server. */
  reachable: boolean
}

const initialState: NetworkState = { connected: true, reachable: true }

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      if (payload && !state.connected) state.reachable = true
      state.connected = payload
    },
    serverReached(state, { payload }: PayloadAction<boolean>) {
      state.reachable = payload
    }
  },
  selectors: { selectOnline: (state) => state.connected && state.reachable }
})

export const { connectionChanged, serverReached } = networkSlice.actions
export const { selectOnline } = networkSlice.selectors
