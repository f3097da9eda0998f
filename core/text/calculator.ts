import { defineText } from './define-text.ts';

export const calculatorText = defineText({ en: {}, hi: {} });
