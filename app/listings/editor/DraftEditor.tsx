import { type ReactNode, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { FactsStep } from '@/app/listings/editor/FactsStep'
import { PhotosStep } from '@/app/listings/editor/PhotosStep'
import { PinStep } from '@/app/listings/editor/PinStep'
import { LeaveSheet } from '@/components/editor/LeaveSheet'
import type { Point } from '@/domain/contracts/fields'
import { useEditorExit } from '@/hooks/listings/useEditorExit'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useSubmitDraft } from '@/hooks/listings/useSubmitDraft'
import { useAppDispatch } from '@/hooks/useStore'
import { formChanged, NEW_LISTING, stepShown } from '@/store/listings/draft'

type Props = OpenDraft & { title: string }

export function DraftEditor({ title, ...open }: Props): ReactNode {
  const { slot, draft } = open
  const dispatch = useAppDispatch()
  const [placingPin, setPlacingPin] = useState(false)
  const onPhotos = draft.step === 'photos'

  function backToFacts(): void {
    setPlacingPin(false)
    dispatch(stepShown({ slot, step: 'facts' }))
  }

  function placePin(): void {
    Keyboard.dismiss()
    setPlacingPin(true)
  }

  function keepPin({ lat, lng }: Point): void {
    dispatch(formChanged({ slot, change: { pin: { lat, lng } } }))
    backToFacts()
  }

  const { cancel, leave, question } = useEditorExit(
    open,
    placingPin || onPhotos ? backToFacts : undefined
  )
  const submission = useSubmitDraft(open, leave)
  const stepProps = { ...open, title, submission, onCancel: cancel }
  return (
    <View className="flex-1">
      {/* The form stays under the map, so that it keeps its scroll position. */}
      <View
        collapsable={false}
        aria-hidden={placingPin}
        className={`flex-1 ${placingPin ? 'web:invisible' : ''}`}>
        {onPhotos ? (
          <PhotosStep {...stepProps} onBack={backToFacts} />
        ) : (
          <FactsStep {...stepProps} onPlacePin={placePin} />
        )}
      </View>
      {placingPin && (
        <View className="absolute inset-0">
          <PinStep pin={draft.form.pin} onBack={backToFacts} onConfirm={keepPin} />
        </View>
      )}
      <LeaveSheet {...question} isNew={slot === NEW_LISTING} />
    </View>
  )
}
