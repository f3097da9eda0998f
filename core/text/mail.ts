import { defineText } from './define-text.ts';

export const mailText = defineText({
  en: {
    codeSubject: 'Verify your e-mail address',
    codeBody:
      'Your Saaf Credit code is {{code}}. It works once, for {{minutes}} minutes.\n\nIf you did not ask for it, you can ignore this mail.',
    notificationBody:
      '{{title}}\n\nOpen the Saaf Credit app to see the details. We keep them out of e-mail to protect you.\n\nYou can choose which mails you get in Settings.',
  },
  hi: {
    codeSubject: 'अपने ईमेल पते की पुष्टि करें',
    codeBody:
      'आपका साफ़ क्रेडिट कोड {{code}} है। यह {{minutes}} मिनट तक, एक बार चलेगा।\n\nअगर आपने यह कोड नहीं माँगा, तो इस मेल को अनदेखा करें।',
    notificationBody:
      '{{title}}\n\nपूरी जानकारी के लिए साफ़ क्रेडिट ऐप खोलें। आपकी सुरक्षा के लिए हम यह जानकारी ईमेल में नहीं भेजते।\n\nकौन-से मेल आएँ, यह आप सेटिंग में चुन सकते हैं।',
  },
});
