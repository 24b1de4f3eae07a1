/** Every socket of one person, on any server. */
export const userRoom = (userId: string): string => `user:${userId}`

export const sessionRoom = (sessionHash: string): string => `session:${sessionHash}`
