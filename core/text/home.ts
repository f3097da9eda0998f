import { defineText } from './define-text.ts';

export const homeText = defineText({
  en: {
    title: 'Your credit',
    shortcuts: { report: 'Report', plan: 'Plan', offers: 'Offers', calculator: 'Calculator' },
    offersClosed: 'Offers are closed for now',
    reviewProfile: 'Review your profile',
  },
  hi: {
    title: 'आपका क्रेडिट',
    shortcuts: { report: 'रिपोर्ट', plan: 'प्लान', offers: 'ऑफ़र', calculator: 'कैलकुलेटर' },
    offersClosed: 'ऑफ़र अभी बंद हैं',
    reviewProfile: 'अपनी प्रोफ़ाइल देखें',
  },
});
