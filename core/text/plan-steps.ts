import { defineText } from './define-text.ts';

export const planStepsText = defineText({
  en: {
    'clear-overdue': {
      title: 'Pay the {{amount, rupees}} overdue on your {{account}}',
      reason:
        'Each month it stays unpaid adds charges and another late mark. If you cannot pay it all, ask the lender for a repayment plan.',
    },
    'ask-overdue-amount': {
      title: 'Ask what is overdue on your {{account}}',
      reason: 'The lender reports it as late but gives no amount. Call them, and pay what is due.',
    },
    'check-account': {
      title: 'Check that the {{account}} is yours',
      reason:
        'It is new on your report. If it is yours, say so in Alerts and keep paying it. If it is not, pay nothing and choose “Not me”.',
    },
    'dispute-closure': {
      title: 'Get the {{account}} shown as closed',
      reason:
        'You told us you closed it, but your report does not say so yet. Raise a dispute, with the lender’s no-dues letter if you have it.',
    },
    'dispute-duplicate': {
      title: 'Dispute the {{account}} that is listed twice',
      reason:
        'Lenders count its {{balance, rupees}} twice. If you really have both accounts, say so in Alerts instead.',
    },
    'dispute-dates': {
      title: 'Dispute the dates on the {{account}}',
      reason:
        'It shows a late payment from before the day it was opened, which cannot be right. Keep paying any EMI you really owe.',
    },
    'dispute-balance': {
      title: 'Dispute the balance on the closed {{account}}',
      reason:
        'It is closed but still shows {{balance, rupees}} owed. If you paid it in full, ask for that to be corrected.',
    },
    'follow-dispute': {
      title: 'Follow up your dispute about the {{account}}',
      reason: 'CIBIL has 30 days to answer. Meanwhile, keep up any payments you really owe.',
      reason_raised:
        'It has not been filed with CIBIL yet. Open it to see how. Meanwhile, keep up any payments you really owe.',
      reason_resolved: 'It was resolved, but your report does not show the correction yet.',
      reason_rejected:
        'It was rejected. If you did close this account, open the dispute to see how to take it further.',
    },
    'review-alerts': {
      title_one: 'Check {{count}} new entry on your report',
      title_other: 'Check {{count}} new entries on your report',
      reason:
        'An enquiry, address or phone number that you do not know can mean someone is applying in your name.',
    },
    'check-identity': {
      title: 'Check your name and date of birth on your report',
      reason:
        'One of them differs from your profile. Compare it with your PAN card, and dispute it only if the report is wrong.',
    },
    'follow-other-disputes': {
      title_one: 'Follow up your dispute about an enquiry or personal detail',
      title_other: 'Follow up {{count}} disputes about enquiries or personal details',
      reason: 'CIBIL has 30 days to answer from the day it receives a dispute.',
    },
    'contact-guaranteed-borrower': {
      title: 'Talk to the person whose {{account}} you stood guarantor for',
      reason: 'It is overdue. That shows on your report too, and the lender can ask you to pay.',
    },
    'ask-about-suit': {
      title: 'Ask about the legal mark on the {{account}}',
      reason:
        'The lender reports a court case or a wilful default on it, and most lenders refuse a loan while that shows. Ask the lender in writing what it takes to remove it, and get legal advice.',
    },
    'repay-written-off': {
      title: 'Repay the {{amount, rupees}} written off on your {{account}}',
      reason:
        'It is still owed, and most lenders refuse a loan until it is paid. Get the exact amount in writing first. Ask to pay in full, in parts if needed, because a settlement leaves its own mark.',
    },
    'pay-down-card': {
      title: 'Pay {{amount, rupees}} off your {{account}}',
      reason:
        'You use {{usePercent}}% of its {{limit, rupees}} limit. This takes it to {{targetPercent}}%.',
      reason_overdue:
        'You use {{usePercent}}% of its {{limit, rupees}} limit. On top of the overdue amount, this takes it to {{targetPercent}}%.',
    },
    'pay-off-card': {
      title: 'Pay {{amount, rupees}} off your {{account}}',
      reason:
        'A card balance that is carried over costs far more interest than a loan. This card reports no limit, so we cannot tell how full it is.',
    },
    'close-settled': {
      title: 'Ask what it takes to close the settled {{account}}',
      reason:
        '“Settled” tells lenders that you paid less than you owed. Once you can afford the rest, the lender can report it as closed. Get that in writing before you pay.',
    },
    'pay-on-time': {
      title: 'Pay every EMI and bill on time for 6 months',
      reason_one:
        'Your report shows {{count}} late payment in the last 2 years. It counts for less with every month you pay on time.',
      reason_other:
        'Your report shows {{count}} late payments in the last 2 years. They count for less with every month you pay on time.',
    },
    'pay-full-bills': {
      title: 'Work towards paying each card bill in full',
      reason:
        'You last paid {{paid, rupees}} and owe {{balance, rupees}}. Any part of a bill left unpaid often costs over 3% a month.',
    },
    'avoid-new-emis': {
      title: 'Take on no new EMI for now',
      reason:
        'EMIs and card minimums take {{monthlyEmis, rupees}} of your {{monthlyIncome, rupees}} a month. Past {{safePercent}}%, one bad month can mean a missed payment.',
    },
    'pause-applications': {
      title: 'Avoid new applications until {{untilMonth, month}}',
      reason:
        'Lenders made {{enquiryCount}} enquiries in the last 6 months. Comparing offers here adds none.',
    },
    'start-history': {
      title: 'If a card would be useful, start with one against a fixed deposit',
      reason:
        'Banks give these without a score. Use it for things you already buy and pay each bill in full, so it costs no interest. Never take a loan just to get a score.',
    },
    'build-history': {
      title: 'Keep paying your {{account}} on time',
      reason:
        'CIBIL needs about 6 months of payments to give a score. You do not need another loan or card for that.',
    },
    'apply-sparingly': {
      title: 'When you need credit, apply to one lender at a time',
      reason:
        'Each application adds an enquiry, and several together worry lenders. Comparing offers here adds none.',
    },
  },
  hi: {
    'clear-overdue': {
      title: '{{account}} पर {{amount, rupees}} का पिछला बकाया चुकाएँ',
      reason:
        'हर महीने की देरी से शुल्क बढ़ता है और रिपोर्ट में एक और देरी दर्ज होती है। पूरा न चुका सकें, तो लेंडर से किस्तों में चुकाने की बात करें।',
    },
    'ask-overdue-amount': {
      title: 'पूछें कि {{account}} पर पिछला बकाया कितना है',
      reason: 'लेंडर ने देरी बताई है, पर रकम नहीं। उन्हें फ़ोन करें और जो बनता है वह चुका दें।',
    },
    'check-account': {
      title: '{{account}} को देखें: क्या यह आपका है?',
      reason:
        'यह आपकी रिपोर्ट में नया है। आपका है, तो अलर्ट में बता दें और भुगतान करते रहें। नहीं है, तो कुछ न चुकाएँ और “मैंने नहीं किया” चुनें।',
    },
    'dispute-closure': {
      title: '{{account}} को रिपोर्ट में बंद दर्ज करवाएँ',
      reason:
        'आपने बताया कि यह बंद हो चुका है, पर रिपोर्ट में अभी ऐसा नहीं दिखता। विवाद दर्ज करें, और लेंडर का नो-ड्यूज़ पत्र हो तो साथ लगाएँ।',
    },
    'dispute-duplicate': {
      title: 'दो बार दर्ज {{account}} पर विवाद दर्ज करें',
      reason:
        'लेंडर इसके {{balance, rupees}} दो बार गिनते हैं। अगर सच में दोनों खाते आपके हैं, तो अलर्ट में यह बता दें।',
    },
    'dispute-dates': {
      title: '{{account}} की तारीखों पर विवाद दर्ज करें',
      reason:
        'इसमें खाता खुलने से पहले की देरी दिख रही है, जो सही नहीं हो सकती। जो किस्त सच में बनती है, वह भरते रहें।',
    },
    'dispute-balance': {
      title: 'बंद हो चुके {{account}} के बकाया पर विवाद दर्ज करें',
      reason:
        'यह बंद है, फिर भी {{balance, rupees}} बकाया दिख रहा है। आपने पूरा चुका दिया था, तो इसे ठीक करवाएँ।',
    },
    'follow-dispute': {
      title: '{{account}} के विवाद पर नज़र रखें',
      reason: 'CIBIL के पास जवाब के लिए 30 दिन होते हैं। तब तक जो भुगतान सच में बनता है, वह करते रहें।',
      reason_raised:
        'यह अभी CIBIL के पास दर्ज नहीं हुआ है। तरीका देखने के लिए इसे खोलें। तब तक जो भुगतान सच में बनता है, वह करते रहें।',
      reason_resolved: 'यह सुलझ गया है, पर रिपोर्ट में सुधार अभी नहीं दिखा।',
      reason_rejected:
        'यह नामंज़ूर हो गया। अगर आपने सच में यह खाता बंद किया था, तो आगे का रास्ता देखने के लिए विवाद खोलें।',
    },
    'review-alerts': {
      title_one: 'रिपोर्ट की {{count}} नई एंट्री जाँचें',
      title_other: 'रिपोर्ट की {{count}} नई एंट्रियाँ जाँचें',
      reason: 'अनजान पूछताछ, पते या फ़ोन नंबर का मतलब हो सकता है कि कोई आपके नाम से आवेदन कर रहा है।',
    },
    'check-identity': {
      title: 'रिपोर्ट में अपना नाम और जन्म तिथि जाँचें',
      reason: 'इनमें से कुछ आपकी प्रोफ़ाइल से अलग है। पैन कार्ड से मिलाएँ, और रिपोर्ट गलत हो तभी विवाद दर्ज करें।',
    },
    'follow-other-disputes': {
      title_one: 'पूछताछ या निजी जानकारी के विवाद पर नज़र रखें',
      title_other: 'पूछताछ या निजी जानकारी के {{count}} विवादों पर नज़र रखें',
      reason: 'विवाद मिलने के दिन से CIBIL के पास जवाब के लिए 30 दिन होते हैं।',
    },
    'contact-guaranteed-borrower': {
      title: '{{account}} में आप गारंटर हैं: लोन लेने वाले से बात करें',
      reason: 'इस पर पिछला बकाया है। यह आपकी रिपोर्ट में भी दिखता है, और लेंडर आपसे पैसा माँग सकता है।',
    },
    'ask-about-suit': {
      title: '{{account}} पर लगे कानूनी निशान के बारे में पूछें',
      reason:
        'लेंडर ने इस पर मुकदमा या जानबूझकर न चुकाना दर्ज किया है। जब तक यह दिखता है, ज़्यादातर लेंडर लोन नहीं देते। लेंडर से लिखित में पूछें कि यह कैसे हटेगा, और कानूनी सलाह लें।',
    },
    'repay-written-off': {
      title: '{{account}} के राइट-ऑफ़ हुए {{amount, rupees}} चुकाएँ',
      reason:
        'यह कर्ज़ अब भी बाकी है, और इसके रहते ज़्यादातर लेंडर लोन नहीं देते। पहले सही रकम लिखित में लें। ज़रूरत हो तो किस्तों में, पर पूरा चुकाएँ, क्योंकि सेटलमेंट भी रिपोर्ट में दर्ज होता है।',
    },
    'pay-down-card': {
      title: '{{account}} के {{amount, rupees}} चुकाएँ',
      reason:
        'इसकी {{limit, rupees}} की लिमिट का {{usePercent}}% इस्तेमाल हो रहा है। इससे यह {{targetPercent}}% रह जाएगा।',
      reason_overdue:
        'इसकी {{limit, rupees}} की लिमिट का {{usePercent}}% इस्तेमाल हो रहा है। पिछले बकाया के साथ यह भी चुकाने पर {{targetPercent}}% रह जाएगा।',
    },
    'pay-off-card': {
      title: '{{account}} के {{amount, rupees}} चुकाएँ',
      reason:
        'कार्ड का बकाया आगे खिसकाने पर लोन से कहीं ज़्यादा ब्याज लगता है। इस कार्ड की लिमिट रिपोर्ट में नहीं है, इसलिए हम नहीं बता सकते कि यह कितना भरा है।',
    },
    'close-settled': {
      title: 'पूछें कि सेटल हुए {{account}} को बंद करने में कितना लगेगा',
      reason:
        '“सेटल्ड” से लेंडर समझते हैं कि आपने बकाया से कम चुकाया। जब आप बाकी रकम दे सकें, तो लेंडर इसे बंद दिखा सकता है। पैसा देने से पहले यह लिखित में लें।',
    },
    'pay-on-time': {
      title: '6 महीने तक हर किस्त और बिल समय पर भरें',
      reason_one: 'पिछले 2 साल में {{count}} बार देरी दर्ज हुई है। समय पर किए हर भुगतान से इसका असर घटता है।',
      reason_other:
        'पिछले 2 साल में {{count}} बार देरी दर्ज हुई है। समय पर किए हर भुगतान से इसका असर घटता है।',
    },
    'pay-full-bills': {
      title: 'कार्ड का हर बिल पूरा चुकाने की ओर बढ़ें',
      reason:
        'पिछली बार आपने {{paid, rupees}} चुकाए और {{balance, rupees}} बाकी हैं। बिल के बचे हिस्से पर अक्सर हर महीने 3% से ज़्यादा ब्याज लगता है।',
    },
    'avoid-new-emis': {
      title: 'अभी कोई नई किस्त न जोड़ें',
      reason:
        'महीने की {{monthlyIncome, rupees}} आमदनी में से {{monthlyEmis, rupees}} किस्तों और कार्ड के न्यूनतम भुगतान में जाते हैं। {{safePercent}}% से ऊपर, एक खराब महीने में ही किस्त छूट सकती है।',
    },
    'pause-applications': {
      title: '{{untilMonth, month}} तक नए आवेदन से बचें',
      reason:
        'पिछले 6 महीनों में लेंडरों ने {{enquiryCount}} बार पूछताछ की। यहाँ ऑफ़र की तुलना करने से पूछताछ नहीं जुड़ती।',
    },
    'start-history': {
      title: 'कार्ड काम का लगे, तो एफ़डी पर मिलने वाले कार्ड से शुरू करें',
      reason:
        'बैंक यह बिना स्कोर के देते हैं। इससे वही खरीदें जो वैसे भी खरीदते हैं और हर बिल पूरा चुकाएँ, ताकि ब्याज न लगे। सिर्फ़ स्कोर के लिए कभी लोन न लें।',
    },
    'build-history': {
      title: '{{account}} का भुगतान समय पर करते रहें',
      reason:
        'स्कोर देने के लिए CIBIL को करीब 6 महीने के भुगतान चाहिए। इसके लिए दूसरा लोन या कार्ड लेने की ज़रूरत नहीं है।',
    },
    'apply-sparingly': {
      title: 'कर्ज़ की ज़रूरत हो, तो एक बार में एक ही लेंडर को आवेदन करें',
      reason:
        'हर आवेदन से एक पूछताछ जुड़ती है, और एक साथ कई होने पर लेंडर हिचकते हैं। यहाँ ऑफ़र की तुलना करने से पूछताछ नहीं जुड़ती।',
    },
  },
});
