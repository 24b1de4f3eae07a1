import type { Area } from '@/server/area'
import { removeFiles } from '@/server/photos/files'
import { photoRoutes } from '@/server/photos/routes'

export const photosArea: Area = {
  routes: photoRoutes,

  tasks: (context) => ({
    // A trigger queues this for deleted photos, whoever deleted them or their listing.
    'remove-photo-files': (payload) =>
      removeFiles(context.photos, (payload as { ids: string[] }).ids)
  })
}
