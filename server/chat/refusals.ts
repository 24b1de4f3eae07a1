import { type ClosedReason, WHY_CLOSED } from '@/domain/contracts/chat'
import { Refusal, SIGNED_OUT } from '@/domain/errors'

export type Obstacle = ClosedReason | 'stranger' | 'signed-out'

export function refusalFor(obstacle: Obstacle): Refusal {
  if (obstacle === 'signed-out') return new Refusal('signed-out', SIGNED_OUT)
  if (obstacle === 'stranger') return new Refusal('not-found', 'This chat is not available.')
  return new Refusal(obstacle === 'blocked' ? 'blocked' : 'chat-closed', WHY_CLOSED[obstacle])
}
