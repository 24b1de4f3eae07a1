import { useState } from 'react'

import { useNavigation } from '@react-navigation/native'

import type { ConversationView } from '@/domain/contracts/chat'
import { formatPhone } from '@/domain/phone'
import { useMe } from '@/hooks/session/useMe'
import { useConfirm } from '@/hooks/useConfirm'
import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { chatApi } from '@/store/chat/chatApi'
import { shareAnswered, shareRequested } from '@/store/chat/events'
import { namesOf } from '@/utils/chat/words'
import { toast } from '@/utils/toast'

type Choices = { sharing: boolean; onShare: () => Promise<void>; onDecline: () => Promise<void> }

/** Sharing one's number and declining a chat. Both ask first. */
export function useChatChoices({ id, title, participants, shareWith }: ConversationView): Choices {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { phone } = useMe()
  const [decline] = chatApi.useDeclineChatMutation()
  const [sharing, setSharing] = useState(false)

  useOnAction(shareAnswered.match, ({ payload: { error } }) => {
    if (error) toast.failure(error)
    setSharing(false)
  })

  async function onShare(): Promise<void> {
    const unbroken = formatPhone(phone).replace(/ /g, '\u00a0')
    const audience = namesOf(participants.filter((person) => shareWith.includes(person.id)))
    const agreed = await confirm({
      title: 'Share your number?',
      message: `${audience} will see ${unbroken} and can call you. This cannot be undone.`,
      confirmLabel: 'Share number'
    })
    if (!agreed) return
    setSharing(true)
    dispatch(shareRequested({ conversationId: id, userIds: shareWith }))
  }

  async function onDecline(): Promise<void> {
    const agreed = await confirm({
      title: 'Decline this chat?',
      message: `It leaves your inbox, and ${title} cannot write in it again. Your number stays private.`,
      confirmLabel: 'Decline chat',
      destructive: true
    })
    if (!agreed) return
    const { error } = await decline(id)
    if (error) toast.failure(error)
    else navigation.goBack()
  }

  return { sharing, onShare, onDecline }
}
