import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import {
  ageAndGender,
  type FlatmateProfile,
  formatPreferences
} from '@/utils/flatmates/flatmateWords'

type Props = { person: FlatmateProfile; tag?: ReactNode }

/** The details of an opted-in seeker that every other opted-in seeker sees. */
export function FlatmateSummary({ person, tag }: Props): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={person.firstName} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <Text numberOfLines={1} className="text-lg font-semibold text-gray-800">
              {person.firstName}
            </Text>
            <Text className="text-sm text-gray-600">{ageAndGender(person)}</Text>
          </View>
          {tag}
        </View>
      </View>
      <Text className="text-sm text-gray-600">{formatPreferences(person)}</Text>
      {person.note.trim() ? (
        <Text className="text-base text-gray-700">{person.note.replace(/\s+/g, ' ')}</Text>
      ) : null}
    </View>
  )
}
