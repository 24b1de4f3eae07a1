/** A list as a screen shows it. `items` is undefined until there is something to show. */
export type Paged<Item> = {
  items: Item[] | undefined
  error?: unknown
  refresh: () => unknown
  loadMore?: () => void
  loadingMore?: boolean
}
