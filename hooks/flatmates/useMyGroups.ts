import type { Group } from '@/domain/contracts/group'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { answersOwed } from '@/utils/flatmates/groupWords'

const FRESH_SECONDS = 10

type MyGroups = {
  /** Those I am in, am invited to or have asked to join. Undefined until they load. */
  all: Group[] | undefined
  joined: Group[]
  /** Those with someone else in them, which can write to an owner together. */
  writable: Group[]
  /** How many invites and requests wait for my answer. */
  waiting: number
  error: unknown
  refresh: () => unknown
}

export function useMyGroups(): MyGroups {
  const { data, error, refetch } = groupsApi.useMyGroupsQuery(undefined, {
    refetchOnMountOrArgChange: FRESH_SECONDS
  })
  const all = data?.items ?? []
  const joined = all.filter(({ standing }) => standing === 'member')
  return {
    all: data?.items,
    joined,
    writable: joined.filter(({ members }) => members.length > 1),
    waiting: all.reduce((sum, group) => sum + answersOwed(group), 0),
    error,
    refresh: refetch
  }
}
