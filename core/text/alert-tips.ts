import { defineText } from './define-text.ts';

export const alertTipsText = defineText({
  en: {
    'report-fraud': {
      title: 'Report fraud the same day',
      body: 'If someone has used your identity, call 1930 or report it at cybercrime.gov.in. Keep the acknowledgement number: the lender will ask for it.',
    },
    'ask-lender': {
      title: 'Ask the lender about an entry you do not know',
      body: 'Shop EMIs and pay-later apps appear under their lender’s name. Call the number on the lender’s own website, never one from a message, and ask what was applied for.',
    },
    'never-share-codes': {
      title: 'Never tell anyone a one-time code',
      body: 'No bank, lender or officer needs your OTP or PIN, and neither do we. Do not install a screen-sharing app because a caller asks.',
    },
    'mark-copies': {
      title: 'Write the purpose on every ID copy',
      body: 'Write the date and who it is for across each copy of your PAN or Aadhaar, so that it is hard to reuse. Give masked Aadhaar wherever you can.',
    },
    'lock-aadhaar': {
      title: 'Lock your Aadhaar biometrics',
      body: 'At myaadhaar.uidai.gov.in you can lock your fingerprints for free and see where your Aadhaar was used.',
    },
    'check-sims': {
      title: 'Check which SIMs are in your name',
      body: 'sancharsaathi.gov.in lists the mobile numbers issued on your ID. Report any that is not yours.',
    },
    'keep-no-dues': {
      title: 'Keep every no-dues letter',
      body: 'Ask for one each time you close a loan or card. It is the best proof when a report is wrong.',
    },
    'use-auto-pay': {
      title: 'Use auto-pay and keep the receipts',
      body: 'Your bank statement then proves the day on which each EMI or bill was paid.',
    },
    'update-kyc': {
      title: 'Give every lender the same details',
      body: 'Your report repeats what lenders hold. Ask each to use the name and date of birth on your PAN, and tell them when you move.',
    },
  },
  hi: {
    'report-fraud': {
      title: 'धोखाधड़ी की शिकायत उसी दिन करें',
      body: 'अगर किसी ने आपकी पहचान इस्तेमाल की है, तो 1930 पर फ़ोन करें या cybercrime.gov.in पर शिकायत करें। पावती नंबर सँभालकर रखें, लेंडर उसे माँगेगा।',
    },
    'ask-lender': {
      title: 'अनजान एंट्री के बारे में लेंडर से पूछें',
      body: 'दुकान की किस्तें और पे-लेटर ऐप अपने लेंडर के नाम से दिखते हैं। किसी मैसेज में आए नंबर पर नहीं, लेंडर की अपनी वेबसाइट के नंबर पर फ़ोन करके पूछें कि आवेदन किस चीज़ का था।',
    },
    'never-share-codes': {
      title: 'ओटीपी कभी किसी को न बताएँ',
      body: 'किसी बैंक, लेंडर या अधिकारी को आपका ओटीपी या पिन नहीं चाहिए, हमें भी नहीं। किसी के कहने पर स्क्रीन शेयर करने वाला ऐप न डालें।',
    },
    'mark-copies': {
      title: 'आईडी की कॉपी पर देने की वजह लिखें',
      body: 'पैन या आधार की हर कॉपी पर तारीख और लेने वाले का नाम लिखें, ताकि उसका दोबारा इस्तेमाल मुश्किल हो। जहाँ हो सके, मास्क्ड आधार दें।',
    },
    'lock-aadhaar': {
      title: 'आधार के बायोमेट्रिक लॉक करें',
      body: 'myaadhaar.uidai.gov.in पर आप अपने फ़िंगरप्रिंट मुफ़्त में लॉक कर सकते हैं और देख सकते हैं कि आधार कहाँ इस्तेमाल हुआ।',
    },
    'check-sims': {
      title: 'देखें कि आपके नाम पर कौन-से सिम हैं',
      body: 'sancharsaathi.gov.in पर आपके पहचान पत्र से लिए गए मोबाइल नंबर दिखते हैं। जो आपका नहीं, उसकी शिकायत करें।',
    },
    'keep-no-dues': {
      title: 'हर नो-ड्यूज़ पत्र सँभालकर रखें',
      body: 'लोन या कार्ड बंद करते समय इसे ज़रूर माँगें। रिपोर्ट गलत हो तो यही सबसे पक्का सबूत है।',
    },
    'use-auto-pay': {
      title: 'ऑटो-पे लगाएँ और रसीदें रखें',
      body: 'फिर आपका बैंक स्टेटमेंट साबित कर देगा कि हर किस्त या बिल किस दिन चुकाया गया।',
    },
    'update-kyc': {
      title: 'हर लेंडर को एक जैसी जानकारी दें',
      body: 'रिपोर्ट में वही आता है जो लेंडर के पास है। हर लेंडर से पैन वाला नाम और जन्म तिथि लिखवाएँ, और घर बदलने पर उन्हें बताएँ।',
    },
  },
});
