import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ChooseMany, ChooseOne } from '@/components/common/ChipFields'
import { DateField } from '@/components/common/DateField'
import { PickerField } from '@/components/common/PickerField'
import { BudgetRange } from '@/components/explore/BudgetRange'
import {
  FOOD_LABELS,
  FURNISHING_LABELS,
  GENDER_PREFERENCE_LABELS,
  SIZE_LABELS,
  TYPE_LABELS
} from '@/constants/labels'
import { today } from '@/utils/dates'
import type { BudgetErrors, Wishes } from '@/utils/explore/filterForm'

/** A filter leaves places out, where a saved search only ranks them. */
const WORDS = {
  filter: { noDate: 'Any time', date: 'Shows places that are available by this date.' },
  search: { noDate: 'Right away', date: 'Places that become available near this date rank higher.' }
}

type Props = {
  value: Wishes
  errors?: BudgetErrors
  purpose?: keyof typeof WORDS
  onChange: (change: Partial<Wishes>) => void
}

export function FilterFields({ value, errors, purpose = 'filter', onChange }: Props): ReactNode {
  const [firstSize = null, ...otherSizes] = value.sizes
  return (
    <View className="gap-4">
      <BudgetRange value={value} errors={errors} onChange={onChange} />
      <ChooseMany
        label="Type"
        options={TYPE_LABELS}
        value={value.types}
        onChange={(types) => onChange({ types })}
      />
      <PickerField
        label="Gender"
        icon="male-female-outline"
        hint="Places that are open to anyone are always included."
        options={GENDER_PREFERENCE_LABELS}
        value={value.gender}
        onChange={(gender) => onChange({ gender: gender ?? 'any' })}
      />
      <DateField
        label="Move-in date"
        placeholder={WORDS[purpose].noDate}
        hint={WORDS[purpose].date}
        min={today()}
        value={value.moveIn}
        onChange={(moveIn) => onChange({ moveIn })}
        onClear={() => onChange({ moveIn: null })}
      />
      <PickerField
        label="Flat size"
        icon="resize-outline"
        noneLabel="Any size"
        options={SIZE_LABELS}
        value={firstSize}
        onChange={(size) => onChange({ sizes: size ? [...new Set([size, ...otherSizes])] : [] })}
      />
      {firstSize && (
        <ChooseMany
          label="Add more sizes"
          options={SIZE_LABELS}
          value={value.sizes}
          onChange={(sizes) => onChange({ sizes })}
        />
      )}
      <ChooseMany
        label="Furnishing"
        options={FURNISHING_LABELS}
        value={value.furnishing}
        onChange={(furnishing) => onChange({ furnishing })}
      />
      <ChooseOne
        label="Food"
        options={FOOD_LABELS}
        value={value.food}
        onChange={(food) => onChange({ food })}
      />
    </View>
  )
}
