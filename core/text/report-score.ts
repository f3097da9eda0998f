import { defineText } from './define-text.ts';

export const reportScoreText = defineText({
  en: {
    score: {
      gauge: 'CIBIL score {{score}}, on a scale of 300 to 900. {{band}}. {{change}}',
      bands: {
        poor: 'Low',
        fair: 'Fair',
        good: 'Good',
        excellent: 'Excellent',
      },
      up: 'up {{points}}',
      down: 'down {{points}}',
      unchanged: 'no change',
    },
    prompt: {
      title: 'See your CIBIL score',
      message: 'It is free, takes about a minute and never lowers your score.',
      action: 'Check score',
    },
    noScore: {
      'no-history': {
        title: 'You are new to credit',
        message:
          'You have no score yet, and that is not a bad score. You can still get loan offers, and your plan shows how to build one.',
      },
      'short-history': {
        title: 'Your score is on its way',
        message:
          'CIBIL needs about six months of history to give a score. Keep paying on time. You can still get loan offers.',
      },
    },
    refresh: {
      action: 'Refresh',
      scheduled: 'Updated {{pulledOn, shortday}} · next {{nextRefreshOn, shortday}}',
      manual: 'Checked {{pulledOn, shortday}} · check again on {{nextRefreshOn, shortday}}',
      overdue: 'Updated {{pulledOn, day}} · refresh due',
      paused: 'Updated {{pulledOn, day}} · updates paused',
      cached: 'This is this month’s score. The next refresh is on {{nextRefreshOn, day}}.',
      done: 'Your report is up to date.',
    },
    requiredActions: {
      'renew-consent': {
        message: 'Your consent for monthly checks has ended, so we are not watching your report.',
        action: 'Review consent',
      },
      'answer-challenge': {
        message: 'CIBIL has a question for you before it shares this month’s report.',
        action: 'Answer CIBIL’s question',
      },
      'confirm-details': {
        message: 'CIBIL found no record. Check that your details are right.',
        action: 'Check my details',
      },
      'verify-identity': {
        message: 'CIBIL must confirm who you are before updates can continue.',
        action: 'Confirm it is me',
      },
    },
    check: {
      title: 'Check your score',
      detailsTitle: 'What CIBIL also needs',
      detailsReason:
        'It uses these to tell your record from those of people with a similar name. Only CIBIL gets them.',
      gender: 'Gender',
      genders: {
        female: 'Female',
        male: 'Male',
        transgender: 'Transgender',
      },
      street: 'House and street',
      streetHint: 'As your bank or lender has it',
      city: 'City or village',
      state: 'State',
      email: 'E-mail',
      harmless: 'Checking your own score never lowers it, and lenders do not see it.',
      submit: 'Get my score',
      correctDetails: 'Correct my details',
      openCibil: 'Open cibil.com',
      waitingTitle: 'Asking CIBIL',
      waitingMessage: 'This can take up to a minute. This screen updates by itself.',
    },
    challenge: {
      title: 'Confirm it is you',
      reason: 'CIBIL asks this so that nobody else can see your report.',
      labels: {
        code: 'Code from CIBIL',
        mobile: 'Mobile number',
        text: 'Your answer',
      },
      rejected: 'CIBIL did not accept that answer. Check it and try again.',
      lastChance: 'This is the last try for this check.',
      submit: 'Confirm',
      resend: 'Send the code again',
      resent: 'CIBIL sent a new code.',
      skip: 'Try another way',
    },
    noRecord: {
      title: 'CIBIL found no record',
      message:
        'That is normal if you have never had a loan or credit card. It can also be a typing slip, so compare these with your PAN card. If you are unsure of the hidden part of your PAN, enter it again.',
      attemptsLeft_one: 'You can try {{count}} more time this month.',
      attemptsLeft_other: 'You can try {{count}} more times this month.',
      noAttemptsLeft: 'If you change them now, the next check has to wait until next month.',
      confirm: 'These details are right',
      consequence:
        'We will treat you as new to credit. You can still get offers. A lender that you apply to is told that CIBIL has not verified your identity.',
    },
  },
  hi: {
    score: {
      gauge: 'CIBIL स्कोर {{score}}, 300 से 900 के पैमाने पर। {{band}}। {{change}}',
      bands: {
        poor: 'कम',
        fair: 'ठीक-ठाक',
        good: 'अच्छा',
        excellent: 'बहुत अच्छा',
      },
      up: '{{points}} अंक बढ़ा',
      down: '{{points}} अंक घटा',
      unchanged: 'कोई बदलाव नहीं',
    },
    prompt: {
      title: 'अपना CIBIL स्कोर जानें',
      message: 'यह मुफ़्त है, करीब एक मिनट लगता है और इससे स्कोर कभी नहीं घटता।',
      action: 'स्कोर देखें',
    },
    noScore: {
      'no-history': {
        title: 'आप क्रेडिट में नए हैं',
        message:
          'अभी आपका स्कोर नहीं बना है, और इसका मतलब खराब स्कोर नहीं है। आपको लोन ऑफ़र फिर भी मिल सकते हैं, और आपका प्लान स्कोर बनाना सिखाता है।',
      },
      'short-history': {
        title: 'आपका स्कोर बन रहा है',
        message:
          'स्कोर देने के लिए CIBIL को करीब छह महीने का रिकॉर्ड चाहिए। समय पर भुगतान करते रहें। आपको लोन ऑफ़र फिर भी मिल सकते हैं।',
      },
    },
    refresh: {
      action: 'रिफ़्रेश',
      scheduled: 'अपडेट {{pulledOn, shortday}} · अगला {{nextRefreshOn, shortday}}',
      manual: '{{pulledOn, shortday}} को देखा · {{nextRefreshOn, shortday}} को फिर देखें',
      overdue: 'अपडेट {{pulledOn, day}} · रिफ़्रेश बाकी है',
      paused: 'अपडेट {{pulledOn, day}} · आगे के अपडेट रुके हैं',
      cached: 'यह इसी महीने का स्कोर है। अगला रिफ़्रेश {{nextRefreshOn, day}} को है।',
      done: 'आपकी रिपोर्ट अपडेट हो गई है।',
    },
    requiredActions: {
      'renew-consent': {
        message: 'मासिक जाँच के लिए आपकी सहमति खत्म हो गई है, इसलिए हम आपकी रिपोर्ट पर नज़र नहीं रख रहे।',
        action: 'सहमति देखें',
      },
      'answer-challenge': {
        message: 'इस महीने की रिपोर्ट देने से पहले CIBIL आपसे एक सवाल पूछना चाहता है।',
        action: 'CIBIL के सवाल का जवाब दें',
      },
      'confirm-details': {
        message: 'CIBIL को कोई रिकॉर्ड नहीं मिला। देख लें कि आपकी जानकारी सही है।',
        action: 'मेरी जानकारी जाँचें',
      },
      'verify-identity': {
        message: 'अपडेट जारी रखने के लिए CIBIL को आपकी पहचान फिर पक्की करनी होगी।',
        action: 'पहचान पक्की करें',
      },
    },
    check: {
      title: 'अपना स्कोर देखें',
      detailsTitle: 'CIBIL को यह भी चाहिए',
      detailsReason:
        'इनसे वह मिलते-जुलते नाम वालों के बीच आपका रिकॉर्ड पहचानता है। यह जानकारी सिर्फ़ CIBIL को जाती है।',
      gender: 'लिंग',
      genders: {
        female: 'महिला',
        male: 'पुरुष',
        transgender: 'ट्रांसजेंडर',
      },
      street: 'मकान और गली',
      streetHint: 'जैसा आपके बैंक या लेंडर के पास दर्ज है',
      city: 'शहर या गाँव',
      state: 'राज्य',
      email: 'ईमेल',
      harmless: 'अपना स्कोर देखने से वह कभी नहीं घटता, और लेंडर को इसका पता नहीं चलता।',
      submit: 'मेरा स्कोर लाएँ',
      correctDetails: 'मेरी जानकारी सुधारें',
      openCibil: 'cibil.com खोलें',
      waitingTitle: 'CIBIL से पूछ रहे हैं',
      waitingMessage: 'इसमें एक मिनट तक लग सकता है। यह स्क्रीन अपने आप बदल जाएगी।',
    },
    challenge: {
      title: 'पुष्टि करें कि यह आप हैं',
      reason: 'CIBIL यह इसलिए पूछता है ताकि कोई और आपकी रिपोर्ट न देख सके। उसके सवाल अंग्रेज़ी में आते हैं।',
      labels: {
        code: 'CIBIL से आया कोड',
        mobile: 'मोबाइल नंबर',
        text: 'आपका जवाब',
      },
      rejected: 'CIBIL ने यह जवाब नहीं माना। जाँचकर फिर कोशिश करें।',
      lastChance: 'इस जाँच में यह आखिरी कोशिश है।',
      submit: 'पुष्टि करें',
      resend: 'कोड दोबारा भेजें',
      resent: 'CIBIL ने नया कोड भेजा है।',
      skip: 'दूसरा तरीका आज़माएँ',
    },
    noRecord: {
      title: 'CIBIL को कोई रिकॉर्ड नहीं मिला',
      message:
        'अगर आपने कभी लोन या क्रेडिट कार्ड नहीं लिया, तो यह सामान्य है। यह लिखने की गलती भी हो सकती है, इसलिए इन्हें अपने पैन कार्ड से मिला लें। पैन के छिपे हिस्से पर शक हो, तो पैन दोबारा लिखें।',
      attemptsLeft_one: 'इस महीने आप {{count}} बार और कोशिश कर सकते हैं।',
      attemptsLeft_other: 'इस महीने आप {{count}} बार और कोशिश कर सकते हैं।',
      noAttemptsLeft: 'अब इन्हें बदलने पर अगली जाँच अगले महीने ही हो पाएगी।',
      confirm: 'यह जानकारी सही है',
      consequence:
        'हम आपको क्रेडिट में नया मानेंगे। आपको ऑफ़र फिर भी मिल सकते हैं। जिस लेंडर को आप आवेदन करेंगे, उसे बताया जाएगा कि CIBIL ने आपकी पहचान पक्की नहीं की है।',
    },
  },
});
