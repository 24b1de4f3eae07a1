import { createSlice } from '@reduxjs/toolkit'

import type { Persistence } from '@/store/persistence'

type ChatsState = object

const initialState: ChatsState = {}

export const chatsSlice = createSlice({ name: 'chats', initialState, reducers: {} })

export const chatsPersistence: Persistence<ChatsState> = { version: 1 }
