import { DONE, done, idParams } from '@/domain/contracts/fields'
import {
  group,
  groupPersonParams,
  invitee,
  joinLink,
  joinLinkParams
} from '@/domain/contracts/group'
import type { Context } from '@/server/context'
import { acceptInvite, closeInvite, invite } from '@/server/groups/invites'
import { makeJoinLink, openJoinLink } from '@/server/groups/links'
import { approveRequest, askToJoin, closeRequest } from '@/server/groups/requests'
import type { Api } from '@/server/http/api'

const response = { 200: group }
const closing = { params: groupPersonParams, response: { 200: done } }

export function inviteRoutes(api: Api, context: Context): void {
  api.post(
    '/groups/:id/invites',
    { schema: { summary: 'Invite a matched person', params: idParams, body: invitee, response } },
    ({ actor, params, body }) => invite(context, actor, params.id, body.userId)
  )

  api.post(
    '/groups/:id/join',
    { schema: { summary: 'Accept an invite', params: idParams, response } },
    ({ actor, params }) => acceptInvite(context, actor, params.id)
  )

  api.delete(
    '/groups/:id/invites/:userId',
    { schema: { summary: 'Decline or withdraw an invite', ...closing } },
    async ({ actor, params }) => {
      await closeInvite(context, actor, params.id, params.userId)
      return DONE
    }
  )
}

export function joinLinkRoutes(api: Api, context: Context): void {
  api.post(
    '/groups/:id/links',
    {
      schema: {
        summary: 'Make an expiring join link',
        params: idParams,
        response: { 200: joinLink }
      }
    },
    ({ actor, params }) => makeJoinLink(context, actor, params.id)
  )

  api.get(
    '/group-links/:token',
    { schema: { summary: 'The group behind a join link', params: joinLinkParams, response } },
    ({ actor, params }) => openJoinLink(context, actor, params.token)
  )

  api.post(
    '/group-links/:token/requests',
    { schema: { summary: 'Ask to join by link', params: joinLinkParams, response } },
    ({ actor, params }) => askToJoin(context, actor, params.token)
  )

  api.post(
    '/groups/:id/requests/:userId/approve',
    { schema: { summary: 'Let in someone who asked', params: groupPersonParams, response } },
    ({ actor, params }) => approveRequest(context, actor, params.id, params.userId)
  )

  api.delete(
    '/groups/:id/requests/:userId',
    { schema: { summary: 'Refuse or take back a request to join', ...closing } },
    async ({ actor, params }) => {
      await closeRequest(context, actor, params.id, params.userId)
      return DONE
    }
  )
}
