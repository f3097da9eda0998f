import { defineText } from './define-text.ts';

export const privacyDeletionText = defineText({
  en: {
    deletion: {
      title: 'Delete my account',
      hint: 'Erase your data for good',
      purgeOn: 'Your data will be erased on',
      erasedData:
        'Your profile, PAN, reports, alerts, plan, documents, applications, disputes, complaints and messages will all be erased.',
      howToCancel: 'Changed your mind? Sign in before {{purgeOn, day}} and cancel.',
      atOnce: {
        title: 'What happens at once',
        stops: 'Score checks, sharing and e-mails stop.',
        applications_one: 'Your open application is withdrawn, even if you cancel later.',
        applications_other:
          'Your {{count}} open applications are withdrawn, even if you cancel later.',
        devices: 'Your other devices are signed out.',
      },
      remains: {
        title: 'What stays',
        proof:
          'We keep proof of your consents and of who got your data until {{proofDeletedOn, day}}. Your name, PAN and number cannot be read from it.',
        bureau: 'Your credit record at CIBIL does not change.',
        lenders:
          'These lenders got your details and keep their own records, as the law asks of them. Contact them about those:',
        noLenders: 'No lender got your details from us.',
        loan: 'Deleting your account does not close a loan. Keep paying your EMIs to the lender.',
      },
      sendCode: 'Send a code to confirm',
      codeWarning: 'Entering the code confirms that you want your account deleted.',
      pendingTitle: 'Deletion requested',
      stopped: 'Score checks, sharing and e-mails have stopped.',
      cancel: 'Cancel deletion and keep my account',
      cancelledElsewhere: 'This deletion has been cancelled. Your account stays.',
    },
    receipt: {
      title: 'Saaf Credit: receipt for your deletion request',
      save: 'Save the receipt',
      name: 'Name',
      reference: 'Reference number',
      requestedOn: 'Requested on',
      contact: 'Questions? Contact our grievance officer, {{name}}: {{phone}}, {{email}}.',
    },
  },
  hi: {
    deletion: {
      title: 'मेरा खाता मिटाएँ',
      hint: 'अपना डेटा हमेशा के लिए मिटाएँ',
      purgeOn: 'आपका डेटा इस दिन मिटेगा',
      erasedData:
        'आपकी प्रोफ़ाइल, पैन, रिपोर्ट, अलर्ट, प्लान, दस्तावेज़, आवेदन, विवाद, शिकायतें और संदेश, सब मिट जाएँगे।',
      howToCancel: 'मन बदल जाए, तो {{purgeOn, day}} से पहले साइन इन करके इसे रद्द करें।',
      atOnce: {
        title: 'तुरंत क्या होगा',
        stops: 'स्कोर की जाँच, जानकारी साझा करना और ईमेल रुक जाएँगे।',
        applications_one: 'आपका चालू आवेदन वापस हो जाएगा, चाहे आप बाद में खाता मिटाना रद्द कर दें।',
        applications_other:
          'आपके {{count}} चालू आवेदन वापस हो जाएँगे, चाहे आप बाद में खाता मिटाना रद्द कर दें।',
        devices: 'आपके बाकी डिवाइस साइन आउट हो जाएँगे।',
      },
      remains: {
        title: 'क्या बचा रहेगा',
        proof:
          'आपकी सहमतियों का और आपका डेटा किसे मिला, इसका सबूत हम {{proofDeletedOn, day}} तक रखेंगे। उससे आपका नाम, पैन या नंबर नहीं पढ़ा जा सकता।',
        bureau: 'CIBIL में आपका क्रेडिट रिकॉर्ड नहीं बदलता।',
        lenders:
          'इन लेंडरों को आपकी जानकारी मिली थी और कानून के मुताबिक ये अपने रिकॉर्ड रखते हैं। उनके बारे में इनसे संपर्क करें:',
        noLenders: 'हमसे किसी लेंडर को आपकी जानकारी नहीं मिली।',
        loan: 'खाता मिटाने से लोन बंद नहीं होता। लेंडर को अपनी किस्त देते रहें।',
      },
      sendCode: 'पुष्टि के लिए कोड भेजें',
      codeWarning: 'कोड डालते ही खाता मिटाने की पुष्टि हो जाएगी।',
      pendingTitle: 'खाता मिटाने का अनुरोध',
      stopped: 'स्कोर की जाँच, जानकारी साझा करना और ईमेल रुक गए हैं।',
      cancel: 'मिटाना रद्द करें, खाता रखें',
      cancelledElsewhere: 'खाता मिटाना रद्द हो चुका है। आपका खाता बना रहेगा।',
    },
    receipt: {
      title: 'साफ़ क्रेडिट: खाता मिटाने के अनुरोध की रसीद',
      save: 'रसीद सेव करें',
      name: 'नाम',
      reference: 'रेफ़रेंस नंबर',
      requestedOn: 'अनुरोध की तारीख',
      contact: 'कोई सवाल हो, तो हमारे शिकायत अधिकारी {{name}} से संपर्क करें: {{phone}}, {{email}}।',
    },
  },
});
