import { applicationNotificationsText } from './application-notifications.ts';
import { applicationTrackerText } from './application-tracker.ts';
import { defineText } from './define-text.ts';

export const applicationsText = defineText({
  en: {
    statuses: {
      submitted: 'Submitted',
      'under-review': 'Under review',
      approved: 'Approved',
      rejected: 'Rejected',
      disbursed: 'Disbursed',
      withdrawn: 'Withdrawn',
      expired: 'Expired',
    },
    loan: '{{amount, rupees}} over {{tenureMonths}} months',
    unread_one: '{{count}} new message',
    unread_other: '{{count}} new messages',
    card: {
      applied: '{{amount, rupees}} · applied {{day, day}}',
      undelivered: 'Not yet received by the lender',
      progress: 'Application progress',
    },
    list: {
      title: 'Your applications',
      emptyTitle: 'No applications yet',
      emptyMessage: 'Compare offers first. No lender knows who you are until you apply.',
      seeOffers: 'See offers',
    },
    apply: {
      title: 'What only this lender will get',
      fields: {
        name: 'name',
        mobile: 'mobile number',
        'birth-date': 'date of birth',
        pan: 'PAN',
        pincode: 'PIN code',
        employment: 'type of work, employer or business name',
        income: 'monthly income',
      },
      documents: {
        pan: 'PAN card',
        address: 'address proof',
        professional: 'salary slip or business proof',
      },
      sharedFields: 'Your {{list}}.',
      sharedDocuments: 'Your documents: {{list}}.',
      verified: 'We also tell it that CIBIL has confirmed your identity.',
      unverified:
        'We also tell it that CIBIL could not confirm your identity, so it may ask for more proof.',
      enquiry:
        'The lender will check your credit report. That adds an enquiry, which can lower your score a little.',
      consent: 'I have read the key facts and agree to share this with {{lenderName}}',
      action: 'Apply',
      alreadyApplied:
        'You already have an application under way with {{lenderName}}. A lender takes one at a time.',
      openApplication: 'Open your application',
      offline: 'You can apply when you are back online.',
    },
    messages: {
      title: 'Messages',
      emptyTitle: 'No messages yet',
      emptyMessage:
        'Messages between you and {{lenderName}} appear here. Never share an OTP, PIN or password.',
      you: 'You',
      field: 'Message to {{lenderName}}',
      send: 'Send',
      states: {
        pending: 'Sending',
        retrying: 'Sending. The lender is not answering yet',
        delivered: 'Sent',
        failed: 'Not sent',
        cancelled: 'Cancelled',
      },
      closed:
        'Messaging has ended for this application. You can still contact the lender directly.',
    },
    tracker: applicationTrackerText.en,
    notifications: applicationNotificationsText.en,
    errors: {
      'application-already-active':
        'You already have an application under way with {{lenderName}}. Wait for its decision, or withdraw it first.',
      'application-not-withdrawable':
        'This application can no longer be withdrawn here. If you do not want the loan, tell the lender.',
      'application-needs-mobile':
        'The lender needs a mobile number. Add yours in Settings, then apply.',
      'messaging-closed': 'Messaging has ended for this application. Contact the lender directly.',
      'message-limit-reached':
        'You have sent {{maxCount}} messages on this application, which is the limit. Contact the lender directly.',
    },
    problems: {
      'sharing-consent-required': 'Tick the box to apply. Nothing is shared without it.',
    },
  },
  hi: {
    statuses: {
      submitted: 'जमा किया',
      'under-review': 'जाँच जारी',
      approved: 'मंज़ूर',
      rejected: 'नामंज़ूर',
      disbursed: 'रकम भेजी गई',
      withdrawn: 'वापस लिया',
      expired: 'समय खत्म',
    },
    loan: '{{tenureMonths}} महीने के लिए {{amount, rupees}}',
    unread_one: '{{count}} नया संदेश',
    unread_other: '{{count}} नए संदेश',
    card: {
      applied: '{{amount, rupees}} · {{day, day}} को आवेदन किया',
      undelivered: 'अभी लेंडर को नहीं मिला',
      progress: 'आवेदन की प्रगति',
    },
    list: {
      title: 'आपके आवेदन',
      emptyTitle: 'अभी कोई आवेदन नहीं',
      emptyMessage: 'पहले ऑफ़र की तुलना करें। आवेदन करने तक किसी लेंडर को पता नहीं चलता कि आप कौन हैं।',
      seeOffers: 'ऑफ़र देखें',
    },
    apply: {
      title: 'सिर्फ़ इस लेंडर को क्या मिलेगा',
      fields: {
        name: 'नाम',
        mobile: 'मोबाइल नंबर',
        'birth-date': 'जन्म तिथि',
        pan: 'पैन',
        pincode: 'पिन कोड',
        employment: 'काम का प्रकार, कंपनी या कारोबार का नाम',
        income: 'महीने की आमदनी',
      },
      documents: {
        pan: 'पैन कार्ड',
        address: 'पते का प्रमाण',
        professional: 'सैलरी स्लिप या कारोबार का प्रमाण',
      },
      sharedFields: 'आपका {{list}}।',
      sharedDocuments: 'आपके दस्तावेज़: {{list}}।',
      verified: 'हम उसे यह भी बताएँगे कि CIBIL ने आपकी पहचान की पुष्टि की है।',
      unverified:
        'हम उसे यह भी बताएँगे कि CIBIL आपकी पहचान की पुष्टि नहीं कर पाया, इसलिए लेंडर और प्रमाण माँग सकता है।',
      enquiry: 'लेंडर आपकी क्रेडिट रिपोर्ट देखेगा। इससे एक पूछताछ जुड़ेगी, जिससे स्कोर थोड़ा घट सकता है।',
      consent: 'मैंने मुख्य तथ्य पढ़ लिए हैं और यह जानकारी {{lenderName}} को देने के लिए सहमत हूँ',
      action: 'आवेदन करें',
      alreadyApplied:
        '{{lenderName}} के पास आपका एक आवेदन पहले से चल रहा है। एक लेंडर एक बार में एक ही आवेदन लेता है।',
      openApplication: 'अपना आवेदन खोलें',
      offline: 'ऑनलाइन होने पर आप आवेदन कर सकेंगे।',
    },
    messages: {
      title: 'संदेश',
      emptyTitle: 'अभी कोई संदेश नहीं',
      emptyMessage: 'आपके और {{lenderName}} के संदेश यहाँ दिखेंगे। ओटीपी, पिन या पासवर्ड कभी न बताएँ।',
      you: 'आप',
      field: '{{lenderName}} को संदेश',
      send: 'भेजें',
      states: {
        pending: 'भेजा जा रहा है',
        retrying: 'भेजा जा रहा है। लेंडर अभी जवाब नहीं दे रहा',
        delivered: 'भेज दिया',
        failed: 'नहीं गया',
        cancelled: 'रद्द',
      },
      closed: 'इस आवेदन पर संदेश बंद हो गए हैं। आप सीधे लेंडर से संपर्क कर सकते हैं।',
    },
    tracker: applicationTrackerText.hi,
    notifications: applicationNotificationsText.hi,
    errors: {
      'application-already-active':
        '{{lenderName}} के पास आपका एक आवेदन पहले से चल रहा है। उसके फ़ैसले का इंतज़ार करें, या पहले उसे वापस लें।',
      'application-not-withdrawable':
        'यह आवेदन अब यहाँ से वापस नहीं लिया जा सकता। लोन नहीं चाहिए तो लेंडर को बताएँ।',
      'application-needs-mobile': 'लेंडर को मोबाइल नंबर चाहिए। सेटिंग में अपना नंबर जोड़ें, फिर आवेदन करें।',
      'messaging-closed': 'इस आवेदन पर संदेश बंद हो गए हैं। सीधे लेंडर से संपर्क करें।',
      'message-limit-reached':
        'आप इस आवेदन पर {{maxCount}} संदेश भेज चुके हैं, जो इसकी सीमा है। सीधे लेंडर से संपर्क करें।',
    },
    problems: {
      'sharing-consent-required': 'आवेदन करने के लिए बॉक्स पर टिक करें। इसके बिना कुछ नहीं भेजा जाता।',
    },
  },
});
