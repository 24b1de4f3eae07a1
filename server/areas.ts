import { accountArea } from '@/server/account/area'
import type { Area } from '@/server/area'
import { authArea } from '@/server/auth/area'
import { browseArea } from '@/server/browse/area'
import { chatArea } from '@/server/chat/area'
import { detailArea } from '@/server/detail/area'
import { flatmatesArea } from '@/server/flatmates/area'
import { geoArea } from '@/server/geo/area'
import { groupsArea } from '@/server/groups/area'
import { linksArea } from '@/server/links/area'
import { listingsArea } from '@/server/listings/area'
import { matchingArea } from '@/server/matching/area'
import { photosArea } from '@/server/photos/area'
import { pushArea } from '@/server/push/area'
import { savedArea } from '@/server/saved/area'
import { trustArea } from '@/server/trust/area'

export const AREAS: Area[] = [
  authArea,
  accountArea,
  geoArea,
  browseArea,
  detailArea,
  listingsArea,
  photosArea,
  savedArea,
  linksArea,
  matchingArea,
  chatArea,
  flatmatesArea,
  groupsArea,
  trustArea,
  pushArea
]
