/** What the confirm sheet asks. `message` names the consequence. */
export type Question = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}
