import { defineText } from './define-text.ts';

export const complaintsText = defineText({ en: {}, hi: {} });
