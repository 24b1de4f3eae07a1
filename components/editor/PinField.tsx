import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { FieldError } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { SpotMap } from '@/components/map/SpotMap'
import type { Point } from '@/domain/contracts/fields'
import { localityAt } from '@/domain/geo/coverage'
import { LOCALITY_NAMES } from '@/domain/vocabulary'

type Props = { pin: Point | null; error?: string; onPlace: () => void }

export function PinField({ pin, error, onPlace }: Props): ReactNode {
  const locality = pin && localityAt(pin)
  return (
    <Section
      ruled
      title="Location"
      hint="Seekers see a point up to 200 m away, until you have exchanged numbers.">
      {pin ? (
        <View className="gap-1">
          <SpotMap point={pin} exact />
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Icon name="location" />
            <Text className="shrink grow text-lg font-semibold text-gray-800">
              {locality ? LOCALITY_NAMES[locality] : 'Not covered'}
            </Text>
            <ActionButton variant="link" label="Move the pin" onPress={onPlace} />
          </View>
        </View>
      ) : (
        <ActionButton
          variant="secondary"
          icon="location-outline"
          label="Place the pin"
          onPress={onPlace}
        />
      )}
      <FieldError message={error} />
    </Section>
  )
}
