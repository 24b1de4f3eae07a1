import type { ReactNode } from 'react'
import { Keyboard, ScrollView, Text, TextInput, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { COLOURS, type IconName } from '@/constants/theme'
import type { Place } from '@/domain/contracts/geo'
import { LIMITS } from '@/domain/limits'
import { LOCALITY_NAMES } from '@/domain/vocabulary'
import { failureOf } from '@/utils/failure'
import type { PlaceLookup } from '@/utils/map/placeLookup'

const ICONS: Record<Place['kind'], IconName> = {
  locality: 'map-outline',
  area: 'map-outline',
  work: 'briefcase-outline',
  college: 'school-outline',
  station: 'train-outline',
  landmark: 'location-outline'
}

function whereabouts({ kind, locality }: Place): string {
  if (!locality) return 'Not covered yet'
  return kind === 'locality' ? 'Locality' : LOCALITY_NAMES[locality]
}

function whyNone({ searching, error }: PlaceLookup): string {
  if (searching) return 'Searching…'
  if (error) return failureOf(error).message
  return 'No place by that name. Try a locality, a chowk or a large office nearby.'
}

type Props = PlaceLookup & { label: string; autoFocus?: boolean; onChoose: (place: Place) => void }

export function PlaceSearch({ label, autoFocus, onChoose, ...lookup }: Props): ReactNode {
  const { text, onText, places = [], searching } = lookup

  function choose(place: Place): void {
    Keyboard.dismiss()
    onText('')
    onChoose(place)
  }

  return (
    <View className="shrink overflow-hidden rounded-xl border border-gray-400 bg-white">
      <View className="flex-row items-center gap-2 pl-3 pr-1">
        <Icon name="search" color={COLOURS.secondary} />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={COLOURS.secondary}
          value={text}
          onChangeText={onText}
          onSubmitEditing={() => places.length > 0 && !searching && choose(places[0])}
          maxLength={LIMITS.nameLength}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          className="min-h-12 min-w-0 flex-1 px-0 text-[16px] text-gray-800 web:outline-none"
        />
        {text ? (
          <IconButton
            icon="close-circle"
            label="Clear the search"
            color={COLOURS.placeholder}
            onPress={() => onText('')}
          />
        ) : null}
      </View>
      {text.trim() ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="-mb-px border-t border-gray-200"
          contentContainerClassName="px-3">
          {places.map((place) => (
            <ListRow
              key={place.name}
              icon={ICONS[place.kind]}
              label={place.name}
              detail={whereabouts(place)}
              trailing={null}
              onPress={() => choose(place)}
            />
          ))}
          {places.length === 0 && (
            <Text role="status" className="py-3 text-sm text-gray-600">
              {whyNone(lookup)}
            </Text>
          )}
        </ScrollView>
      ) : null}
    </View>
  )
}
