import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react'

import type { HttpRequest } from '@/lib/interfaces/http'
import type { Services } from '@/lib/interfaces/services'
import { type NetworkState, serverReached } from '@/store/network'
import { sessionExpired, type SessionState } from '@/store/session/slice'
import { type Failure, localFailure } from '@/utils/failure'

type Known = { session: SessionState; network: NetworkState }

const baseQuery: BaseQueryFn<string | HttpRequest, unknown, Failure> = async (
  args,
  { dispatch, getState, extra, signal }
) => {
  const request = typeof args === 'string' ? { url: args } : args
  const { token } = (getState() as Known).session
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers }
  const result = await (extra as Services).http({ signal, ...request, headers })

  const { session, network } = getState() as Known
  // A late answer to one person must not land in the next person's store.
  if (session.token !== token) return { error: localFailure('cancelled') }

  const code = result.error?.code
  if (code === 'signed-out' && token) dispatch(sessionExpired())
  // An unreadable file fails just as a lost connection does, so an upload proves nothing.
  if ((code === 'offline' || code === 'slow') && !request.upload) dispatch(serverReached(false))
  if (!code && !network.reachable) dispatch(serverReached(true))
  return result
}

/** Each area adds its own endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  tagTypes: [
    'Me',
    'Device',
    'PushToggles',
    'Blocks',
    'SearchProfile',
    'Map',
    'Feed',
    'Listing',
    'MyListings',
    'Saved',
    'Matches',
    'ListingMatches',
    'MatchNews',
    'Conversations',
    'Conversation',
    'Messages',
    'Flatmates',
    'Groups',
    'Group'
  ],
  endpoints: () => ({})
})
