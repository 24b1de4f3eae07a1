import { type ReactNode, useEffect, useRef, useState } from 'react'

import { FlashList, type FlashListRef } from '@shopify/flash-list'

import { type RowSettings, ThreadRow } from '@/components/chat/ThreadRow'
import { ActionButton } from '@/components/common/ActionButton'
import { IconButton } from '@/components/common/IconButton'
import { ErrorState, LoadingState } from '@/components/common/States'
import { asReceived, isStored, type ShownMessage, type ShownThread } from '@/utils/chat/shown'
import { toast } from '@/utils/toast'

type Props = RowSettings & { thread: ShownThread; empty: ReactNode }

/** Starts at the newest message, follows new ones when near the bottom, and holds still otherwise. */
const BOTTOM_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false
}

export function ThreadList({ thread, empty, ...settings }: Props): ReactNode {
  const { messages, error, retry, hasOlder, loadOlder, loadingOlder } = thread
  const list = useRef<FlashListRef<ShownMessage>>(null)
  const [isScrolledUp, setScrolledUp] = useState(false)
  const last = messages?.at(-1)
  const lastQueuedId = last && !isStored(last) ? last.clientId : undefined

  useEffect(() => {
    if (lastQueuedId) list.current?.scrollToEnd({ animated: false })
  }, [lastQueuedId])

  if (!messages) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  if (!messages.length) return empty

  return (
    <>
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
        maintainVisibleContentPosition={BOTTOM_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setScrolledUp(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height)
        }
        contentContainerStyle={{ paddingBottom: 6 }}
      />
      {isScrolledUp && (
        <IconButton
          variant="floating"
          icon="chevron-down"
          label="Go to the latest message"
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          className="absolute bottom-3 right-3"
        />
      )}
    </>
  )
}
