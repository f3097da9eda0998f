import { defineText } from './define-text.ts';

/** Where a dispute stands and what the borrower can do next. Spread into `disputesText`. */
export const disputeProgressText = defineText({
  en: {
    standing: {
      raised: {
        title: 'This has not reached CIBIL yet',
        message:
          'Our staff will file it for you and tell you when they have. CIBIL’s 30 days start on the day it receives the dispute.',
      },
      daysLeft_one: 'CIBIL has {{count}} day left',
      daysLeft_other: 'CIBIL has {{count}} days left',
      lastDay: 'Today is CIBIL’s last day',
      deadline:
        'It must settle this by {{deadlineOn, day}}. After that you are owed {{dailyAmount, rupees}} for each day of delay.',
      owed: 'You are owed {{amount, rupees}}',
      owedIfUnanswered: 'If CIBIL has not answered you, you are owed {{amount, rupees}}',
      owedAtMost: 'You may be owed up to {{amount, rupees}}',
      overdue_one:
        '{{count}} day past the deadline of {{deadlineOn, day}}, at {{dailyAmount, rupees}} a day. Ask CIBIL for it: CIBIL or the lender pays, whichever was late.',
      overdue_other:
        '{{count}} days past the deadline of {{deadlineOn, day}}, at {{dailyAmount, rupees}} a day. Ask CIBIL for it: CIBIL or the lender pays, whichever was late.',
      overdueAtMost:
        'The deadline was {{deadlineOn, day}}. We counted {{dailyAmount, rupees}} a day up to the report that showed the correction. Ask CIBIL for the day on which it was made.',
      resolved: {
        title: 'CIBIL says this is resolved',
        message: 'We will check your next report and tell you whether it really was corrected.',
      },
      rejected: { title: 'This dispute was rejected', message: 'Reason given: {{reason}}' },
      corrected: {
        title: 'Your report is corrected',
        message: 'The report of {{day, day}} no longer shows what you disputed.',
      },
      'not-corrected': {
        title: 'Your report still shows this',
        message: 'The report of {{day, day}} is not corrected. You can dispute it again.',
      },
      unclear: {
        title: 'Check whether it is right now',
        message:
          'The item is on your report of {{day, day}}, and only you know what it should say.',
      },
    },
    disputeAgain: 'Dispute again',
    timeline: {
      borrower: '{{day, day}}, filed by you',
      staff: '{{day, day}}, filed by our staff',
      outcome: 'Resolved or rejected',
    },
    selfFiling: {
      title: 'File it sooner yourself',
      description:
        'Use the letter for CIBIL’s free online dispute form, or sign and post it. Then record the date here.',
      letter: 'Letter to CIBIL (PDF)',
      website: 'Open cibil.com',
      record: 'I filed it myself',
      change: 'Change filing date',
      sheetTitle: 'When did CIBIL receive it?',
      receivedOn: 'Date CIBIL received it',
      receivedOnHint: 'Online, it is the day you filed. By post, it is the day of delivery.',
      referenceHint: 'Optional. CIBIL sends it when you file.',
      undo: 'I have not filed it',
    },
    fraud: {
      title: 'If someone used your identity',
      description:
        'Report it to the cyber crime police today, and keep the acknowledgement number.',
      letter: 'Letter to the lender (PDF)',
      website: 'Report at cybercrime.gov.in',
      helpline: 'Call the 1930 helpline',
    },
    ombudsman: {
      title: 'You can go to the RBI Ombudsman',
      description:
        'It is RBI’s free service for complaints about a credit bureau or lender. Complain by {{day, day}}.',
      expired: 'The time to take this to the RBI Ombudsman ended on {{day, day}}.',
    },
    notifications: {
      filed: {
        title: 'Your dispute has reached CIBIL',
        body: 'CIBIL received it on {{receivedOn, day}} and must settle it by {{deadlineOn, day}}.',
      },
      resolved: {
        title: 'CIBIL has resolved your dispute',
        body: 'We will check your next report and tell you whether it really was corrected.',
      },
      rejected: { title: 'Your dispute was rejected', body: 'Reason given: {{reason}}' },
      overdue: {
        title: 'Your dispute is past its deadline',
        body: 'If CIBIL has not answered, you are now owed {{dailyAmount, rupees}} for each day of delay, and can go to the RBI Ombudsman.',
      },
      corrected: {
        title: 'Your credit report has been corrected',
        body: 'The report of {{pulledOn, day}} no longer shows what you disputed.',
      },
      'not-corrected': {
        title: 'Your report still shows what you disputed',
        body: 'The report of {{pulledOn, day}} is not corrected. Open the dispute to see what you can do.',
      },
      unclear: {
        title: 'Check the item that you disputed',
        body: 'It is on your report of {{pulledOn, day}}. See whether it is right now.',
      },
    },
  },
  hi: {
    standing: {
      raised: {
        title: 'यह अभी CIBIL तक नहीं पहुँचा है',
        message:
          'हमारी टीम इसे आपकी ओर से भेजेगी और भेजने पर आपको बताएगी। CIBIL के 30 दिन उस दिन से गिने जाते हैं जिस दिन उसे विवाद मिलता है।',
      },
      daysLeft_one: 'CIBIL के पास {{count}} दिन बचा है',
      daysLeft_other: 'CIBIL के पास {{count}} दिन बचे हैं',
      lastDay: 'आज CIBIL का आखिरी दिन है',
      deadline:
        'उसे {{deadlineOn, day}} तक इसे निपटाना है। उसके बाद देरी के हर दिन के आपको {{dailyAmount, rupees}} मिलने चाहिए।',
      owed: 'आपके {{amount, rupees}} बनते हैं',
      owedIfUnanswered: 'अगर CIBIL ने आपको जवाब नहीं दिया है, तो आपके {{amount, rupees}} बनते हैं',
      owedAtMost: 'आपके {{amount, rupees}} तक बन सकते हैं',
      overdue_one:
        '{{deadlineOn, day}} की समय-सीमा से {{count}} दिन की देरी, हर दिन के {{dailyAmount, rupees}}। यह रकम CIBIL से माँगें। CIBIL या लेंडर, जिसने देर की, वही देगा।',
      overdue_other:
        '{{deadlineOn, day}} की समय-सीमा से {{count}} दिन की देरी, हर दिन के {{dailyAmount, rupees}}। यह रकम CIBIL से माँगें। CIBIL या लेंडर, जिसने देर की, वही देगा।',
      overdueAtMost:
        'समय-सीमा {{deadlineOn, day}} थी। हमने सुधार दिखाने वाली रिपोर्ट तक हर दिन के {{dailyAmount, rupees}} गिने हैं। सुधार की असली तारीख CIBIL से पूछें।',
      resolved: {
        title: 'CIBIL के मुताबिक यह सुलझ गया है',
        message: 'हम आपकी अगली रिपोर्ट देखकर बताएँगे कि सुधार सच में हुआ या नहीं।',
      },
      rejected: { title: 'यह विवाद नामंज़ूर हुआ', message: 'बताई गई वजह: {{reason}}' },
      corrected: {
        title: 'आपकी रिपोर्ट सुधर गई है',
        message: 'जिस पर आपने विवाद किया था, वह {{day, day}} की रिपोर्ट में नहीं है।',
      },
      'not-corrected': {
        title: 'रिपोर्ट में यह अब भी दिख रहा है',
        message: '{{day, day}} की रिपोर्ट में सुधार नहीं है। आप फिर से विवाद दर्ज कर सकते हैं।',
      },
      unclear: {
        title: 'देखें कि अब यह सही है या नहीं',
        message: 'यह आपकी {{day, day}} की रिपोर्ट में है, और सही जानकारी सिर्फ़ आप जानते हैं।',
      },
    },
    disputeAgain: 'फिर से विवाद दर्ज करें',
    timeline: {
      borrower: '{{day, day}}, आपने भेजा',
      staff: '{{day, day}}, हमारी टीम ने भेजा',
      outcome: 'सुलझा या नामंज़ूर',
    },
    selfFiling: {
      title: 'खुद जल्दी भेजें',
      description:
        'इस पत्र की मदद से CIBIL का मुफ़्त ऑनलाइन फ़ॉर्म भरें, या दस्तखत करके डाक से भेजें। फिर यहाँ तारीख दर्ज करें।',
      letter: 'CIBIL के नाम पत्र (PDF)',
      website: 'cibil.com खोलें',
      record: 'मैंने खुद भेज दिया है',
      change: 'भेजने की तारीख बदलें',
      sheetTitle: 'CIBIL को यह कब मिला?',
      receivedOn: 'CIBIL को मिलने की तारीख',
      receivedOnHint: 'ऑनलाइन भेजा हो तो वही दिन। डाक से भेजा हो तो पहुँचने का दिन।',
      referenceHint: 'ज़रूरी नहीं। विवाद भेजने पर CIBIL यह आईडी देता है।',
      undo: 'मैंने अभी नहीं भेजा है',
    },
    fraud: {
      title: 'अगर किसी ने आपकी पहचान इस्तेमाल की है',
      description: 'आज ही साइबर क्राइम पुलिस में शिकायत करें, और पावती नंबर सँभालकर रखें।',
      letter: 'लेंडर के नाम पत्र (PDF)',
      website: 'cybercrime.gov.in पर शिकायत करें',
      helpline: '1930 हेल्पलाइन पर फ़ोन करें',
    },
    ombudsman: {
      title: 'आप RBI लोकपाल के पास जा सकते हैं',
      description:
        'यह क्रेडिट ब्यूरो या लेंडर की शिकायत के लिए RBI की मुफ़्त सेवा है। {{day, day}} तक शिकायत करें।',
      expired: 'इसे RBI लोकपाल के पास ले जाने का समय {{day, day}} को खत्म हो गया।',
    },
    notifications: {
      filed: {
        title: 'आपका विवाद CIBIL तक पहुँच गया है',
        body: 'CIBIL को यह {{receivedOn, day}} को मिला और उसे {{deadlineOn, day}} तक इसे निपटाना है।',
      },
      resolved: {
        title: 'CIBIL ने आपका विवाद सुलझा दिया है',
        body: 'हम आपकी अगली रिपोर्ट देखकर बताएँगे कि सुधार सच में हुआ या नहीं।',
      },
      rejected: { title: 'आपका विवाद नामंज़ूर हुआ', body: 'बताई गई वजह: {{reason}}' },
      overdue: {
        title: 'आपके विवाद की समय-सीमा निकल गई है',
        body: 'अगर CIBIL ने जवाब नहीं दिया है, तो अब देरी के हर दिन के आपके {{dailyAmount, rupees}} बनते हैं, और आप RBI लोकपाल के पास जा सकते हैं।',
      },
      corrected: {
        title: 'आपकी क्रेडिट रिपोर्ट सुधर गई है',
        body: 'जिस पर आपने विवाद किया था, वह {{pulledOn, day}} की रिपोर्ट में नहीं है।',
      },
      'not-corrected': {
        title: 'जिस पर विवाद किया था, वह रिपोर्ट में अब भी है',
        body: '{{pulledOn, day}} की रिपोर्ट में सुधार नहीं है। आगे क्या करें, यह विवाद खोलकर देखें।',
      },
      unclear: {
        title: 'जिस पर विवाद किया था, उसे जाँच लें',
        body: 'वह आपकी {{pulledOn, day}} की रिपोर्ट में है। देखें कि अब सही है या नहीं।',
      },
    },
  },
});
