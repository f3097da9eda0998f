import { defineText } from './define-text.ts';
import { privacyDeletionText } from './privacy-deletion.ts';
import { privacyExportText } from './privacy-export.ts';
import { privacyNoticeText } from './privacy-notice.ts';

export const privacyText = defineText({
  en: {
    title: 'Privacy',
    sections: { consents: 'Your consents', lenders: 'Sharing with lenders', data: 'Your data' },
    consent: {
      statuses: { granted: 'Given', withdrawn: 'Withdrawn', lapsed: 'Ran out' },
      givenOn: 'Given on {{recordedAt, day}} · Notice version {{noticeVersion}}',
      withdrawnOn: 'Withdrawn on {{recordedAt, day}} · Notice version {{noticeVersion}}',
      lapsesOn: 'Runs out on {{lapsesOn, day}}. We will remind you before that.',
      renewalDue:
        'This runs out on {{lapsesOn, day}}. Renew it to keep your monthly checks and fraud alerts.',
      checksStopped: 'Your monthly checks and fraud alerts have stopped.',
      reportsDeletedOn:
        'Your reports, alerts and plan will be deleted on {{reportsDeletedOn, day}}, unless you give this consent again.',
      dataUseStopped:
        'Score checks, uploads, offers and applications are paused. To carry on, give this consent again. You can still download or delete your data.',
      lenderPurpose: 'To share your details, documents and messages for application {{reference}}.',
      withdraw: 'Withdraw consent',
      give: 'Give consent again',
      renew: 'Renew consent',
      actionLabel: '{{action}}: {{title}}',
      withdrawn: 'Consent withdrawn',
      given: 'Consent given',
      confirmTitle: 'Withdraw this consent?',
      confirmMessage:
        'This also withdraws your application to {{lenderNames}}. That cannot be undone, but you can apply again.',
    },
    disclosures: {
      title: 'Who has my data',
      hint: 'Every time it was sent or looked at',
      introduction:
        'Each time we sent your details to CIBIL or a lender, and each time our staff opened them.',
      kinds: { bureau: 'Credit bureau', lender: 'Lender', staff: 'Our staff' },
      sentOn: 'Sent on {{recordedAt, day}}',
      openedOn: 'Opened on {{recordedAt, day}}',
      empty: {
        title: 'Nobody else has your data',
        message: 'When you check your score or apply for a loan, you will see here who got what.',
      },
      fields: {
        name: 'Name',
        mobile: 'Mobile number',
        email: 'E-mail',
        'birth-date': 'Date of birth',
        gender: 'Gender',
        pan: 'PAN',
        address: 'Address',
        pincode: 'PIN code',
        employment: 'Work details',
        income: 'Income',
        score: 'Credit score',
        documents: 'Documents',
        messages: 'Messages',
        report: 'Credit report',
        dispute: 'Dispute',
        complaint: 'Complaint',
        applications: 'Applications',
      },
    },
    devices: {
      title: 'My devices',
      hint: 'See where you are signed in',
      introduction:
        'If you do not know a device, or have lost it, sign it out. It loses access at once.',
      current: 'This device',
      signedInOn: 'Signed in on {{signedInAt, day}}',
      lastActiveOn: 'Last used on {{lastActiveAt, day}}',
      signOut: 'Sign out',
      signOutLabel: 'Sign out: {{name}}',
      signedOut: '{{name}} is signed out',
    },
    notice: privacyNoticeText.en,
    export: privacyExportText.en,
    ...privacyDeletionText.en,
    notifications: {
      consentLapsing: {
        title: 'Renew your consent to keep your monthly checks',
        body: 'Your consent for getting your credit report runs out on {{lapsesOn, day}}. Renewing it takes one tap.',
      },
      consentLapsed: {
        title: 'Your monthly checks have stopped',
        body: 'Your consent for getting your credit report ran out on {{lapsesOn, day}}. Give it again to restart them.',
      },
      reportsDeleted: {
        title: 'Your credit reports have been deleted',
        body: 'Your consent had ended, so we deleted your reports, alerts and plan. Give it again to start afresh.',
      },
      dataExported: {
        title: 'A copy of your data was requested',
        body: 'If this was not you, open Privacy and sign out any device that you do not know.',
      },
      deletionCancelled: {
        title: 'Your account will not be deleted',
        body: 'You cancelled the deletion. Any application that was withdrawn stays withdrawn, and you can apply again.',
      },
    },
    errors: {
      'sharing-ended': 'This application has ended. To share with this lender, apply again.',
      'export-limit': 'You have downloaded your data a few times just now. Try again in an hour.',
      'deletion-needs-mobile':
        'We confirm a deletion with a code by SMS. Add your mobile number in Settings first.',
    },
  },
  hi: {
    title: 'गोपनीयता',
    sections: { consents: 'आपकी सहमतियाँ', lenders: 'लेंडर के साथ साझा करना', data: 'आपका डेटा' },
    consent: {
      statuses: { granted: 'दी गई', withdrawn: 'वापस ली', lapsed: 'खत्म हुई' },
      givenOn: '{{recordedAt, day}} को दी · सूचना का वर्ज़न {{noticeVersion}}',
      withdrawnOn: '{{recordedAt, day}} को वापस ली · सूचना का वर्ज़न {{noticeVersion}}',
      lapsesOn: '{{lapsesOn, day}} को खत्म होगी। उससे पहले हम याद दिलाएँगे।',
      renewalDue:
        'यह {{lapsesOn, day}} को खत्म हो रही है। मासिक जाँच और धोखाधड़ी के अलर्ट चालू रखने के लिए इसे आगे बढ़ाएँ।',
      checksStopped: 'आपकी मासिक जाँच और धोखाधड़ी के अलर्ट रुक गए हैं।',
      reportsDeletedOn:
        'दोबारा सहमति न देने पर आपकी रिपोर्ट, अलर्ट और प्लान {{reportsDeletedOn, day}} को मिटा दिए जाएँगे।',
      dataUseStopped:
        'स्कोर की जाँच, अपलोड, ऑफ़र और आवेदन रुके हुए हैं। आगे बढ़ने के लिए यह सहमति दोबारा दें। आप अपना डेटा अब भी डाउनलोड कर या मिटा सकते हैं।',
      lenderPurpose: 'आवेदन {{reference}} के लिए आपकी जानकारी, दस्तावेज़ और संदेश साझा करना।',
      withdraw: 'सहमति वापस लें',
      give: 'दोबारा सहमति दें',
      renew: 'सहमति आगे बढ़ाएँ',
      actionLabel: '{{action}}: {{title}}',
      withdrawn: 'सहमति वापस ले ली गई',
      given: 'सहमति दे दी गई',
      confirmTitle: 'यह सहमति वापस लें?',
      confirmMessage:
        'इससे {{lenderNames}} को भेजा आपका आवेदन भी वापस हो जाएगा। यह पलटा नहीं जा सकता, पर आप फिर से आवेदन कर सकते हैं।',
    },
    disclosures: {
      title: 'मेरा डेटा किसके पास है',
      hint: 'कब-कब भेजा या देखा गया',
      introduction:
        'जब-जब हमने आपकी जानकारी CIBIL या किसी लेंडर को भेजी, और जब-जब हमारी टीम ने उसे खोला।',
      kinds: { bureau: 'क्रेडिट ब्यूरो', lender: 'लेंडर', staff: 'हमारी टीम' },
      sentOn: '{{recordedAt, day}} को भेजा',
      openedOn: '{{recordedAt, day}} को खोला',
      empty: {
        title: 'आपका डेटा किसी और के पास नहीं है',
        message: 'स्कोर देखने या लोन का आवेदन करने पर यहाँ दिखेगा कि किसे क्या मिला।',
      },
      fields: {
        name: 'नाम',
        mobile: 'मोबाइल नंबर',
        email: 'ईमेल',
        'birth-date': 'जन्म तिथि',
        gender: 'लिंग',
        pan: 'पैन',
        address: 'पता',
        pincode: 'पिन कोड',
        employment: 'काम की जानकारी',
        income: 'आमदनी',
        score: 'क्रेडिट स्कोर',
        documents: 'दस्तावेज़',
        messages: 'संदेश',
        report: 'क्रेडिट रिपोर्ट',
        dispute: 'विवाद',
        complaint: 'शिकायत',
        applications: 'आवेदन',
      },
    },
    devices: {
      title: 'मेरे डिवाइस',
      hint: 'देखें कि आप कहाँ-कहाँ साइन इन हैं',
      introduction:
        'कोई डिवाइस अनजान हो या खो गया हो, तो उसे साइन आउट करें। उसकी पहुँच तुरंत बंद हो जाएगी।',
      current: 'यह डिवाइस',
      signedInOn: '{{signedInAt, day}} को साइन इन किया',
      lastActiveOn: 'आखिरी इस्तेमाल {{lastActiveAt, day}} को',
      signOut: 'साइन आउट करें',
      signOutLabel: 'साइन आउट करें: {{name}}',
      signedOut: '{{name}} साइन आउट हो गया',
    },
    notice: privacyNoticeText.hi,
    export: privacyExportText.hi,
    ...privacyDeletionText.hi,
    notifications: {
      consentLapsing: {
        title: 'मासिक जाँच चालू रखने के लिए सहमति आगे बढ़ाएँ',
        body: 'क्रेडिट रिपोर्ट लेने की आपकी सहमति {{lapsesOn, day}} को खत्म हो रही है। एक टैप में इसे आगे बढ़ाएँ।',
      },
      consentLapsed: {
        title: 'आपकी मासिक जाँच रुक गई है',
        body: 'क्रेडिट रिपोर्ट लेने की आपकी सहमति {{lapsesOn, day}} को खत्म हो गई। जाँच फिर शुरू करने के लिए दोबारा सहमति दें।',
      },
      reportsDeleted: {
        title: 'आपकी क्रेडिट रिपोर्ट मिटा दी गई हैं',
        body: 'आपकी सहमति खत्म हो चुकी थी, इसलिए हमने आपकी रिपोर्ट, अलर्ट और प्लान मिटा दिए। नई शुरुआत के लिए दोबारा सहमति दें।',
      },
      dataExported: {
        title: 'आपके डेटा की कॉपी माँगी गई',
        body: 'अगर यह आपने नहीं किया, तो गोपनीयता में जाकर हर अनजान डिवाइस को साइन आउट करें।',
      },
      deletionCancelled: {
        title: 'आपका खाता नहीं मिटेगा',
        body: 'आपने खाता मिटाना रद्द कर दिया। जो आवेदन वापस हो चुके हैं वे वापस ही रहेंगे, और आप फिर से आवेदन कर सकते हैं।',
      },
    },
    errors: {
      'sharing-ended': 'यह आवेदन खत्म हो चुका है। इस लेंडर से जानकारी साझा करने के लिए फिर से आवेदन करें।',
      'export-limit': 'आप अभी कई बार अपना डेटा डाउनलोड कर चुके हैं। एक घंटे बाद फिर कोशिश करें।',
      'deletion-needs-mobile':
        'खाता मिटाने की पुष्टि एसएमएस के कोड से होती है। पहले सेटिंग में अपना मोबाइल नंबर जोड़ें।',
    },
  },
});
