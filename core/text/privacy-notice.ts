import { defineText } from './define-text.ts';

/** A change to this wording needs a new NOTICE_VERSION in core/api/consents.ts. */
export const privacyNoticeText = defineText({
  en: {
    title: 'Privacy notice',
    hint: 'What we keep, why, and for how long',
    version: 'Notice version {{version}}',
    summary:
      'We use your data only to show your credit and find you a loan. No lender learns who you are until you apply to it.',
    sections: {
      collected: {
        title: 'What we keep',
        body: 'Your mobile number, your profile and PAN, the details that CIBIL asks for, your credit reports, the documents you upload, and your applications, messages, disputes and complaints. Also the names of your signed-in devices, and your e-mail if you add it.',
      },
      purpose: {
        title: 'Why we keep it',
        body: 'To show your score and report, watch for errors and fraud, build your plan, work out which loans fit you and send the applications you choose. Your plan is worked out on our own server, and no outside AI service sees your report.',
      },
      recipients: {
        title: 'Who gets it',
        body: 'TransUnion CIBIL gets what it needs to find your record. A lender gets your details and documents only when you apply to it. Our staff open your details to check a document or handle a dispute, complaint or application. Each of these is listed under “Who has my data”. Our SMS and e-mail providers get only your number or address and the short message.',
      },
      excluded: {
        title: 'What we never touch',
        body: 'Your contacts, SMS, call logs, location and photo gallery. We see only the files that you pick, and we remove the location from photos.',
      },
      rights: {
        title: 'What you can do',
        body: 'In Settings, under Privacy, you can withdraw a consent, download all your data, sign out a device or delete your account. You can correct your details in your profile.',
      },
    },
    retention: {
      title: 'How long we keep it',
      bureauConsent: {
        title: 'Consent to get your report',
        period: '{{dayCount}} days, unless you renew it',
      },
      reportRetention: {
        title: 'Reports, score history, alerts and plan',
        period:
          'While that consent stands, and {{dayCount}} days after it ends. An open dispute stays until the time to take it further has passed.',
      },
      documentRetention: {
        title: 'Documents',
        period:
          '{{dayCount}} days after the upload or their last open application. Proof for a dispute goes when the dispute closes.',
      },
      deletionDelay: {
        title: 'Your account and all else in it',
        period: 'Until you delete it, and {{dayCount}} days more so that you can cancel',
      },
      proofRetention: {
        title: 'Proof of consents and of who got your data',
        period:
          '{{dayCount}} days after your account is erased, with no readable name, PAN or number',
      },
    },
    contact: {
      title: 'Questions or complaints',
      description:
        'Contact our grievance officer. If that does not settle it, you can complain to the Data Protection Board of India.',
    },
  },
  hi: {
    title: 'गोपनीयता सूचना',
    hint: 'हम क्या रखते हैं, क्यों और कब तक',
    version: 'सूचना का वर्ज़न {{version}}',
    summary:
      'हम आपका डेटा सिर्फ़ आपका क्रेडिट दिखाने और लोन ढूँढने में इस्तेमाल करते हैं। आपके आवेदन करने तक कोई लेंडर नहीं जानता कि आप कौन हैं।',
    sections: {
      collected: {
        title: 'हम क्या रखते हैं',
        body: 'आपका मोबाइल नंबर, प्रोफ़ाइल और पैन, CIBIL की माँगी जानकारी, आपकी क्रेडिट रिपोर्ट, आपके अपलोड किए दस्तावेज़, और आपके आवेदन, संदेश, विवाद और शिकायतें। साथ ही साइन इन किए डिवाइस के नाम, और आप जोड़ें तो आपका ईमेल।',
      },
      purpose: {
        title: 'क्यों रखते हैं',
        body: 'आपका स्कोर और रिपोर्ट दिखाने, गलती और धोखाधड़ी पर नज़र रखने, आपका प्लान बनाने, आपके लायक लोन ढूँढने और आपके चुने आवेदन भेजने के लिए। प्लान हमारे अपने सर्वर पर बनता है, और कोई बाहरी एआई सेवा आपकी रिपोर्ट नहीं देखती।',
      },
      recipients: {
        title: 'यह किसे मिलता है',
        body: 'ट्रांसयूनियन CIBIL को उतना मिलता है जितना आपका रिकॉर्ड ढूँढने के लिए चाहिए। लेंडर को आपकी जानकारी और दस्तावेज़ तभी मिलते हैं जब आप उसके यहाँ आवेदन करें। हमारी टीम दस्तावेज़ जाँचने या विवाद, शिकायत या आवेदन सँभालने के लिए आपकी जानकारी खोलती है। यह सब “मेरा डेटा किसके पास है” में दिखता है। एसएमएस और ईमेल भेजने वाली कंपनियों को सिर्फ़ आपका नंबर या पता और छोटा-सा संदेश मिलता है।',
      },
      excluded: {
        title: 'हम क्या कभी नहीं देखते',
        body: 'आपके कॉन्टैक्ट, एसएमएस, कॉल लॉग, लोकेशन और फ़ोटो गैलरी। हमें सिर्फ़ आपकी चुनी फ़ाइलें दिखती हैं, और फ़ोटो से हम लोकेशन हटा देते हैं।',
      },
      rights: {
        title: 'आप क्या कर सकते हैं',
        body: 'सेटिंग में गोपनीयता पर जाकर आप सहमति वापस ले सकते हैं, अपना सारा डेटा डाउनलोड कर सकते हैं, कोई डिवाइस साइन आउट कर सकते हैं या खाता मिटा सकते हैं। अपनी जानकारी आप प्रोफ़ाइल में सुधार सकते हैं।',
      },
    },
    retention: {
      title: 'कब तक रखते हैं',
      bureauConsent: {
        title: 'रिपोर्ट लेने की सहमति',
        period: '{{dayCount}} दिन, अगर आप इसे आगे न बढ़ाएँ',
      },
      reportRetention: {
        title: 'रिपोर्ट, पुराने स्कोर, अलर्ट और प्लान',
        period:
          'जब तक वह सहमति है, और उसके खत्म होने के {{dayCount}} दिन बाद तक। चालू विवाद तब तक रहता है जब तक उसे आगे ले जाने का समय बाकी है।',
      },
      documentRetention: {
        title: 'दस्तावेज़',
        period:
          'अपलोड या उनके आखिरी चालू आवेदन के {{dayCount}} दिन बाद तक। विवाद का सबूत विवाद बंद होते ही मिट जाता है।',
      },
      deletionDelay: {
        title: 'आपका खाता और उसका बाकी सब',
        period: 'आपके मिटाने तक, और उसके बाद {{dayCount}} दिन ताकि आप रद्द कर सकें',
      },
      proofRetention: {
        title: 'सहमतियों का और डेटा किसे मिला, इसका सबूत',
        period: 'खाता मिटने के {{dayCount}} दिन बाद तक। इसमें नाम, पैन या नंबर नहीं पढ़ा जा सकता',
      },
    },
    contact: {
      title: 'सवाल या शिकायत',
      description:
        'हमारे शिकायत अधिकारी से संपर्क करें। हल न निकले, तो आप भारतीय डेटा संरक्षण बोर्ड में शिकायत कर सकते हैं।',
    },
  },
});
