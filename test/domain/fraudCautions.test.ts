import { expect, test } from 'vitest'

import { cautionFor } from '@/domain/fraudCautions'

/** Sample messages, model-written and model-labelled. */
const SAMPLES = {
  otp: [
    'Please share the OTP you just received',
    'I sent a 6 digit code to your phone, tell me that',
    'aapke phone pe ek otp aaya hoga wo batao',
    'O.T.P. bhejo jaldi',
    'आपके मोबाइल पर ओटीपी आया है, बता दीजिए',
    'तुम्हाला आलेला कोड सांगा',
    'otp aala ka? sanga lavkar'
  ],
  qr: [
    'Scan this QR code to receive the deposit',
    'ye qr scan karo paisa aa jayega',
    'हा क्यूआर कोड स्कॅन करा',
    'मैं QR भेज रहा हूँ, स्कैन कर लीजिए',
    'Pay Rs.10 on this QR to verify'
  ],
  'visit-fee': [
    'You need a visiting pass, it is ₹2,500 and fully refundable',
    'Site visit charges 499/-',
    'gate pass ke liye 1500 lagega',
    'flat dekhne ka charge 500 hai',
    'विज़िटिंग पास के लिए २००० रुपये भेजो',
    'गेट पाससाठी 1000 रुपये भरावे लागतील'
  ],
  advance: [
    'Please pay 5000 token before the visit',
    'Transfer the advance, then I will share the address',
    'I can show the flat only after payment',
    'I am in the army and posted at Jammu. Send the deposit and I will courier the keys',
    'pehle token bhejo phir flat dikhaunga',
    'room dekhne se pehle 2000 dena padega',
    'फ्लैट देखने से पहले एडवांस देना होगा',
    'आधी पैसे पाठवा मग फ्लॅट दाखवतो',
    'flat baghnyaadhi token dyava lagel',
    'Deposit first, visit later',
    'Send 1000 advance to block the room, visit later',
    'room baghaychi asel tar adhi 1000 rs gpay kara',
    'Many people are asking, send token now'
  ],
  none: [
    'Rent is 12,000 and the deposit is 24,000',
    'Deposit is two months, rent to be paid in advance by the 5th',
    'You can pay the deposit after you visit and like the flat',
    'Please call before you visit. Rent is 9000',
    'There is no visiting fee',
    'I liked the flat. Shall I send the token now?',
    'Never share your OTP with anyone',
    'Tell the OTP to the guard at the gate',
    'You can pay rent by QR every month',
    'Send a scan copy of your Aadhaar',
    'Pin code is 411057, tell me when you get there',
    'pehle flat dekh lo, phir token dena',
    'rent 8000 hai, deposit 16000 dena hoga',
    'किराया 10000 है और डिपॉज़िट 20000',
    'भाडे १२००० आणि डिपॉझिट दोन महिन्यांचे आहे, बघायला या',
    'I will not pay anything before seeing the room',
    'The deposit must be paid before moving in'
  ]
}

test.each(Object.entries(SAMPLES))('caution: %s', (caution, messages) => {
  const judged = messages.map((text) => [text, cautionFor(text) ?? 'none'])
  expect(judged.filter(([, found]) => found !== caution)).toEqual([])
})
