import type { ReactNode } from 'react'

import type { NavigationAction } from '@react-navigation/native'

import { Page } from '@/components/common/Page'
import { EditorFooter } from '@/components/editor/EditorFooter'
import { PhotoGrid } from '@/components/editor/PhotoGrid'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { usePhotosStep } from '@/hooks/listings/usePhotosStep'
import { useSubmitDraft } from '@/hooks/listings/useSubmitDraft'
import { useOnline } from '@/hooks/useOnline'

type Props = OpenDraft & {
  title: string
  onBack: () => void
  onCancel: () => void
  onLeave: (by: NavigationAction) => void
}

export function PhotosStep({ title, onBack, onCancel, onLeave, ...open }: Props): ReactNode {
  const { photos, publishes } = open.draft
  const { submit, stop, problem } = useSubmitDraft(open, onLeave)
  const grid = usePhotosStep(open)
  const online = useOnline()
  const working = photos.some(({ state }) => state === 'preparing' || state === 'sending')
  const [label, doing] = publishes ? ['Publish', 'Publishing'] : ['Save', 'Saving']
  return (
    <Page
      scroll
      title={title}
      subtitle="Step 2 of 2 · Photos"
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
    </Page>
  )
}
