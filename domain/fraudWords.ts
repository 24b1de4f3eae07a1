/**
 * The words that the fraud cautions look for, as regular expressions over lower-case text without
 * punctuation. An entry has up to three lines: English, Hindi and Marathi in Latin letters, and both
 * in Devanagari.
 */
export const WORDS = {
  MONEY: [
    'money|amount|payment|deposit|token|advance|rs|rupees?|inr|\\d{2,}0|\\d+99|\\d+k',
    'pais[ae]|rupa?y?[ae]|rakk?am',
    'पैस[ेा]|रुप(?:ये|ए)|रु|रक्?क?म|टोकन|पेमेंट|(?:एडवांस|\\S*डव्हान्स)|डिप[ॉा][जझ]िट'
  ],
  TOKEN: [
    'token|upfront|(?<!(?:in|months?) )advance|(?:booking|holding|blocking|registration) (?:amount|fees?|charges?|money)',
    'bayana|bayaana',
    'टोकन|एडवांस|\\S*डव्हान्स|बयाना|आगाऊ|बुकिंग (?:अमाउंट|रक्कम|राशि)'
  ],
  FEE: ['fees?|charges?', 'shulk', 'फीस?|शुल्क|चार्ज(?:ेस)?'],
  PAY: [
    'pay|paying|paid|send|transfer|gpay|phonepe|paytm',
    'bhej\\S*|de ?do|dena|den[ei]|dijiye|da+l(?:o|do| do)|jama|bhar(?:o|na|a|av\\S*)|path[a]?v\\S*|dya|dyav\\S*|taka',
    'भेज\\S*|दो|दें|देन[ाेी]|दीजि\\S*|डाल\\S*|जमा|ट्र[ाॅ]\\S*फर|भर(?:ो|ें|ना|ा|ाव\\S*)|पाठव\\S*|द्या\\S*|टाका'
  ],
  VISIT: [
    'visit(?:s|ing|ed)?|view(?:ing)?|see(?! you)|seeing|seen|show(?:ing|n)?|inspection',
    'dekh\\S*|dikha\\S*|bagh\\S*|pah(?:a|u|ay|ny|il)\\S*|dakha?v\\S*',
    '(?:वि|व्हि)[जझ]िट\\S*|देख\\S*|दिखा\\S*|बघ\\S*|पाह\\S*|पहा\\S*|दाखव\\S*'
  ],
  COME: ['come|coming', 'a+ne|yenya\\S*', 'आने|येण्या\\S*'],
  ADDRESS: ['address|location', 'patta', 'पता|पत्ता|लोकेशन|एड्रेस'],
  PASS: [
    '(?:visit|visiting|visitors?|entry|gate) ?(?:pass|slip|permit)|(?:visiting|visitors?|entry) (?:card|id)',
    '(?:(?:वि|व्हि)[जझ]िट\\S*|गेट|एंट्री|एन्ट्री) ?(?:पास|कार्ड)\\S*'
  ],
  BEFORE: ['se pa?e?he?le|ke pa?e?he?le|\\S*ya a+dhi', '(?:से|के) पहले|\\S*्या (?:आधी|अगोदर)'],
  BEFORE_SEEING: [
    'bina dekhe|(?:bagh|pah|yen)\\S*(?:dhi|purvi|agodar)|(?:bagh|pah)\\S*ya (?:a+dhi|purvi|agodar)',
    'बिना देखे|(?:बघ|पाह|येण)\\S*्या ?(?:आधी|पूर्वी|अगोदर)'
  ],
  THEN: [
    'then|after that|afterwards|so that',
    'ph?ir|fir|tab|tabhi|uske ba+d|mag|magach|tarach|nantar',
    'फिर|तब|तभी|उसके बाद|मगच?|तरच|(?:त्या)?नंतरच?'
  ],
  AFTER: ['ke ba+d|\\S*nantar\\S*|\\S+lyava?r\\S*', 'के बाद|\\S*नंतरच?|\\S+ल्यावरच?'],
  WITHOUT: ['bina|\\S*shivay', 'बिना|\\S*शिवाय'],
  NOW: [
    'now|immediately|urgently|asap|right away|(?<!the )first(?! (?:of|week|month))',
    'abhi|turant|jaldi|pa?e?he?le|a+tta|lagech|a+dhi',
    'अभी|तुरंत|जल्दी|पहले|आत्?ताच?|लगेच|आधी'
  ],
  LIKED: [
    'if you like|liked|as (?:agreed|discussed)',
    'pasand|a+va?d[al]\\S*|(?:bagh|pah)\\S*(?:lyava?r|nantar)',
    'पसंद|आवड\\S*|(?:बघ|पाह)\\S*(?:ल्यावर|नंतर)च?'
  ],
  /** The owner who can never meet you. */
  AWAY: [
    '(?<!was in (?:the )?)army|cisf|crpf|bsf|posted (?:in|at)|courier(?:ed)?|(?:cant|cannot) (?:show|meet)|(?:caretaker|agent) will (?:hand|give|bring)',
    'fauj\\S*',
    'आर्मी\\S*|फौज\\S*|सेना|सैन्यात|क[ुू]रि[यअ]र\\S*'
  ],
  OTP: [
    'otp|o t p|one time (?:password|code|pin)|(?:verification|sms|digit) (?:code|pin)|(?:6|six|4|four) digits? (?:number|no)|(?:upi|atm) pin|cvv',
    'ओ ?टी ?पी|अंकी कोड|अंकों का कोड'
  ],
  CODE: ['(?<!(?:pin|ifsc|dress) )code|(?:number|digits) (?:that|which|in the)', '(?<!पिन )कोड'],
  ARRIVED: [
    'receive|received|get|got|came|sent|sms',
    'a+ya|a+yega|gaya|a+la|yeil',
    'आया|आएगा|आयेगा|गया|आला|आलेला|येईल'
  ],
  TELL: [
    'share|send|tell|give|forward|read|provide|confirm|type|let me know',
    'bata\\S*|bta\\S*|bhej\\S*|bol\\S*|de ?do|dena|dijiye|sa+ng\\S*|patha?v\\S*|dya',
    'बता\\S*|भेज\\S*|बोल\\S*|दो|दें|दीजि\\S*|श[ेॆ][यअ]र|सांग\\S*|पाठव\\S*|द्या'
  ],
  ASKING: [
    'whats|what is|i need|please|pls|plz',
    'kya (?:hai|a+ya)|chahiye|kay a+\\S+',
    'क्या (?:है|आया)|चाहिए|काय आ\\S+'
  ],
  QR: ['qr|q r|qrcode|bar ?code|scanner', 'क्य[ूु] ?आर|बारकोड|स्क[ैॅे]नर\\S*'],
  SCAN: ['scan|scanning|scann', 'स्क[ैॅे]न'],
  THIS: ['this|sending|sent', 'ye|yeh|iss?|ha|hya|ya', 'ये|यह|इस|हा|ह्या|या'],
  /** Many societies let a visitor in by a code. */
  GUARD: [
    'guard|watchman|security(?! (?:code|deposit|reasons?|purposes?))|mygate|at the gate',
    'gate (?:pe|par|var)',
    'गार्ड\\S*|वॉचम\\S*|गेट ?(?:पर|वर)'
  ],
  HOUSEHOLD: ['wi ?fi|door|lock|lockbox|delivery|menu|directions', 'वा[ईय] ?फा[ईय]\\S*'],
  MONTHLY: ['monthly|(?:every|each) month', 'har mahine|dar mahin\\S*', 'हर महीने|दर ?मह\\S*'],
  PAPERS: ['copy|documents?|aa?dhaa?r|receipt|bill', 'आधार|बिल'],
  OF: ['ki|ka|ke', 'chi|che', 'की|का|के'],
  FOR: ['ke liye|sathi', 'के लि(?:ए|ये)|साठी'],
  FREE: ['free', 'muft|mofat|fukat', 'फ्री|मुफ्त|मोफत|फुकट'],
  DONT: [
    'never|dont(?! worry)|do not(?! worry)|wont|will not|not going to',
    'mat|nak[ao]',
    'मत|न|नक[ाो]'
  ],
  NOT: ['not', 'nahi+n?|nhi|nai', 'नहीं?|नाहीत?']
}
