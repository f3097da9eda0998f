import { defineText } from './define-text.ts';

export const closedLoansText = defineText({
  en: {
    title: 'Closed loans',
    subtitle: 'Check that a repaid loan shows as closed',
    empty: {
      title: 'Repaid a loan or closed a card?',
      message:
        'Add it here. We check every report until the lender shows it as closed, and alert you if it does not.',
    },
    add: 'Add a closed loan',
    verdicts: {
      pending: 'Not shown as closed yet',
      ok: 'Shown as closed',
      mismatch: 'The report disagrees',
    },
    unmatched: 'Not found on your report',
    explanations: {
      ok: 'Your report shows this account as closed. We will tell you if that changes.',
      mismatch:
        'By now the lender should have reported the closure, but your report says: {{status}}.',
      'no-report': 'We will check this as soon as you have your first report.',
      'no-matching-account':
        'No account on your report matches this lender and number. Lenders often appear under a short name, so try picking the account from your report.',
      'awaiting-lender':
        'The lender has not reported since you closed it. If a report from {{graceEndsOn, day}} onwards still does not show it closed, we will alert you. You can also dispute it now.',
    },
    closedOn: 'You closed it on {{day, day}}',
    nextCheck: 'Next check: {{day, day}}',
    removeLabel: 'Remove {{lender}}',
    removal: {
      title: 'Stop checking this loan?',
      message: 'Its alert goes too. A dispute that you raised stays.',
    },
    form: {
      source: 'Find the account',
      sources: { report: 'From my report', typed: 'Type it in' },
      account: 'Which account did you close?',
      lender: 'Lender',
      last4: 'Last 4 characters of the account number',
      last4Hint: 'They are on your no-dues letter or statement.',
      closedOn: 'Date you closed it',
      submit: 'Save and check',
    },
    errors: {
      'claim-exists': 'This loan is already in your closed loans.',
      'too-many-claims': 'You can keep up to {{maxCount}} closed loans. Remove one first.',
    },
    problems: {
      'last4-format': 'Enter the last 4 letters or digits.',
      'closed-too-long-ago': 'That is too long ago. Check the year.',
      'closed-in-future': 'This date has not come yet. Add the loan once it is closed.',
      'closed-before-opening': 'Your report says that the account opened after this date.',
    },
    notifications: {
      verified: {
        title: 'A loan you closed now shows as closed',
        body: 'Your report of {{pulledOn, day}} confirms it.',
      },
    },
  },
  hi: {
    title: 'बंद लोन',
    subtitle: 'देखें कि चुकाया हुआ लोन बंद दिख रहा है या नहीं',
    empty: {
      title: 'कोई लोन चुकाया या कार्ड बंद किया?',
      message:
        'उसे यहाँ जोड़ें। हम हर रिपोर्ट में देखेंगे कि लेंडर ने उसे बंद दिखाया या नहीं, और न दिखाने पर आपको बताएँगे।',
    },
    add: 'बंद लोन जोड़ें',
    verdicts: { pending: 'अभी बंद नहीं दिख रहा', ok: 'बंद दिख रहा है', mismatch: 'रिपोर्ट से मेल नहीं' },
    unmatched: 'रिपोर्ट में नहीं मिला',
    explanations: {
      ok: 'आपकी रिपोर्ट में यह खाता बंद दिख रहा है। यह बदला तो हम बताएँगे।',
      mismatch: 'अब तक लेंडर को इसे बंद दिखा देना चाहिए था, पर रिपोर्ट में लिखा है: {{status}}।',
      'no-report': 'आपकी पहली रिपोर्ट आते ही हम इसे जाँचेंगे।',
      'no-matching-account':
        'रिपोर्ट में इस लेंडर और नंबर का कोई खाता नहीं मिला। लेंडर अक्सर छोटे नाम से दिखते हैं, इसलिए खाता रिपोर्ट में से चुनकर देखें।',
      'awaiting-lender':
        'आपके बंद करने के बाद लेंडर ने नई जानकारी नहीं भेजी है। {{graceEndsOn, day}} या उसके बाद की रिपोर्ट में भी यह बंद न दिखा, तो हम बताएँगे। आप चाहें तो अभी विवाद दर्ज कर सकते हैं।',
    },
    closedOn: 'आपने {{day, day}} को बंद किया',
    nextCheck: 'अगली जाँच: {{day, day}}',
    removeLabel: '{{lender}} हटाएँ',
    removal: {
      title: 'इस लोन की जाँच रोक दें?',
      message: 'इसका अलर्ट भी हट जाएगा। आपका दर्ज किया विवाद बना रहेगा।',
    },
    form: {
      source: 'खाता ढूँढें',
      sources: { report: 'रिपोर्ट से चुनें', typed: 'खुद लिखें' },
      account: 'आपने कौन-सा खाता बंद किया?',
      lender: 'लेंडर',
      last4: 'खाता नंबर के आखिरी 4 अंक या अक्षर',
      last4Hint: 'ये आपके नो-ड्यूज़ पत्र या स्टेटमेंट पर मिलेंगे।',
      closedOn: 'बंद करने की तारीख',
      submit: 'सेव करें और जाँचें',
    },
    errors: {
      'claim-exists': 'यह लोन पहले से आपके बंद लोन में है।',
      'too-many-claims': 'आप {{maxCount}} तक बंद लोन रख सकते हैं। पहले एक हटाएँ।',
    },
    problems: {
      'last4-format': 'आखिरी 4 अंक या अक्षर लिखें।',
      'closed-too-long-ago': 'यह तारीख बहुत पुरानी है। साल जाँचें।',
      'closed-in-future': 'यह तारीख अभी आई नहीं है। लोन बंद होने के बाद उसे जोड़ें।',
      'closed-before-opening': 'रिपोर्ट के मुताबिक खाता इस तारीख के बाद खुला था।',
    },
    notifications: {
      verified: {
        title: 'आपका बंद किया लोन अब बंद दिख रहा है',
        body: 'आपकी {{pulledOn, day}} की रिपोर्ट से इसकी पुष्टि हुई है।',
      },
    },
  },
});
