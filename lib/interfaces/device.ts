export type Unsubscribe = () => void

export type Network = {
  /** Tells the listener at once whether the device has a connection, and again on each change. */
  watch: (listener: (connected: boolean) => void) => Unsubscribe
}

export type Links = {
  /** Tells the listener of the link that opened the app, if one did, and of each later one. */
  watch: (listener: (url: string) => void) => Unsubscribe
}

export type Cryptography = {
  uuid: () => string
  /** In lower-case hex. */
  sha256: (text: string) => Promise<string>
}

export type Splash = { hide: () => void }
