import { registerRootComponent } from 'expo'

import { createApp } from '@/app/createApp'
import { deviceServices } from '@/lib/deviceServices'

registerRootComponent(createApp(deviceServices()))
