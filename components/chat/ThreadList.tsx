import { type ReactNode, useEffect, useRef } from 'react'

import { FlashList, type FlashListRef } from '@shopify/flash-list'

import { type RowSettings, ThreadRow } from '@/components/chat/ThreadRow'
import { ActionButton } from '@/components/common/ActionButton'
import { ErrorState, LoadingState } from '@/components/common/States'
import { asReceived, isStored, type ShownMessage, type ShownThread } from '@/utils/chat/shown'
import { toast } from '@/utils/toast'

type Props = RowSettings & { thread: ShownThread; empty: ReactNode }

/** Starts at the newest message, follows new ones from near the foot, and holds still otherwise. */
const FROM_THE_FOOT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false
}

export function ThreadList({ thread, empty, ...settings }: Props): ReactNode {
  const { messages, error, retry, hasOlder, loadOlder, loadingOlder } = thread
  const list = useRef<FlashListRef<ShownMessage>>(null)
  const last = messages?.at(-1)
  const justWritten = last && !isStored(last) ? last.clientId : undefined

  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false })
  }, [justWritten])

  if (!messages) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  if (!messages.length) return empty

  return (
    <FlashList
      ref={list}
      aria-label="Messages"
      role="group"
      tabIndex={0}
      data={messages}
      // A message of one's own keeps its key as it goes from the outbox to the server.
      keyExtractor={(message) => asReceived(message, settings.myId)?.id ?? message.clientId}
      renderItem={({ item, index }) => (
        <ThreadRow message={item} previous={messages[index - 1]} {...settings} />
      )}
      ListHeaderComponent={
        hasOlder ? (
          <ActionButton
            variant="link"
            label="Earlier messages"
            busy={loadingOlder}
            onPress={() => loadOlder().then((failure) => failure && toast.failure(failure))}
          />
        ) : null
      }
      onStartReached={loadOlder}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_FOOT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 12 }}
    />
  )
}
