import { defineText } from './define-text.ts';

/** A change to this wording needs a new NOTICE_VERSION in core/api/consents.ts. */
export const consentsText = defineText({
  en: {
    readNotice: 'Read the notice: {{title}}',
    noticeHeadings: {
      data: 'What we use',
      purpose: 'Why',
      limits: 'What does not happen',
      withdrawal: 'If you change your mind',
    },
    bureau: {
      title: 'Getting your credit report',
      agreement: 'Get my CIBIL score and report for me every month',
      summary: 'This never lowers your score.',
      data: 'We send TransUnion CIBIL your name, date of birth, PAN, gender, address, mobile number and e-mail, so that it can find your record.',
      purpose:
        'To show your score and report, watch for errors and fraud, build your plan and match you with loans.',
      limits: 'These checks do not lower your score, and lenders do not see them.',
      withdrawal:
        'Withdraw this consent at any time in Settings, under Privacy. The monthly checks stop at once. The consent also runs out by itself unless you renew it.',
    },
    'data-use': {
      title: 'Using your details',
      agreement: 'Use my details to assess my credit and find loan offers',
      summary: 'A lender gets them only if you apply to it.',
      data: 'Your mobile number, your profile, your credit report and the documents that you upload.',
      purpose: 'To run your account, check your eligibility and work out which loans fit you.',
      limits:
        'No lender learns who you are until you apply to it and agree again. We never read your contacts, SMS or photo gallery.',
      withdrawal:
        'Withdraw this consent or delete your data at any time in Settings, under Privacy.',
    },
    errors: {
      'bureau-consent-required':
        'We need your consent to get your credit report. You can give it in Settings, under Privacy.',
      'data-use-consent-required':
        'We need your consent to use your details for this. You can give it in Settings, under Privacy.',
    },
    problems: { 'consent-required': 'Tick this box if you agree. We cannot continue without it.' },
  },
  hi: {
    readNotice: 'सूचना पढ़ें: {{title}}',
    noticeHeadings: {
      data: 'हम क्या इस्तेमाल करते हैं',
      purpose: 'क्यों',
      limits: 'क्या नहीं होता',
      withdrawal: 'अगर आप मन बदलें',
    },
    bureau: {
      title: 'आपकी क्रेडिट रिपोर्ट लेना',
      agreement: 'मेरे लिए हर महीने मेरा CIBIL स्कोर और रिपोर्ट लें',
      summary: 'इससे आपका स्कोर कभी नहीं घटता।',
      data: 'आपका रिकॉर्ड ढूँढने के लिए हम ट्रांसयूनियन CIBIL को आपका नाम, जन्म तिथि, पैन, लिंग, पता, मोबाइल नंबर और ईमेल भेजते हैं।',
      purpose:
        'आपका स्कोर और रिपोर्ट दिखाने, गलती और धोखाधड़ी पर नज़र रखने, आपका प्लान बनाने और आपके लायक लोन ढूँढने के लिए।',
      limits: 'इन जाँचों से स्कोर नहीं घटता, और ये लेंडर को नहीं दिखतीं।',
      withdrawal:
        'सेटिंग में गोपनीयता पर जाकर यह सहमति कभी भी वापस लें। मासिक जाँच तुरंत रुक जाएगी। दोबारा न देने पर यह सहमति कुछ समय बाद अपने आप भी खत्म हो जाती है।',
    },
    'data-use': {
      title: 'आपकी जानकारी का इस्तेमाल',
      agreement: 'मेरा क्रेडिट आँकने और लोन ऑफ़र ढूँढने में मेरी जानकारी इस्तेमाल करें',
      summary: 'लेंडर को यह तभी मिलती है जब आप उसके यहाँ आवेदन करें।',
      data: 'आपका मोबाइल नंबर, प्रोफ़ाइल, क्रेडिट रिपोर्ट और आपके अपलोड किए दस्तावेज़।',
      purpose: 'आपका खाता चलाने, पात्रता जाँचने और यह देखने के लिए कि कौन-से लोन आपके लिए ठीक हैं।',
      limits:
        'जब तक आप आवेदन करके फिर से सहमति न दें, कोई लेंडर नहीं जानता कि आप कौन हैं। हम आपके कॉन्टैक्ट, एसएमएस या फ़ोटो गैलरी कभी नहीं देखते।',
      withdrawal: 'सेटिंग में गोपनीयता पर जाकर कभी भी यह सहमति वापस लें या अपना डेटा मिटाएँ।',
    },
    errors: {
      'bureau-consent-required':
        'क्रेडिट रिपोर्ट लेने के लिए आपकी सहमति चाहिए। यह आप सेटिंग में गोपनीयता पर जाकर दे सकते हैं।',
      'data-use-consent-required':
        'इसके लिए आपकी जानकारी इस्तेमाल करने की सहमति चाहिए। यह आप सेटिंग में गोपनीयता पर जाकर दे सकते हैं।',
    },
    problems: { 'consent-required': 'सहमत हों तो इस बॉक्स पर टिक करें। इसके बिना हम आगे नहीं बढ़ सकते।' },
  },
});
