import { defineText } from './define-text.ts';

export const disputeLetterText = defineText({
  en: {
    to: 'To: {{recipient}}',
    date: 'Date: {{day, day}}',
    salutation: 'Dear Sir or Madam,',
    senderHeading: 'My details',
    itemHeading: 'The entry, as reported',
    requestHeading: 'What I ask',
    sender: {
      fullName: 'Name',
      birthDate: 'Date of birth',
      mobile: 'Mobile',
      pan: 'PAN (write it in)',
      replyAddress: 'E-mail or address for the reply (write it in)',
    },
    closedOn: 'I closed the account on {{day, day}}.',
    closing: 'Yours faithfully,',
    bureau: {
      title: 'Dispute of an entry in my credit report',
      recipient: 'Consumer Dispute Resolution, TransUnion CIBIL Limited',
      opening: 'I dispute the following entry in my CIBIL report.',
      deadline:
        'Please send me a dispute ID, and a corrected report or the reasons for a rejection. Under the Reserve Bank of India’s rules, I am owed {{dailyAmount, rupees}} for each day that this remains unresolved beyond {{dayCount}} calendar days from its receipt.',
    },
    lender: {
      title: 'Report of credit sought in my name without my consent',
      recipient: 'The Grievance Redressal Officer, {{lender}}',
      opening:
        'My CIBIL report shows the following entry from you. I did not apply for this credit or authorise anyone to. I believe that my identity has been misused.',
      requests:
        '1. Stop any payout, use or recovery under it, and investigate.\n2. Send me the application and the identity documents that were used.\n3. Remove the entry from every credit bureau.\n4. Confirm in writing that I owe nothing.',
      deadline:
        'If this is not resolved within {{dayCount}} days, I will complain to the RBI Ombudsman.',
      policeReference: 'Cyber crime acknowledgement number, if any',
    },
    requests: {
      'not-mine':
        'This entry does not belong to me, and I did not authorise it. Please remove it from my report.',
      'already-closed':
        'The status is wrong: this account is repaid and closed. Please report it as closed, with nothing owed.',
      'wrong-balance':
        'The balance or overdue amount is wrong. Please verify it with the lender and correct it.',
      'paid-on-time':
        'The payment history is wrong: I paid on time in the months listed above. Please remove the late marks.',
      duplicate: 'This entry appears more than once. Please remove the duplicate.',
      'wrong-dates':
        'The dates of this account are wrong. Please verify them with the lender, and correct them and the payment history.',
      'wrong-identity':
        'This does not match my identity documents. Please correct it to agree with my details below.',
      other: 'Please verify this entry with the lender and correct it as follows.',
    },
  },
  hi: {
    to: 'सेवा में: {{recipient}}',
    date: 'तारीख: {{day, day}}',
    salutation: 'महोदय / महोदया,',
    senderHeading: 'मेरी जानकारी',
    itemHeading: 'रिपोर्ट में दर्ज एंट्री',
    requestHeading: 'मेरा अनुरोध',
    sender: {
      fullName: 'नाम',
      birthDate: 'जन्म तिथि',
      mobile: 'मोबाइल',
      pan: 'पैन (खुद लिखें)',
      replyAddress: 'जवाब के लिए ईमेल या पता (खुद लिखें)',
    },
    closedOn: 'मैंने यह खाता {{day, day}} को बंद किया था।',
    closing: 'सादर,',
    bureau: {
      title: 'मेरी क्रेडिट रिपोर्ट की एक एंट्री पर विवाद',
      recipient: 'उपभोक्ता विवाद समाधान, ट्रांसयूनियन CIBIL लिमिटेड',
      opening: 'मुझे अपनी CIBIL रिपोर्ट की इस एंट्री पर आपत्ति है।',
      deadline:
        'कृपया मुझे विवाद आईडी भेजें, और सुधरी हुई रिपोर्ट या नामंज़ूरी की वजह बताएँ। भारतीय रिज़र्व बैंक के नियमों के अनुसार, यह पत्र मिलने के {{dayCount}} कैलेंडर दिनों में समाधान न होने पर मुझे उसके बाद के हर दिन के {{dailyAmount, rupees}} मिलने चाहिए।',
    },
    lender: {
      title: 'मेरी सहमति के बिना मेरे नाम पर कर्ज़ माँगे जाने की शिकायत',
      recipient: 'शिकायत निवारण अधिकारी, {{lender}}',
      opening:
        'मेरी CIBIL रिपोर्ट में आपकी यह एंट्री दर्ज है। मैंने न इसके लिए आवेदन किया, न किसी को इसकी अनुमति दी। मुझे लगता है कि मेरी पहचान का गलत इस्तेमाल हुआ है।',
      requests:
        '1. इसके तहत हर भुगतान, इस्तेमाल और वसूली रोकें, और जाँच करें।\n2. इसमें इस्तेमाल हुआ आवेदन और पहचान के दस्तावेज़ मुझे भेजें।\n3. यह एंट्री हर क्रेडिट ब्यूरो से हटवाएँ।\n4. लिखकर दें कि मुझ पर कुछ बकाया नहीं है।',
      deadline: '{{dayCount}} दिन में समाधान न होने पर RBI लोकपाल से शिकायत की जाएगी।',
      policeReference: 'साइबर क्राइम पावती नंबर, अगर हो',
    },
    requests: {
      'not-mine': 'यह एंट्री मेरी नहीं है, और मैंने इसकी अनुमति नहीं दी। कृपया इसे मेरी रिपोर्ट से हटाएँ।',
      'already-closed':
        'खाते की स्थिति गलत है: यह चुकाकर बंद किया जा चुका है। कृपया इसे बिना बकाया के बंद दिखाएँ।',
      'wrong-balance': 'बकाया या पिछले बकाया की रकम गलत है। कृपया लेंडर से जाँचकर इसे सुधारें।',
      'paid-on-time':
        'भुगतान का रिकॉर्ड गलत है: ऊपर लिखे महीनों में मैंने समय पर चुकाया था। कृपया देरी के निशान हटाएँ।',
      duplicate: 'यह एंट्री एक से ज़्यादा बार दर्ज है। कृपया दोहराई गई एंट्री हटाएँ।',
      'wrong-dates': 'इस खाते की तारीखें गलत हैं। कृपया लेंडर से जाँचकर तारीखें और भुगतान का रिकॉर्ड सुधारें।',
      'wrong-identity':
        'यह मेरे पहचान के दस्तावेज़ों से नहीं मिलता। कृपया इसे नीचे दी गई मेरी जानकारी के अनुसार सुधारें।',
      other: 'कृपया लेंडर से जाँचकर इस एंट्री को इस तरह सुधारें।',
    },
  },
});
