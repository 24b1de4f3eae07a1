import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import type { ChatPerson } from '@/domain/contracts/chat'
import { formatPhone } from '@/domain/phone'
import { dotted } from '@/utils/cardWords'

type Props = {
  person: ChatPerson
  roleLabel?: string
  onCall: (phone: string) => void
  /** Buttons at the right. */
  children: ReactNode
}

/** One of the people in a group's chat. */
export function PersonRow({ person, roleLabel, onCall, children }: Props): ReactNode {
  const { name, phone, replied, blocked } = person
  const replyStatus = replied ? 'Has written' : 'Yet to reply'
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <Text numberOfLines={2} className="text-base font-semibold text-gray-800">
            {name}
          </Text>
          <Text className="text-sm text-gray-600">
            {dotted([roleLabel, blocked ? 'You do not get each other’s messages' : replyStatus])}
          </Text>
        </View>
        <View className="-mr-2 flex-row">{children}</View>
      </View>
      {phone ? (
        <ActionButton
          compact
          variant="secondary"
          icon="call-outline"
          label={formatPhone(phone)}
          aria-label={`Call ${name} on ${formatPhone(phone)}`}
          onPress={() => onCall(phone)}
        />
      ) : null}
    </View>
  )
}
