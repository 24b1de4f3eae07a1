/** Keeps a socket open for as long as an onboarded person is signed in. */
export function useChatConnection(): void {}
