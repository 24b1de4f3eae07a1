import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Field } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { ROLE_LABELS } from '@/constants/labels'
import { COLOURS } from '@/constants/theme'
import { type Role, ROLES } from '@/domain/vocabulary'

const QUESTION = 'What brings you to Kholi?'
const ANSWERS: Record<Role, string> = {
  seeker: 'I need a place or a flatmate',
  owner: 'I have a place to let',
  broker: 'I am a broker'
}

type Props = { value: Role; onChange: (role: Role) => void }

export function RoleChoice({ value, onChange }: Props): ReactNode {
  return (
    <Field label={QUESTION} hint="Whichever you choose, you can both search and list.">
      <View role="radiogroup" aria-label={QUESTION} className="gap-2">
        {ROLES.map((role) => {
          const chosen = role === value
          const color = chosen ? COLOURS.white : COLOURS.ink
          return (
            <Pressable
              key={role}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(role)}
              className={`min-h-14 flex-row items-center gap-3 rounded-2xl border border-ink px-4 py-2 active:opacity-70 ${chosen ? 'bg-ink' : 'bg-white'}`}>
              <Icon name={ROLE_LABELS[role].icon} size={22} color={color} />
              <Text style={{ color }} className="flex-1 text-base font-semibold">
                {ANSWERS[role]}
              </Text>
              {chosen && <Icon name="checkmark" color={color} />}
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}
