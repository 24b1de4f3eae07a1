import { StyleSheet } from 'react-native'

/** For a row of floating controls: touches between them reach the map. */
export const { OVER_MAP } = StyleSheet.create({ OVER_MAP: { pointerEvents: 'box-none' } })
