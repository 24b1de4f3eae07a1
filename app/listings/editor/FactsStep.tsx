import { type ReactNode, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { Page } from '@/components/common/Page'
import { RentChart } from '@/components/detail/RentChart'
import { EditorFooter } from '@/components/editor/EditorFooter'
import { FactsForm } from '@/components/editor/FactsForm'
import { localityAt } from '@/domain/geo/coverage'
import { DUPLICATE_LISTING } from '@/domain/listingGate'
import { readRupees } from '@/domain/rupees'
import { useRentSpread } from '@/hooks/detail/useRentSpread'
import { useFactsStep } from '@/hooks/listings/useFactsStep'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useMe } from '@/hooks/session/useMe'

type Props = OpenDraft & { title: string; onCancel: () => void; onPlacePin: () => void }

export function FactsStep({ title, onCancel, onPlacePin, ...open }: Props): ReactNode {
  const { fields, stumbles, duplicate, capWarning, proceed } = useFactsStep(open)
  const { type, size, pin, rent } = fields.form
  const spread = useRentSpread({ type, size, locality: pin && localityAt(pin) })
  const { role } = useMe()
  const scroller = useRef<ScrollView>(null)
  return (
    <Page
      scroll
      scrollRef={scroller}
      title={title}
      subtitle="Step 1 of 2 · Facts and place"
      onBack={onCancel}
      offlineNote="Your draft is kept on this phone"
      footer={
        <EditorFooter
          problem={duplicate ? DUPLICATE_LISTING : undefined}
          advice="An active one has the same type, rent and pin."
          secondary={{ label: 'Cancel', onPress: onCancel }}
          primary={{ label: 'Continue', onPress: proceed }}
        />
      }>
      <FactsForm
        {...fields}
        isBroker={role === 'broker'}
        rentChart={spread && <RentChart spread={spread} rent={readRupees(rent)} />}
        capWarning={capWarning}
        stumbles={stumbles}
        onScrollTo={(y) => scroller.current?.scrollTo({ y })}
        onPlacePin={onPlacePin}
      />
    </Page>
  )
}
