import {
  chatTarget,
  conversationView,
  historyQuery,
  inboxPage,
  inboxQuery,
  messagePage,
  readMark,
  unreadTotal
} from '@/domain/contracts/chat'
import { idParams } from '@/domain/contracts/fields'
import { listMessages } from '@/server/chat/history'
import { countUnread, listInbox, readConversation } from '@/server/chat/inbox'
import { decline, markRead } from '@/server/chat/marks'
import { startConversation } from '@/server/chat/start'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

export function chatRoutes(api: Api, context: Context): void {
  const params = idParams
  const response = { 200: conversationView }

  api.post(
    '/conversations',
    { schema: { summary: 'Start a conversation, or find it again', body: chatTarget, response } },
    ({ actor, body }) => startConversation(context, actor, body)
  )

  api.get(
    '/conversations',
    { schema: { summary: 'My inbox', querystring: inboxQuery, response: { 200: inboxPage } } },
    ({ actor, query }) => listInbox(context, actor, query)
  )

  api.get(
    '/conversations/unread',
    { schema: { summary: 'How many messages I have not read', response: { 200: unreadTotal } } },
    ({ actor }) => countUnread(context, actor)
  )

  api.get(
    '/conversations/:id',
    { schema: { summary: 'A conversation, as I may see it', params, response } },
    ({ actor, params: { id } }) => readConversation(context, actor, id)
  )

  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Its messages, newest first',
        params,
        querystring: historyQuery,
        response: { 200: messagePage }
      }
    },
    ({ actor, params: { id }, query }) => listMessages(context, actor, id, query)
  )

  api.post(
    '/conversations/:id/read',
    {
      schema: {
        summary: 'Mark its messages as read',
        params,
        body: readMark,
        response: { 200: conversationView.pick({ unreadCount: true }) }
      }
    },
    ({ actor, params: { id }, body }) => markRead(context, actor, id, body?.upTo)
  )

  api.post(
    '/conversations/:id/decline',
    { schema: { summary: 'Close a chat without replying', params, response } },
    ({ actor, params: { id } }) => decline(context, actor, id)
  )
}
