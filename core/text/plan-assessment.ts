import { defineText } from './define-text.ts';

export const planAssessmentText = defineText({
  en: {
    title: 'Your assessment',
    link: 'What helps, what hurts and what you can afford',
    factorsTitle: 'What shapes your score',
    method:
      'We use only your report and income, never your name, age, gender or address. A loan you stood guarantor for counts in payment history. An add-on card does not count.',
    affordability: {
      emi: 'New EMI you can afford',
      loan: 'That repays a loan of about {{amount, rupees}} over {{tenureMonths}} months at {{ratePa, percent}} a year.',
      largestLoan:
        'That covers the largest loan here, {{amount, rupees}}, over {{tenureMonths}} months at {{ratePa, percent}} a year.',
      noLoan: 'There is no safe room for a new loan right now.',
      arrears: 'Clear what is overdue before you take on a new EMI.',
      income: 'Monthly income',
      emis: 'EMIs and card minimums',
      share: 'Share of income',
      rule: 'We keep all EMIs within {{percent}}% of income. Lenders set their own limits.',
      estimated: 'A lender did not report its EMI, so we estimated it.',
      uncontestedTitle: 'Without the accounts in question',
      uncontestedMessage: 'Lenders count them until your report is corrected.',
    },
    factors: {
      'payment-history': 'Paying on time',
      defaults: 'Write-offs and settlements',
      'card-use': 'Card limit used',
      'card-bills': 'Paying card bills',
      enquiries: 'Recent enquiries',
      age: 'Length of history',
      mix: 'Kinds of credit',
    },
    grades: { good: 'Good', fair: 'Fair', poor: 'Needs work', unrated: 'Not rated' },
    findings: {
      'no-payments': 'No payments have been reported yet.',
      'always-on-time':
        '{{reportedCount}} of {{reportedCount}} payments on time in the last 3 years.',
      'overdue-now': 'A payment is overdue now.',
      'late-payments':
        'Your report shows {{lateCount}} of {{reportedCount}} payments as late in the last 3 years. The worst was a {{worstDpd}}-day delay.',
      'no-cards': 'You have no open card of your own. You do not need one for a good score.',
      'no-limits': 'No limit is reported for your cards, so we cannot tell how much you use.',
      'one-card-use':
        'You owe {{balance, rupees}} of a {{limit, rupees}} limit, which is {{usePercent}}%.',
      'overall-card-use':
        'You owe {{balance, rupees}} of {{limit, rupees}} in limits, which is {{usePercent}}%. Your fullest card is at {{highestPercent}}%.',
      'no-card-payments': 'Your lender does not report how much of each bill you pay.',
      'unused-cards': 'Your cards have hardly been used, so there are no bills to judge.',
      'no-card-debt': 'You owe nothing on your cards.',
      'card-payments': 'You last paid {{paid, rupees}} and now owe {{balance, rupees}}.',
      'no-defaults': 'Nothing is written off, settled or restructured.',
      defaults:
        'Written off: {{writtenOffCount}} · Settled: {{settledCount}} · Restructured: {{restructuredCount}} · Court case or wilful default: {{suitCount}}',
      'no-accounts': 'You have no loan or card of your own yet.',
      'history-in-months_one':
        'Your first account opened {{count}} month ago. This improves by itself.',
      'history-in-months_other':
        'Your first account opened {{count}} months ago. This improves by itself.',
      'history-in-years': 'Your first account opened {{years}} years ago.',
      'no-open-accounts': 'You have no open loan or card.',
      mix: 'Cards: {{cardCount}} · Loans with no security: {{unsecuredCount}} · Other loans: {{otherCount}}',
      enquiries_zero: 'No enquiries in the last 6 months.',
      enquiries_one: '{{count}} enquiry in the last 6 months.',
      enquiries_other: '{{count}} enquiries in the last 6 months.',
    },
  },
  hi: {
    title: 'आपका आकलन',
    link: 'क्या अच्छा है, क्या नहीं, और कितनी किस्त संभलेगी',
    factorsTitle: 'आपका स्कोर किन बातों से बनता है',
    method:
      'हम सिर्फ़ आपकी रिपोर्ट और आमदनी देखते हैं; नाम, उम्र, लिंग या पता कभी नहीं। जिस लोन में आप गारंटर हैं, वह भुगतान के रिकॉर्ड में गिना जाता है। ऐड-ऑन कार्ड नहीं गिना जाता।',
    affordability: {
      emi: 'आप इतनी नई किस्त संभाल सकते हैं',
      loan: 'इससे {{ratePa, percent}} सालाना पर {{tenureMonths}} महीनों में करीब {{amount, rupees}} का लोन चुकता है।',
      largestLoan:
        'इससे यहाँ का सबसे बड़ा लोन, {{amount, rupees}}, {{ratePa, percent}} सालाना पर {{tenureMonths}} महीनों में चुक सकता है।',
      noLoan: 'अभी नए लोन की सुरक्षित गुंजाइश नहीं है।',
      arrears: 'नई किस्त जोड़ने से पहले पिछला बकाया चुकाएँ।',
      income: 'महीने की आमदनी',
      emis: 'किस्तें और कार्ड का न्यूनतम भुगतान',
      share: 'आमदनी का हिस्सा',
      rule: 'हम सारी किस्तें आमदनी के {{percent}}% के अंदर रखते हैं। लेंडरों की अपनी सीमाएँ होती हैं।',
      estimated: 'एक लेंडर ने किस्त नहीं बताई, इसलिए हमने अनुमान लगाया है।',
      uncontestedTitle: 'जिन खातों पर सवाल है, उनके बिना',
      uncontestedMessage: 'रिपोर्ट ठीक होने तक लेंडर उन्हें गिनते हैं।',
    },
    factors: {
      'payment-history': 'समय पर भुगतान',
      defaults: 'राइट-ऑफ़ और सेटलमेंट',
      'card-use': 'कार्ड लिमिट का इस्तेमाल',
      'card-bills': 'कार्ड बिल का भुगतान',
      enquiries: 'हाल की पूछताछ',
      age: 'रिकॉर्ड कितना पुराना है',
      mix: 'कर्ज़ के प्रकार',
    },
    grades: { good: 'अच्छा', fair: 'ठीक-ठाक', poor: 'सुधार चाहिए', unrated: 'आकलन नहीं' },
    findings: {
      'no-payments': 'अभी कोई भुगतान रिपोर्ट नहीं हुआ है।',
      'always-on-time': 'पिछले 3 साल के {{reportedCount}} मासिक रिकॉर्ड में कोई देरी नहीं।',
      'overdue-now': 'एक भुगतान की तारीख निकल चुकी है और वह अब भी बाकी है।',
      'late-payments':
        'पिछले 3 साल के {{reportedCount}} मासिक रिकॉर्ड में से {{lateCount}} में देरी। सबसे लंबी देरी: {{worstDpd}} दिन।',
      'no-cards': 'आपका अपना कोई चालू कार्ड नहीं है। अच्छे स्कोर के लिए यह ज़रूरी भी नहीं।',
      'no-limits': 'आपके कार्ड की लिमिट रिपोर्ट में नहीं है, इसलिए इस्तेमाल का पता नहीं चलता।',
      'one-card-use':
        '{{limit, rupees}} की लिमिट में से {{balance, rupees}} बकाया हैं, यानी {{usePercent}}%।',
      'overall-card-use':
        'कुल {{limit, rupees}} की लिमिट में से {{balance, rupees}} बकाया हैं, यानी {{usePercent}}%। सबसे भरा कार्ड {{highestPercent}}% पर है।',
      'no-card-payments': 'आपका लेंडर यह नहीं बताता कि आप बिल का कितना हिस्सा चुकाते हैं।',
      'unused-cards': 'आपके कार्ड लगभग इस्तेमाल नहीं हुए, इसलिए परखने के लिए बिल नहीं हैं।',
      'no-card-debt': 'आपके कार्ड पर कुछ बकाया नहीं है।',
      'card-payments': 'पिछली बार आपने {{paid, rupees}} चुकाए और अब {{balance, rupees}} बाकी हैं।',
      'no-defaults': 'कोई खाता राइट-ऑफ़, सेटल या रीस्ट्रक्चर नहीं हुआ।',
      defaults:
        'राइट-ऑफ़: {{writtenOffCount}} · सेटल: {{settledCount}} · रीस्ट्रक्चर: {{restructuredCount}} · मुकदमा या जानबूझकर चूक: {{suitCount}}',
      'no-accounts': 'अभी आपका अपना कोई लोन या कार्ड नहीं है।',
      'history-in-months_one': 'आपका पहला खाता {{count}} महीने पहले खुला। यह समय के साथ खुद सुधरता है।',
      'history-in-months_other': 'आपका पहला खाता {{count}} महीने पहले खुला। यह समय के साथ खुद सुधरता है।',
      'history-in-years': 'आपका पहला खाता {{years}} साल पहले खुला।',
      'no-open-accounts': 'आपका कोई लोन या कार्ड चालू नहीं है।',
      mix: 'कार्ड: {{cardCount}} · बिना गिरवी के लोन: {{unsecuredCount}} · दूसरे लोन: {{otherCount}}',
      enquiries_zero: 'पिछले 6 महीनों में कोई पूछताछ नहीं।',
      enquiries_one: 'पिछले 6 महीनों में {{count}} पूछताछ।',
      enquiries_other: 'पिछले 6 महीनों में {{count}} बार पूछताछ।',
    },
  },
});
