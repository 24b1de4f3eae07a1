import type { ReactNode } from 'react'

import { ChooseOne } from '@/components/common/ChipFields'
import { Section } from '@/components/common/Section'
import { TypeField } from '@/components/editor/TypeField'
import { FURNISHING_LABELS, SIZE_LABELS } from '@/constants/labels'
import type { FormProps } from '@/utils/listings/form'

export function PlaceFields({ form, errors, onChange }: FormProps): ReactNode {
  return (
    <Section title="The place">
      <TypeField value={form.type} error={errors.type} onChange={(type) => onChange({ type })} />
      <ChooseOne
        label={form.type && form.type !== 'flat' ? 'Size of the flat it is in' : 'Size of the flat'}
        options={SIZE_LABELS}
        value={form.size}
        error={errors.size}
        onChange={(size) => onChange({ size })}
      />
      <ChooseOne
        label="Furnishing"
        options={FURNISHING_LABELS}
        value={form.furnishing}
        error={errors.furnishing}
        onChange={(furnishing) => onChange({ furnishing })}
      />
    </Section>
  )
}
