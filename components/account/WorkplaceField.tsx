import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { Field, FieldBox } from '@/components/common/Field'
import { IconButton } from '@/components/common/IconButton'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import type { Workplace } from '@/domain/contracts/account'
import type { PlaceLookup } from '@/utils/map/placeLookup'

type Props = {
  value: Workplace | null | undefined
  search: PlaceLookup
  onChange: (workplace: Workplace | null) => void
}

export function WorkplaceField({ value, search, onChange }: Props): ReactNode {
  return (
    <Field
      label="Workplace or college (optional)"
      hint="Each listing then shows how far away it is. No other user sees it.">
      {value ? (
        <FieldBox icon="briefcase-outline" invalid={false}>
          <Text className="flex-1 py-3 text-lg text-gray-800">{value.name}</Text>
          <IconButton icon="close" label="Remove workplace" onPress={() => onChange(null)} />
        </FieldBox>
      ) : (
        <PlaceSearch
          {...search}
          label="Search for your workplace"
          onChoose={({ name, lat, lng }) => onChange({ name, lat, lng })}
        />
      )}
    </Field>
  )
}
