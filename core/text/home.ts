import { defineText } from './define-text.ts';

export const homeText = defineText({
  en: {
    title: 'Your credit',
    shortcuts: { report: 'Report', plan: 'Plan', offers: 'Offers', calculator: 'Calculator' },
    offersClosed: 'Offers are closed for now',
    reviewProfile: 'Review your profile',
    noOpenAlerts: 'No open alerts on your report',
    missingMobile: {
      message:
        'Your mobile number is now on another account. Add a new one, or you will not be able to sign in again.',
      action: 'Add a number',
    },
  },
  hi: {
    title: 'आपका क्रेडिट',
    shortcuts: { report: 'रिपोर्ट', plan: 'प्लान', offers: 'ऑफ़र', calculator: 'कैलकुलेटर' },
    offersClosed: 'ऑफ़र अभी बंद हैं',
    reviewProfile: 'अपनी प्रोफ़ाइल देखें',
    noOpenAlerts: 'आपकी रिपोर्ट पर कोई अलर्ट बाकी नहीं है',
    missingMobile: {
      message:
        'आपका मोबाइल नंबर अब किसी दूसरे खाते पर है। नया नंबर जोड़ें, वरना आप फिर साइन इन नहीं कर पाएँगे।',
      action: 'नंबर जोड़ें',
    },
  },
});
