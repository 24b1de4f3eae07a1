import type { Onboarding } from '@/domain/contracts/account'

export type TestLogin = Onboarding & { phone: string }

/** Sample people that the preview signs in as with one tap, through the real sign-in. */
export const TEST_LOGINS: TestLogin[] = [
  {
    phone: '+919000000001',
    name: 'Asha Sample',
    dob: '1999-08-14',
    role: 'seeker',
    gender: 'female',
    locality: 'wakad'
  },
  {
    phone: '+919000000002',
    name: 'Omkar Sample',
    dob: '1971-02-03',
    role: 'owner',
    gender: 'male',
    locality: 'wakad'
  },
  {
    phone: '+919000000003',
    name: 'Bhavna Sample',
    dob: '1986-11-27',
    role: 'broker',
    gender: 'female',
    locality: 'baner'
  }
]
