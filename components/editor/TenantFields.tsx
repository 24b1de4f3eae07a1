import type { ReactNode } from 'react'

import { ChooseOne } from '@/components/common/ChipFields'
import { DateField } from '@/components/common/DateField'
import { Section } from '@/components/common/Section'
import { FOOD_LABELS, GENDER_PREFERENCE_LABELS } from '@/constants/labels'
import { today } from '@/utils/dates'
import type { FormProps } from '@/utils/listings/form'

export function TenantFields({ form, errors, onChange }: FormProps): ReactNode {
  return (
    <Section ruled title="Moving in">
      <DateField
        label="Available from"
        min={today()}
        value={form.availableFrom}
        error={errors.availableFrom}
        onChange={(availableFrom) => onChange({ availableFrom })}
      />
      <ChooseOne
        label="Who can live here?"
        options={GENDER_PREFERENCE_LABELS}
        value={form.gender}
        onChange={(gender) => onChange({ gender })}
      />
      <ChooseOne
        label="Food"
        options={FOOD_LABELS}
        value={form.food}
        onChange={(food) => onChange({ food })}
      />
    </Section>
  )
}
