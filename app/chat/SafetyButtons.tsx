import type { ReactNode } from 'react'

import { IconButton } from '@/components/common/IconButton'
import type { ChatPerson } from '@/domain/contracts/chat'
import type { useSafety } from '@/hooks/trust/useSafety'

type Props = {
  conversationId: string
  person: ChatPerson
  safety: ReturnType<typeof useSafety>
  onChoose?: () => void
}

export function SafetyButtons({ conversationId, person, safety, onChoose }: Props): ReactNode {
  const { id: userId, name } = person
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={`Report ${name}`}
        onPress={() => {
          onChoose?.()
          safety.report({ targetType: 'user', targetId: userId, userId, name, conversationId })
        }}
      />
      {!person.blocked && (
        <IconButton
          icon="ban-outline"
          label={`Block ${name}`}
          onPress={() => {
            onChoose?.()
            void safety.block({ userId, name })
          }}
        />
      )}
    </>
  )
}
