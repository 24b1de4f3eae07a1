import { type ReactNode, useState } from 'react'

import { useNavigation } from '@react-navigation/native'
import { useController } from 'react-hook-form'

import { LocationOffer } from '@/components/auth/LocationOffer'
import { ChooseOne } from '@/components/common/ChipFields'
import { LOCALITY_LABELS } from '@/constants/labels'
import { LOCALITY_NAMES } from '@/domain/vocabulary'
import type { OnboardingControl } from '@/hooks/session/useOnboarding'
import { useServices } from '@/hooks/useServices'

const AREAS = { ...LOCALITY_LABELS, unlisted: { label: 'Area not listed', icon: 'add' } } as const

export function YourAreaStep({ control }: { control: OnboardingControl }): ReactNode {
  const navigation = useNavigation()
  const { location } = useServices()
  const [allowed, setAllowed] = useState<boolean>()
  const { field, fieldState } = useController({ control, name: 'locality' })
  const chosen = field.value === null ? 'unlisted' : field.value

  function choose(area: keyof typeof AREAS): void {
    field.onChange(area === 'unlisted' ? null : area)
    if (area === 'unlisted') navigation.navigate('AreaRequest')
  }

  return (
    <>
      <ChooseOne
        label="Which area matters most to you?"
        options={AREAS}
        value={chosen}
        onChange={choose}
        onClear={() => choose(chosen)}
        error={fieldState.error?.message}
      />
      <LocationOffer
        allowed={allowed}
        area={LOCALITY_NAMES[field.value ?? 'hinjewadi-phase-1']}
        onAsk={() => location.ask().then(setAllowed)}
      />
    </>
  )
}
