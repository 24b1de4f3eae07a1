import type { ConversationView } from '@/domain/contracts/chat'
import { isListingOwner } from '@/utils/chat/words'

/** Suggested first messages for user `myId` in an empty conversation. */
export function getOpeners(conversation: ConversationView, myId: string): string[] {
  switch (conversation.kind) {
    case 'group':
      return ['Which areas suit everyone?', 'When are you all free for visits?']
    case 'flatmates':
      return ['Hi! Still looking for a flatmate?', 'Shall we look for a flat together?']
    default:
      if (isListingOwner(conversation, myId)) {
        return ['Hello, are you still looking?', 'Would you like to see the place?']
      }
      return [
        'Hello, is this still available?',
        `When can ${conversation.kind === 'listing' ? 'I' : 'we'} visit?`
      ]
  }
}
