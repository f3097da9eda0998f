import { defineText } from './define-text.ts';

export const signInText = defineText({ en: {}, hi: {} });
