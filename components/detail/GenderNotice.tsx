import type { ReactNode } from 'react'

import { Banner } from '@/components/common/Banner'
import type { Gender, GenderPreference } from '@/domain/vocabulary'

const NOTICES = {
  female: { excludedGender: 'male', message: 'This place takes only women.' },
  male: { excludedGender: 'female', message: 'This place takes only men.' }
}

type Props = { listingGender: GenderPreference; viewerGender: Gender | null }

/** Warns a viewer whose stated gender the listing excludes. */
export function GenderNotice({ listingGender, viewerGender }: Props): ReactNode {
  if (listingGender === 'any') return null
  const { excludedGender, message } = NOTICES[listingGender]
  if (viewerGender !== excludedGender) return null
  return <Banner tone="warning" icon="alert-circle-outline" message={message} />
}
