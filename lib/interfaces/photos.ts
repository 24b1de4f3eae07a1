/** The phone's photo library, and a shelf where a draft's photos outlive a restart. */
export type PhotoPicker = {
  /** The addresses of the photos chosen, which may be more than `limit`. */
  pick: (limit: number) => Promise<string[] | 'refused'>
  /** Shelves a compressed JPEG of a chosen photo. Rejects when it is not a readable picture. */
  shelve: (uri: string, name: string) => Promise<void>
  /** A shelved photo's address, which may differ after a restart. */
  locate: (name: string) => Promise<string | null>
  /** Deletes every other shelved photo. */
  keepOnly: (names: string[]) => Promise<void>
}
