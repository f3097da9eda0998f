import { defineText, type Language } from './define-text.ts';

/** Not translated: a reader must recognise their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिंदी' };

export const settingsText = defineText({
  en: {
    title: 'Settings',
    editProfile: 'Edit profile',
    sections: {
      records: 'Your records',
      contact: 'How we reach you',
      app: 'This app',
      support: 'Privacy and help',
    },
    language: 'Language',
    links: {
      documents: 'Documents',
      applications: 'Applications',
      disputes: 'Disputes',
      closedLoans: 'Closed loans',
      privacy: 'Privacy',
      privacyHint: 'Consents, who saw your data, deletion',
      help: 'Help and complaints',
    },
    version: 'Version {{version}}',
    emailToggles: {
      emailCreditAlerts: 'E-mail me credit alerts',
      emailApplicationUpdates: 'E-mail me application updates',
      needsEmail: 'Starts once you add an e-mail address',
    },
    email: {
      title: 'E-mail',
      none: 'Not added',
      intro:
        'E-mail is optional. We write only to say that something is waiting in the app, never with your score, PAN or account details.',
      verified: 'Verified',
      label: 'E-mail address',
      newLabel: 'New e-mail address',
      saved: 'E-mail verified',
      removeTitle: 'Remove this e-mail address?',
      removeMessage: 'We will stop writing to it. You will still see every update in the app.',
      removed: 'E-mail removed',
    },
    mobile: {
      title: 'Mobile number',
      changeTitle: 'Change number',
      none: 'No number. Add one now, or you cannot sign in again.',
      intro:
        'Your PAN shows that this is your account, and a code shows that the new number is yours.',
      label: 'New mobile number',
      saved: 'Number changed',
    },
  },
  hi: {
    title: 'सेटिंग',
    editProfile: 'प्रोफ़ाइल बदलें',
    sections: {
      records: 'आपके रिकॉर्ड',
      contact: 'आपसे संपर्क',
      app: 'यह ऐप',
      support: 'गोपनीयता और मदद',
    },
    language: 'भाषा',
    links: {
      documents: 'दस्तावेज़',
      applications: 'आवेदन',
      disputes: 'विवाद',
      closedLoans: 'बंद लोन',
      privacy: 'गोपनीयता',
      privacyHint: 'सहमति, डेटा किसने देखा, डेटा मिटाना',
      help: 'मदद और शिकायत',
    },
    version: 'वर्ज़न {{version}}',
    emailToggles: {
      emailCreditAlerts: 'क्रेडिट अलर्ट ईमेल पर भेजें',
      emailApplicationUpdates: 'आवेदन के अपडेट ईमेल पर भेजें',
      needsEmail: 'ईमेल पता जोड़ने पर शुरू होगा',
    },
    email: {
      title: 'ईमेल',
      none: 'जोड़ा नहीं है',
      intro:
        'ईमेल देना ज़रूरी नहीं है। हम सिर्फ़ यह बताते हैं कि ऐप में कुछ नया है। स्कोर, पैन या खाते की जानकारी कभी नहीं भेजते।',
      verified: 'पुष्टि हो गई',
      label: 'ईमेल पता',
      newLabel: 'नया ईमेल पता',
      saved: 'ईमेल की पुष्टि हो गई',
      removeTitle: 'यह ईमेल पता हटाएँ?',
      removeMessage: 'हम इस पर मेल भेजना बंद कर देंगे। हर अपडेट आपको ऐप में दिखता रहेगा।',
      removed: 'ईमेल हटा दिया',
    },
    mobile: {
      title: 'मोबाइल नंबर',
      changeTitle: 'नंबर बदलें',
      none: 'कोई नंबर नहीं है। अभी जोड़ें, वरना आप फिर साइन इन नहीं कर पाएँगे।',
      intro: 'पैन से पता चलता है कि खाता आपका है, और कोड से कि नया नंबर आपका है।',
      label: 'नया मोबाइल नंबर',
      saved: 'नंबर बदल गया',
    },
  },
});
