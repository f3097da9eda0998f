import { defineText } from './define-text.ts';
import { planAssessmentText } from './plan-assessment.ts';
import { planStepsText } from './plan-steps.ts';

export const planText = defineText({
  en: {
    title: 'Improvement plan',
    toolsTitle: 'Look closer',
    disclaimer:
      'CIBIL keeps its formula secret, so points are our estimate and not a promise. The gains of several steps may not add up.',
    accounts: {
      card: 'card ending {{last4}}',
      loan: 'loan ending {{last4}}',
      unnumbered: { card: '{{lender}} card', loan: '{{lender}} loan' },
    },
    outlooks: {
      'no-score': {
        title: 'Everyone starts without a score',
        message: 'That is not a bad score. It takes about 6 months of payments to get one.',
      },
      'little-to-do': {
        title: 'There is little to do',
        message:
          'Your score is excellent. Keep paying on time, and we will check your report every month.',
      },
      'needs-time': {
        title: 'Nothing needs fixing',
        message: 'Keep paying on time. Your score should grow as your history gets longer.',
      },
      'can-improve': {
        title: 'You have been through every step',
        message: 'We will check your next report and update your plan.',
      },
    },
    history: {
      title: 'Score history',
      chartLabel: 'Score history: {{entries}}',
      noScore: 'No score',
      firstMonth: 'Your chart starts when you have a second monthly score.',
      latest: 'CIBIL score on {{day, day}}',
    },
    lenders: {
      ifScore: 'If your score reaches {{score}}',
      saving: 'Your loan could cost {{saving, rupees}} less',
      unlocked_one: '{{count}} partner lender could consider you',
      unlocked_other: '{{count}} partner lenders could consider you',
      loan: '{{amount, rupees}} over {{tenureMonths}} months, at today’s rates',
      matched: 'Partner lenders you match',
      matchedCount: '{{matchedCount}} of {{lenderCount}}',
      ineligible:
        'Your profile does not meet the basic rules for a loan here yet. Offers shows why.',
      seeOffers: 'See offers',
    },
    step: {
      next: 'Best next step',
      markDone: 'Done: {{title}}',
      dismiss: 'Skip',
      restore: 'Put back',
      labelledAction: '{{action}}: {{title}}',
      daysLate_one: '{{count}} day late',
      daysLate_other: '{{count}} days late',
      impacts: { low: 'Low impact', medium: 'Medium impact', high: 'High impact' },
      points: 'about {{min}} to {{max}} points',
      pointsUpTo: 'up to {{max}} points',
      showsIn: 'Should show in {{min}} to {{max}} months',
      verifications: {
        'awaiting-report': 'We will check your next report',
        'not-shown-yet': 'Your report does not show this yet',
        confirmed: 'Confirmed by your report',
      },
      notShownHint: 'Lenders can take a month or two. If it is still missing then, ask the lender.',
      actions: {
        raiseDispute: 'Raise dispute',
        openDispute: 'Open dispute',
        openDisputes: 'Open disputes',
        openAlerts: 'Open alerts',
        openAccount: 'See account',
      },
      sections: { todo: 'Your steps, in order', done: 'Done', dismissed: 'Skipped' },
      saved: { todo: 'Step put back', done: 'Marked as done', dismissed: 'Step skipped' },
    },
    steps: planStepsText.en,
    budget: {
      title: 'Monthly payment plan',
      link: 'Say what you can spare and see what to pay where',
      field: 'I can spare each month',
      hint: 'After living costs, your usual EMIs and card minimums.',
      total: 'Your payment steps add up to',
      duration: 'Your steps are paid in',
      months_one: '{{count}} month',
      months_other: '{{count}} months',
      remaining: 'Still to pay after {{count}} months',
      gain: 'These payments could add {{points}}.',
      slowArrears:
        'Some of what is overdue will still be unpaid after the first month. Call the lender now and agree on a repayment plan.',
      arrears: 'Overdue on {{account}}',
      balance: 'Balance of {{account}}',
      completesStep: 'Completes this step',
      assumptions:
        'This leaves out new spending, interest and late charges, so check each amount with your lender.',
      empty: {
        title: 'No payments to plan',
        message: 'Your plan has no overdue amount or high card balance left to pay.',
      },
    },
    assessment: planAssessmentText.en,
    problems: { 'budget-too-small': 'Enter at least ₹100.' },
  },
  hi: {
    title: 'स्कोर सुधार प्लान',
    toolsTitle: 'और समझें',
    disclaimer:
      'CIBIL अपना फ़ॉर्मूला नहीं बताता, इसलिए अंक हमारा अनुमान हैं, वादा नहीं। ज़रूरी नहीं कि कई कदमों के अंक सीधे जुड़ें।',
    accounts: {
      card: '{{last4}} वाले कार्ड',
      loan: '{{last4}} वाले लोन',
      unnumbered: { card: '{{lender}} के कार्ड', loan: '{{lender}} के लोन' },
    },
    outlooks: {
      'no-score': {
        title: 'शुरुआत में किसी का स्कोर नहीं होता',
        message: 'इसका मतलब खराब स्कोर नहीं है। स्कोर बनने में करीब 6 महीने के भुगतान लगते हैं।',
      },
      'little-to-do': {
        title: 'आपको ज़्यादा कुछ नहीं करना है',
        message: 'आपका स्कोर बहुत अच्छा है। समय पर भुगतान करते रहें, हम हर महीने आपकी रिपोर्ट जाँचेंगे।',
      },
      'needs-time': {
        title: 'कुछ ठीक करने की ज़रूरत नहीं',
        message: 'समय पर भुगतान करते रहें। रिकॉर्ड पुराना होने के साथ स्कोर बढ़ना चाहिए।',
      },
      'can-improve': {
        title: 'आप सारे कदम देख चुके हैं',
        message: 'हम अगली रिपोर्ट जाँचकर आपका प्लान अपडेट करेंगे।',
      },
    },
    history: {
      title: 'अब तक के स्कोर',
      chartLabel: 'अब तक के स्कोर: {{entries}}',
      noScore: 'स्कोर नहीं',
      firstMonth: 'दूसरे महीने का स्कोर आने पर आपका चार्ट शुरू होगा।',
      latest: '{{day, day}} को CIBIL स्कोर',
    },
    lenders: {
      ifScore: 'अगर आपका स्कोर {{score}} हो जाए',
      saving: 'आपका लोन {{saving, rupees}} सस्ता पड़ सकता है',
      unlocked_one: '{{count}} पार्टनर लेंडर आपके आवेदन पर विचार कर सकता है',
      unlocked_other: '{{count}} पार्टनर लेंडर आपके आवेदन पर विचार कर सकते हैं',
      loan: '{{tenureMonths}} महीने के लिए {{amount, rupees}}, आज की दरों पर',
      matched: 'पार्टनर लेंडर जिनकी शर्तें आप पूरी करते हैं',
      matchedCount: '{{lenderCount}} में से {{matchedCount}}',
      ineligible: 'आपकी प्रोफ़ाइल अभी यहाँ लोन की बुनियादी शर्तें पूरी नहीं करती। वजह ऑफ़र में देखें।',
      seeOffers: 'ऑफ़र देखें',
    },
    step: {
      next: 'सबसे ज़रूरी अगला कदम',
      markDone: 'हो गया: {{title}}',
      dismiss: 'छोड़ें',
      restore: 'वापस लाएँ',
      labelledAction: '{{action}}: {{title}}',
      daysLate_one: '{{count}} दिन की देरी',
      daysLate_other: '{{count}} दिन की देरी',
      impacts: { low: 'कम असर', medium: 'मध्यम असर', high: 'ज़्यादा असर' },
      points: 'करीब {{min}} से {{max}} अंक',
      pointsUpTo: '{{max}} अंक तक',
      showsIn: '{{min}} से {{max}} महीनों में दिखना चाहिए',
      verifications: {
        'awaiting-report': 'हम अगली रिपोर्ट में जाँचेंगे',
        'not-shown-yet': 'रिपोर्ट में यह अभी नहीं दिखा',
        confirmed: 'रिपोर्ट से पुष्टि हो गई',
      },
      notShownHint: 'लेंडर को एक-दो महीने लग सकते हैं। तब भी न दिखे, तो लेंडर से पूछें।',
      actions: {
        raiseDispute: 'विवाद दर्ज करें',
        openDispute: 'विवाद खोलें',
        openDisputes: 'विवाद देखें',
        openAlerts: 'अलर्ट देखें',
        openAccount: 'खाता देखें',
      },
      sections: { todo: 'आपके कदम, क्रम से', done: 'हो गए', dismissed: 'छोड़े गए' },
      saved: { todo: 'कदम वापस आ गया', done: 'कदम पूरा हुआ', dismissed: 'कदम छोड़ दिया' },
    },
    steps: planStepsText.hi,
    budget: {
      title: 'हर महीने का भुगतान प्लान',
      link: 'बताएँ कितना बचा सकते हैं, और देखें कहाँ कितना चुकाना है',
      field: 'हर महीने इतना बच सकता है',
      hint: 'घर के खर्च, चालू किस्तों और कार्ड के न्यूनतम भुगतान के बाद।',
      total: 'आपके कदमों में कुल भुगतान',
      duration: 'सारे भुगतान पूरे होने का समय',
      months_one: '{{count}} महीना',
      months_other: '{{count}} महीने',
      remaining: '{{count}} महीनों के बाद भी बाकी',
      gain: 'इन भुगतानों से {{points}} बढ़ सकते हैं।',
      slowArrears:
        'पहले महीने के बाद भी कुछ पिछला बकाया रह जाएगा। अभी लेंडर को फ़ोन करके चुकाने का प्लान तय करें।',
      arrears: '{{account}} का पिछला बकाया',
      balance: '{{account}} का बकाया',
      completesStep: 'इससे यह कदम पूरा होगा',
      assumptions: 'इसमें नया खर्च, ब्याज और देरी का शुल्क नहीं जुड़ा है, इसलिए हर रकम लेंडर से मिला लें।',
      empty: {
        title: 'प्लान करने के लिए कोई भुगतान नहीं',
        message: 'आपके प्लान में चुकाने के लिए कोई पिछला बकाया या कार्ड का बड़ा बकाया नहीं बचा है।',
      },
    },
    assessment: planAssessmentText.hi,
    problems: { 'budget-too-small': 'कम से कम ₹100 लिखें।' },
  },
});
