import { defineText } from './define-text.ts';

export const offersText = defineText({
  en: { agreement: { title: 'Loan agreement' } },
  hi: { agreement: { title: 'लोन समझौता' } },
});
