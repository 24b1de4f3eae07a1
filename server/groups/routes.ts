import { DONE, done, idParams } from '@/domain/contracts/fields'
import {
  group,
  groupDetails,
  groupFlat,
  groupFlatsQuery,
  groupPersonParams
} from '@/domain/contracts/group'
import { creationHeaders } from '@/domain/contracts/listing'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import type { Context } from '@/server/context'
import { createGroupFlatLister } from '@/server/groups/flats'
import { listGroups, readGroup } from '@/server/groups/read'
import { createGroup, editGroup, removeMember } from '@/server/groups/service'
import type { Api } from '@/server/http/api'

export function groupRoutes(api: Api, context: Context): void {
  const listFlats = createGroupFlatLister(context)
  const response = { 200: group }

  api.post(
    '/groups',
    {
      schema: {
        summary: 'Start a flatmate group',
        headers: creationHeaders,
        body: groupDetails,
        response
      }
    },
    ({ actor, body, headers }) => createGroup(context, actor, body, headers['idempotency-key'])
  )

  api.get(
    '/groups',
    {
      schema: {
        summary: 'The groups I am in, am invited to or have asked to join',
        querystring: pageQuery,
        response: { 200: pageOf(group) }
      }
    },
    ({ actor, query }) => listGroups(context, actor, query)
  )

  api.get(
    '/groups/:id',
    { schema: { summary: 'One group', params: idParams, response } },
    ({ actor, params }) => readGroup(context, actor, params.id)
  )

  api.patch(
    '/groups/:id',
    {
      schema: {
        summary: 'Rename a group or change its budget',
        params: idParams,
        body: groupDetails.partial(),
        response
      }
    },
    ({ actor, params, body }) => editGroup(context, actor, params.id, body)
  )

  api.delete(
    '/groups/:id/members/:userId',
    {
      schema: {
        summary: 'Leave a group, or remove a member',
        params: groupPersonParams,
        response: { 200: done }
      }
    },
    async ({ actor, params }) => {
      await removeMember(context, actor, params.id, params.userId)
      return DONE
    }
  )

  api.get(
    '/groups/:id/flats',
    {
      schema: {
        summary: "Whole flats within a group's budget, best first",
        params: idParams,
        querystring: groupFlatsQuery,
        response: { 200: pageOf(groupFlat) }
      }
    },
    ({ actor, params, query }) => listFlats(actor, params.id, query)
  )
}
