import { defineText } from './define-text.ts';

export const consentsText = defineText({ en: {}, hi: {} });
