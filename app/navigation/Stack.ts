import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { StackParams } from '@/app/navigation/routes'

export const Stack = createNativeStackNavigator<StackParams>()
