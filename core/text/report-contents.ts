import { defineText } from './define-text.ts';

export const reportContentsText = defineText({
  en: {
    title: 'Credit report',
    notReported: 'Not reported',
    noAccounts: 'No loan or card is reported in your name.',
    noEnquiries: 'No lender’s enquiry is on your report.',
    summary: {
      score: 'CIBIL score',
      owed: 'Total reported balance',
      cardUse: 'Card limit used',
      date: 'Checked on {{pulledOn, day}}',
      reference: 'Report of {{pulledOn, day}} · control number {{controlNumber}}',
    },
    baseline: {
      title: 'Is all of this yours?',
      message:
        'Look through the accounts and the enquiries once, and dispute any that you do not know. From next month we alert you to anything new.',
    },
    tabs: {
      label: 'Part of the report',
      accounts: 'Accounts',
      enquiries: 'Enquiries',
      details: 'Personal',
    },
    groups: {
      open: 'Open accounts ({{total}})',
      defaulted: 'Settled or written off ({{total}})',
      closed: 'Closed accounts ({{total}})',
      enquiries: 'Enquiries ({{total}})',
    },
    onFile: {
      explanation:
        'Lenders gave CIBIL these details. An address or phone that you do not know can be a sign of fraud.',
      name: 'Name',
      addresses: 'Addresses',
      phones: 'Phone numbers',
      emails: 'E-mail addresses',
      dispute: 'Dispute',
    },
    missing: {
      title: 'Not on your latest report',
      message: 'The lender may have removed it, or not reported it this month.',
      action: 'Open the report',
    },
    enquiry: {
      title: 'Enquiry',
      explanation:
        'Each is a time that a lender checked your report. Your own checks are not listed.',
      date: 'Checked on',
      purpose: 'For',
      amount: 'Amount asked for',
      controlNumber: 'Enquiry number',
      advice:
        'A purchase on EMI or a pay-later service often shows under its partner lender’s name. If you applied for nothing around this date, dispute it.',
      reviewAdvice:
        'Lenders review their customers from time to time. This was not an application for credit.',
    },
    changes: {
      link: 'What changed since last month',
      title: 'What changed',
      period: 'From {{previousPulledOn, day}} to {{pulledOn, day}}',
      none: {
        title: 'Nothing else changed',
        message: 'Your accounts, enquiries and details are as they were.',
      },
      unavailable: {
        title: 'Nothing to compare yet',
        message: 'Come back after your second monthly report.',
      },
      account: {
        added: 'Account added',
        removed: 'Account no longer listed',
      },
      enquiry: {
        added: 'Enquiry added',
        removed: 'Enquiry no longer listed',
      },
      addresses: {
        added: 'Address added',
        removed: 'Address removed',
      },
      phones: {
        added: 'Phone number added',
        removed: 'Phone number removed',
      },
      emails: {
        added: 'E-mail address added',
        removed: 'E-mail address removed',
      },
      latePayment: {
        added: 'Reported late for {{month, month}}',
        removed: '{{month, month}} now shows as on time',
      },
      status: 'Status changed from {{from}} to {{to}}',
      suitRemoved: 'The legal remark was removed',
      rose: '{{field}} rose by {{difference, rupees}} to {{to, rupees}}',
      fell: '{{field}} fell by {{difference, rupees}} to {{to, rupees}}',
    },
  },
  hi: {
    title: 'क्रेडिट रिपोर्ट',
    notReported: 'रिपोर्ट नहीं हुआ',
    noAccounts: 'आपके नाम पर कोई लोन या कार्ड दर्ज नहीं है।',
    noEnquiries: 'आपकी रिपोर्ट में किसी लेंडर की पूछताछ नहीं है।',
    summary: {
      score: 'CIBIL स्कोर',
      owed: 'रिपोर्ट में कुल बकाया',
      cardUse: 'कार्ड लिमिट का इस्तेमाल',
      date: '{{pulledOn, day}} को देखा गया',
      reference: '{{pulledOn, day}} की रिपोर्ट · कंट्रोल नंबर {{controlNumber}}',
    },
    baseline: {
      title: 'क्या यह सब आपका है?',
      message:
        'खाते और पूछताछ एक बार देख लें, और जो आपका न हो उस पर विवाद दर्ज करें। अगले महीने से कुछ भी नया दिखने पर हम आपको बताएँगे।',
    },
    tabs: {
      label: 'रिपोर्ट का हिस्सा',
      accounts: 'खाते',
      enquiries: 'पूछताछ',
      details: 'निजी',
    },
    groups: {
      open: 'चालू खाते ({{total}})',
      defaulted: 'सेटल्ड या राइट-ऑफ़ ({{total}})',
      closed: 'बंद खाते ({{total}})',
      enquiries: 'पूछताछ ({{total}})',
    },
    onFile: {
      explanation:
        'यह जानकारी लेंडरों ने CIBIL को दी है। कोई अनजान पता या फ़ोन धोखाधड़ी का संकेत हो सकता है।',
      name: 'नाम',
      addresses: 'पते',
      phones: 'फ़ोन नंबर',
      emails: 'ईमेल पते',
      dispute: 'विवाद दर्ज करें',
    },
    missing: {
      title: 'यह आपकी ताज़ा रिपोर्ट में नहीं है',
      message: 'हो सकता है लेंडर ने इसे हटा दिया हो, या इस महीने रिपोर्ट न किया हो।',
      action: 'रिपोर्ट खोलें',
    },
    enquiry: {
      title: 'पूछताछ',
      explanation: 'जब भी किसी लेंडर ने आपकी रिपोर्ट देखी, वह यहाँ है। आपकी अपनी जाँच इसमें नहीं आती।',
      date: 'देखने की तारीख',
      purpose: 'किस लिए',
      amount: 'माँगी गई रकम',
      controlNumber: 'पूछताछ नंबर',
      advice:
        'किस्तों पर खरीदारी या पे-लेटर सेवा अक्सर उसके पार्टनर लेंडर के नाम से दिखती है। अगर इस तारीख के आसपास आपने कोई आवेदन नहीं किया, तो विवाद दर्ज करें।',
      reviewAdvice: 'लेंडर समय-समय पर अपने ग्राहकों की समीक्षा करते हैं। यह लोन या कार्ड का आवेदन नहीं था।',
    },
    changes: {
      link: 'पिछले महीने से क्या बदला',
      title: 'क्या बदला',
      period: '{{previousPulledOn, day}} से {{pulledOn, day}} तक',
      none: {
        title: 'और कुछ नहीं बदला',
        message: 'आपके खाते, पूछताछ और जानकारी पहले जैसे ही हैं।',
      },
      unavailable: {
        title: 'अभी तुलना के लिए कुछ नहीं है',
        message: 'अपनी दूसरी मासिक रिपोर्ट के बाद यहाँ देखें।',
      },
      account: {
        added: 'खाता जुड़ा',
        removed: 'खाता अब दर्ज नहीं है',
      },
      enquiry: {
        added: 'पूछताछ जुड़ी',
        removed: 'पूछताछ अब दर्ज नहीं है',
      },
      addresses: {
        added: 'पता जुड़ा',
        removed: 'पता हटा',
      },
      phones: {
        added: 'फ़ोन नंबर जुड़ा',
        removed: 'फ़ोन नंबर हटा',
      },
      emails: {
        added: 'ईमेल पता जुड़ा',
        removed: 'ईमेल पता हटा',
      },
      latePayment: {
        added: '{{month, month}} का भुगतान लेट दर्ज हुआ',
        removed: '{{month, month}} अब समय पर दिखता है',
      },
      status: 'स्थिति {{from}} से {{to}} हुई',
      suitRemoved: 'कानूनी टिप्पणी हटा दी गई',
      rose: '{{field}} {{difference, rupees}} बढ़कर अब {{to, rupees}}',
      fell: '{{field}} {{difference, rupees}} घटकर अब {{to, rupees}}',
    },
  },
});
