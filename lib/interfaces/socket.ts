export type OpenSocket = (token: string) => { close: () => void }
