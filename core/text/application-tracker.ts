import { defineText } from './define-text.ts';

export const applicationTrackerText = defineText({
  en: {
    title: 'Application',
    reference: 'Reference {{reference}}',
    states: {
      'delivery-pending': {
        title: 'Sending your application',
        detail: 'This usually takes a few seconds. You can leave this screen.',
      },
      'delivery-retrying': {
        title: 'The lender has not received it yet',
        detail: 'Its system is not answering. We keep trying, and you need not apply again.',
      },
      'delivery-failed': {
        title: 'The lender has not received it yet',
        detail:
          'We tried for many hours and our staff have been told. Send it again, or withdraw it and choose another offer.',
      },
      submitted: {
        title: 'The lender has your application',
        detail: 'We will tell you when it starts its review.',
      },
      'under-review': {
        title: 'The lender is reviewing it',
        detail: 'We will tell you as soon as it decides.',
      },
      approved: {
        title: 'Your loan is approved',
        detail: 'The lender pays the money straight into your bank account.',
      },
      rejected: { title: 'The lender did not approve it', detail: 'It gave this reason:' },
      'rejected-without-reason': {
        title: 'The lender did not approve it',
        detail: 'It gave no reason. You can ask for one in Messages.',
      },
      withdrawn: { title: 'This application was withdrawn', detail: 'The lender has been told.' },
      'withdrawn-unsent': {
        title: 'This application was withdrawn',
        detail: 'None of your details were sent to the lender.',
      },
      'withdrawal-pending': {
        title: 'This application was withdrawn',
        detail: 'The lender has not received your withdrawal yet. We keep sending it.',
      },
      'withdrawal-failed': {
        title: 'This application was withdrawn',
        detail:
          'We could not reach the lender. Send the withdrawal again, or tell the lender yourself.',
      },
      'withdrawal-cancelled': {
        title: 'This application was withdrawn',
        detail: 'The lender has not confirmed it. To be sure, tell the lender yourself.',
      },
      expired: {
        title: 'This application has expired',
        detail: 'There was no update from the lender for 30 days.',
      },
    },
    expiry: 'With no update by {{day, day}}, the application expires.',
    openPlan: 'See your improvement plan',
    appliedFor: 'You applied for',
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
    counterOffer: {
      title: 'The lender offers different terms',
      previousValue: 'was {{before}}',
      detail:
        'Valid until {{day, day}}. You do not have to take it. Read its new Key Facts Statement first, as other terms can differ too.',
      applied: 'You applied for this offer.',
      expired: 'This offer expired on {{day, day}}.',
      higherApr: 'Its APR is higher, so each rupee you borrow costs more a year.',
      open: 'See the new offer',
    },
    figures: {
      amount: 'Loan amount',
      tenureMonths: 'Tenure (months)',
      ratePa: 'Yearly interest rate',
      emi: 'EMI',
      apr: 'APR',
      netDisbursed: 'You receive',
      totalCost: 'Total cost',
      latePayment: 'Late payment',
      foreclosure: 'Closing early',
    },
    disbursal: {
      paidOn: 'Paid out on {{day, day}}',
      instalments:
        '{{tenureMonths}} EMIs of {{emi, rupees}}, starting {{firstDueOn, day}}. You repay the lender directly.',
      afterClose:
        'The lender paid this out after the application had ended. If you do not want the loan, tell the lender now.',
      amountDiffers:
        'Your Key Facts Statement says you receive {{netDisbursed, rupees}}. Ask the lender about the difference. Our staff have been told.',
      coolingOffOpen: 'You can change your mind until {{day, shortday}}',
      coolingOffLastDay: '{{day, shortday}} is the last day to change your mind',
      coolingOffSteps:
        'Tell the lender’s grievance officer, below, that you are leaving in the cooling-off period, and quote {{reference}}. You repay up to {{amount, rupees}}, plus its cost for the days you had it, with no penalty. The lender may keep the processing fee.',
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
      officer: 'Grievance officer',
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
    reference: 'रेफ़रेंस {{reference}}',
    states: {
      'delivery-pending': {
        title: 'आपका आवेदन भेजा जा रहा है',
        detail: 'इसमें आम तौर पर कुछ सेकंड लगते हैं। आप यह स्क्रीन छोड़ सकते हैं।',
      },
      'delivery-retrying': {
        title: 'आवेदन अभी लेंडर को नहीं मिला',
        detail: 'उसका सिस्टम जवाब नहीं दे रहा। हम कोशिश करते रहेंगे, आपको फिर से आवेदन नहीं करना है।',
      },
      'delivery-failed': {
        title: 'आवेदन अभी लेंडर को नहीं मिला',
        detail:
          'हमने कई घंटे कोशिश की और अपनी टीम को बता दिया है। आवेदन फिर भेजें, या वापस लेकर दूसरा ऑफ़र चुनें।',
      },
      submitted: { title: 'आवेदन लेंडर को मिल गया है', detail: 'जाँच शुरू होते ही हम आपको बताएँगे।' },
      'under-review': { title: 'लेंडर इसकी जाँच कर रहा है', detail: 'फ़ैसला होते ही हम आपको बताएँगे।' },
      approved: { title: 'आपका लोन मंज़ूर हो गया है', detail: 'लेंडर पैसा सीधे आपके बैंक खाते में भेजेगा।' },
      rejected: { title: 'लेंडर ने इसे मंज़ूर नहीं किया', detail: 'उसने यह वजह बताई:' },
      'rejected-without-reason': {
        title: 'लेंडर ने इसे मंज़ूर नहीं किया',
        detail: 'उसने कोई वजह नहीं बताई। आप संदेश भेजकर पूछ सकते हैं।',
      },
      withdrawn: { title: 'यह आवेदन वापस ले लिया गया', detail: 'लेंडर को बता दिया गया है।' },
      'withdrawn-unsent': {
        title: 'यह आवेदन वापस ले लिया गया',
        detail: 'आपकी कोई जानकारी लेंडर को नहीं भेजी गई।',
      },
      'withdrawal-pending': {
        title: 'यह आवेदन वापस ले लिया गया',
        detail: 'इसकी सूचना अभी लेंडर को नहीं मिली। हम इसे भेजते रहेंगे।',
      },
      'withdrawal-failed': {
        title: 'यह आवेदन वापस ले लिया गया',
        detail: 'लेंडर से संपर्क नहीं हो पाया। सूचना फिर भेजें, या खुद लेंडर को बताएँ।',
      },
      'withdrawal-cancelled': {
        title: 'यह आवेदन वापस ले लिया गया',
        detail: 'लेंडर ने इसकी पुष्टि नहीं की है। पक्का करने के लिए खुद लेंडर को बताएँ।',
      },
      expired: {
        title: 'इस आवेदन की समय-सीमा खत्म हो गई',
        detail: 'लेंडर से 30 दिन तक कोई अपडेट नहीं आया।',
      },
    },
    expiry: '{{day, day}} तक कोई अपडेट न आया तो आवेदन बंद हो जाएगा।',
    openPlan: 'अपना सुधार प्लान देखें',
    appliedFor: 'आपके आवेदन की शर्तें',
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
    counterOffer: {
      title: 'लेंडर ने अलग शर्तें रखी हैं',
      previousValue: 'पहले {{before}}',
      detail:
        '{{day, day}} तक मान्य। इसे लेना ज़रूरी नहीं है। पहले इसका नया मुख्य तथ्य विवरण पढ़ें, क्योंकि बाकी शर्तें भी अलग हो सकती हैं।',
      applied: 'आपने इस ऑफ़र के लिए आवेदन किया है।',
      expired: 'यह ऑफ़र {{day, day}} को खत्म हो गया।',
      higherApr: 'इसका एपीआर ज़्यादा है, यानी उधार के हर रुपये पर साल भर का खर्च ज़्यादा होगा।',
      open: 'नया ऑफ़र देखें',
    },
    figures: {
      amount: 'लोन की रकम',
      tenureMonths: 'अवधि (महीने)',
      ratePa: 'सालाना ब्याज दर',
      emi: 'किस्त',
      apr: 'एपीआर',
      netDisbursed: 'आपको मिलेंगे',
      totalCost: 'कुल लागत',
      latePayment: 'देर से भुगतान',
      foreclosure: 'समय से पहले बंद करना',
    },
    disbursal: {
      paidOn: '{{day, day}} को भेजे गए',
      instalments:
        '{{firstDueOn, day}} से {{emi, rupees}} की {{tenureMonths}} किस्तें। भुगतान सीधे लेंडर को करना है।',
      afterClose: 'लेंडर ने यह रकम आवेदन बंद होने के बाद भेजी है। लोन नहीं चाहिए तो अभी लेंडर को बताएँ।',
      amountDiffers:
        'आपके मुख्य तथ्य विवरण के हिसाब से आपको {{netDisbursed, rupees}} मिलने थे। फ़र्क के बारे में लेंडर से पूछें। हमारी टीम को बता दिया गया है।',
      coolingOffOpen: 'आप {{day, shortday}} तक फ़ैसला बदल सकते हैं',
      coolingOffLastDay: 'फ़ैसला बदलने का आखिरी दिन {{day, shortday}} है',
      coolingOffSteps:
        'रेफ़रेंस {{reference}} के साथ नीचे दिए लेंडर के शिकायत अधिकारी को बताएँ कि आप कूलिंग-ऑफ़ अवधि में लोन छोड़ रहे हैं। आपको ज़्यादा से ज़्यादा {{amount, rupees}} लौटाने होंगे, और जितने दिन लोन आपके पास रहा उतने दिनों का खर्च देना होगा। कोई जुर्माना नहीं लगेगा। लेंडर प्रोसेसिंग शुल्क रख सकता है।',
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
      officer: 'शिकायत अधिकारी',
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
