import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Section } from '@/components/common/Section'
import { Tag } from '@/components/common/Tag'
import { AMENITY_LABELS } from '@/constants/labels'
import type { ListingFacts } from '@/domain/contracts/listing'

export function About({
  listing: { description, amenities }
}: {
  listing: ListingFacts
}): ReactNode {
  if (!description && !amenities.length) return null
  return (
    <Section title="About this place">
      {description ? (
        <Text selectable className="text-base text-gray-700">
          {description}
        </Text>
      ) : null}
      {amenities.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {amenities.map((amenity) => (
            <Tag key={amenity} {...AMENITY_LABELS[amenity]} />
          ))}
        </View>
      )}
    </Section>
  )
}
