import { defineText } from './define-text.ts';

export const profileText = defineText({
  en: {
    notifications: {
      panMoved: {
        title: 'Your PAN was verified on another account',
        body: 'Score updates have stopped on this account. If that was not you, check your score again to take it back, and tell us in Help.',
      },
      identityUnlocked: {
        title: 'You can now correct your profile',
        body: 'Our staff unlocked your name, date of birth and PAN. CIBIL will check who you are again.',
      },
    },
  },
  hi: {
    notifications: {
      panMoved: {
        title: 'आपके पैन की पुष्टि किसी दूसरे खाते पर हुई है',
        body: 'इस खाते पर स्कोर अपडेट रुक गए हैं। अगर यह आपने नहीं किया, तो पैन वापस लेने के लिए फिर से स्कोर देखें और मदद में हमें बताएँ।',
      },
      identityUnlocked: {
        title: 'अब आप अपनी प्रोफ़ाइल सुधार सकते हैं',
        body: 'हमारी टीम ने आपका नाम, जन्म तिथि और पैन बदलने के लिए खोल दिए हैं। CIBIL आपकी पहचान फिर से जाँचेगा।',
      },
    },
  },
});
