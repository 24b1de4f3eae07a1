import type { IconName } from '@/constants/theme'
import { CLOSED_REPORT_DAYS } from '@/domain/contracts/trust'
import { LIMITS } from '@/domain/limits'

export type Statement = { icon: IconName; title: string; text: string }

export const HOUSE_RULES: Statement[] = [
  {
    icon: 'person-outline',
    title: 'Be yourself',
    text: `Use your own name and number. You must be ${LIMITS.minimumAge} or older.`
  },
  {
    icon: 'home-outline',
    title: 'List only real places',
    text: 'List a place that you may let, with its own photos, its true rent and its true location. Mark it let when it goes.'
  },
  {
    icon: 'briefcase-outline',
    title: 'Brokers say so',
    text: 'If you charge brokerage, choose the Broker role and state your fee on the listing.'
  },
  {
    icon: 'cash-outline',
    title: 'No money before a visit',
    text: 'Never ask for a token, a gate pass fee or an OTP. Kholi is free and never asks you to pay.'
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Be respectful',
    text: 'No threats, hate, sexual messages or spam. When someone says no, stop.'
  },
  {
    icon: 'lock-closed-outline',
    title: 'Keep numbers private',
    text: 'A number or address that you get in a chat is for that conversation. Do not pass it on.'
  }
]

export const WHO_SEES_WHAT: Statement[] = [
  {
    icon: 'call-outline',
    title: 'Your phone number',
    text: 'It is never on a listing or a profile. People in a chat see it once you share it, or once everyone there has written.'
  },
  {
    icon: 'person-outline',
    title: 'Your name',
    text: 'Until you write or share your number, owners see only your initial, and flatmates only your first name. Anyone who opens a chat about your listing sees your full name.'
  },
  {
    icon: 'calendar-outline',
    title: 'Your date of birth and gender',
    text: 'No other user sees the date. If you look for flatmates, your matches and groups see your age and gender.'
  },
  {
    icon: 'search-outline',
    title: 'Your search',
    text: 'Owners whose places match see its budget and move-in date. If you look for flatmates, your matches also see your areas, food preference and note.'
  },
  {
    icon: 'location-outline',
    title: 'Your listings',
    text: 'The map shows a point up to 200 m from the real one, until numbers are exchanged in a chat. Location data is removed from photos.'
  },
  {
    icon: 'chatbubble-outline',
    title: 'Your messages',
    text: 'They are stored on Kholi’s server and are not end-to-end encrypted. If someone reports you from a chat, a moderator reads your recent messages there.'
  },
  {
    icon: 'eye-off-outline',
    title: 'What no other user sees',
    text: 'Your workplace, saved places, area requests, reports and list of blocked people, and the token that brings notifications to your phone.'
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    text: 'If the app fails, it may tell Sentry where in the code, and on which phone model. No name, number, location or message goes with it.'
  }
]

export const CREDITS: Statement[] = [
  {
    icon: 'map-outline',
    title: 'Maps and places',
    text: 'The map is Google’s. Places were checked against data © OpenStreetMap contributors (ODbL) and PMPML bus stops from Vonter’s transitrouter (MIT).'
  },
  {
    icon: 'shapes-outline',
    title: 'Area outlines',
    text: 'They are approximate and model-drawn, and were checked against DataMeet’s boundaries (ODbL, CC BY-SA 2.5 India) and answerquest’s Pune watershed map (MIT).'
  }
]

export const DELETED_WITH_ACCOUNT: Statement[] = [
  {
    icon: 'person-outline',
    title: 'Your profile and number',
    text: 'Your number disappears from every chat, and you are signed out on every phone.'
  },
  {
    icon: 'home-outline',
    title: 'Your listings and search',
    text: 'With their photos and matches, your saved places, area requests, invites and places in groups.'
  }
]

export const KEPT_AFTER_DELETION: Statement[] = [
  {
    icon: 'chatbubble-outline',
    title: 'Messages that you sent',
    text: 'The people who got them keep them, from “Deleted user”.'
  },
  {
    icon: 'flag-outline',
    title: 'Reports',
    text: `A report about you keeps its copy of what was reported, until ${CLOSED_REPORT_DAYS} days after it is closed. Reports that you made stay without your name.`
  },
  {
    icon: 'ban-outline',
    title: 'Blocks and suspensions',
    text: 'A scrambled form of your number keeps these in force if you join again. Whoever blocked you keeps the name they knew you by.'
  }
]
