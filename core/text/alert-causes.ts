import { defineText } from './define-text.ts';

/** `confirm` agrees with the report, and `deny` raises a dispute. */
export const alertCausesText = defineText({
  en: {
    'new-enquiry': {
      title: 'A lender checked your report',
      message: 'Lenders do this when someone asks for a loan or card in your name.',
      confirm: 'This was me',
      deny: 'Not me',
    },
    'new-account': {
      title: 'A new account is in your name',
      message: 'If you did not open it or agree to it, someone may be using your identity.',
      confirm: 'This was me',
      deny: 'Not me',
    },
    'new-address': {
      title: 'A new address is on your report',
      message: 'An address that you do not know can mean that someone applied as you.',
      confirm: 'This is my address',
      deny: 'Not my address',
    },
    'new-phone': {
      title: 'A new phone number is on your report',
      message: 'A number that you do not know can mean that someone applied as you.',
      confirm: 'This is my number',
      deny: 'Not my number',
    },
    'newly-late': {
      title: 'A payment was reported late',
      message: 'This lowers your score. If it is right, pay what is overdue as soon as you can.',
      confirm: 'It was late',
      deny: 'I paid on time',
    },
    'closure-mismatch': {
      title: 'A loan you closed is not shown as closed',
      message: 'Other lenders will think that you have not repaid it in full.',
      confirm: 'The report is right',
      deny: 'I did close it',
    },
    'duplicate-account': {
      title: 'An account is listed twice',
      message: 'Two entries have the same details, so your debt looks larger than it is.',
      confirm: 'I have both',
      deny: 'I have only one',
    },
    'closed-with-balance': {
      title: 'A closed account still shows a balance',
      message: 'A closed account should show nothing owed.',
      confirm: 'I still owe this',
      deny: 'I owe nothing',
    },
    'late-before-opening': {
      title: 'An account is late before it opens',
      message: 'It shows a late payment, yet its opening date is after the date of the report.',
      confirm: 'This is right',
      deny: 'This is wrong',
    },
    'name-mismatch': {
      title: 'The name on your report is different',
      message: 'It does not match your profile. Someone else’s record may be mixed with yours.',
      confirm: 'This is my name',
      deny: 'Not my name',
    },
    'birth-date-mismatch': {
      title: 'The date of birth on your report is different',
      message: 'It does not match your profile, which can make a lender turn you down.',
      confirm: 'This is right',
      deny: 'This is wrong',
    },
  },
  hi: {
    'new-enquiry': {
      title: 'एक लेंडर ने आपकी रिपोर्ट देखी',
      message: 'लेंडर ऐसा तब करते हैं जब कोई आपके नाम पर लोन या कार्ड माँगता है।',
      confirm: 'यह मैंने किया',
      deny: 'मैंने नहीं किया',
    },
    'new-account': {
      title: 'आपके नाम पर नया खाता है',
      message: 'अगर आपने इसे नहीं खोला और न हामी भरी, तो हो सकता है कोई आपकी पहचान इस्तेमाल कर रहा हो।',
      confirm: 'यह मैंने किया',
      deny: 'मैंने नहीं किया',
    },
    'new-address': {
      title: 'आपकी रिपोर्ट में नया पता है',
      message: 'अनजान पते का मतलब हो सकता है कि किसी ने आपके नाम से आवेदन किया।',
      confirm: 'यह मेरा पता है',
      deny: 'मेरा पता नहीं',
    },
    'new-phone': {
      title: 'आपकी रिपोर्ट में नया फ़ोन नंबर है',
      message: 'अनजान नंबर का मतलब हो सकता है कि किसी ने आपके नाम से आवेदन किया।',
      confirm: 'यह मेरा नंबर है',
      deny: 'मेरा नंबर नहीं',
    },
    'newly-late': {
      title: 'एक भुगतान लेट बताया गया है',
      message: 'इससे स्कोर घटता है। अगर यह सही है, तो बकाया जल्द से जल्द चुका दें।',
      confirm: 'हाँ, देर हुई',
      deny: 'समय पर चुकाया था',
    },
    'closure-mismatch': {
      title: 'आपका बंद किया लोन बंद नहीं दिख रहा',
      message: 'दूसरे लेंडर समझेंगे कि आपने इसे पूरा नहीं चुकाया।',
      confirm: 'रिपोर्ट सही है',
      deny: 'मैंने बंद किया है',
    },
    'duplicate-account': {
      title: 'एक खाता दो बार दर्ज है',
      message: 'दो खातों की जानकारी एक जैसी है, इसलिए आपका कर्ज़ असल से ज़्यादा दिखता है।',
      confirm: 'दोनों मेरे हैं',
      deny: 'मेरा एक ही है',
    },
    'closed-with-balance': {
      title: 'बंद खाते में अब भी बकाया दिख रहा है',
      message: 'बंद खाते में कुछ भी बकाया नहीं दिखना चाहिए।',
      confirm: 'हाँ, बकाया है',
      deny: 'कुछ बकाया नहीं',
    },
    'late-before-opening': {
      title: 'खाता खुलने से पहले ही लेट दिख रहा है',
      message: 'इसमें भुगतान लेट दिख रहा है, जबकि खुलने की तारीख रिपोर्ट की तारीख के बाद की है।',
      confirm: 'यह सही है',
      deny: 'यह गलत है',
    },
    'name-mismatch': {
      title: 'रिपोर्ट में आपका नाम अलग है',
      message: 'यह आपकी प्रोफ़ाइल से नहीं मिलता। हो सकता है किसी और का रिकॉर्ड आपके साथ मिल गया हो।',
      confirm: 'यह मेरा नाम है',
      deny: 'मेरा नाम नहीं',
    },
    'birth-date-mismatch': {
      title: 'रिपोर्ट में आपकी जन्म तिथि अलग है',
      message: 'यह आपकी प्रोफ़ाइल से नहीं मिलती। इस वजह से लेंडर आवेदन ठुकरा सकता है।',
      confirm: 'यह सही है',
      deny: 'यह गलत है',
    },
  },
});
