import { defineText } from './define-text.ts';

export const documentsText = defineText({
  en: {
    title: 'Documents',
    missing_one: 'Upload {{count}} more document to see offers',
    missing_other: 'Upload {{count}} documents to see offers',
    complete: 'Your documents are ready',
    progress: 'Required documents uploaded',
    formats: 'PDF, JPG or PNG, up to {{maxSize}} each.',
    privacy: 'Stored encrypted. A lender gets them only when you apply to it.',
    seeOffers: 'See offers',
    slots: {
      pan: {
        title: 'PAN card',
        hint: 'The front of your card, or your e-PAN, with every line readable.',
      },
      address: {
        title: 'Address proof',
        hint: 'Passport, voter ID, driving licence or a recent utility bill. Aadhaar is your choice: use only a masked copy, with the first 8 digits hidden.',
      },
      salaried: {
        title: 'Salary slip',
        hint: 'Your latest salary slip. Offers do not need it, but a lender may.',
      },
      'self-employed': {
        title: 'Business proof',
        hint: 'GST or Udyam certificate, shop licence or latest tax return. Offers do not need it, but a lender may.',
      },
    },
    statuses: {
      required: 'Required',
      optional: 'Optional',
      uploaded: 'Uploaded',
      verified: 'Verified',
      rejected: 'Not accepted',
    },
    fileSummary: '{{format}} · {{size}} · {{uploadedAt, day}}',
    rejectedTitle: 'Please upload another file',
    upload: 'Upload',
    uploadSlot: 'Upload {{title}}',
    replace: 'Replace',
    replaceSlot: 'Replace {{title}}',
    uploading: 'Uploading {{percent}}%',
    checking: 'Checking the file',
    fileSize: 'This file is {{size}}.',
    tooLarge:
      'A file can be at most {{maxSize}}. Choose a smaller one, or take a photo of the page.',
    pickerRefused: {
      message:
        'Your phone did not let us open the file picker. We only ever see the one file you choose. Allow it in your phone’s settings, then try again.',
      action: 'Open phone settings',
    },
    errors: {
      'file-empty': 'This file is empty. Download it again, or choose another.',
      'file-damaged': 'This file will not open. Download it again, or take a new photo.',
      'file-type-unsupported':
        'This is not a PDF, JPG or PNG. Save it as one of those, or take a photo of it.',
      'file-is-heic': 'This photo is in HEIC format. Take a screenshot of it and upload that.',
      'file-password-protected':
        'This PDF has a password. Open it, take a screenshot and upload that.',
      'image-too-many-pixels':
        'This photo is too detailed for us to read. Take it again in your camera’s normal mode.',
    },
  },
  hi: {
    title: 'दस्तावेज़',
    missing_one: 'ऑफ़र देखने के लिए {{count}} दस्तावेज़ और चाहिए',
    missing_other: 'ऑफ़र देखने के लिए {{count}} दस्तावेज़ चाहिए',
    complete: 'आपके दस्तावेज़ तैयार हैं',
    progress: 'अपलोड हुए ज़रूरी दस्तावेज़',
    formats: 'PDF, JPG या PNG, हर फ़ाइल {{maxSize}} तक।',
    privacy: 'एन्क्रिप्ट करके रखे जाते हैं। लेंडर को तभी मिलते हैं जब आप उसके यहाँ आवेदन करें।',
    seeOffers: 'ऑफ़र देखें',
    slots: {
      pan: { title: 'पैन कार्ड', hint: 'कार्ड का सामने का हिस्सा या ई-पैन, जिसमें हर लाइन साफ़ पढ़ी जा सके।' },
      address: {
        title: 'पते का प्रमाण',
        hint: 'पासपोर्ट, वोटर आईडी, ड्राइविंग लाइसेंस या बिजली-पानी का हाल का बिल। आधार देना आपकी मर्ज़ी है: सिर्फ़ मास्क्ड आधार दें, जिसमें पहले 8 अंक छिपे हों।',
      },
      salaried: {
        title: 'सैलरी स्लिप',
        hint: 'आपकी सबसे नई सैलरी स्लिप। ऑफ़र के लिए ज़रूरी नहीं, पर लेंडर माँग सकता है।',
      },
      'self-employed': {
        title: 'कारोबार का प्रमाण',
        hint: 'जीएसटी या उद्यम प्रमाणपत्र, दुकान का लाइसेंस या पिछला टैक्स रिटर्न। ऑफ़र के लिए ज़रूरी नहीं, पर लेंडर माँग सकता है।',
      },
    },
    statuses: {
      required: 'ज़रूरी',
      optional: 'ज़रूरी नहीं',
      uploaded: 'अपलोड हो गया',
      verified: 'सही पाया गया',
      rejected: 'स्वीकार नहीं हुआ',
    },
    fileSummary: '{{format}} · {{size}} · {{uploadedAt, day}}',
    rejectedTitle: 'कृपया दूसरी फ़ाइल अपलोड करें',
    upload: 'अपलोड करें',
    uploadSlot: '{{title}} अपलोड करें',
    replace: 'बदलें',
    replaceSlot: '{{title}} बदलें',
    uploading: '{{percent}}% अपलोड हुआ',
    checking: 'फ़ाइल जाँची जा रही है',
    fileSize: 'यह फ़ाइल {{size}} की है।',
    tooLarge: 'फ़ाइल ज़्यादा से ज़्यादा {{maxSize}} की हो सकती है। छोटी फ़ाइल चुनें, या पेज की फ़ोटो लें।',
    pickerRefused: {
      message:
        'आपके फ़ोन ने फ़ाइल चुनने की अनुमति नहीं दी। हमें सिर्फ़ वही एक फ़ाइल दिखती है जो आप चुनते हैं। फ़ोन की सेटिंग में अनुमति देकर फिर कोशिश करें।',
      action: 'फ़ोन की सेटिंग खोलें',
    },
    errors: {
      'file-empty': 'यह फ़ाइल खाली है। इसे फिर डाउनलोड करें, या दूसरी चुनें।',
      'file-damaged': 'यह फ़ाइल खुल नहीं रही। इसे फिर डाउनलोड करें, या नई फ़ोटो लें।',
      'file-type-unsupported':
        'यह PDF, JPG या PNG नहीं है। इसे इनमें से किसी रूप में सेव करें, या इसकी फ़ोटो लें।',
      'file-is-heic': 'यह फ़ोटो HEIC फ़ॉर्मैट में है। इसका स्क्रीनशॉट लेकर अपलोड करें।',
      'file-password-protected': 'इस PDF पर पासवर्ड है। इसे खोलें और स्क्रीनशॉट लेकर अपलोड करें।',
      'image-too-many-pixels': 'इस फ़ोटो का रेज़ोल्यूशन बहुत ज़्यादा है। कैमरे के सामान्य मोड में फिर से फ़ोटो लें।',
    },
  },
});
