export type Sharing = {
  /** Opens the share sheet. */
  shareText: (message: string) => Promise<void>
  /** Lets the person keep or send a text file. False when they back out. */
  shareFile: (file: { name: string; type: string; text: string }) => Promise<boolean>
  dial: (phone: string) => Promise<void>
  /** Hands an https: or mailto: address to the app that handles it. */
  openUrl: (url: string) => Promise<void>
  /** Opens Kholi's page in the system settings. */
  openSettings: () => Promise<void>
}
