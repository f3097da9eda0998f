import { alertCausesText } from './alert-causes.ts';
import { alertTipsText } from './alert-tips.ts';
import { defineText } from './define-text.ts';

export const alertsText = defineText({
  en: {
    title: 'Alerts',
    causes: alertCausesText.en,
    tips: alertTipsText.en,
    openCount_one: '{{count}} alert needs you',
    openCount_other: '{{count}} alerts need you',
    allClear: {
      title: 'Nothing needs you',
      message: 'We checked your report of {{pulledOn, day}}, and will check each new one.',
    },
    noReport: {
      title: 'Alerts start with your first report',
      message:
        'Check your score once, and we will watch every monthly report for fraud and errors.',
      action: 'Check score',
    },
    baseline: {
      title: 'Look through your first report',
      message:
        'We alert you to what is new from now on. Only you can tell whether the accounts and enquiries already there are yours.',
      action: 'See accounts and enquiries',
    },
    earlier: 'Earlier alerts',
    tipsTitle: 'Protect your identity',
    foundOn: 'Found on {{day, day}}',
    enquiryOn: 'A lender checked your report on {{day, shortday}}',
    accountOpenedOn: 'New account in your name on {{day, shortday}}',
    ownApplication: 'This is probably the application that you made here.',
    viewApplication: 'View application',
    claimedClosedOn: 'You closed it on {{day, day}}.',
    dismiss: 'Dismiss',
    statuses: {
      confirmed: 'You confirmed this',
      dismissed: 'Dismissed',
      cleared: 'No longer on your report',
    },
    answered: {
      confirmed: 'Marked as correct',
      dismissed: 'Alert dismissed',
    },
    flagged: { title: 'Possible errors', none: 'Our checks found no errors in this report.' },
    item: {
      dispute: 'Dispute',
      markMine: 'Mark as mine',
      isMine: 'Marked as yours',
      unmark: 'Remove mark',
      claimClosed: 'I closed this',
      claimed: 'You closed this. {{verdict}}.',
    },
    errors: {
      'item-disputed-as-not-mine':
        'You have an open dispute that says this is not yours. Open the dispute first.',
      'denial-blocked-by-dispute':
        'You already have another dispute about this. Cancel it first or, if CIBIL has it, tell CIBIL that this is not yours. To report fraud now, call 1930.',
    },
    notifications: {
      raised: {
        title: 'Something on your credit report needs you',
        body: 'We found one thing to check. Tell us whether it is right.',
      },
      raisedSeveral: {
        title: 'Some things on your credit report need you',
        body: 'We found {{alertCount}} things to check. Tell us whether they are right.',
      },
      baseline: {
        title: 'Look through your first credit report',
        body: 'Check that every account and every enquiry is yours. From now on we alert you to anything new.',
      },
    },
  },
  hi: {
    title: 'अलर्ट',
    causes: alertCausesText.hi,
    tips: alertTipsText.hi,
    openCount_one: '{{count}} अलर्ट पर आपका जवाब चाहिए',
    openCount_other: '{{count}} अलर्ट पर आपका जवाब चाहिए',
    allClear: {
      title: 'अभी कुछ करने की ज़रूरत नहीं',
      message: 'हमने आपकी {{pulledOn, day}} की रिपोर्ट जाँच ली है, और हर नई रिपोर्ट भी जाँचेंगे।',
    },
    noReport: {
      title: 'अलर्ट पहली रिपोर्ट से शुरू होते हैं',
      message: 'एक बार अपना स्कोर देखें। फिर हम हर महीने की रिपोर्ट में धोखाधड़ी और गलतियों पर नज़र रखेंगे।',
      action: 'स्कोर देखें',
    },
    baseline: {
      title: 'अपनी पहली रिपोर्ट ध्यान से देखें',
      message:
        'अब से जो भी नया होगा, हम बताएँगे। पहले से दर्ज खाते और पूछताछ आपके हैं या नहीं, यह सिर्फ़ आप बता सकते हैं।',
      action: 'खाते और पूछताछ देखें',
    },
    earlier: 'पिछले अलर्ट',
    tipsTitle: 'अपनी पहचान सुरक्षित रखें',
    foundOn: '{{day, day}} को पता चला',
    enquiryOn: '{{day, shortday}} को एक लेंडर ने आपकी रिपोर्ट देखी',
    accountOpenedOn: '{{day, shortday}} को आपके नाम पर नया खाता खुला',
    ownApplication: 'यह शायद वही आवेदन है जो आपने यहाँ किया था।',
    viewApplication: 'आवेदन देखें',
    claimedClosedOn: 'आपने इसे {{day, day}} को बंद किया था।',
    dismiss: 'अनदेखा करें',
    statuses: {
      confirmed: 'आपने इसे सही बताया',
      dismissed: 'अनदेखा किया',
      cleared: 'अब रिपोर्ट में नहीं है',
    },
    answered: {
      confirmed: 'सही मान लिया',
      dismissed: 'अलर्ट अनदेखा किया',
    },
    flagged: { title: 'संभावित गलतियाँ', none: 'हमारी जाँच में इस रिपोर्ट में कोई गलती नहीं मिली।' },
    item: {
      dispute: 'विवाद दर्ज करें',
      markMine: 'यह मेरा है',
      isMine: 'आपने इसे अपना बताया',
      unmark: 'निशान हटाएँ',
      claimClosed: 'मैंने यह बंद कर दिया है',
      claimed: 'आपने इसे बंद किया है। {{verdict}}।',
    },
    errors: {
      'item-disputed-as-not-mine': 'आपके एक खुले विवाद में लिखा है कि यह आपका नहीं है। पहले वह विवाद खोलें।',
      'denial-blocked-by-dispute':
        'इस पर आपका एक और विवाद खुला है। पहले उसे रद्द करें, या अगर वह CIBIL के पास पहुँच चुका है, तो CIBIL को बताएँ कि यह आपका नहीं है। धोखाधड़ी की शिकायत के लिए अभी 1930 पर फ़ोन करें।',
    },
    notifications: {
      raised: {
        title: 'आपकी क्रेडिट रिपोर्ट में एक बात देखनी है',
        body: 'हमें जाँचने लायक एक बात मिली है। बताएँ कि वह सही है या नहीं।',
      },
      raisedSeveral: {
        title: 'आपकी क्रेडिट रिपोर्ट में कुछ बातें देखनी हैं',
        body: 'हमें जाँचने लायक {{alertCount}} बातें मिली हैं। बताएँ कि वे सही हैं या नहीं।',
      },
      baseline: {
        title: 'अपनी पहली क्रेडिट रिपोर्ट ध्यान से देखें',
        body: 'जाँच लें कि हर खाता और हर पूछताछ आपकी ही है। अब से जो भी नया होगा, हम बताएँगे।',
      },
    },
  },
});
