import type { ReactNode } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { COLOURS } from '@/constants/theme'

type Props = { saved: boolean; onToggle: () => void; floating?: boolean }

export function SaveHeart({ saved, onToggle, floating = false }: Props): ReactNode {
  return (
    <IconButton
      variant={floating ? 'floating' : 'plain'}
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? COLOURS.danger : COLOURS.ink}
      label={saved ? 'Remove from saved' : 'Save'}
      onPress={onToggle}
    />
  )
}
