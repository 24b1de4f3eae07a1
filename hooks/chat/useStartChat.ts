import { useNavigation } from '@react-navigation/native'

import type { ChatTarget } from '@/domain/contracts/chat'
import { chatApi } from '@/store/chat/chatApi'
import { toast } from '@/utils/toast'

type StartChat = { start: (target: ChatTarget) => Promise<void>; starting: boolean }

/** Opens the chat with a listing's owner, a matched person or a group, or says why it cannot. */
export function useStartChat(): StartChat {
  const navigation = useNavigation()
  const [startChat, { isLoading: starting }] = chatApi.useStartChatMutation()

  async function start(target: ChatTarget): Promise<void> {
    const { data, error } = await startChat(target)
    if (data) navigation.navigate('Chat', { id: data.id }, { pop: true })
    else toast.failure(error)
  }

  return { start, starting }
}
