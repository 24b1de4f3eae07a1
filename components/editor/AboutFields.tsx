import type { ReactNode } from 'react'

import { countGraphemes } from 'unicode-segmenter/grapheme'

import { ChooseMany } from '@/components/common/ChipFields'
import { Section } from '@/components/common/Section'
import { TextField } from '@/components/common/TextField'
import { AMENITY_LABELS } from '@/constants/labels'
import { LIMITS } from '@/domain/limits'
import type { FormProps } from '@/utils/listings/form'

export function AboutFields({ form, errors, onChange }: FormProps): ReactNode {
  return (
    <Section ruled title="More about it">
      <ChooseMany
        label="Amenities"
        options={AMENITY_LABELS}
        value={form.amenities}
        onChange={(amenities) => onChange({ amenities })}
      />
      <TextField
        multiline
        label="Description (optional)"
        placeholder="The society, the floor, what is nearby…"
        hint={`${countGraphemes(form.description)} of ${LIMITS.descriptionLength.toLocaleString('en-IN')} characters. Leave out phone numbers.`}
        value={form.description}
        error={errors.description}
        onChangeText={(description) => onChange({ description })}
      />
    </Section>
  )
}
