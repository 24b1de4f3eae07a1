import type { ReactNode } from 'react'

import { useController } from 'react-hook-form'

import { BirthDateField } from '@/components/auth/BirthDateField'
import { RoleChoice } from '@/components/auth/RoleChoice'
import { ChooseOne } from '@/components/common/ChipFields'
import { TextField } from '@/components/common/TextField'
import { GENDER_LABELS } from '@/constants/labels'
import type { OnboardingControl } from '@/hooks/session/useOnboarding'

export function AboutYouStep({ control }: { control: OnboardingControl }): ReactNode {
  const name = useController({ control, name: 'name' })
  const dob = useController({ control, name: 'dob' })
  const role = useController({ control, name: 'role' })
  const gender = useController({ control, name: 'gender' })

  return (
    <>
      <TextField
        label="Name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <BirthDateField
        value={dob.field.value ?? null}
        onChange={dob.field.onChange}
        error={dob.fieldState.error?.message}
        hint="Kholi is for adults. You cannot change this later."
      />
      <RoleChoice value={role.field.value} onChange={role.field.onChange} />
      <ChooseOne
        label="Gender (optional)"
        hint="Many PGs and rooms take only women or only men. Kholi matches you with those open to you."
        options={GENDER_LABELS}
        value={gender.field.value}
        onChange={gender.field.onChange}
        onClear={() => gender.field.onChange(null)}
      />
    </>
  )
}
