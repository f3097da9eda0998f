import { defineText } from './define-text.ts';

export const signInText = defineText({
  en: {
    welcome: {
      headline: 'Know your credit.\nBorrow for less.',
      score: 'Your CIBIL score and how to raise it, free',
      alerts: 'Catch errors and fraud on your report',
      offers: 'Compare loans without giving your name',
      mobile: 'Mobile number',
      sendCode: 'Send code',
      calculator: 'EMI calculator',
      privacyNotice: 'Privacy notice',
    },
    unavailable: {
      title: 'Sign-in unavailable',
      message:
        'We cannot reach our server. Check your connection and try again. The EMI calculator still works.',
    },
    code: {
      title: 'Enter your code',
      sentTo: 'We sent a 6-digit code to',
      changeRecipient: 'Change where the code goes',
      label: '6-digit code',
      hint: 'It works for {{minutes}} minutes, and is checked as soon as you enter it.',
      verify: 'Verify',
      noAttemptsLeft: 'That code is not right, and it has no tries left. Ask for a new code.',
      resendIn: 'New code in {{seconds}} s',
      resend: 'Send a new code',
      resent: 'New code sent',
      neverShare: 'Never tell anyone this code. Our staff will never ask for it.',
    },
    panCheck: {
      title: 'One more check',
      heading: 'Is this still your account?',
      reason:
        'This number has not signed in for over 90 days, and unused numbers are given to new people. Enter your PAN to open the account.',
      pan: 'PAN',
      freshHeading: 'New to this number?',
      freshReason: 'Start your own account. You will not see the previous owner’s details.',
      startFresh: 'Start a fresh account',
      freshTitle: 'Start a fresh account?',
      freshWarning:
        'This number will be removed from the old account, and you will not be able to sign in to that account with it.',
      freshConfirm: 'Start fresh',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out of this phone?',
      message:
        'Your saved report and calculator scenarios will be erased from this phone. Your account and applications stay as they are.',
      noMobileWarning:
        'This account has no mobile number, so after signing out you can never open or delete it. Add a number in Settings first.',
    },
    errors: {
      'code-incorrect': 'That code is not right. Tries left: {{attemptsLeft}}.',
      'code-expired': 'This code no longer works. Ask for a new code.',
      'code-resend-too-soon':
        'A code was sent a moment ago. You can ask for another in {{retryAfterSeconds}} s.',
      'code-send-limit': 'Too many codes have been asked for. Try again in an hour.',
      'code-attempt-limit': 'Too many wrong codes. To keep the account safe, try again tomorrow.',
      'code-not-sent': 'We could not send the code. Try again in a moment.',
      'pan-incorrect': 'That is not the PAN on this account. Check it against your PAN card.',
      'pan-attempt-limit': 'Too many wrong PANs. To keep the account safe, try again tomorrow.',
      'pan-check-required': 'Enter your PAN to open this account.',
      'pan-check-not-required': 'This account is already open. Close the app and open it again.',
      'deletion-pending': 'This account is being deleted. Cancel the deletion to use it again.',
      'mobile-in-use': 'That number belongs to another account. Use a different number.',
    },
  },
  hi: {
    welcome: {
      headline: 'क्रेडिट समझें।\nसस्ता लोन चुनें।',
      score: 'अपना CIBIL स्कोर और उसे बढ़ाने के तरीके मुफ़्त देखें',
      alerts: 'रिपोर्ट की गलती और धोखाधड़ी पकड़ें',
      offers: 'लेंडर को नाम बताए बिना लोन की तुलना करें',
      mobile: 'मोबाइल नंबर',
      sendCode: 'कोड भेजें',
      calculator: 'ईएमआई कैलकुलेटर',
      privacyNotice: 'गोपनीयता सूचना',
    },
    unavailable: {
      title: 'साइन इन अभी उपलब्ध नहीं है',
      message: 'हमारे सर्वर से संपर्क नहीं हो रहा। इंटरनेट जाँचकर फिर कोशिश करें। ईएमआई कैलकुलेटर अब भी चलेगा।',
    },
    code: {
      title: 'अपना कोड डालें',
      sentTo: 'हमने 6 अंकों का कोड यहाँ भेजा है',
      changeRecipient: 'कोड कहाँ जाए, यह बदलें',
      label: '6 अंकों का कोड',
      hint: 'यह {{minutes}} मिनट तक चलेगा, और डालते ही जाँच लिया जाएगा।',
      verify: 'पुष्टि करें',
      noAttemptsLeft: 'यह कोड सही नहीं है, और अब कोई कोशिश नहीं बची। नया कोड मँगाएँ।',
      resendIn: 'नया कोड {{seconds}} सेकंड में',
      resend: 'नया कोड भेजें',
      resent: 'नया कोड भेज दिया',
      neverShare: 'यह कोड किसी को न बताएँ। हमारी टीम इसे कभी नहीं माँगती।',
    },
    panCheck: {
      title: 'एक और जाँच',
      heading: 'क्या यह खाता आपका ही है?',
      reason:
        'इस नंबर से 90 दिन से ज़्यादा समय से साइन इन नहीं हुआ, और बंद पड़े नंबर नए लोगों को दे दिए जाते हैं। इस खाते में साइन इन करने के लिए अपना पैन डालें।',
      pan: 'पैन',
      freshHeading: 'यह नंबर नया लिया है?',
      freshReason: 'अपना खाता शुरू करें। आपको पिछले मालिक की जानकारी नहीं दिखेगी।',
      startFresh: 'नया खाता शुरू करें',
      freshTitle: 'नया खाता शुरू करें?',
      freshWarning: 'यह नंबर पुराने खाते से हट जाएगा, और फिर आप इससे उस खाते में साइन इन नहीं कर पाएँगे।',
      freshConfirm: 'शुरू करें',
    },
    signOut: {
      action: 'साइन आउट करें',
      title: 'इस फ़ोन से साइन आउट करें?',
      message: 'सेव की हुई रिपोर्ट और कैलकुलेटर के हिसाब इस फ़ोन से मिट जाएँगे। आपका खाता और आवेदन वैसे ही रहेंगे।',
      noMobileWarning:
        'इस खाते में कोई मोबाइल नंबर नहीं है, इसलिए साइन आउट के बाद आप इसे कभी खोल या मिटा नहीं पाएँगे। पहले सेटिंग में नंबर जोड़ें।',
    },
    errors: {
      'code-incorrect': 'यह कोड सही नहीं है। बची कोशिशें: {{attemptsLeft}}।',
      'code-expired': 'यह कोड अब नहीं चलेगा। नया कोड मँगाएँ।',
      'code-resend-too-soon':
        'कोड अभी-अभी भेजा गया है। {{retryAfterSeconds}} सेकंड बाद नया कोड मँगा सकते हैं।',
      'code-send-limit': 'बहुत सारे कोड मँगाए जा चुके हैं। एक घंटे बाद कोशिश करें।',
      'code-attempt-limit': 'कई बार गलत कोड डाला गया। खाते की सुरक्षा के लिए कल कोशिश करें।',
      'code-not-sent': 'हम कोड नहीं भेज सके। थोड़ी देर में फिर कोशिश करें।',
      'pan-incorrect': 'यह इस खाते का पैन नहीं है। अपने पैन कार्ड से मिलाकर देखें।',
      'pan-attempt-limit': 'कई बार गलत पैन डाला गया। खाते की सुरक्षा के लिए कल कोशिश करें।',
      'pan-check-required': 'यह खाता खोलने के लिए अपना पैन डालें।',
      'pan-check-not-required': 'यह खाता पहले से खुला है। ऐप बंद करके फिर खोलें।',
      'deletion-pending': 'यह खाता मिटाया जा रहा है। इसे फिर इस्तेमाल करने के लिए मिटाना रद्द करें।',
      'mobile-in-use': 'यह नंबर किसी दूसरे खाते का है। कोई और नंबर डालें।',
    },
  },
});
