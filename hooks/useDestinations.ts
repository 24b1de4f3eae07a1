import { useEffect } from 'react'

import { type NavigationState, StackActions, useNavigation } from '@react-navigation/native'
import { shallowEqual } from 'react-redux'

import { useServices } from '@/hooks/useServices'
import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { destinationHeld, destinationReached } from '@/store/destination'
import { type Destination, destinationOfLink } from '@/utils/destinations'

export function isShowing(
  stack: NavigationState | undefined,
  { name, params }: Destination
): boolean {
  const top = stack?.routes[stack.index]
  return top?.name === name && name !== 'Home' && shallowEqual(top.params, params)
}

/** Holds each link that opens the app, whether or not anyone is signed in. */
export function useHoldLinks(): void {
  const { links } = useServices()
  const dispatch = useAppDispatch()
  useEffect(
    () =>
      links.watch((url) => {
        const destination = destinationOfLink(url)
        if (destination) dispatch(destinationHeld(destination))
      }),
    [links, dispatch]
  )
}

/**
 * Opens what is held, once, on top of Home. Call it above the navigator: a screen's first effect
 * runs before the navigator has stored its first state, which would overwrite the push.
 */
export function useOpenHeldDestination(): void {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const held = useAppSelector(({ destination }) => destination.held)

  useEffect(() => {
    if (!held) return
    dispatch(destinationReached())
    if (isShowing(navigation.getState(), held)) return
    const go = held.name === 'Home' ? StackActions.popTo : StackActions.push
    // React Navigation marks the params that it has used, and the store's are frozen.
    navigation.dispatch(go(held.name, { ...held.params }))
  }, [held, navigation, dispatch])
}
