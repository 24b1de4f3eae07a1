import { type ReactNode, useRef } from 'react'
import { type ScrollView, View } from 'react-native'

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
import type { Submission } from '@/hooks/listings/useSubmitDraft'
import { useMe } from '@/hooks/session/useMe'
import { useOnline } from '@/hooks/useOnline'

type Props = OpenDraft & {
  title: string
  submission: Submission
  onCancel: () => void
  onPlacePin: () => void
}

export function FactsStep({ title, submission, onCancel, onPlacePin, ...open }: Props): ReactNode {
  const { publishes } = open.draft
  const step = useFactsStep(open, submission.submit)
  const { type, size, pin, rent } = step.fields.form
  const spread = useRentSpread({ type, size, locality: pin && localityAt(pin) })
  const { role } = useMe()
  const isOnline = useOnline()
  const scrollRef = useRef<ScrollView>(null)
  const isSaving = Boolean(submission.stop)

  const buttons = publishes
    ? {
        secondary: { label: 'Cancel', onPress: onCancel },
        primary: { label: 'Continue', onPress: step.continueToPhotos }
      }
    : {
        secondary: { label: 'Photos', disabled: isSaving, onPress: step.continueToPhotos },
        primary: {
          label: 'Save',
          busyLabel: 'Saving…',
          busy: isSaving,
          disabled: !isOnline,
          onPress: step.saveEdit
        }
      }
  const error = step.hasDuplicate
    ? { problem: DUPLICATE_LISTING, advice: 'An active one has the same type, rent and pin.' }
    : { problem: submission.refusal }

  return (
    <Page
      scroll
      scrollRef={scrollRef}
      title={title}
      subtitle={publishes ? 'Step 1 of 2 · Details' : undefined}
      onBack={onCancel}
      offlineNote={
        publishes
          ? 'Your draft is kept on this phone'
          : 'Saving needs a connection. Your draft is kept.'
      }
      footer={<EditorFooter {...error} {...buttons} />}>
      {/* A change made during the request would be discarded with the draft. */}
      <View collapsable={false} style={{ pointerEvents: isSaving ? 'none' : 'auto' }}>
        <FactsForm
          {...step.fields}
          isBroker={role === 'broker'}
          rentChart={spread && <RentChart spread={spread} rent={readRupees(rent)} />}
          capWarning={step.capWarning}
          failedValidationCount={step.failedValidationCount}
          onScrollTo={(y) => scrollRef.current?.scrollTo({ y })}
          onPlacePin={onPlacePin}
        />
      </View>
    </Page>
  )
}
