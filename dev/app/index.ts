import { registerRootComponent } from 'expo'

import { Preview } from '@/dev/app/Preview'

registerRootComponent(Preview)
