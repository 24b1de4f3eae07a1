import type { Group, GroupDetails, GroupFlat, JoinLink } from '@/domain/contracts/group'
import type { Page } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import type { HttpRequest } from '@/lib/interfaces/http'
import { api } from '@/store/api'
import { BY_CURSOR, type Cursor } from '@/store/paging'

type PersonInGroup = { id: string; userId: string }
/** The ranking follows the budget and the members, so a change in either is a new list. */
type FlatsFor = Pick<Group, 'id' | 'budgetMax' | 'memberIds'>

const linkRoute = (token: string): string => `/group-links/${encodeURIComponent(token)}`

export const groupsApi = api.injectEndpoints({
  endpoints(build) {
    const change = <Arg, Reply = Group>(query: (arg: Arg) => HttpRequest) =>
      build.mutation<Reply, Arg>({ query, invalidatesTags: ['Groups', 'Group'] })
    const removalFrom = (list: string) =>
      change<PersonInGroup, unknown>(({ id, userId }) => ({
        url: `/groups/${id}/${list}/${userId}`,
        method: 'DELETE'
      }))

    return {
      myGroups: build.query<Page<Group>, void>({
        query: () => ({ url: '/groups', params: { limit: LIMITS.pageSize } }),
        providesTags: ['Groups']
      }),
      group: build.query<Group, string>({
        query: (id) => `/groups/${id}`,
        providesTags: ['Group']
      }),
      linkedGroup: build.query<Group, string>({ query: linkRoute, providesTags: ['Group'] }),
      groupFlats: build.infiniteQuery<Page<GroupFlat>, FlatsFor, Cursor>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: `/groups/${queryArg.id}/flats`,
          params: { cursor: pageParam }
        }),
        providesTags: ['Matches']
      }),
      createGroup: change((body: GroupDetails) => ({ url: '/groups', method: 'POST', body })),
      editGroup: change(({ id, ...body }: GroupDetails & { id: string }) => ({
        url: `/groups/${id}`,
        method: 'PATCH',
        body
      })),
      inviteToGroup: change(({ id, userId }: PersonInGroup) => ({
        url: `/groups/${id}/invites`,
        method: 'POST',
        body: { userId }
      })),
      acceptInvite: change((id: string) => ({ url: `/groups/${id}/join`, method: 'POST' })),
      makeJoinLink: change<string, JoinLink>((id) => ({
        url: `/groups/${id}/links`,
        method: 'POST'
      })),
      askToJoin: change((token: string) => ({
        url: `${linkRoute(token)}/requests`,
        method: 'POST'
      })),
      approveRequest: change(({ id, userId }: PersonInGroup) => ({
        url: `/groups/${id}/requests/${userId}/approve`,
        method: 'POST'
      })),
      closeInvite: removalFrom('invites'),
      closeRequest: removalFrom('requests'),
      removeMember: removalFrom('members')
    }
  }
})
