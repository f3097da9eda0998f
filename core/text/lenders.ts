import { defineText } from './define-text.ts';

export const lendersText = defineText({ en: {}, hi: {} });
