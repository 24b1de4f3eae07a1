import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ChooseOne } from '@/components/common/ChipFields'
import { SwitchRow } from '@/components/common/SwitchRow'
import { TextField } from '@/components/common/TextField'
import { GENDER_LABELS } from '@/constants/labels'
import type { Gender } from '@/domain/vocabulary'

type Choice = { wantsFlatmate: boolean; flatmateNote: string; ownGender: Gender | null }

type Props = {
  value: Choice
  onChange: (change: Partial<Choice>) => void
  /** For someone whose profile states no gender. */
  asksGender: boolean
  errors?: Partial<Record<keyof Choice, string>>
}

export function OptIn({ value, onChange, asksGender, errors }: Props): ReactNode {
  return (
    <View className="gap-5">
      <SwitchRow
        label="Look for flatmates"
        detail="Others who are looking will see your first name, age, gender, budget, move-in date, localities, food preference, your note, and flat sizes that suit you both. Never your number."
        value={value.wantsFlatmate}
        onChange={(wantsFlatmate) => onChange({ wantsFlatmate })}
      />
      {value.wantsFlatmate && asksGender && (
        <ChooseOne
          label="Your gender"
          options={GENDER_LABELS}
          value={value.ownGender}
          onChange={(ownGender) => onChange({ ownGender })}
          error={errors?.ownGender}
        />
      )}
      {value.wantsFlatmate && (
        <TextField
          label="A note about you (optional)"
          placeholder="Your work hours, your habits, what you want in a flatmate"
          multiline
          value={value.flatmateNote}
          onChangeText={(flatmateNote) => onChange({ flatmateNote })}
          error={errors?.flatmateNote}
        />
      )}
    </View>
  )
}
