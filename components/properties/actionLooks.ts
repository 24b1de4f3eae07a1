import type { IconName } from '@/constants/theme'
import type { ListingAction } from '@/domain/listingStates'

export const ACTION_LOOKS: Record<
  ListingAction,
  { label: string; icon: IconName; ground: string }
> = {
  publish: { label: 'Review and publish', icon: 'arrow-up-circle-outline', ground: 'bg-green-700' },
  confirm: { label: 'Still available', icon: 'checkmark-circle-outline', ground: 'bg-green-700' },
  resume: { label: 'Resume', icon: 'play-outline', ground: 'bg-green-700' },
  relist: { label: 'List again', icon: 'copy-outline', ground: 'bg-ink' },
  edit: { label: 'Edit', icon: 'create-outline', ground: 'bg-ink' },
  pause: { label: 'Pause', icon: 'pause-outline', ground: 'bg-ink' },
  markLet: { label: 'Mark let', icon: 'key-outline', ground: 'bg-ink' },
  delete: { label: 'Delete', icon: 'trash-outline', ground: 'bg-red-700' }
}
