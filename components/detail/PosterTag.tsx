import type { ReactNode } from 'react'

import { Tag } from '@/components/common/Tag'
import { ROLE_LABELS } from '@/constants/labels'

export function PosterTag({ isBroker }: { isBroker: boolean }): ReactNode {
  return isBroker ? <Tag {...ROLE_LABELS.broker} /> : <Tag {...ROLE_LABELS.owner} tone="success" />
}
