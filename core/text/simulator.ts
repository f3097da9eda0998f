import { defineText } from './define-text.ts';

export const simulatorText = defineText({
  en: {
    title: 'Try a what-if',
    link: 'See what a payment or a new loan could do',
    intro:
      'Try one change or several together. Nothing here touches your real score or leaves your phone.',
    noScore: {
      title: 'What-ifs need a score',
      message:
        'They start from your real CIBIL score, and you have none yet. Your plan shows how to get one.',
      action: 'Open your plan',
    },
    clear: { title: 'Clear an overdue amount', hint: '{{lender}} · {{amount, rupees}} overdue' },
    pay: { title: 'Pay down a card', hint: '{{lender}} · up to {{amount, rupees}}' },
    wait: {
      title: 'Wait, paying on time',
      field: 'Months to wait',
      arrearsHint: 'An overdue amount that you do not clear stays late while you wait.',
    },
    loan: {
      title: 'Take a personal loan',
      field: 'Loan amount',
      hint: 'It adds an enquiry and a new account, whatever its size. Never borrow just for points.',
    },
    miss: { title: 'Miss a payment', hint: '30 days late, and made up the month after' },
    close: { title: 'Close a card', hint: 'You pay its balance first and lose its limit' },
    result: {
      now: 'Your score today',
      estimate: 'Estimated score, from {{score}} today',
      range: '{{min}} to {{max}}',
      unchanged: 'No change',
      up: 'Up {{min}} to {{max}} points',
      down: 'Down {{min}} to {{max}} points',
      invalid: 'Correct the marked number to see an estimate.',
      reset: 'Reset',
    },
    problems: {
      'payment-above-balance': 'This is more than there is to pay on this card.',
      'wait-too-long': 'Enter up to 24 months.',
    },
  },
  hi: {
    title: 'अगर ऐसा करें तो?',
    link: 'देखें कि भुगतान या नए लोन से क्या हो सकता है',
    intro: 'एक या कई बदलाव साथ में आज़माएँ। इससे असली स्कोर नहीं बदलता और कुछ भी फ़ोन से बाहर नहीं जाता।',
    noScore: {
      title: 'इसके लिए स्कोर चाहिए',
      message:
        'अनुमान आपके असली CIBIL स्कोर से शुरू होता है, जो अभी बना नहीं है। आपका प्लान बताता है कि यह कैसे बनेगा।',
      action: 'अपना प्लान खोलें',
    },
    clear: { title: 'पिछला बकाया चुकाएँ', hint: '{{lender}} · {{amount, rupees}} पिछला बकाया' },
    pay: { title: 'कार्ड का बकाया घटाएँ', hint: '{{lender}} · {{amount, rupees}} तक' },
    wait: {
      title: 'समय पर चुकाते हुए इंतज़ार करें',
      field: 'कितने महीने',
      arrearsHint: 'जो पिछला बकाया आप नहीं चुकाते, उस पर इंतज़ार के दौरान भी देरी दर्ज होती रहती है।',
    },
    loan: {
      title: 'पर्सनल लोन लें',
      field: 'लोन की रकम',
      hint: 'लोन छोटा हो या बड़ा, एक पूछताछ और एक नया खाता जुड़ता है। सिर्फ़ अंकों के लिए कभी कर्ज़ न लें।',
    },
    miss: { title: 'एक भुगतान छूट जाए', hint: '30 दिन की देरी, और अगले महीने भरपाई' },
    close: { title: 'कार्ड बंद करें', hint: 'पहले उसका बकाया चुकाना होगा, और लिमिट चली जाएगी' },
    result: {
      now: 'आज आपका स्कोर',
      estimate: 'अनुमानित स्कोर (आज {{score}})',
      range: '{{min}} से {{max}}',
      unchanged: 'कोई बदलाव नहीं',
      up: '{{min}} से {{max}} अंक ऊपर',
      down: '{{min}} से {{max}} अंक नीचे',
      invalid: 'अनुमान देखने के लिए निशान लगी संख्या ठीक करें।',
      reset: 'रीसेट',
    },
    problems: {
      'payment-above-balance': 'यह इस कार्ड पर बाकी रकम से ज़्यादा है।',
      'wait-too-long': 'ज़्यादा से ज़्यादा 24 महीने लिखें।',
    },
  },
});
