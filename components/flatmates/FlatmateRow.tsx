import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Tag } from '@/components/common/Tag'
import { ScoreTag } from '@/components/matching/ScoreTag'
import type { Flatmate } from '@/domain/contracts/flatmate'
import { ageAndGender, commonGround, wishesLine } from '@/utils/flatmates/flatmateWords'

type Props = {
  person: Flatmate
  /** The row of buttons. */
  children: ReactNode
}

export function FlatmateRow({ person, children }: Props): ReactNode {
  return (
    <View
      role="group"
      aria-label={person.firstName}
      className="gap-2.5 border-b border-gray-200 py-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={person.firstName} />
        <View className="flex-1">
          <Text numberOfLines={1} className="text-lg font-semibold text-gray-800">
            {person.firstName}
          </Text>
          <Text className="text-sm text-gray-600">{ageAndGender(person)}</Text>
        </View>
        <ScoreTag score={person.score} />
      </View>
      <Text className="text-sm text-gray-600">{wishesLine(person)}</Text>
      {person.note ? (
        <Text className="text-base text-gray-700">{person.note.replace(/\s+/g, ' ')}</Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text className="text-xs font-semibold text-gray-600">In common</Text>
        {commonGround(person.inCommon).map((label) => (
          <Tag key={label} label={label} tone="success" />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-2 pt-1">{children}</View>
    </View>
  )
}
