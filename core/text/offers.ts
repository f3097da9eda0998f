import { defineText } from './define-text.ts';
import { offerDetailText } from './offer-detail.ts';
import { offerRankingText } from './offer-ranking.ts';

export const offersText = defineText({
  en: {
    ...offerDetailText.en,
    ranking: offerRankingText.en,
    title: 'Offers',
    anonymous: 'No lender knows who you are until you apply',
    indicative: 'Offers are indicative. The lender decides approval.',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    request: {
      title: 'How much do you need?',
      amount: 'Loan amount',
      tenure: 'Tenure (months)',
      submit: 'See offers',
      noEnquiry: 'Looking does not affect your score.',
      summary: '{{amount, rupees}} over {{tenureMonths}} months',
      repeat: 'Ask again',
    },
    gates: {
      profile: {
        title: 'Tell us about yourself first',
        body: 'Offers depend on your age, income and work.',
        action: 'Open profile',
      },
      consent: {
        title: 'Offers are paused',
        body: 'You withdrew your consent to use your details. Give it again to see offers.',
        action: 'Open Privacy',
      },
      eligibility: {
        title: 'Offers are not open to you now',
        body: 'The reason is below. If your profile has a mistake, correct it.',
        action: 'Check your profile',
      },
      documents: {
        title: 'Upload your documents to see offers',
        body: 'They stay with us. A lender gets them only if you apply to it.',
        action: 'Upload documents',
      },
      'bureau-result': {
        title: 'Check your score to see offers',
        body: 'Offers need a score check from this month or last. Having no credit history is fine.',
        action: 'Check score',
      },
      outdated: {
        title: 'Refresh your score to see offers',
        body: 'Your last report is from before last month. Tap Refresh on Home.',
        action: 'Go to Home',
      },
      missing: {
        pan: 'PAN card is needed',
        address: 'Address proof is needed',
        professional: 'Proof of work is needed',
      },
    },
    sort: { label: 'Sort by', allInApr: 'APR', emi: 'EMI', totalCost: 'Total cost' },
    card: {
      fixedRate: '{{ratePa, percent}} a year',
      floatingRate: '{{ratePa, percent}} a year, floating',
      noFee: 'no fee',
      fee: 'fee {{feePct, percent}}',
      otherCharges: '{{otherCharges, rupees}} other charges',
      payout: 'You receive {{netDisbursed, rupees}}, usually {{period}} after approval',
      latePayment: 'Late payment {{charge}}',
      validUntil: 'valid until {{validUntil, shortday}}',
      quotedApr: 'lender quotes {{quotedApr, percent}} APR',
      extraCost: 'Lower rate, but fees make it {{extraCost, rupees}} dearer',
      aboveHalf: 'All your EMIs would take {{sharePct, percent}} of your income, more than half',
      open: 'Key facts and apply',
      view: 'Key facts',
    },
    status: {
      applied: 'Applied',
      expired: 'Expired',
      void: 'No longer valid',
      unavailable: 'Not available',
    },
    outcomes: {
      void: {
        title: 'Your profile has changed',
        body: 'These results were for your old details. Ask again to get offers that you can apply for.',
      },
      expired: {
        title: 'Offers here have run out',
        body: 'Ask again for today’s terms. It does not affect your score.',
      },
      'no-lenders': {
        title: 'No lender is available now',
        body: 'The cause is on our side and has nothing to do with you. Please try again later.',
      },
      'no-answer': {
        title: 'We could not get an answer',
        body: 'You meet the rules of at least one lender, but we could not reach it. The cause is on our side. Please try again in a few minutes.',
      },
      'no-match': {
        title: 'No offers for this loan',
        body: 'Each lender’s reason is below. Your plan shows what would improve your chances.',
      },
      plan: 'See your plan',
    },
    alternatives: {
      try: 'Try {{amount, rupees}} over {{tenureMonths}} months',
      lenders: 'That meets the rules of {{lenderNames}}',
    },
    declines_one: 'No offer from {{count}} lender',
    declines_other: 'No offer from {{count}} lenders',
    errors: {
      'not-eligible': 'You do not meet the conditions for a loan today. Check your profile.',
      'documents-required': 'Upload your PAN card and address proof first.',
      'bureau-result-required': 'Check or refresh your score first.',
      'offer-applied': 'You have already applied for this offer.',
      'offer-expired': 'This offer has expired. Ask for offers again.',
      'offer-void': 'Your profile changed after this offer was made. Ask for offers again.',
      'offer-unavailable':
        'This lender is not taking applications at present. Choose another offer.',
    },
  },
  hi: {
    ...offerDetailText.hi,
    ranking: offerRankingText.hi,
    title: 'ऑफ़र',
    anonymous: 'आवेदन से पहले किसी लेंडर को पता नहीं चलता कि आप कौन हैं',
    indicative: 'ये ऑफ़र अनुमानित हैं। मंज़ूरी लेंडर तय करता है।',
    hours_one: '{{count}} घंटे',
    hours_other: '{{count}} घंटे',
    request: {
      title: 'आपको कितने पैसे चाहिए?',
      amount: 'लोन की रकम',
      tenure: 'अवधि (महीने)',
      submit: 'ऑफ़र देखें',
      noEnquiry: 'ऑफ़र देखने से स्कोर पर असर नहीं पड़ता।',
      summary: '{{tenureMonths}} महीने के लिए {{amount, rupees}}',
      repeat: 'फिर से पूछें',
    },
    gates: {
      profile: {
        title: 'पहले अपने बारे में बताएँ',
        body: 'ऑफ़र आपकी उम्र, आमदनी और काम पर निर्भर हैं।',
        action: 'प्रोफ़ाइल खोलें',
      },
      consent: {
        title: 'ऑफ़र रुके हुए हैं',
        body: 'आपने अपनी जानकारी के इस्तेमाल की सहमति वापस ले ली है। ऑफ़र देखने के लिए दोबारा सहमति दें।',
        action: 'गोपनीयता खोलें',
      },
      eligibility: {
        title: 'अभी आपके लिए ऑफ़र उपलब्ध नहीं हैं',
        body: 'वजह नीचे दी गई है। प्रोफ़ाइल में गलती हो, तो उसे सुधारें।',
        action: 'अपनी प्रोफ़ाइल जाँचें',
      },
      documents: {
        title: 'ऑफ़र देखने के लिए दस्तावेज़ अपलोड करें',
        body: 'ये हमारे पास रहते हैं। लेंडर को तभी मिलते हैं जब आप उसके यहाँ आवेदन करें।',
        action: 'दस्तावेज़ अपलोड करें',
      },
      'bureau-result': {
        title: 'ऑफ़र देखने के लिए अपना स्कोर देखें',
        body: 'ऑफ़र के लिए इस या पिछले महीने की स्कोर जाँच चाहिए। क्रेडिट इतिहास न हो, तो भी चलेगा।',
        action: 'स्कोर देखें',
      },
      outdated: {
        title: 'ऑफ़र देखने के लिए स्कोर अपडेट करें',
        body: 'आपकी आख़िरी रिपोर्ट पिछले महीने से पुरानी है। होम पर जाकर उसे अपडेट करें।',
        action: 'होम पर जाएँ',
      },
      missing: {
        pan: 'पैन कार्ड चाहिए',
        address: 'पते का प्रमाण चाहिए',
        professional: 'काम का प्रमाण चाहिए',
      },
    },
    sort: { label: 'क्रम', allInApr: 'एपीआर', emi: 'किस्त', totalCost: 'कुल लागत' },
    card: {
      fixedRate: 'सालाना {{ratePa, percent}}',
      floatingRate: 'सालाना {{ratePa, percent}}, फ़्लोटिंग',
      noFee: 'कोई शुल्क नहीं',
      fee: 'शुल्क {{feePct, percent}}',
      otherCharges: '{{otherCharges, rupees}} अन्य शुल्क',
      payout: 'आपको {{netDisbursed, rupees}} मिलेंगे, आम तौर पर मंज़ूरी के {{period}} बाद',
      latePayment: 'देर से भुगतान पर {{charge}}',
      validUntil: '{{validUntil, shortday}} तक मान्य',
      quotedApr: 'लेंडर का बताया एपीआर {{quotedApr, percent}}',
      extraCost: 'दर कम है, पर शुल्कों की वजह से यह {{extraCost, rupees}} महँगा है',
      aboveHalf: 'आपकी सारी किस्तें आमदनी का {{sharePct, percent}} हो जाएँगी, आधे से ज़्यादा',
      open: 'मुख्य तथ्य और आवेदन',
      view: 'मुख्य तथ्य',
    },
    status: {
      applied: 'आवेदन किया',
      expired: 'समय खत्म',
      void: 'अब मान्य नहीं',
      unavailable: 'उपलब्ध नहीं',
    },
    outcomes: {
      void: {
        title: 'आपकी प्रोफ़ाइल बदल गई है',
        body: 'ये नतीजे आपकी पुरानी जानकारी के लिए थे। आवेदन लायक ऑफ़र पाने के लिए फिर से पूछें।',
      },
      expired: {
        title: 'यहाँ के ऑफ़र का समय निकल गया है',
        body: 'आज की शर्तों के लिए फिर से पूछें। इससे स्कोर पर असर नहीं पड़ता।',
      },
      'no-lenders': {
        title: 'अभी कोई लेंडर उपलब्ध नहीं है',
        body: 'यह कमी हमारी तरफ़ से है, आपकी नहीं। कृपया बाद में फिर कोशिश करें।',
      },
      'no-answer': {
        title: 'हमें जवाब नहीं मिल सका',
        body: 'आप कम से कम एक लेंडर के नियम पूरे करते हैं, पर हम उस तक पहुँच नहीं पाए। कमी हमारी तरफ़ से है। कुछ मिनट बाद फिर कोशिश करें।',
      },
      'no-match': {
        title: 'इस लोन के लिए कोई ऑफ़र नहीं',
        body: 'हर लेंडर की वजह नीचे है। आपका प्लान बताता है कि संभावना कैसे बढ़ेगी।',
      },
      plan: 'अपना प्लान देखें',
    },
    alternatives: {
      try: '{{tenureMonths}} महीने के लिए {{amount, rupees}} आज़माएँ',
      lenders: 'इससे {{lenderNames}} के नियम पूरे होते हैं',
    },
    declines_one: '{{count}} लेंडर से ऑफ़र नहीं मिला',
    declines_other: '{{count}} लेंडरों से ऑफ़र नहीं मिला',
    errors: {
      'not-eligible': 'आज आप लोन की शर्तें पूरी नहीं करते। अपनी प्रोफ़ाइल जाँचें।',
      'documents-required': 'पहले पैन कार्ड और पते का प्रमाण अपलोड करें।',
      'bureau-result-required': 'पहले अपना स्कोर देखें या अपडेट करें।',
      'offer-applied': 'आप इस ऑफ़र के लिए आवेदन कर चुके हैं।',
      'offer-expired': 'इस ऑफ़र का समय खत्म हो गया है। फिर से ऑफ़र पूछें।',
      'offer-void': 'इस ऑफ़र के बाद आपकी प्रोफ़ाइल बदली है। फिर से ऑफ़र पूछें।',
      'offer-unavailable': 'यह लेंडर अभी आवेदन नहीं ले रहा। कोई और ऑफ़र चुनें।',
    },
  },
});
