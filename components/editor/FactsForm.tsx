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
  /** Each rise brings the first mistake into view, through `onScrollTo`. */
  stumbles: number
  onScrollTo: (y: number) => void
  onPlacePin: () => void
}

export function FactsForm({
  isBroker,
  rentChart,
  capWarning,
  stumbles,
  onScrollTo,
  onPlacePin,
  ...fields
}: Props): ReactNode {
  const { form, errors } = fields
  const whole = useRef<View>(null)
  const mistaken = useRef<View>(null)
  const sections: { holds: (keyof ListingForm)[]; content: ReactNode }[] = [
    { holds: ['type', 'size', 'furnishing'], content: <PlaceFields {...fields} /> },
    {
      holds: ['pin'],
      content: <PinField pin={form.pin} error={errors.pin} onPlace={onPlacePin} />
    },
    {
      holds: ['rent', 'deposit', 'maintenance', 'brokerage'],
      content: <CostFields {...fields} isBroker={isBroker} rentChart={rentChart} />
    },
    { holds: ['availableFrom'], content: <TenantFields {...fields} /> },
    {
      holds: ['bedsPerRoom', 'noticeDays'],
      content: form.type === 'pg' && <PgFields {...fields} />
    },
    { holds: ['description'], content: <AboutFields {...fields} /> }
  ]
  const firstWrong = sections.find(({ holds }) => holds.some((field) => errors[field]))

  const showMistake = useEffectEvent(() => {
    if (whole.current) mistaken.current?.measureLayout(whole.current, (_, y) => onScrollTo(y))
  })
  useEffect(() => {
    if (stumbles) showMistake()
  }, [stumbles])

  return (
    <View ref={whole} collapsable={false} className="gap-6">
      {capWarning && <Banner tone="warning" title="You are at your limit" message={capWarning} />}
      {sections.map(
        (section) =>
          section.content && (
            <View
              key={section.holds[0]}
              ref={section === firstWrong ? mistaken : null}
              collapsable={false}>
              {section.content}
            </View>
          )
      )}
    </View>
  )
}
