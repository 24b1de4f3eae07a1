import { memo, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import type { StoredMessage } from '@/domain/contracts/chat'
import { cautionFor, CAUTIONS } from '@/domain/fraudCautions'
import { extractListingLink } from '@/utils/chat/listingLinks'
import { asReceived, isStored, type ShownMessage, type UnsentActions } from '@/utils/chat/shown'
import { dayOf, formatRecentDay, formatTime } from '@/utils/dates'

export type RowSettings = UnsentActions & {
  myId: string
  /** Says who wrote each run of messages. */
  named: boolean
  closed: boolean
  onReportFraud: (message: StoredMessage) => void
  onOpenListing: (listingId: string) => void
}

type Props = RowSettings & { message: ShownMessage; previous?: ShownMessage }

function formatSendState(message: ShownMessage, isMine: boolean): string {
  if (!isStored(message)) return message.refusal ? 'Not sent' : 'Sending'
  return `${formatTime(message.createdAt)}${isMine ? ' · Sent' : ''}`
}

export const ThreadRow = memo(function ThreadRow(props: Props): ReactNode {
  const { message, previous, myId, named, closed, onResend, onDiscard, onReportFraud } = props
  const received = asReceived(message, myId)
  const day = dayOf(message.createdAt)
  const isFirstOfDay = !previous || day > dayOf(previous.createdAt)
  const isFirstFromSender =
    isFirstOfDay || received?.senderId !== asReceived(previous, myId)?.senderId
  const caution = received && cautionFor(received.text)
  const { text, listingId } = extractListingLink(message.text)
  const bubbleClasses = received
    ? 'self-start rounded-bl-sm bg-gray-200'
    : 'self-end rounded-br-sm bg-ink'

  return (
    <View className={`px-4 pb-1.5 ${isFirstFromSender ? 'pt-1.5' : ''}`}>
      {isFirstOfDay && (
        <View className="mb-3 self-center rounded-full bg-gray-100 px-4 py-1">
          <Text className="text-sm text-gray-600">{formatRecentDay(day)}</Text>
        </View>
      )}
      {received && named && isFirstFromSender && (
        <Text
          numberOfLines={1}
          className="mb-0.5 ml-1 max-w-[75%] text-sm font-semibold text-gray-600">
          {received.senderName}
        </Text>
      )}
      <View className={`max-w-[75%] rounded-2xl px-3 py-2 ${bubbleClasses}`}>
        <Text selectable className={`text-base ${received ? 'text-ink' : 'text-white'}`}>
          {text}
        </Text>
        {listingId && (
          <ActionButton
            compact
            variant="secondary"
            icon="home-outline"
            label="Open listing"
            onPress={() => props.onOpenListing(listingId)}
            className="my-1.5"
          />
        )}
        <Text className={`self-end text-xs ${received ? 'text-gray-600' : 'text-gray-300'}`}>
          {formatSendState(message, !received)}
        </Text>
      </View>
      {!isStored(message) && message.refusal ? (
        <View className="max-w-[75%] items-end self-end pt-1">
          <Text role="alert" className="text-right text-sm text-red-700">
            {message.refusal}
          </Text>
          <View className="flex-row gap-5">
            {!closed && (
              <ActionButton variant="link" label="Try again" onPress={() => onResend(message)} />
            )}
            <ActionButton variant="link" label="Delete" onPress={() => onDiscard(message)} />
          </View>
        </View>
      ) : null}
      {caution && (
        <Banner
          tone="warning"
          icon="shield-checkmark-outline"
          message={CAUTIONS[caution]}
          className="mb-1 mt-1.5 w-11/12">
          {received.senderId ? (
            <ActionButton
              variant="link"
              label="Report"
              aria-label="Report this message"
              onPress={() => onReportFraud(received)}
              className="-my-2 self-start"
            />
          ) : null}
        </Banner>
      )}
    </View>
  )
})
