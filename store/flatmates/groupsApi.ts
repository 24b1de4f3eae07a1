import type { Group, GroupDetails, GroupFlat, JoinLink } from '@/domain/contracts/group'
import type { Page } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import type { Size } from '@/domain/vocabulary'
import type { HttpRequest } from '@/lib/interfaces/http'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'
import type { AppThunk } from '@/store/store'

type PersonInGroup = { id: string; userId: string }
/** The ranking follows the budget and the members, so a change in either is a new list. */
type GroupFlatsArgs = Pick<Group, 'id' | 'budgetMax' | 'memberIds'> & { size?: Size }

/** A conversation's title and participants derive from its group. */
const invalidatesTags = ['Groups', 'Group', 'Conversations', 'Conversation'] as const

const getLinkPath = (token: string): string => `/group-links/${encodeURIComponent(token)}`

const queriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    myGroups: build.query<Page<Group>, void>({
      query: () => ({ url: '/groups', params: { limit: LIMITS.pageSize } }),
      providesTags: ['Groups']
    }),
    group: build.query<Group, string>({
      query: (id) => `/groups/${id}`,
      providesTags: ['Group']
    }),
    linkedGroup: build.query<Group, string>({ query: getLinkPath, providesTags: ['Group'] }),
    groupFlats: build.infiniteQuery<Page<GroupFlat>, GroupFlatsArgs, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: `/groups/${queryArg.id}/flats`,
        params: { size: queryArg.size, cursor: pageParam }
      }),
      providesTags: ['Matches']
    })
  })
})

/** Writes a mutation's response to the cache, so no screen shows stale data during the refetch. */
function cacheGroup(group: Group): AppThunk {
  return (dispatch) => {
    dispatch(queriesApi.util.updateQueryData('group', group.id, () => group))
    dispatch(
      queriesApi.util.updateQueryData('myGroups', undefined, ({ items }) => {
        const index = items.findIndex(({ id }) => id === group.id)
        if (index >= 0) items[index] = group
        else items.unshift(group)
      })
    )
  }
}

/** Drops group `id` from the cached list if `userId`, who was removed, is the signed-in user. */
function evictGroupIfSelf({ id, userId }: PersonInGroup): AppThunk {
  return (dispatch, getState) => {
    if (userId !== getState().session.userId) return
    dispatch(
      queriesApi.util.updateQueryData('myGroups', undefined, (page) => {
        page.items = page.items.filter((group) => group.id !== id)
      })
    )
  }
}

export const groupsApi = queriesApi.injectEndpoints({
  endpoints(build) {
    const defineUpdate = <Arg>(query: (arg: Arg) => HttpRequest) =>
      build.mutation<Group, Arg>({
        query,
        invalidatesTags,
        async onQueryStarted(_, { dispatch, queryFulfilled }) {
          const response = await queryFulfilled.catch(() => undefined)
          if (response) dispatch(cacheGroup(response.data))
        }
      })
    const defineRemoval = (collection: 'invites' | 'requests' | 'members') =>
      build.mutation<unknown, PersonInGroup>({
        query: ({ id, userId }) => ({
          url: `/groups/${id}/${collection}/${userId}`,
          method: 'DELETE'
        }),
        invalidatesTags,
        async onQueryStarted(person, { dispatch, queryFulfilled }) {
          const response = await queryFulfilled.catch(() => undefined)
          if (response) dispatch(evictGroupIfSelf(person))
        }
      })

    return {
      createGroup: defineUpdate(
        ({ idempotencyKey, ...body }: GroupDetails & { idempotencyKey: string }) => ({
          url: '/groups',
          method: 'POST',
          headers: { 'Idempotency-Key': idempotencyKey },
          body
        })
      ),
      editGroup: defineUpdate(({ id, ...body }: GroupDetails & { id: string }) => ({
        url: `/groups/${id}`,
        method: 'PATCH',
        body
      })),
      inviteToGroup: defineUpdate(({ id, userId }: PersonInGroup) => ({
        url: `/groups/${id}/invites`,
        method: 'POST',
        body: { userId }
      })),
      acceptInvite: defineUpdate((id: string) => ({ url: `/groups/${id}/join`, method: 'POST' })),
      makeJoinLink: build.mutation<JoinLink, string>({
        query: (id) => ({ url: `/groups/${id}/links`, method: 'POST' })
      }),
      askToJoin: defineUpdate((token: string) => ({
        url: `${getLinkPath(token)}/requests`,
        method: 'POST'
      })),
      approveRequest: defineUpdate(({ id, userId }: PersonInGroup) => ({
        url: `/groups/${id}/requests/${userId}/approve`,
        method: 'POST'
      })),
      closeInvite: defineRemoval('invites'),
      closeRequest: defineRemoval('requests'),
      removeMember: defineRemoval('members')
    }
  }
})
