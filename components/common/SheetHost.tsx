import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState
} from 'react'
import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

type SetSheet = (id: string, sheet: ReactNode) => void

const SetSheetContext = createContext<SetSheet | null>(null)

/**
 * Draws open sheets over the app, the newest on top. They are not native modals, because iOS
 * drops a modal that opens while another is showing or closing, and a modal would cover toasts.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<[string, ReactNode][]>([])
  const setSheet = useCallback<SetSheet>(
    (id, sheet) =>
      setSheets((open) => [...new Map(open).set(id, sheet)].filter(([, node]) => node)),
    []
  )
  return (
    <SetSheetContext value={setSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <View
          key={id}
          aria-hidden={index < sheets.length - 1}
          className="absolute inset-0 overflow-hidden">
          {sheet}
        </View>
      ))}
    </SetSheetContext>
  )
}

/**
 * A portal into `SheetHost`, mounted only while its screen is focused. New `children` arrive one
 * commit late, which makes a controlled native input revert each edit. Keep an input's state in a
 * component inside the portal.
 */
export function OverTheApp({ children }: { children: ReactNode }): null {
  const setSheet = use(SetSheetContext)!
  const id = useId()
  const sheet = useIsFocused() ? children : null
  useLayoutEffect(() => setSheet(id, sheet), [setSheet, id, sheet])
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id])
  return null
}
