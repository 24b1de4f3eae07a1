import type { ReactNode } from 'react'

import { Tag } from '@/components/common/Tag'

type Props = { score: number }

export function ScoreTag({ score }: Props): ReactNode {
  return <Tag icon="sparkles" label={`${score}% match`} />
}
