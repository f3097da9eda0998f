import { defineText } from './define-text.ts';

export const reportErrorsText = defineText({
  en: {
    errors: {
      'bureau-details-required':
        'CIBIL needs a few more details first. Open Check score to add them.',
      'bureau-pulls-paused':
        'Score updates are paused on this account. Add your mobile number in Settings to restart them.',
      'bureau-unavailable': 'CIBIL is not answering right now. Try again later.',
      'bureau-reply-unreadable':
        'We could not read what CIBIL sent, so nothing was changed. Try again later.',
      'bureau-record-locked':
        'CIBIL has locked access to your report. Ask CIBIL to unlock it, then try again.',
      'bureau-multiple-records':
        'More than one CIBIL record matches these details. Give your full name and address as your bank has them. If they are right, ask CIBIL to merge your records.',
      'bureau-pan-in-use':
        'CIBIL already has this PAN under another sign-up. Use the account that you checked your score with before, or ask CIBIL to release it.',
      'bureau-name-mismatch':
        'CIBIL has different details for this PAN. Enter your name and date of birth exactly as they are on your PAN card.',
      'bureau-order-refused': 'CIBIL will not issue another report yet. Try again in a few days.',
      'bureau-report-mismatch':
        'CIBIL sent a report with a different PAN, so we discarded it. Check your PAN. If it is right, ask CIBIL to correct its record.',
      'bureau-attempts-exhausted':
        'You have used this month’s three tries. You can try again from {{retryOn, day}}.',
      'challenge-failed':
        'CIBIL could not confirm that it is you. Check your details and start again with new questions.',
      'score-check-outdated':
        'This step is out of date, because your details or CIBIL’s question changed. Please try again.',
    },
    problems: {
      'bureau-code-format': 'Enter the digits of the code that CIBIL sent',
    },
  },
  hi: {
    errors: {
      'bureau-details-required': 'CIBIL को पहले कुछ और जानकारी चाहिए। उसे भरने के लिए “स्कोर देखें” खोलें।',
      'bureau-pulls-paused':
        'इस खाते पर स्कोर अपडेट रुके हुए हैं। फिर शुरू करने के लिए सेटिंग में अपना मोबाइल नंबर जोड़ें।',
      'bureau-unavailable': 'CIBIL से अभी जवाब नहीं मिल रहा। बाद में फिर कोशिश करें।',
      'bureau-reply-unreadable':
        'CIBIL का जवाब हम पढ़ नहीं पाए, इसलिए कुछ नहीं बदला गया। बाद में फिर कोशिश करें।',
      'bureau-record-locked': 'CIBIL ने आपकी रिपोर्ट लॉक कर दी है। CIBIL से उसे खुलवाएँ, फिर कोशिश करें।',
      'bureau-multiple-records':
        'इस जानकारी से CIBIL के एक से ज़्यादा रिकॉर्ड मिलते हैं। पूरा नाम और पता वैसे लिखें जैसे आपके बैंक में है। अगर ये सही हैं, तो CIBIL से रिकॉर्ड एक करने को कहें।',
      'bureau-pan-in-use':
        'CIBIL में यह पैन किसी दूसरे साइन-अप से जुड़ा है। वही खाता इस्तेमाल करें जिससे पहले स्कोर देखा था, या CIBIL से कहें कि पैन को उस साइन-अप से हटा दे।',
      'bureau-name-mismatch':
        'CIBIL में इस पैन पर अलग जानकारी है। अपना नाम और जन्म तिथि ठीक वैसे लिखें जैसे पैन कार्ड पर हैं।',
      'bureau-order-refused': 'CIBIL अभी नई रिपोर्ट नहीं दे रहा। कुछ दिन बाद फिर कोशिश करें।',
      'bureau-report-mismatch':
        'CIBIL ने किसी दूसरे पैन की रिपोर्ट भेजी, इसलिए हमने उसे हटा दिया। अपना पैन जाँचें। अगर वह सही है, तो CIBIL से रिकॉर्ड सुधारने को कहें।',
      'bureau-attempts-exhausted':
        'इस महीने की तीनों कोशिशें हो चुकी हैं। आप {{retryOn, day}} से फिर कोशिश कर सकते हैं।',
      'challenge-failed':
        'CIBIL आपकी पहचान पक्की नहीं कर पाया। अपनी जानकारी जाँचें और नए सवालों के साथ फिर शुरू करें।',
      'score-check-outdated':
        'आपकी जानकारी या CIBIL का सवाल बदल गया है, इसलिए यह चरण पुराना हो गया। फिर कोशिश करें।',
    },
    problems: {
      'bureau-code-format': 'CIBIL के भेजे कोड के अंक लिखें',
    },
  },
});
