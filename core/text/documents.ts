import { defineText } from './define-text.ts';

export const documentsText = defineText({ en: {}, hi: {} });
