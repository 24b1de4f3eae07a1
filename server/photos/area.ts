import type { Area } from '@/server/area'
import { removeFiles } from '@/server/photos/files'
import { refoldListings } from '@/server/photos/folding'
import { photoRoutes } from '@/server/photos/routes'

const idsIn = (payload: unknown): string[] => (payload as { ids: string[] }).ids

export const photosArea: Area = {
  routes: photoRoutes,

  tasks: (context) => ({
    // A trigger queues this for deleted photos, whoever deleted them or their listing.
    'remove-photo-files': (payload) => removeFiles(context.photos, idsIn(payload)),
    'refold-listings': (payload) => refoldListings(context, idsIn(payload))
  })
}
