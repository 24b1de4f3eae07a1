import { useState } from 'react'

import { outgoingMessage } from '@/domain/contracts/chat'
import { useOfferNotifications } from '@/hooks/notifications/useOfferNotifications'
import { useServices } from '@/hooks/useServices'
import { useAppSelector, useAppStore } from '@/hooks/useStore'
import { draftTyped, messageQueued, selectOutboxFull } from '@/store/chat/outbox'

const OUTBOX_FULL = 'Too many messages are waiting. Send this once you are connected again.'

type Composing = {
  text: string
  error?: string
  onChangeText: (text: string) => void
  onSend: () => void
}

/** The field's text lives in the store, so it outlasts leaving the chat and a restart. */
export function useComposer(conversationId: string): Composing {
  const { dispatch, getState } = useAppStore()
  const { crypto } = useServices()
  const offerNotifications = useOfferNotifications()
  const text = useAppSelector(({ outbox }) => outbox.drafts[conversationId] ?? '')
  const [error, setError] = useState<string>()

  function onChangeText(typed: string): void {
    setError(undefined)
    dispatch(draftTyped({ conversationId, text: typed }))
  }

  function onSend(): void {
    // Read afresh, so that a second tap in the same frame finds the field empty.
    const typed = getState().outbox.drafts[conversationId]
    if (!typed) return
    const checked = outgoingMessage.shape.text.safeParse(typed)
    if (checked.error) return setError(checked.error.issues[0].message)
    if (selectOutboxFull(getState())) return setError(OUTBOX_FULL)
    const createdAt = new Date().toISOString()
    dispatch(
      messageQueued({ conversationId, clientId: crypto.uuid(), text: checked.data, createdAt })
    )
    onChangeText('')
    void offerNotifications('message')
  }

  return { text, error, onChangeText, onSend }
}
