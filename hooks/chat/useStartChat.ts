import { useNavigation } from '@react-navigation/native'

import type { ChatTarget } from '@/domain/contracts/chat'
import { useAppDispatch } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'
import { draftAppended } from '@/store/chat/outbox'
import { toast } from '@/utils/toast'

type StartChat = {
  /** `draftText` is put in the message field, unsent. */
  start: (target: ChatTarget, draftText?: string) => Promise<void>
  starting: boolean
}

/** Opens the chat with a listing's owner, a matched person or a group, or says why it cannot. */
export function useStartChat(): StartChat {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [startChat, { isLoading: starting }] = chatApi.useStartChatMutation()

  async function start(target: ChatTarget, draftText?: string): Promise<void> {
    const { data, error } = await startChat(target)
    if (!data) return toast.failure(error)
    if (draftText) dispatch(draftAppended({ conversationId: data.id, text: draftText }))
    navigation.navigate('Chat', { id: data.id }, { pop: true })
  }

  return { start, starting }
}
