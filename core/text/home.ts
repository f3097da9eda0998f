import { defineText } from './define-text.ts';

export const homeText = defineText({ en: {}, hi: {} });
