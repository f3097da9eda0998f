import { defineText } from './define-text.ts';

export const planText = defineText({ en: {}, hi: {} });
