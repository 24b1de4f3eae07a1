import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { ROLE_LABELS } from '@/constants/labels'
import { COLOURS } from '@/constants/theme'
import type { Me } from '@/domain/contracts/account'
import { formatPhone } from '@/domain/phone'
import { LOCALITY_NAMES } from '@/domain/vocabulary'

export function Identity({ me }: { me: Me }): ReactNode {
  const role = ROLE_LABELS[me.role].label
  return (
    <View className="items-center gap-1 border-b border-gray-200 pb-5">
      <Avatar name={me.name} size={88} />
      <Text className="mt-2 max-w-full text-center text-2xl font-bold text-gray-800">
        {me.name}
      </Text>
      <Text className="text-center text-base text-gray-700">
        {me.locality ? `${role} in ${LOCALITY_NAMES[me.locality]}` : role}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed" size={13} color={COLOURS.secondary} />
        <Text className="text-sm text-gray-600">{formatPhone(me.phone)}</Text>
      </View>
    </View>
  )
}
