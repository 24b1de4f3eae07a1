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

export function useGroup(id: string): GroupLoad {
  return toLoad(groupsApi.useGroupQuery(id, useWhileShown()))
}

export function useLinkedGroup(token: string): GroupLoad {
  return toLoad(groupsApi.useLinkedGroupQuery(token, useWhileShown()))
}
