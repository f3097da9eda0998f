import { defineText } from './define-text.ts';

export const privacyText = defineText({ en: {}, hi: {} });
