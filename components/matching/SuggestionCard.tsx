import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import type { Suggestion } from '@/domain/contracts/match'
import { counted } from '@/domain/plural'
import { changeWords } from '@/utils/matching/searchWords'

type Props = { suggestion: Suggestion; busy: boolean; onApply: () => unknown }

export function SuggestionCard({ suggestion, busy, onApply }: Props): ReactNode {
  return (
    <Banner
      icon="bulb-outline"
      title={`One change adds ${counted(suggestion.adds, 'match', 'matches')}`}>
      <ActionButton
        compact
        variant="secondary"
        label={changeWords(suggestion.change)}
        busy={busy}
        onPress={onApply}
        className="mt-1"
      />
    </Banner>
  )
}
