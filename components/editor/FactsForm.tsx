import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { View } from 'react-native'

import { Banner } from '@/components/common/Banner'
import { AboutFields } from '@/components/editor/AboutFields'
import { CostFields } from '@/components/editor/CostFields'
import { PgFields } from '@/components/editor/PgFields'
import { PinField } from '@/components/editor/PinField'
import { PlaceFields } from '@/components/editor/PlaceFields'
import { TenantFields } from '@/components/editor/TenantFields'
import type { FormProps, ListingForm } from '@/utils/listings/form'

type Props = FormProps & {
  isBroker: boolean
  rentChart: ReactNode
  capWarning?: string
  /** Each increment scrolls to the first invalid section, through `onScrollTo`. */
  failedValidationCount: number
  onScrollTo: (y: number) => void
  onPlacePin: () => void
}

export function FactsForm({
  isBroker,
  rentChart,
  capWarning,
  failedValidationCount,
  onScrollTo,
  onPlacePin,
  ...fields
}: Props): ReactNode {
  const { form, errors } = fields
  const formRef = useRef<View>(null)
  const invalidSectionRef = useRef<View>(null)
  const sections: { fieldNames: (keyof ListingForm)[]; content: ReactNode }[] = [
    { fieldNames: ['type', 'size', 'furnishing'], content: <PlaceFields {...fields} /> },
    {
      fieldNames: ['pin'],
      content: <PinField pin={form.pin} error={errors.pin} onPlace={onPlacePin} />
    },
    {
      fieldNames: ['rent', 'deposit', 'maintenance', 'brokerage'],
      content: <CostFields {...fields} isBroker={isBroker} rentChart={rentChart} />
    },
    { fieldNames: ['availableFrom'], content: <TenantFields {...fields} /> },
    {
      fieldNames: ['bedsPerRoom', 'noticeDays'],
      content: form.type === 'pg' && <PgFields {...fields} />
    },
    { fieldNames: ['description'], content: <AboutFields {...fields} /> }
  ]
  const firstInvalidSection = sections.find(({ fieldNames }) =>
    fieldNames.some((field) => errors[field])
  )

  const scrollToError = useEffectEvent(() => {
    if (formRef.current)
      invalidSectionRef.current?.measureLayout(formRef.current, (_, y) => onScrollTo(y))
  })
  useEffect(() => {
    if (failedValidationCount) scrollToError()
  }, [failedValidationCount])

  return (
    <View ref={formRef} collapsable={false} className="gap-6">
      {capWarning && <Banner tone="warning" title="You are at your limit" message={capWarning} />}
      {sections.map(
        (section) =>
          section.content && (
            <View
              key={section.fieldNames[0]}
              ref={section === firstInvalidSection ? invalidSectionRef : null}
              collapsable={false}>
              {section.content}
            </View>
          )
      )}
    </View>
  )
}
