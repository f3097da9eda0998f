import { defineText } from './define-text.ts';
import { reportAccountText } from './report-account.ts';
import { reportCodesText } from './report-codes.ts';
import { reportContentsText } from './report-contents.ts';
import { reportErrorsText } from './report-errors.ts';
import { reportScoreText } from './report-score.ts';

export const reportText = defineText({
  en: {
    ...reportCodesText.en,
    ...reportErrorsText.en,
    ...reportScoreText.en,
    ...reportContentsText.en,
    ...reportAccountText.en,
    notifications: {
      refreshed: {
        title: 'Your new credit report is ready',
        body: 'See your score and what changed since last month.',
      },
      challengeWaiting: {
        title: 'CIBIL wants to confirm it is you',
        body: 'Answer its question to get this month’s report. It takes about a minute.',
      },
    },
  },
  hi: {
    ...reportCodesText.hi,
    ...reportErrorsText.hi,
    ...reportScoreText.hi,
    ...reportContentsText.hi,
    ...reportAccountText.hi,
    notifications: {
      refreshed: {
        title: 'आपकी नई क्रेडिट रिपोर्ट तैयार है',
        body: 'अपना स्कोर देखें और जानें कि पिछले महीने से क्या बदला।',
      },
      challengeWaiting: {
        title: 'CIBIL आपकी पहचान पक्की करना चाहता है',
        body: 'इस महीने की रिपोर्ट पाने के लिए उसके सवाल का जवाब दें। करीब एक मिनट लगेगा।',
      },
    },
  },
});
