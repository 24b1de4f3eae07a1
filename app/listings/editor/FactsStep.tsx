import { type ReactNode, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { Page } from '@/components/common/Page'
import { EditorFooter } from '@/components/editor/EditorFooter'
import { FactsForm } from '@/components/editor/FactsForm'
import { DUPLICATE_LISTING } from '@/domain/listingGate'
import { useFactsStep } from '@/hooks/listings/useFactsStep'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useMe } from '@/hooks/session/useMe'

type Props = OpenDraft & { title: string; onCancel: () => void; onPlacePin: () => void }

export function FactsStep({ title, onCancel, onPlacePin, ...open }: Props): ReactNode {
  const { fields, stumbles, duplicate, capWarning, proceed } = useFactsStep(open)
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
        rentChart={null}
        capWarning={capWarning}
        stumbles={stumbles}
        onScrollTo={(y) => scroller.current?.scrollTo({ y })}
        onPlacePin={onPlacePin}
      />
    </Page>
  )
}
