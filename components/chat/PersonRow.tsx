import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import type { ChatPerson } from '@/domain/contracts/chat'
import { formatPhone } from '@/domain/phone'
import { dotted } from '@/utils/cardWords'

type Props = {
  person: ChatPerson
  part?: string
  onCall: (phone: string) => void
  /** Buttons at the right. */
  children: ReactNode
}

/** One of the people in a group's chat. */
export function PersonRow({ person, part, onCall, children }: Props): ReactNode {
  const { name, phone, replied, blocked } = person
  const progress = replied ? 'Has written' : 'Yet to reply'
  return (
    <View className="flex-row items-start gap-3">
      <Avatar name={name} size={44} />
      <View className={`flex-1 items-start ${phone ? '-mb-2.5' : ''}`}>
        <Text numberOfLines={2} className="text-base font-semibold text-gray-800">
          {name}
        </Text>
        <Text className="text-sm text-gray-600">
          {dotted([part, blocked ? 'You do not get each other’s messages' : progress])}
        </Text>
        {phone ? (
          <ActionButton
            variant="link"
            label={formatPhone(phone)}
            aria-label={`Call ${name} on ${formatPhone(phone)}`}
            onPress={() => onCall(phone)}
          />
        ) : null}
      </View>
      <View className="-mr-2 flex-row">{children}</View>
    </View>
  )
}
