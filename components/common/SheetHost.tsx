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

type Place = (id: string, sheet: ReactNode) => void

const PlaceContext = createContext<Place | null>(null)

/**
 * Draws open sheets over the app, the newest on top. They are not native modals, because iOS
 * drops a modal that opens while another is showing or closing, and a modal would cover toasts.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<[string, ReactNode][]>([])
  const place = useCallback<Place>(
    (id, sheet) =>
      setSheets((open) => [...new Map(open).set(id, sheet)].filter(([, node]) => node)),
    []
  )
  return (
    <PlaceContext value={place}>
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
    </PlaceContext>
  )
}

export function OverTheApp({ children }: { children: ReactNode }): null {
  const place = use(PlaceContext)!
  const id = useId()
  useLayoutEffect(() => place(id, children), [place, id, children])
  useLayoutEffect(() => () => place(id, null), [place, id])
  return null
}
