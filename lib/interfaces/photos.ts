export type PhotoPicker = {
  /** The addresses, on the device, of the photos chosen. */
  pick: (limit: number) => Promise<string[]>
}
