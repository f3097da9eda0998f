import { defineText } from './define-text.ts';

export const offersText = defineText({ en: {}, hi: {} });
