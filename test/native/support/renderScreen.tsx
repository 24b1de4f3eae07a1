import { View } from 'react-native'

import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { renderAsync } from '@testing-library/react-native'

import { ConfirmProvider } from '@/app/ConfirmProvider'
import { Providers } from '@/app/Providers'
import { MeContext } from '@/hooks/session/useMe'
import { useConnectivity } from '@/hooks/useConnectivity'
import { useAppSelector } from '@/hooks/useStore'
import { sessionOpened } from '@/store/session/slice'
import { createAppStore } from '@/store/store'
import { ME, testServices } from '@/test/support/appServices'

const Stack = createNativeStackNavigator()
const Beneath = () => <View testID="beneath" />

/** Pick a date with `fireEvent(screen.getByLabelText(label), 'change', '2027-06-01')`. */
export const DateInput = ({ label, onChange }) => (
  <View accessible aria-label={label} {...{ onChange }} />
)

function SignedIn({ children }) {
  useConnectivity()
  const me = useAppSelector(({ session }) => session.me)
  return me && <MeContext value={me}>{children}</MeContext>
}

/**
 * One screen, for a signed-in person, over `testServices`. `navigations` lists each `{name, params}`
 * that it asks for, and once it has gone back the test id `beneath` shows.
 */
export async function renderScreen(
  Screen,
  { params = undefined, replies = {}, services = {} as any, me = {}, actions = [] } = {}
) {
  const phone = testServices(replies, { ...services, views: { DateInput, ...services.views } })
  const store = createAppStore(phone.services)
  const profile = { ...ME, ...me }
  const navigations = []
  store.dispatch(
    sessionOpened({ stage: 'member', token: 'a-token', userId: profile.id, me: profile })
  )
  for (const action of actions) store.dispatch(action)

  await renderAsync(
    <Providers services={phone.services} store={store}>
      <SignedIn>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Beneath' }, { name: 'Tested', params }] }}
          onUnhandledAction={({ payload }: any) =>
            navigations.push({ name: payload?.name, params: payload?.params })
          }>
          <ConfirmProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Beneath" component={Beneath} />
              <Stack.Screen name="Tested" component={Screen} />
            </Stack.Navigator>
          </ConfirmProvider>
        </NavigationContainer>
      </SignedIn>
    </Providers>
  )
  return { ...phone, store, navigations }
}
