import { useIsFocused } from '@react-navigation/native'
import type { SubscriptionOptions } from '@reduxjs/toolkit/query'

import type { Group } from '@/domain/contracts/group'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { failureOf } from '@/utils/failure'

/** Leaving, declining and renaming push nothing, so an open page asks now and then. */
const POLL_MS = 20_000

export type GroupLoad = {
  /** Undefined while loading, and once the group or its link has gone. */
  group: Group | undefined
  gone: boolean
  error: unknown
  refresh: () => unknown
}
type Query = { currentData?: Group; error?: unknown; refetch: () => unknown }

function useWhileShown(): SubscriptionOptions & { refetchOnMountOrArgChange: true } {
  return {
    pollingInterval: useIsFocused() ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true
  }
}

function toLoad({ currentData, error, refetch }: Query): GroupLoad {
  const gone = ['not-found', 'link-expired'].includes(failureOf(error).code)
  return { group: gone ? undefined : currentData, gone, error, refresh: refetch }
}

/** The copy from the list of my groups shows at once, and while offline. */
export function useGroup(id: string): GroupLoad {
  const query = groupsApi.useGroupQuery(id, useWhileShown())
  const listed = groupsApi.endpoints.myGroups.useQueryState().data?.items
  const currentData = query.currentData ?? listed?.find((group) => group.id === id)
  return toLoad({ ...query, currentData })
}

export function useLinkedGroup(token: string): GroupLoad {
  return toLoad(groupsApi.useLinkedGroupQuery(token, useWhileShown()))
}
