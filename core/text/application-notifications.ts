import { defineText } from './define-text.ts';

export const applicationNotificationsText = defineText({
  en: {
    'under-review': {
      title: 'Your application is under review',
      body: '{{lenderName}} is reviewing your application for {{amount, rupees}}.',
    },
    approved: {
      title: 'Your application was approved',
      body: '{{lenderName}} approved {{amount, rupees}}. Open the application to see what comes next.',
    },
    'next-step': {
      title: 'Your lender needs one more step',
      body: '{{lenderName}} needs you to finish a step on its website.',
    },
    rejected: {
      title: 'Your lender has decided on your application',
      body: '{{lenderName}} did not approve {{amount, rupees}}. See why, and what can help next time.',
    },
    'counter-offer': {
      title: 'Your lender has offered different terms',
      body: '{{lenderName}} did not approve the terms you applied for. See how its new offer differs. You do not have to take it.',
    },
    disbursed: {
      title: 'Your loan was paid out',
      body: '{{lenderName}} paid out {{disbursedAmount, rupees}}. You can change your mind until {{coolingOffEndsOn, day}}.',
    },
    'disbursed-after-close': {
      title: 'A loan was paid out after your application ended',
      body: '{{lenderName}} says it paid out {{disbursedAmount, rupees}}, although the application had ended. If you do not want the loan, tell the lender by {{coolingOffEndsOn, day}}.',
    },
    expired: {
      title: 'Your application has expired',
      body: '{{lenderName}} sent no update for 30 days. You can ask for new offers.',
    },
    message: {
      title: 'You have a message from your lender',
      body: '{{lenderName}} wrote about your application for {{amount, rupees}}.',
    },
    'application-failed': {
      title: 'Your application has not reached the lender',
      body: 'We could not reach {{lenderName}}. You can send it again, or withdraw it and choose another offer.',
    },
    'withdrawal-failed': {
      title: 'Your withdrawal has not reached the lender',
      body: 'We could not reach {{lenderName}}. Send it again, or tell the lender yourself.',
    },
    'message-failed': {
      title: 'Your message was not sent',
      body: 'We could not reach {{lenderName}}. You can send it again.',
    },
    'application-cancelled': {
      title: 'We withdrew your application',
      body: 'We could not get it to {{lenderName}}. You can choose another offer.',
    },
    'withdrawal-cancelled': {
      title: 'We stopped sending your withdrawal',
      body: '{{lenderName}} has not confirmed it. To be sure, tell the lender yourself.',
    },
    'message-cancelled': {
      title: 'We stopped sending your message',
      body: 'We could not get it to {{lenderName}}. The application has the lender’s contact details.',
    },
    'delivery-retried': {
      title: 'We are trying your lender again',
      body: 'Our staff are sending {{lenderName}} what did not reach it. You need not do anything.',
    },
    'event-reviewed': {
      title: 'We checked an update from your lender',
      body: '{{lenderName}} sent an update that we could not accept in full. Your application stays as shown. If the lender tells you something else, ask it to explain.',
    },
    'disbursal-reviewed': {
      title: 'We checked the amount your lender paid out',
      body: '{{lenderName}} says it paid {{disbursedAmount, rupees}}, and your Key Facts Statement says {{netDisbursed, rupees}}. If it has not explained the difference, complain in Help.',
    },
    'disbursal-corrected': {
      title: 'Your lender corrected the amount it paid out',
      body: '{{lenderName}} now says it paid {{disbursedAmount, rupees}}. Check this against your bank statement.',
    },
  },
  hi: {
    'under-review': {
      title: 'आपके आवेदन की जाँच हो रही है',
      body: '{{lenderName}} आपके {{amount, rupees}} के आवेदन की जाँच कर रहा है।',
    },
    approved: {
      title: 'आपका आवेदन मंज़ूर हो गया',
      body: '{{lenderName}} ने {{amount, rupees}} मंज़ूर किए हैं। आगे क्या होगा, यह आवेदन में देखें।',
    },
    'next-step': {
      title: 'लेंडर को आपसे एक और काम चाहिए',
      body: '{{lenderName}} की वेबसाइट पर आपको एक काम पूरा करना है।',
    },
    rejected: {
      title: 'लेंडर ने आपके आवेदन पर फ़ैसला लिया है',
      body: '{{lenderName}} ने {{amount, rupees}} मंज़ूर नहीं किए। वजह देखें, और जानें कि अगली बार क्या काम आएगा।',
    },
    'counter-offer': {
      title: 'लेंडर ने अलग शर्तों पर ऑफ़र दिया है',
      body: '{{lenderName}} ने आपके आवेदन की शर्तें मंज़ूर नहीं कीं। देखें कि नया ऑफ़र कितना अलग है। इसे लेना ज़रूरी नहीं है।',
    },
    disbursed: {
      title: 'आपके लोन की रकम भेज दी गई',
      body: '{{lenderName}} ने {{disbursedAmount, rupees}} भेज दिए हैं। आप {{coolingOffEndsOn, day}} तक अपना फ़ैसला बदल सकते हैं।',
    },
    'disbursed-after-close': {
      title: 'आवेदन बंद होने के बाद लोन की रकम भेजी गई',
      body: '{{lenderName}} के मुताबिक उसने {{disbursedAmount, rupees}} भेजे हैं, जबकि आवेदन बंद हो चुका था। लोन नहीं चाहिए तो {{coolingOffEndsOn, day}} तक लेंडर को बताएँ।',
    },
    expired: {
      title: 'आपके आवेदन की समय-सीमा खत्म हो गई',
      body: '{{lenderName}} ने 30 दिन तक कोई अपडेट नहीं भेजा। आप नए ऑफ़र माँग सकते हैं।',
    },
    message: {
      title: 'लेंडर का संदेश आया है',
      body: '{{lenderName}} ने आपके {{amount, rupees}} के आवेदन के बारे में लिखा है।',
    },
    'application-failed': {
      title: 'आपका आवेदन लेंडर तक नहीं पहुँचा',
      body: '{{lenderName}} से संपर्क नहीं हो पाया। आवेदन फिर भेजें, या वापस लेकर दूसरा ऑफ़र चुनें।',
    },
    'withdrawal-failed': {
      title: 'आवेदन वापस लेने की सूचना लेंडर तक नहीं पहुँची',
      body: '{{lenderName}} से संपर्क नहीं हो पाया। सूचना फिर भेजें, या खुद लेंडर को बताएँ।',
    },
    'message-failed': {
      title: 'आपका संदेश नहीं गया',
      body: '{{lenderName}} से संपर्क नहीं हो पाया। आप इसे फिर भेज सकते हैं।',
    },
    'application-cancelled': {
      title: 'हमने आपका आवेदन वापस ले लिया',
      body: 'हम इसे {{lenderName}} तक नहीं पहुँचा पाए। आप दूसरा ऑफ़र चुन सकते हैं।',
    },
    'withdrawal-cancelled': {
      title: 'हमने आवेदन वापस लेने की सूचना भेजना रोक दिया',
      body: '{{lenderName}} ने इसकी पुष्टि नहीं की है। पक्का करने के लिए खुद लेंडर को बताएँ।',
    },
    'message-cancelled': {
      title: 'हमने आपका संदेश भेजना रोक दिया',
      body: 'हम इसे {{lenderName}} तक नहीं पहुँचा पाए। लेंडर से संपर्क की जानकारी आवेदन में है।',
    },
    'delivery-retried': {
      title: 'हम लेंडर से फिर संपर्क कर रहे हैं',
      body: 'जो {{lenderName}} तक नहीं पहुँचा था, हमारी टीम उसे फिर भेज रही है। आपको कुछ नहीं करना है।',
    },
    'event-reviewed': {
      title: 'हमने लेंडर के एक अपडेट की जाँच की',
      body: '{{lenderName}} का एक अपडेट हम पूरा स्वीकार नहीं कर सके। आपका आवेदन जैसा दिख रहा है वैसा ही रहेगा। लेंडर कुछ और बताए तो उससे वजह पूछें।',
    },
    'disbursal-reviewed': {
      title: 'हमने लेंडर की भेजी रकम की जाँच की',
      body: '{{lenderName}} के मुताबिक उसने {{disbursedAmount, rupees}} भेजे हैं, जबकि मुख्य तथ्य विवरण में {{netDisbursed, rupees}} लिखे हैं। उसने फ़र्क की वजह नहीं बताई है तो “मदद” में शिकायत करें।',
    },
    'disbursal-corrected': {
      title: 'लेंडर ने भेजी गई रकम का आँकड़ा सुधारा',
      body: '{{lenderName}} अब बता रहा है कि उसने {{disbursedAmount, rupees}} भेजे हैं। इसे अपने बैंक स्टेटमेंट से मिला लें।',
    },
  },
});
