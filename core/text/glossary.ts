import { defineText } from './define-text.ts';

/** The terms that explain themselves on a tap. Part of the `common` namespace. */
export const glossaryText = defineText({
  en: {
    apr: {
      label: 'APR',
      title: 'Annual percentage rate (APR)',
      meaning:
        'What a loan really costs for a year, counting interest and every upfront charge. It is the fairest way to compare two loans: the lower APR is the cheaper one.',
    },
    emi: {
      label: 'EMI',
      title: 'Equated monthly instalment (EMI)',
      meaning:
        'The fixed amount you pay every month. Part of it is interest and the rest repays the loan. A longer loan has a smaller EMI but costs more in all.',
    },
    dpd: {
      label: 'DPD',
      title: 'Days past due (DPD)',
      meaning:
        'How many days late a payment was when the lender reported it. 0 means on time. Late payments lower your score, and recent ones matter most.',
    },
    nbfc: {
      label: 'NBFC',
      title: 'Non-banking financial company (NBFC)',
      meaning:
        'A lender that is not a bank. It must be registered with the Reserve Bank of India (RBI) and follow its lending rules.',
    },
    kfs: {
      label: 'Key Facts Statement',
      title: 'Key Facts Statement (KFS)',
      meaning:
        'A short summary that RBI requires before you agree to a loan. It lists the APR, every charge and the repayment schedule. The lender cannot add a charge that is not in it without your consent.',
    },
    gst: {
      label: 'GST',
      title: 'Goods and services tax (GST)',
      meaning:
        'A tax of 18% on the lender’s fees. There is no GST on the loan amount or on its interest.',
    },
    enquiry: {
      label: 'Enquiry',
      title: 'Credit enquiry',
      meaning:
        'A record that a lender checked your report because of an application for credit. Many in a short time can lower your score. Checking your own score here is not an enquiry.',
    },
    coolingOff: {
      label: 'Cooling-off period',
      title: 'Cooling-off period',
      meaning:
        'The first days of a loan, in which you can change your mind. You return the loan with its cost for those days and pay no penalty. The lender may keep a processing fee that it has disclosed.',
    },
    cibil: {
      label: 'CIBIL score',
      title: 'CIBIL score',
      meaning:
        'A number from 300 to 900 that TransUnion CIBIL, a credit bureau, works out from how you have repaid loans and cards. A higher score usually gets you a lower interest rate.',
    },
    pan: {
      label: 'PAN',
      title: 'Permanent account number (PAN)',
      meaning:
        'The 10 letters and digits on your income tax card. CIBIL and lenders use it to find your credit record.',
    },
    totalCost: {
      label: 'Total cost',
      title: 'Total cost',
      meaning:
        'Everything you pay beyond the loan amount: all the interest, plus the fee, GST and any other upfront charge.',
    },
    processingFee: {
      label: 'Processing fee',
      title: 'Processing fee',
      meaning:
        'A one-time charge for setting up the loan. It is taken out before the money reaches you, yet you pay interest on the full loan amount.',
    },
    utilisation: {
      label: 'Limit used',
      title: 'Credit limit used',
      meaning:
        'How much of your card limits you owe right now. Staying under about 30% helps your score.',
    },
    flatRate: {
      label: 'Flat rate',
      title: 'Flat interest rate',
      meaning:
        'Interest charged on the whole loan for the whole tenure, even as you repay it. It sounds low but costs nearly twice as much as the same rate on a reducing balance.',
    },
    prepayment: {
      label: 'Part-prepayment',
      title: 'Part-prepayment',
      meaning:
        'Paying extra towards the loan, beyond your EMI. It cuts the interest still to come. Some lenders charge for it.',
    },
    foreclosure: {
      label: 'Foreclosure',
      title: 'Foreclosure',
      meaning:
        'Repaying all that is left of a loan in one go, before its last EMI. You save the remaining interest. Some lenders charge for it.',
    },
    settled: {
      label: 'Settled',
      title: 'Settled account',
      meaning:
        'The lender accepted less than was owed. That is not the same as closed, and it hurts your score. Paying the rest lets the lender report it as closed.',
    },
    writtenOff: {
      label: 'Written off',
      title: 'Written-off account',
      meaning:
        'The lender recorded the debt as a loss after a long time without payment. It is still owed, and it hurts your score badly.',
    },
    ombudsman: {
      label: 'RBI Ombudsman',
      title: 'RBI Ombudsman',
      meaning:
        'RBI’s free service for complaints about a lender or credit bureau. You can go to it at cms.rbi.org.in if your complaint was refused or has had no answer for 30 days.',
    },
  },
  hi: {
    apr: {
      label: 'एपीआर',
      title: 'सालाना प्रतिशत दर (एपीआर)',
      meaning:
        'ब्याज और शुरू में कटने वाले सभी शुल्क मिलाकर लोन की एक साल की असली लागत। दो लोन की तुलना का यह सबसे सही तरीका है: जिसका एपीआर कम, वह लोन सस्ता।',
    },
    emi: {
      label: 'ईएमआई',
      title: 'मासिक किस्त (ईएमआई)',
      meaning:
        'वह तय रकम जो आप हर महीने चुकाते हैं। इसका एक हिस्सा ब्याज होता है और बाकी से लोन घटता है। लंबे लोन की किस्त छोटी होती है, पर कुल खर्च ज़्यादा।',
    },
    dpd: {
      label: 'डीपीडी',
      title: 'भुगतान में देरी के दिन (डीपीडी)',
      meaning:
        'लेंडर के रिपोर्ट करते समय भुगतान कितने दिन लेट था। 0 का मतलब है समय पर। देरी से स्कोर घटता है, और हाल की देरी का असर सबसे ज़्यादा होता है।',
    },
    nbfc: {
      label: 'एनबीएफ़सी',
      title: 'गैर-बैंकिंग वित्तीय कंपनी (एनबीएफ़सी)',
      meaning:
        'लोन देने वाली ऐसी कंपनी जो बैंक नहीं है। इसका भारतीय रिज़र्व बैंक (RBI) में रजिस्टर होना और उसके नियम मानना ज़रूरी है।',
    },
    kfs: {
      label: 'मुख्य तथ्य विवरण',
      title: 'मुख्य तथ्य विवरण (केएफ़एस)',
      meaning:
        'लोन के लिए हाँ कहने से पहले मिलने वाला छोटा ब्योरा, जिसे RBI ने ज़रूरी किया है। इसमें एपीआर, हर शुल्क और किस्तों की सूची होती है। जो शुल्क इसमें नहीं है, उसे लेंडर आपकी सहमति के बिना नहीं ले सकता।',
    },
    gst: {
      label: 'जीएसटी',
      title: 'वस्तु एवं सेवा कर (जीएसटी)',
      meaning: 'लेंडर के शुल्क पर लगने वाला 18% टैक्स। लोन की रकम या उसके ब्याज पर जीएसटी नहीं लगता।',
    },
    enquiry: {
      label: 'पूछताछ',
      title: 'क्रेडिट पूछताछ (इन्क्वायरी)',
      meaning:
        'यह रिकॉर्ड कि लोन या कार्ड के आवेदन पर किसी लेंडर ने आपकी रिपोर्ट देखी। कम समय में कई पूछताछ से स्कोर घट सकता है। यहाँ अपना स्कोर देखना पूछताछ नहीं गिना जाता।',
    },
    coolingOff: {
      label: 'कूलिंग-ऑफ़ अवधि',
      title: 'कूलिंग-ऑफ़ अवधि',
      meaning:
        'लोन के शुरुआती दिन, जिनमें आप अपना फ़ैसला बदल सकते हैं। आप लोन की रकम और उतने दिनों का खर्च लौटाते हैं, कोई जुर्माना नहीं लगता। पहले से बताया गया प्रोसेसिंग शुल्क लेंडर रख सकता है।',
    },
    cibil: {
      label: 'CIBIL स्कोर',
      title: 'CIBIL स्कोर',
      meaning:
        '300 से 900 के बीच का अंक, जिसे क्रेडिट ब्यूरो ट्रांसयूनियन CIBIL आपके लोन और कार्ड चुकाने के रिकॉर्ड से निकालता है। स्कोर ऊँचा हो तो ब्याज दर अक्सर कम मिलती है।',
    },
    pan: {
      label: 'पैन',
      title: 'स्थायी खाता संख्या (पैन)',
      meaning: 'आपके आयकर कार्ड पर लिखे 10 अक्षर और अंक। CIBIL और लेंडर इसी से आपका क्रेडिट रिकॉर्ड ढूँढते हैं।',
    },
    totalCost: {
      label: 'कुल लागत',
      title: 'कुल लागत',
      meaning: 'लोन की रकम के ऊपर आप जो कुछ भी देते हैं: पूरा ब्याज, शुल्क, जीएसटी और शुरू में कटने वाला हर खर्च।',
    },
    processingFee: {
      label: 'प्रोसेसिंग शुल्क',
      title: 'प्रोसेसिंग शुल्क',
      meaning:
        'लोन शुरू करने का एक बार का शुल्क। यह पैसा आप तक पहुँचने से पहले कट जाता है, फिर भी ब्याज पूरी रकम पर लगता है।',
    },
    utilisation: {
      label: 'लिमिट का इस्तेमाल',
      title: 'क्रेडिट लिमिट का इस्तेमाल',
      meaning:
        'आपके कार्ड की लिमिट का कितना हिस्सा अभी बकाया है। इसे करीब 30% से कम रखने से स्कोर को मदद मिलती है।',
    },
    flatRate: {
      label: 'फ़्लैट दर',
      title: 'फ़्लैट ब्याज दर',
      meaning:
        'इसमें लोन चुकाते रहने पर भी पूरी अवधि तक पूरी रकम पर ब्याज लगता है। यह सुनने में कम लगती है, पर घटते बकाया वाली उसी दर से लगभग दोगुनी महँगी पड़ती है।',
    },
    prepayment: {
      label: 'आंशिक प्रीपेमेंट',
      title: 'आंशिक प्रीपेमेंट',
      meaning:
        'किस्त के अलावा लोन में कुछ और रकम जमा करना। इससे आगे का ब्याज घटता है। कुछ लेंडर इसका शुल्क लेते हैं।',
    },
    foreclosure: {
      label: 'फ़ोरक्लोज़र',
      title: 'लोन समय से पहले बंद करना (फ़ोरक्लोज़र)',
      meaning:
        'आखिरी किस्त से पहले ही बचा हुआ पूरा लोन एक साथ चुका देना। इससे बाकी ब्याज बचता है। कुछ लेंडर इसका शुल्क लेते हैं।',
    },
    settled: {
      label: 'सेटल्ड',
      title: 'सेटल किया गया खाता',
      meaning:
        'लेंडर ने बकाया से कम रकम लेकर मामला निपटाया। यह खाता बंद होने जैसा नहीं है और इससे स्कोर घटता है। बाकी रकम चुकाने पर लेंडर इसे बंद दिखा सकता है।',
    },
    writtenOff: {
      label: 'राइट-ऑफ़',
      title: 'राइट-ऑफ़ किया गया खाता',
      meaning:
        'लंबे समय तक भुगतान न मिलने पर लेंडर ने इस कर्ज़ को घाटा मान लिया। कर्ज़ अब भी बाकी है, और इससे स्कोर बहुत घटता है।',
    },
    ombudsman: {
      label: 'RBI लोकपाल',
      title: 'RBI लोकपाल',
      meaning:
        'लेंडर या क्रेडिट ब्यूरो की शिकायत के लिए RBI की मुफ़्त सेवा। शिकायत ठुकरा दी जाए या 30 दिन तक जवाब न मिले, तो आप cms.rbi.org.in पर जा सकते हैं।',
    },
  },
});
