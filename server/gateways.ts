import type { Device, PushData } from '@/domain/contracts/push'

export type PushToken = Device & { userId: string }

export interface SmsGateway {
  sendCode(phone: string, code: string): Promise<void> | void
}

export interface PushGateway {
  register(token: PushToken): Promise<void> | void
  unregister(token: PushToken): Promise<void> | void
  send(userId: string, title: string, body: string, data: PushData): Promise<void> | void
}

export type Gateways = { sms: SmsGateway; push: PushGateway }
