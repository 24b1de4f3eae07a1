import { useRef, useState } from 'react'

import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove
} from '@react-navigation/native'

import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useAppDispatch } from '@/hooks/useStore'
import { discardDraft } from '@/store/listings/draftLife'
import { toast } from '@/utils/toast'

type EditorExit = {
  cancel: () => void
  /** Leaves without asking. */
  leave: (by: NavigationAction) => void
  question: { visible: boolean; onKeep: () => void; onDiscard: () => void; onClose: () => void }
}

/** Guards the way out. The system's Back calls `stepBack` where there is one, and else cancels. */
export function useEditorExit({ slot, draft }: OpenDraft, stepBack?: () => void): EditorExit {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [asking, setAsking] = useState(false)
  const leaving = useRef(false)

  function leave(by: NavigationAction = CommonActions.goBack()): void {
    leaving.current = true
    // Without a target, the stack would act on a screen that a notification opened above this one.
    navigation.dispatch((state) => ({ ...by, target: state.key }))
  }

  const cancel = (): void => (draft.changed ? setAsking(true) : leave())

  usePreventRemove(draft.changed || Boolean(stepBack), ({ data: { action } }) => {
    const isBack = ['GO_BACK', 'POP'].includes(action.type)
    if (leaving.current || !isBack) navigation.dispatch(action)
    else (stepBack ?? cancel)()
  })

  return {
    cancel,
    leave,
    question: {
      visible: asking,
      onClose: () => setAsking(false),
      onKeep: () => leave(),
      onDiscard() {
        leave()
        dispatch(discardDraft(slot)).catch(toast.failure)
      }
    }
  }
}
