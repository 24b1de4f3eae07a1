import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { DraftSummary } from '@/components/editor/DraftSummary'
import { EditorFooter } from '@/components/editor/EditorFooter'
import { PhotoGrid } from '@/components/editor/PhotoGrid'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { usePhotosStep } from '@/hooks/listings/usePhotosStep'
import type { Submission } from '@/hooks/listings/useSubmitDraft'
import { useMe } from '@/hooks/session/useMe'
import { useOnline } from '@/hooks/useOnline'
import { readForm } from '@/utils/listings/form'

type Props = OpenDraft & {
  title: string
  onBack: () => void
  onCancel: () => void
  submission: Submission
}

export function PhotosStep({ title, onBack, onCancel, submission, ...open }: Props): ReactNode {
  const { form, photos, publishes } = open.draft
  const { submit, stop, problem } = submission
  const { input } = readForm(form, useMe().role)
  const grid = usePhotosStep(open)
  const online = useOnline()
  const working = photos.some(({ state }) => state === 'preparing' || state === 'sending')
  const [label, doing] = publishes ? ['Publish', 'Publishing'] : ['Save', 'Saving']
  return (
    <Page
      scroll
      title={title}
      subtitle={publishes ? 'Step 2 of 2 · Photos' : undefined}
      onBack={onBack}
      offlineNote={`${doing} needs a connection. Your draft is kept.`}
      footer={
        <EditorFooter
          problem={problem}
          secondary={
            stop ? { label: 'Stop', onPress: stop } : { label: 'Cancel', onPress: onCancel }
          }
          primary={{
            label,
            busyLabel: `${doing}…`,
            busy: Boolean(stop),
            disabled: !stop && (!online || working),
            onPress: submit
          }}
        />
      }>
      <PhotoGrid photos={photos} locked={Boolean(stop)} {...grid} />
      {input && <DraftSummary input={input} />}
    </Page>
  )
}
