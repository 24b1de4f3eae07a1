import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Tag } from '@/components/common/Tag'
import { FlatmateSummary } from '@/components/flatmates/FlatmateSummary'
import { ScoreTag } from '@/components/matching/ScoreTag'
import type { Flatmate } from '@/domain/contracts/flatmate'
import { commonGround } from '@/utils/flatmates/flatmateWords'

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
      <FlatmateSummary person={person} tag={<ScoreTag score={person.score} />} />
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
