import { defineText } from './define-text.ts';

export const documentReviewText = defineText({
  en: {
    notifications: {
      'pan-verified': {
        title: 'Your PAN card is verified',
        body: 'There is nothing more to do for it.',
      },
      'pan-rejected': {
        title: 'Please upload your PAN card again',
        body: 'We could not accept it: {{reason}}',
      },
      'address-verified': {
        title: 'Your address proof is verified',
        body: 'There is nothing more to do for it.',
      },
      'address-rejected': {
        title: 'Please upload your address proof again',
        body: 'We could not accept it: {{reason}}',
      },
      'professional-verified': {
        title: 'Your proof of work is verified',
        body: 'There is nothing more to do for it.',
      },
      'professional-rejected': {
        title: 'Please upload your proof of work again',
        body: 'We could not accept it: {{reason}}',
      },
    },
  },
  hi: {
    notifications: {
      'pan-verified': { title: 'आपका पैन कार्ड सही पाया गया', body: 'इसके लिए अब कुछ नहीं करना है।' },
      'pan-rejected': {
        title: 'अपना पैन कार्ड फिर से अपलोड करें',
        body: 'हम इसे स्वीकार नहीं कर सके: {{reason}}',
      },
      'address-verified': {
        title: 'आपका पते का प्रमाण सही पाया गया',
        body: 'इसके लिए अब कुछ नहीं करना है।',
      },
      'address-rejected': {
        title: 'अपना पते का प्रमाण फिर से अपलोड करें',
        body: 'हम इसे स्वीकार नहीं कर सके: {{reason}}',
      },
      'professional-verified': {
        title: 'आपका काम का प्रमाण सही पाया गया',
        body: 'इसके लिए अब कुछ नहीं करना है।',
      },
      'professional-rejected': {
        title: 'अपना काम का प्रमाण फिर से अपलोड करें',
        body: 'हम इसे स्वीकार नहीं कर सके: {{reason}}',
      },
    },
  },
});
