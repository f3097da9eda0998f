import { defineText } from './define-text.ts';

export const closedLoansText = defineText({ en: {}, hi: {} });
