import type { ReactNode } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { useOperatorContact } from '@/hooks/account/useOperatorContact'

export function ContactRow(): ReactNode {
  const contact = useOperatorContact()
  if (!contact) return null
  return (
    <ListRow
      icon="mail-outline"
      label="Contact us"
      detail={contact.address}
      onPress={contact.open}
    />
  )
}
