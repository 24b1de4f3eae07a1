import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Sheet } from '@/components/common/Sheet'
import type { Question } from '@/utils/question'

type Props = Question & { onAnswer: (yes: boolean) => void }

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onAnswer
}: Props): ReactNode {
  return (
    <Sheet
      visible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <ActionButton
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <ActionButton variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
        </>
      }>
      <Text className="text-base text-gray-700">{message}</Text>
    </Sheet>
  )
}
