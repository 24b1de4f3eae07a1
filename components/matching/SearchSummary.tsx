import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import type { Search } from '@/domain/contracts/searchProfile'
import { budgetWords, searchWords } from '@/utils/matching/searchWords'

type Props = { search: Search; onEdit: () => void }

export function SearchSummary({ search, onEdit }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onEdit()}
      className="flex-row items-center gap-3 rounded-2xl border border-gray-300 px-4 py-2.5 active:opacity-60">
      <Icon name="search-outline" />
      <View className="flex-1">
        <Text className="text-base font-semibold text-gray-800">{budgetWords(search)}</Text>
        <Text className="text-sm text-gray-600">{searchWords(search)}</Text>
      </View>
      <Text className="text-sm font-semibold text-blue-700">Edit</Text>
    </Pressable>
  )
}
