import { defineText } from './define-text.ts';

export const offerRankingText = defineText({
  en: {
    title: 'How we rank offers',
    summary: 'The lowest true cost comes first. No lender can pay to move up.',
    order: {
      title: 'The order',
      body: 'We work out each loan’s all-in APR: its interest, fee, GST, insurance and every other upfront charge, as one yearly rate. You can also sort by EMI or by total cost. A tie goes to the lower APR, then the lower total cost, then the alphabet.',
    },
    twoAprs: {
      title: 'Why you may see two APRs',
      body: 'A lender may leave GST out of its own APR. When ours is more than 0.1 points higher, we show both. We always sort by ours.',
    },
    matching: {
      title: 'Who makes an offer',
      body: 'We compare your score, income, type of work, PIN code, late payments and present EMIs with each partner’s rules, in the same way for everyone. We name every partner that makes no offer, and say why. Other lenders are not compared.',
    },
    privacy: {
      title: 'What lenders learn',
      body: 'Only the amount, the tenure and which of their price bands you fit. Nobody gets your name or number until you apply, so nobody can call you, and looking does not affect your score.',
    },
    limits: {
      title: 'What we never show',
      body: 'Any offer with an APR above {{maxApr, percent}}, or a rate outside {{minRate, percent}} to {{maxRate, percent}} a year.',
    },
  },
  hi: {
    title: 'ऑफ़र का क्रम कैसे तय होता है',
    summary: 'जिसकी असली लागत सबसे कम, वह सबसे ऊपर। कोई लेंडर पैसे देकर ऊपर नहीं आ सकता।',
    order: {
      title: 'क्रम',
      body: 'हम हर लोन का पूरा एपीआर निकालते हैं: ब्याज, शुल्क, जीएसटी, बीमा और बाकी सभी शुरुआती खर्च, एक सालाना दर के रूप में। आप किस्त या कुल लागत से भी क्रम लगा सकते हैं। बराबरी होने पर कम एपीआर, फिर कम कुल लागत, फिर नाम देखा जाता है।',
    },
    twoAprs: {
      title: 'दो एपीआर क्यों दिख सकते हैं',
      body: 'लेंडर अपने एपीआर में जीएसटी छोड़ सकता है। जब हमारा आँकड़ा 0.1 अंक से ज़्यादा ऊपर हो, तो हम दोनों दिखाते हैं। क्रम हमेशा हमारे आँकड़े से लगता है।',
    },
    matching: {
      title: 'ऑफ़र कौन देता है',
      body: 'हम आपका स्कोर, आमदनी, काम का प्रकार, पिन कोड, देर से हुए भुगतान और मौजूदा किस्तें हर पार्टनर के नियमों से मिलाते हैं, सबके लिए एक ही तरह से। जो पार्टनर ऑफ़र नहीं देता, उसका नाम और वजह बताते हैं। दूसरे लेंडर इस तुलना में नहीं हैं।',
    },
    privacy: {
      title: 'लेंडर को क्या पता चलता है',
      body: 'सिर्फ़ रकम, अवधि और यह कि आप उसकी किस दर-श्रेणी में आते हैं। आवेदन से पहले किसी को आपका नाम या नंबर नहीं मिलता, इसलिए कोई कॉल नहीं कर सकता, और ऑफ़र देखने से स्कोर पर असर नहीं पड़ता।',
    },
    limits: {
      title: 'हम क्या कभी नहीं दिखाते',
      body: 'ऐसा कोई ऑफ़र जिसका एपीआर {{maxApr, percent}} से ऊपर हो, या सालाना दर {{minRate, percent}} से {{maxRate, percent}} के बाहर हो।',
    },
  },
});
