import type { ReactNode } from 'react'
import { Switch } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { COLOURS, type IconName } from '@/constants/theme'

type Props = {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  detail?: string
  icon?: IconName
  disabled?: boolean
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          thumbColor={COLOURS.white}
          trackColor={{ true: COLOURS.ink, false: COLOURS.line }}
          ios_backgroundColor={COLOURS.line}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  )
}
