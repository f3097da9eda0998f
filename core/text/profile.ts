import { defineText } from './define-text.ts';

export const profileText = defineText({
  en: {
    setupTitle: 'Profile setup',
    setupIntro:
      'CIBIL needs these details to find your report. No lender sees them unless you apply.',
    editTitle: 'Your profile',
    saveAndContinue: 'Save and continue',
    saved: 'Profile saved',
    sections: { identity: 'About you', work: 'Your work', residence: 'Home and bank' },
    fullName: 'Full name',
    fullNameHint: 'As on your PAN card. A single name is fine.',
    birthDate: 'Date of birth',
    pan: 'PAN',
    panHint: 'We store it encrypted.',
    storedPanHint: 'Leave this empty to keep {{maskedPan}}.',
    nonPersonalPan:
      'Check this PAN. A person’s PAN usually has P as its fourth letter. If your card shows it this way, carry on.',
    employmentType: 'Type of work',
    employmentTypes: { salaried: 'Salaried', 'self-employed': 'Self-employed' },
    employerName: { salaried: 'Employer name', 'self-employed': 'Business name' },
    monthlyIncome: 'Monthly income',
    monthlyIncomeHint: {
      salaried: 'Your take-home pay.',
      'self-employed': 'What you keep in a usual month, after business costs.',
    },
    pincode: 'PIN code',
    isResident: 'Are you a resident of India?',
    hasBankAccount: 'Do you have an active bank account?',
    verifiedIdentity: {
      badge: 'Verified by CIBIL',
      reason: 'These are locked to protect your report. Our staff can unlock them if one is wrong.',
      action: 'Ask us to correct them',
    },
    gaps: {
      'below-minimum-age': 'You must be at least {{minAge}} years old to get loan offers.',
      'above-maximum-age': 'Loan offers are for people up to {{maxAge}} years old.',
      'income-too-low':
        'Loan offers need an income of at least {{minMonthlyIncome, rupees}} a month.',
      'not-resident': 'Loan offers are only for residents of India.',
      'no-bank-account': 'Loan offers need an active bank account to pay the money into.',
    },
    stillAvailable: 'You can still check your score and use the plan and calculator.',
    errors: {
      'profile-required': 'Fill in your profile first.',
      'under-age': 'You must be 18 or older to use this app. These details were not saved.',
      'identity-locked':
        'CIBIL has verified your name, date of birth and PAN, so they are locked. Ask us in Help to unlock them.',
    },
    problems: {
      'name-format': 'Enter your name in letters.',
      'date-too-early': 'That is too long ago. Check the year.',
      'birth-date-in-future': 'That date is in the future. Check the year.',
      'under-age': 'You must be 18 or older to use this app.',
    },
    notifications: {
      panMoved: {
        title: 'Your PAN was verified on another account',
        body: 'Score updates have stopped on this account. If that was not you, check your score again to take it back, and tell us in Help.',
      },
      mobileChanged: {
        title: 'Your mobile number was changed',
        body: 'You now sign in with the new number. If that was not you, sign out your other devices and tell us in Help.',
      },
      mobileDetached: {
        title: 'Your account no longer has a mobile number',
        body: 'Another account now uses your number, so score updates are paused. Add a number in Settings before you sign out, or you cannot sign in again.',
      },
      identityUnlocked: {
        title: 'You can now correct your profile',
        body: 'Our staff unlocked your name, date of birth and PAN. CIBIL will check who you are again.',
      },
    },
  },
  hi: {
    setupTitle: 'प्रोफ़ाइल बनाएँ',
    setupIntro:
      'आपकी रिपोर्ट ढूँढने के लिए CIBIL को यह जानकारी चाहिए। आपके आवेदन के बिना इसे कोई लेंडर नहीं देखता।',
    editTitle: 'आपकी प्रोफ़ाइल',
    saveAndContinue: 'सेव करें और आगे बढ़ें',
    saved: 'प्रोफ़ाइल सेव हो गई',
    sections: { identity: 'आपके बारे में', work: 'आपका काम', residence: 'घर और बैंक' },
    fullName: 'पूरा नाम',
    fullNameHint: 'जैसा पैन कार्ड पर है। एक शब्द का नाम भी चलेगा।',
    birthDate: 'जन्म तिथि',
    pan: 'पैन',
    panHint: 'हम इसे एन्क्रिप्ट करके रखते हैं।',
    storedPanHint: '{{maskedPan}} ही रखना हो तो इसे खाली छोड़ दें।',
    nonPersonalPan:
      'यह पैन जाँच लें। किसी व्यक्ति के पैन का चौथा अक्षर आम तौर पर P होता है। कार्ड पर ऐसा ही लिखा है, तो आगे बढ़ें।',
    employmentType: 'काम का प्रकार',
    employmentTypes: { salaried: 'नौकरी', 'self-employed': 'अपना काम' },
    employerName: { salaried: 'कंपनी या संस्था का नाम', 'self-employed': 'कारोबार का नाम' },
    monthlyIncome: 'महीने की आमदनी',
    monthlyIncomeHint: {
      salaried: 'हाथ में आने वाली तनख्वाह।',
      'self-employed': 'कारोबार के खर्च के बाद आम महीने में जो बचता है।',
    },
    pincode: 'पिन कोड',
    isResident: 'क्या आप भारत के निवासी हैं?',
    hasBankAccount: 'क्या आपका कोई बैंक खाता चल रहा है?',
    verifiedIdentity: {
      badge: 'CIBIL से पुष्टि हुई',
      reason: 'आपकी रिपोर्ट की सुरक्षा के लिए ये लॉक हैं। इनमें गलती हो तो हमारी टीम इन्हें खोल सकती है।',
      action: 'सुधार के लिए हमसे कहें',
    },
    gaps: {
      'below-minimum-age': 'लोन ऑफ़र के लिए उम्र कम से कम {{minAge}} साल होनी चाहिए।',
      'above-maximum-age': 'लोन ऑफ़र {{maxAge}} साल तक की उम्र के लिए हैं।',
      'income-too-low':
        'लोन ऑफ़र के लिए महीने की आमदनी कम से कम {{minMonthlyIncome, rupees}} होनी चाहिए।',
      'not-resident': 'लोन ऑफ़र सिर्फ़ भारत के निवासियों के लिए हैं।',
      'no-bank-account': 'लोन ऑफ़र के लिए चलता हुआ बैंक खाता चाहिए, जिसमें पैसा आ सके।',
    },
    stillAvailable: 'आप फिर भी अपना स्कोर देख सकते हैं और प्लान व कैलकुलेटर इस्तेमाल कर सकते हैं।',
    errors: {
      'profile-required': 'पहले अपनी प्रोफ़ाइल भरें।',
      'under-age': 'यह ऐप 18 साल या उससे बड़े लोगों के लिए है। यह जानकारी सेव नहीं हुई।',
      'identity-locked':
        'CIBIL ने आपके नाम, जन्म तिथि और पैन की पुष्टि कर दी है, इसलिए ये लॉक हैं। खुलवाने के लिए “मदद” में हमसे कहें।',
    },
    problems: {
      'name-format': 'अपना नाम अक्षरों में लिखें।',
      'date-too-early': 'यह तारीख बहुत पुरानी है। साल जाँचें।',
      'birth-date-in-future': 'यह तारीख अभी आई नहीं है। साल जाँचें।',
      'under-age': 'यह ऐप 18 साल या उससे बड़े लोगों के लिए है।',
    },
    notifications: {
      panMoved: {
        title: 'आपके पैन की पुष्टि किसी दूसरे खाते पर हुई है',
        body: 'इस खाते पर स्कोर अपडेट रुक गए हैं। अगर यह आपने नहीं किया, तो पैन वापस लेने के लिए फिर से स्कोर देखें और “मदद” में हमें बताएँ।',
      },
      mobileChanged: {
        title: 'आपका मोबाइल नंबर बदला गया',
        body: 'अब आप नए नंबर से साइन इन करेंगे। अगर यह आपने नहीं किया, तो अपने बाकी डिवाइस साइन आउट करें और “मदद” में हमें बताएँ।',
      },
      mobileDetached: {
        title: 'आपके खाते में अब कोई मोबाइल नंबर नहीं है',
        body: 'आपका नंबर अब किसी दूसरे खाते में है, इसलिए स्कोर अपडेट रुके हैं। साइन आउट करने से पहले सेटिंग में नंबर जोड़ें, वरना आप फिर साइन इन नहीं कर पाएँगे।',
      },
      identityUnlocked: {
        title: 'अब आप अपनी प्रोफ़ाइल सुधार सकते हैं',
        body: 'हमारी टीम ने आपका नाम, जन्म तिथि और पैन बदलने के लिए खोल दिए हैं। CIBIL आपकी पहचान फिर से जाँचेगा।',
      },
    },
  },
});
