import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { PinPicker } from '@/components/map/PinPicker'
import type { Point } from '@/domain/contracts/fields'
import { usePinPicker } from '@/hooks/map/usePinPicker'
import { useMe } from '@/hooks/session/useMe'

type Props = { pin: Point | null; onBack: () => void; onConfirm: (pin: Point) => void }

export function PinStep({ pin, onBack, onConfirm }: Props): ReactNode {
  return (
    <Page title="Where is the home?" onBack={onBack} offlineNote="You can still drag the map">
      <PinPicker
        {...usePinPicker()}
        initial={pin}
        around={useMe().locality}
        onConfirm={onConfirm}
      />
    </Page>
  )
}
