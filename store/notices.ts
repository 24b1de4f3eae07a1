import { createAction } from '@reduxjs/toolkit'

import type { Notice } from '@/domain/contracts/push'

/** The open app heard a push over its socket. */
export const noticeReceived = createAction<Notice>('notice/received')
