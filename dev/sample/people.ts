import { user } from '@/db/schema/user'
import { type Dice, diceFor } from '@/dev/sample/dice'
import type { TestLogin } from '@/dev/testLogins'
import { dayInPune, shiftDay } from '@/domain/calendar'
import type { Locality, Role } from '@/domain/vocabulary'
import { keyedHash, tokenHash } from '@/server/auth/hashes'
import { type Actor, openSession } from '@/server/auth/sessions'
import type { Context } from '@/server/context'

const FIRST_NAMES = {
  female: `Aditi Ananya Divya Farah Gauri Harleen Isha Janhavi Kavya Lakshmi Madhuri Meera Neha
    Pooja Priya Rhea Rutuja Sana Sayali Shreya Sneha Tanvi Vaishali Zoya`.split(/\s+/),
  male: `Aditya Akash Arjun Chinmay Deepak Farhan Ganesh Gurpreet Harsh Imran Joel Karthik Mahesh
    Nikhil Pranav Rahul Rohan Sachin Sameer Siddharth Suresh Tejas Varun Yash`.split(/\s+/)
}

type Sketch = {
  role: Role
  locality: Locality
  gender?: keyof typeof FIRST_NAMES
  name?: string
}
export type Cast = (sketch: Sketch) => Promise<Actor>

export async function addPerson({ db, settings, now }: Context, person: TestLogin): Promise<Actor> {
  const phoneHash = keyedHash(settings, person.phone)
  const createdAt = new Date(shiftDay(dayInPune(now()), -diceFor(person.phone).whole(45, 400)))
  const [{ id }] = await db
    .insert(user)
    .values({ ...person, phoneHash, createdAt, lastActiveAt: now() })
    .returning({ id: user.id })
  return { id, role: person.role, sessionHash: tokenHash(await openSession(db, id, now())) }
}

/** Gives the function that adds the next member of the Sample family. */
export function castFor(context: Context, dice: Dice): Cast {
  let lastNumber = 90000_10000
  return ({ role, locality, gender = dice.pick(['female', 'male']), name }) => {
    const age = role === 'seeker' ? dice.between(21, 33) : dice.between(32, 68)
    return addPerson(context, {
      phone: `+91${++lastNumber}`,
      name: `${name ?? dice.pick(FIRST_NAMES[gender])} Sample`,
      dob: shiftDay(dayInPune(context.now()), -Math.round(age * 365)),
      role,
      gender,
      locality
    })
  }
}
