import { defineText } from './define-text.ts';

export const applicationTrackerText = defineText({
  en: {
    title: 'Application',
    reference: 'Reference {{reference}}',
    headlines: {
      sending: 'Sending your application',
      undelivered: 'The lender has not received it yet',
      submitted: 'The lender has your application',
      'under-review': 'The lender is reviewing it',
      approved: 'Your loan is approved',
      rejected: 'The lender did not approve it',
      withdrawn: 'This application was withdrawn',
      expired: 'This application has expired',
    },
    details: {
      sending: 'This usually takes a few seconds. You can leave this screen.',
      retrying: 'Its system is not answering. We keep trying, and you need not apply again.',
      failed:
        'We tried for many hours and our staff have been told. Send it again, or withdraw it and choose another offer.',
      waiting:
        'We will tell you of each change. With no update by {{expiresOn, day}}, the application expires.',
      approved:
        'The lender pays the money straight into your bank account. With no update by {{expiresOn, day}}, the application expires.',
      expired: 'The lender sent no update for 30 days.',
      neverShared: 'None of your details were sent to the lender.',
      withdrawalDelivered: 'The lender has been told.',
      withdrawalPending: 'The lender has not received your withdrawal yet. We keep sending it.',
      withdrawalFailed:
        'We could not get your withdrawal to the lender. To be sure, tell the lender yourself.',
    },
    sendAgain: 'Send again',
    nextStep: {
      kyc: { title: 'Next: complete your KYC', detail: 'The lender needs to confirm who you are.' },
      mandate: {
        title: 'Next: set up auto-pay',
        detail: 'This lets the lender take each EMI from your bank account.',
      },
      'e-sign': {
        title: 'Next: sign the agreement',
        detail: 'Check that it matches your Key Facts Statement before you sign.',
      },
      open: 'Continue on {{host}}',
      safety: 'Never pay anyone to release a loan.',
    },
    rejection: {
      reason: 'The lender’s reason',
      noReason: 'The lender gave no reason. You can ask for one in Messages.',
      openPlan: 'See your improvement plan',
    },
    counterOffer: {
      title: 'It offers different terms',
      detail:
        'You do not have to take this. It has its own Key Facts Statement and needs your consent again.',
      applied: 'You applied for',
      offered: 'New offer',
      validUntil: 'Valid until {{day, day}}',
      expired: 'This offer expired on {{day, day}}.',
      open: 'See the new offer',
    },
    figures: {
      amount: 'Loan amount',
      tenureMonths: 'Months',
      ratePa: 'Rate a year',
      emi: 'EMI',
      apr: 'APR',
      netDisbursed: 'You receive',
      totalCost: 'Total cost',
    },
    disbursal: {
      paidOn: 'Paid out on {{day, day}}',
      instalments:
        '{{tenureMonths}} EMIs of {{emi, rupees}}, starting {{firstDueOn, day}}. You repay the lender directly.',
      afterClose:
        'The lender paid this out after the application had ended. If you do not want the loan, tell the lender now.',
      amountDiffers:
        'Your Key Facts Statement says you receive {{netDisbursed, rupees}}. Ask the lender about the difference. Our staff have been told.',
      coolingOffOpen: 'You can change your mind until {{day, day}}',
      coolingOffLastDay: 'Today is the last day to change your mind',
      coolingOffSteps:
        'Call or write to the lender with reference {{reference}} and say you are leaving in the cooling-off period. You repay the loan amount and its cost for the days you had it, with no penalty. The lender may keep the processing fee.',
      coolingOffEnded: 'The cooling-off period ended on {{day, day}}.',
      schedule: 'Repayment schedule',
      scheduleNote:
        'Worked out from your Key Facts Statement. If the lender’s own schedule has other dates, follow those.',
    },
    links: {
      kfs: 'Key Facts Statement',
      agreement: 'Loan agreement',
      asAgreed: 'As you agreed on {{day, day}}',
      complain: 'Complain about this lender',
    },
    contact: {
      title: 'Contact the lender',
      officer: '{{name}}, grievance officer',
      call: 'Call {{phone}}',
    },
    withdraw: {
      action: 'Withdraw',
      title: 'Withdraw this application?',
      message:
        'We stop sharing with {{lenderName}} and tell it to stop. An enquiry that it has already made stays on your credit report. This cannot be undone.',
      confirm: 'Yes, withdraw',
      cancel: 'Keep it',
    },
    seeOffers: 'See other offers',
  },
  hi: {
    title: 'आवेदन',
    reference: 'संदर्भ {{reference}}',
    headlines: {
      sending: 'आपका आवेदन भेजा जा रहा है',
      undelivered: 'आवेदन अभी लेंडर को नहीं मिला',
      submitted: 'आवेदन लेंडर को मिल गया है',
      'under-review': 'लेंडर इसकी जाँच कर रहा है',
      approved: 'आपका लोन मंज़ूर हो गया है',
      rejected: 'लेंडर ने इसे मंज़ूर नहीं किया',
      withdrawn: 'यह आवेदन वापस ले लिया गया',
      expired: 'इस आवेदन की समय-सीमा खत्म हो गई',
    },
    details: {
      sending: 'इसमें आम तौर पर कुछ सेकंड लगते हैं। आप यह स्क्रीन छोड़ सकते हैं।',
      retrying: 'उसका सिस्टम जवाब नहीं दे रहा। हम कोशिश करते रहेंगे, आपको फिर से आवेदन नहीं करना है।',
      failed: 'हमने कई घंटे कोशिश की और अपनी टीम को बता दिया है। आवेदन फिर भेजें, या वापस लेकर दूसरा ऑफ़र चुनें।',
      waiting:
        'हर बदलाव पर हम आपको बताएँगे। {{expiresOn, day}} तक कोई अपडेट न आया तो आवेदन बंद हो जाएगा।',
      approved:
        'लेंडर पैसा सीधे आपके बैंक खाते में भेजेगा। {{expiresOn, day}} तक कोई अपडेट न आया तो आवेदन बंद हो जाएगा।',
      expired: 'लेंडर ने 30 दिन तक कोई अपडेट नहीं भेजा।',
      neverShared: 'आपकी कोई जानकारी लेंडर को नहीं भेजी गई।',
      withdrawalDelivered: 'लेंडर को बता दिया गया है।',
      withdrawalPending: 'आवेदन वापस लेने की सूचना अभी लेंडर को नहीं मिली। हम इसे भेजते रहेंगे।',
      withdrawalFailed:
        'हम आवेदन वापस लेने की सूचना लेंडर तक नहीं पहुँचा पाए। पक्का करने के लिए खुद लेंडर को बताएँ।',
    },
    sendAgain: 'फिर भेजें',
    nextStep: {
      kyc: { title: 'अब केवाईसी पूरी करें', detail: 'लेंडर को आपकी पहचान पक्की करनी है।' },
      mandate: { title: 'अब ऑटो-पे चालू करें', detail: 'इससे लेंडर हर किस्त आपके बैंक खाते से ले सकेगा।' },
      'e-sign': {
        title: 'अब एग्रीमेंट पर साइन करें',
        detail: 'साइन करने से पहले इसे अपने मुख्य तथ्य विवरण से मिला लें।',
      },
      open: '{{host}} पर आगे बढ़ें',
      safety: 'लोन जारी करवाने के लिए कभी किसी को पैसे न दें।',
    },
    rejection: {
      reason: 'लेंडर की बताई वजह',
      noReason: 'लेंडर ने कोई वजह नहीं बताई। आप संदेश भेजकर पूछ सकते हैं।',
      openPlan: 'अपनी सुधार योजना देखें',
    },
    counterOffer: {
      title: 'उसने अलग शर्तों पर ऑफ़र दिया है',
      detail: 'इसे लेना ज़रूरी नहीं है। इसका मुख्य तथ्य विवरण अलग है और आपकी सहमति फिर से ली जाएगी।',
      applied: 'आपका आवेदन',
      offered: 'नया ऑफ़र',
      validUntil: '{{day, day}} तक मान्य',
      expired: 'यह ऑफ़र {{day, day}} को खत्म हो गया।',
      open: 'नया ऑफ़र देखें',
    },
    figures: {
      amount: 'लोन की रकम',
      tenureMonths: 'महीने',
      ratePa: 'सालाना दर',
      emi: 'किस्त',
      apr: 'एपीआर',
      netDisbursed: 'आपको मिलेंगे',
      totalCost: 'कुल लागत',
    },
    disbursal: {
      paidOn: '{{day, day}} को भेजे गए',
      instalments:
        '{{firstDueOn, day}} से {{emi, rupees}} की {{tenureMonths}} किस्तें। भुगतान सीधे लेंडर को करना है।',
      afterClose: 'लेंडर ने यह रकम आवेदन बंद होने के बाद भेजी है। लोन नहीं चाहिए तो अभी लेंडर को बताएँ।',
      amountDiffers:
        'आपके मुख्य तथ्य विवरण के हिसाब से आपको {{netDisbursed, rupees}} मिलने थे। फ़र्क के बारे में लेंडर से पूछें। हमारी टीम को बता दिया गया है।',
      coolingOffOpen: 'आप {{day, day}} तक फ़ैसला बदल सकते हैं',
      coolingOffLastDay: 'फ़ैसला बदलने का आज आखिरी दिन है',
      coolingOffSteps:
        'संदर्भ {{reference}} के साथ लेंडर को फ़ोन करें या लिखें कि आप कूलिंग-ऑफ़ अवधि में लोन छोड़ रहे हैं। आपको लोन की रकम और उतने दिनों का खर्च लौटाना होगा, कोई जुर्माना नहीं लगेगा। लेंडर प्रोसेसिंग शुल्क रख सकता है।',
      coolingOffEnded: 'कूलिंग-ऑफ़ अवधि {{day, day}} को खत्म हो गई।',
      schedule: 'किस्तों की सूची',
      scheduleNote:
        'यह आपके मुख्य तथ्य विवरण से निकाली गई है। लेंडर की अपनी सूची में तारीखें अलग हों तो उन्हें मानें।',
    },
    links: {
      kfs: 'मुख्य तथ्य विवरण',
      agreement: 'लोन एग्रीमेंट',
      asAgreed: 'जिस पर आपने {{day, day}} को सहमति दी',
      complain: 'इस लेंडर की शिकायत करें',
    },
    contact: {
      title: 'लेंडर से संपर्क करें',
      officer: '{{name}}, शिकायत अधिकारी',
      call: '{{phone}} पर फ़ोन करें',
    },
    withdraw: {
      action: 'आवेदन वापस लें',
      title: 'यह आवेदन वापस लें?',
      message:
        'हम {{lenderName}} को जानकारी भेजना बंद करके उसे रुकने को कहेंगे। उसकी पहले से की गई पूछताछ आपकी क्रेडिट रिपोर्ट में बनी रहेगी। इसे पलटा नहीं जा सकता।',
      confirm: 'हाँ, वापस लें',
      cancel: 'रहने दें',
    },
    seeOffers: 'दूसरे ऑफ़र देखें',
  },
});
