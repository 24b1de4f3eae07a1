import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'

type Action = ComponentProps<typeof ActionButton>
type Props = { problem?: string; advice?: string; secondary: Action; primary: Action }

export function EditorFooter({ problem, advice, secondary, primary }: Props): ReactNode {
  return (
    <>
      {problem && (
        <Banner tone="danger" icon="alert-circle-outline" title={problem} message={advice} />
      )}
      <View className="flex-row flex-wrap-reverse gap-x-3 gap-y-2">
        <ActionButton variant="secondary" className="min-w-24 grow" {...secondary} />
        <ActionButton className="min-w-36 max-w-full grow-[2]" {...primary} />
      </View>
    </>
  )
}
