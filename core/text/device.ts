import { defineText } from './define-text.ts';

export const deviceText = defineText({
  en: {
    tabs: { home: 'Home', alerts: 'Alerts', calculator: 'Calculator', settings: 'Settings' },
    lock: {
      title: 'Saaf Credit is locked',
      body: 'Unlock with your fingerprint, face or phone passcode.',
      unlock: 'Unlock',
      prompt: 'Unlock Saaf Credit',
      cancel: 'Cancel',
      notEnrolled:
        'This phone no longer has a screen lock. Set one in your phone’s settings, or sign out and sign in again.',
      signOut: 'Sign out instead',
      setting: 'App lock',
      settingHint: 'Ask for your fingerprint, face or phone passcode when the app opens',
      settingUnavailable: 'Set a screen lock in your phone’s settings first',
    },
    phoneNotifications: {
      channel: 'Alerts and updates',
      body: 'Open Saaf Credit to see the details.',
      setting: 'Notifications on this phone',
      granted: 'New alerts and status changes also appear on your phone',
      undetermined: 'Hear about new alerts and status changes',
      denied: 'Off in your phone’s settings. You still see everything inside the app.',
    },
    notFound: {
      title: 'Page not found',
      body: 'This link is old or incomplete.',
      action: 'Back to the app',
    },
    crash: {
      title: 'This screen could not open',
      body: 'Your account and applications are not affected. Try again, and restart the app if it keeps happening.',
      action: 'Try again',
    },
    startFailure: {
      title: 'Saaf Credit could not start',
      body: 'It could not open its storage on this phone. Free up some space and try again.',
    },
    errors: {
      'server-unreachable': 'We could not reach our server. Check your connection and try again.',
      unexpected: 'Something went wrong. Please try again.',
    },
    problems: { invalid: 'Check what you entered here' },
  },
  hi: {
    tabs: { home: 'होम', alerts: 'अलर्ट', calculator: 'कैलकुलेटर', settings: 'सेटिंग' },
    lock: {
      title: 'साफ़ क्रेडिट लॉक है',
      body: 'फ़िंगरप्रिंट, चेहरे या फ़ोन के पासकोड से खोलें।',
      unlock: 'अनलॉक करें',
      prompt: 'साफ़ क्रेडिट अनलॉक करें',
      cancel: 'रहने दें',
      notEnrolled:
        'इस फ़ोन पर अब स्क्रीन लॉक नहीं है। फ़ोन की सेटिंग में लॉक लगाएँ, या साइन आउट करके फिर से साइन इन करें।',
      signOut: 'या साइन आउट करें',
      setting: 'ऐप लॉक',
      settingHint: 'ऐप खुलने पर फ़िंगरप्रिंट, चेहरा या फ़ोन का पासकोड माँगें',
      settingUnavailable: 'पहले फ़ोन की सेटिंग में स्क्रीन लॉक लगाएँ',
    },
    phoneNotifications: {
      channel: 'अलर्ट और अपडेट',
      body: 'पूरी जानकारी के लिए साफ़ क्रेडिट खोलें।',
      setting: 'इस फ़ोन पर सूचनाएँ',
      granted: 'नए अलर्ट और अपडेट आपके फ़ोन पर भी दिखते हैं',
      undetermined: 'नए अलर्ट और अपडेट की खबर पाएँ',
      denied: 'फ़ोन की सेटिंग में बंद हैं। ऐप के अंदर आपको सब दिखता रहेगा।',
    },
    notFound: {
      title: 'पेज नहीं मिला',
      body: 'यह लिंक पुराना या अधूरा है।',
      action: 'ऐप पर लौटें',
    },
    crash: {
      title: 'यह स्क्रीन नहीं खुल सकी',
      body: 'आपके खाते और आवेदनों पर कोई असर नहीं पड़ा है। फिर से कोशिश करें, और बार-बार ऐसा हो तो ऐप बंद करके खोलें।',
      action: 'फिर से कोशिश करें',
    },
    startFailure: {
      title: 'साफ़ क्रेडिट शुरू नहीं हो सका',
      body: 'ऐप इस फ़ोन पर अपना स्टोरेज नहीं खोल सका। थोड़ी जगह खाली करके फिर से कोशिश करें।',
    },
    errors: {
      'server-unreachable': 'हमारे सर्वर से संपर्क नहीं हो सका। इंटरनेट जाँचें और फिर से कोशिश करें।',
      unexpected: 'कुछ गड़बड़ हो गई। कृपया फिर से कोशिश करें।',
    },
    problems: { invalid: 'यहाँ भरी जानकारी जाँचें' },
  },
});
