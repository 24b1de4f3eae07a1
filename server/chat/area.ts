import { listingHeadline } from '@/domain/listingWords'
import type { Area } from '@/server/area'
import { findConversation } from '@/server/chat/inbox'
import { chatRoutes } from '@/server/chat/routes'
import { chatSockets } from '@/server/chat/sockets'
import { deliverPush } from '@/server/push/deliver'
import { userRoom } from '@/server/socket/rooms'

export const chatArea: Area = {
  routes: chatRoutes,
  sockets: chatSockets,

  // The database queues both: `store_messages` the first, and `announce_chat_change` the second.
  tasks: (context) => ({
    async 'push-message'(payload, { job }) {
      const { conversationId, userId } = payload as { conversationId: string; userId: string }
      const view = await findConversation(context, userId, conversationId)
      if (!view?.activeAt || view.closedReason === 'blocked') return
      if (job.attempts > 1 && !view.unreadCount) return
      const body = view.listing ? `New message: ${listingHeadline(view.listing)}` : 'New message'
      // Any participant may be the sender, but a member's `view.title` names only the owner.
      const isGroupMember =
        view.kind === 'group-listing' &&
        view.participants.some(({ id, isOwner }) => isOwner && id !== userId)
      const title = isGroupMember ? `Your group and ${view.title}` : view.title
      const data = { kind: 'message', conversationId } as const
      await deliverPush(context, { userId, title, body, data }, job.attempts)
    },

    'chat-changed'(payload) {
      const { conversationId, userIds } = payload as { conversationId: string; userIds: string[] }
      context.io.to(userIds.map(userRoom)).emit('conversation:changed', { conversationId })
    }
  })
}
