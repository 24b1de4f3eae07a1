import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Field } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { REPORT_REASON_LABELS } from '@/constants/labels'
import { COLOURS } from '@/constants/theme'
import type { ReportForm } from '@/domain/contracts/trust'
import { REPORT_REASONS, type ReportReason } from '@/domain/vocabulary'

const QUESTION = 'What is wrong?'
const REASONS = {
  listing: REPORT_REASONS,
  user: ['abuse', 'fraud', 'undeclared-broker', 'other']
} as const

type Props = {
  about: ReportForm['targetType']
  value?: ReportReason
  onChange: (reason: ReportReason) => void
}

export function ReasonList({ about, value, onChange }: Props): ReactNode {
  return (
    <Field label={QUESTION}>
      <View role="radiogroup" aria-label={QUESTION}>
        {REASONS[about].map((reason) => {
          const { label, icon } = REPORT_REASON_LABELS[reason]
          const chosen = reason === value
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(reason)}
              className="min-h-12 flex-row items-center gap-3 border-b border-gray-200 py-2 active:opacity-60">
              <Icon name={icon} size={22} />
              <Text className="flex-1 text-lg text-gray-800">{label}</Text>
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={chosen ? COLOURS.ink : COLOURS.placeholder}
              />
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}
