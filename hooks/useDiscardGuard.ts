import { useRef } from 'react'

import { useNavigation, usePreventRemove } from '@react-navigation/native'

import { useConfirm } from '@/hooks/useConfirm'

/** Asks before a form with `unsaved` typing is left. Gives the way to leave once it is saved. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const saved = useRef(false)

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true
      }))
    if (mayLeave) navigation.dispatch(data.action)
  })

  return () => {
    saved.current = true
    if (navigation.isFocused()) navigation.goBack()
  }
}
