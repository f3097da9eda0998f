import { defineText } from './define-text.ts';

export const deviceText = defineText({ en: {}, hi: {} });
