import { defineText } from './define-text.ts';

export const disputesText = defineText({ en: {}, hi: {} });
